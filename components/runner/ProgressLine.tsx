import { memo } from 'react';
import { View } from 'react-native';
import { LocationBadge } from '@/components/location/LocationBadge';
import { Chip, ProgressBar, Text } from '@/components/ui';
import { countAnswered } from '@/domain/answers';
import { checklistOf } from '@/domain/checklist';
import type { Section } from '@/domain/schemas/template';
import { resultOf } from '@/domain/scoring';
import { describeScore } from '@/domain/wording';
import { useDeferredAudit } from '@/hooks/runner/useRunner';
import { usePendingCount } from '@/hooks/useSync';
import type { AuditView } from '@/services/work/views';

function SentBadge({ auditId }: { auditId: string }) {
  const pending = usePendingCount(auditId);
  return (
    <View>
      {pending > 0 ? (
        <Chip label={`${pending} to send`} tone="warning" icon="cloud-upload-outline" />
      ) : (
        <Chip label="All sent" tone="success" icon="cloud-done-outline" />
      )}
    </View>
  );
}

// Apart from the figures, since a tap has no reason to draw them again.
const Badges = memo(function Badges({ auditId }: { auditId: string }) {
  return (
    <>
      <LocationBadge />
      <SentBadge auditId={auditId} />
    </>
  );
});

/** The score has a line to itself, so that its length never moves the questions. */
const Figures = memo(function Figures({ view, section }: { view: AuditView; section: Section }) {
  const { audit, template, answers } = view;
  const result = resultOf(audit, template ? checklistOf(template).questions : [], answers);
  const answered = countAnswered(section.questions, answers);
  const total = section.questions.length;
  return (
    <View testID="progress-line" className="gap-1 px-3 pb-2">
      <View className="flex-row flex-wrap items-center gap-1">
        <Text variant="label" className="grow">{`${answered} of ${total} answered`}</Text>
        <Badges auditId={audit.id} />
      </View>
      <ProgressBar label="Section progress" value={answered / total} />
      <Text variant="caption" color="muted">
        {`${result.isProvisional ? 'Provisional' : 'Score'}: ${describeScore(result)}`}
      </Text>
    </View>
  );
});

export function ProgressLine({ auditId, section }: { auditId: string; section: Section }) {
  const view = useDeferredAudit(auditId);
  return view && <Figures view={view} section={section} />;
}
