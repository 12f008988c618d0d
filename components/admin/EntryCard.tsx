import { View } from 'react-native';
import { Card, Chip, Text, type Tone } from '@/components/ui';

interface Props {
  title: string;
  lines: string[];
  chip?: string;
  tone?: Tone;
  onPress: () => void;
}

export function EntryCard({ title, lines, chip, tone = 'info', onPress }: Props) {
  return (
    <Card stripe={tone} onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        {chip !== undefined && <Chip label={chip} tone={tone} />}
      </View>
      <Text variant="small" color="muted">
        {lines.join('\n')}
      </Text>
    </Card>
  );
}
