import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Dialog, Icon, IconButton, IconRow, Text, Button } from '@/components/ui';
import { submissionOf } from '@/domain/access';
import { countAnswered } from '@/domain/answers';
import type { Section } from '@/domain/schemas/template';
import { useAuditSnapshot } from '@/hooks/runner/useRunner';

interface Props {
  auditId: string;
  sections: readonly Section[];
  section: Section;
  onOpen: (section: Section) => void;
  isSearching: boolean;
  onToggleSearch: () => void;
}

export function SectionBar({ auditId, sections, section, onOpen, isSearching, onToggleSearch }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  const snapshot = useAuditSnapshot(auditId);
  const view = isChoosing ? snapshot() : undefined;
  const index = sections.indexOf(section);
  const [previous, next] = [sections[index - 1], sections[index + 1]];
  const close = () => setChoosing(false);

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label="Previous section"
        disabled={!previous}
        onPress={() => previous && onOpen(previous)}
      />
      <Pressable
        role="button"
        onPress={() => setChoosing(true)}
        className="min-h-target flex-1 flex-row items-center gap-1 rounded-control active:bg-shade"
      >
        <View className="shrink">
          <Text variant="caption" color="muted">{`Section ${index + 1} of ${sections.length}`}</Text>
          <Text variant="strong" numberOfLines={1}>
            {section.title}
          </Text>
        </View>
        <Icon name="chevron-down" size={16} />
      </Pressable>
      <IconButton
        icon={isSearching ? 'close-outline' : 'search-outline'}
        label={isSearching ? 'Close search' : 'Search and filter'}
        onPress={onToggleSearch}
      />
      <IconButton
        icon="chevron-forward"
        label="Next section"
        disabled={!next}
        onPress={() => next && onOpen(next)}
      />
      {view && (
        <Dialog
          title="Sections"
          onClose={close}
          actions={<Button label="Close" variant="quiet" onPress={close} />}
        >
          {sections.map((candidate) => {
            const isSubmitted = submissionOf(view.audit, candidate.id) !== undefined;
            const answered = `${countAnswered(candidate.questions, view.answers)} of ${candidate.questions.length} answered`;
            return (
              <IconRow
                key={candidate.id}
                icon={isSubmitted ? 'lock-closed-outline' : 'list-outline'}
                title={candidate.title}
                detail={isSubmitted ? 'Submitted' : answered}
                onPress={() => {
                  close();
                  onOpen(candidate);
                }}
              />
            );
          })}
        </Dialog>
      )}
    </View>
  );
}
