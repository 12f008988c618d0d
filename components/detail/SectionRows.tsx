import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Chip, Icon, ProgressBar, Text } from '@/components/ui';
import { sectionOwnerOf, submissionOf } from '@/domain/access';
import { countAnswered } from '@/domain/answers';
import type { Section, Template } from '@/domain/schemas/template';
import { usePersonName } from '@/hooks/useNames';
import type { AuditView } from '@/services/work/views';
import { Rows } from './Rows';

function SectionRow({ view, section, holder }: { view: AuditView; section: Section; holder?: string }) {
  const { id, title, questions } = section;
  const answered = countAnswered(questions, view.answers);
  // Rounded down, so that 100% means every question.
  const percent = Math.floor((100 * answered) / questions.length);
  const isSubmitted = submissionOf(view.audit, id) !== undefined;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/audit/${view.audit.id}/run?sectionId=${id}`)}
      className="min-h-target flex-row items-center gap-3 px-4 py-3 active:bg-info-soft"
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row justify-between gap-2">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          <Text variant="strong">{percent}%</Text>
        </View>
        <ProgressBar
          label={`${title} answered`}
          value={percent / 100}
          tone={isSubmitted ? 'success' : 'info'}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="small" color="muted" className="shrink">
            {[`${answered} of ${questions.length} answered`, holder].filter(Boolean).join(' · ')}
          </Text>
          {view.queuedSectionIds.includes(id) ? (
            <Chip label="Submitted, waiting to send" tone="warning" icon="cloud-upload-outline" />
          ) : (
            isSubmitted && <Chip label="Submitted" tone="success" icon="lock-closed-outline" />
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

export function SectionRows({ view, template }: { view: AuditView; template: Template }) {
  const { audit } = view;
  const nameOf = usePersonName();

  /** A submitted section stays with whoever submitted it, also after a reassignment. */
  function holderOf(sectionId: string) {
    const userId = submissionOf(audit, sectionId)?.submittedBy ?? sectionOwnerOf(audit, sectionId)?.userId;
    if (userId) return nameOf(userId);
    return audit.assignments.length > 1 ? 'Open to all' : undefined;
  }

  return (
    <Rows title="Sections">
      {template.sections.map((section) => (
        <SectionRow key={section.id} view={view} section={section} holder={holderOf(section.id)} />
      ))}
    </Rows>
  );
}
