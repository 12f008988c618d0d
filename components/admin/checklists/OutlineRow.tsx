import { Pressable, View } from 'react-native';
import { Button, Card, Icon, IconButton, riskTone, Text } from '@/components/ui';
import { counted } from '@/domain/wording';
import type { Row, Spot } from './outline';
import { describeQuestion } from './wording';

interface Props {
  row: Row;
  onToggleSection: (section: number) => void;
  onEditSection: (section: number) => void;
  onEditQuestion: (spot: Spot) => void;
}

export function OutlineRow({ row, onToggleSection, onEditSection, onEditQuestion }: Props) {
  if (row.kind === 'add') {
    return (
      <Button
        variant="quiet"
        icon="add"
        label="Add question"
        className="self-start"
        onPress={() => onEditQuestion(row)}
      />
    );
  }

  if (row.kind === 'question') {
    return (
      <Card stripe={riskTone[row.question.riskGrade]} className="ml-4" onPress={() => onEditQuestion(row)}>
        <Text numberOfLines={4}>{`${row.index + 1}. ${row.question.text}`}</Text>
        <Text variant="small" color="muted">
          {describeQuestion(row.question)}
        </Text>
      </Card>
    );
  }

  return (
    <Card flush className="flex-row items-center pr-1">
      <Pressable
        role="button"
        aria-expanded={row.isOpen}
        onPress={() => onToggleSection(row.section)}
        className="min-h-target flex-1 flex-row items-center gap-2 p-3 active:bg-info-soft"
      >
        <Icon name={row.isOpen ? 'chevron-down' : 'chevron-forward'} />
        <View className="flex-1">
          <Text variant="strong">{row.title}</Text>
          <Text variant="small" color="muted">
            {counted(row.count, 'question')}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="create-outline"
        label={`Edit section ${row.title}`}
        onPress={() => onEditSection(row.section)}
      />
    </Card>
  );
}
