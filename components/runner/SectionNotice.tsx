import { Banner } from '@/components/ui';
import type { SectionStanding } from '@/hooks/runner/useRunner';
import { usePersonName } from '@/hooks/useNames';

/** Why a section is read-only, or why it has been reopened. */
export function SectionNotice({ standing }: { standing: SectionStanding }) {
  const nameOf = usePersonName();
  const { lock, ownerId, submittedBy, isQueued, refusal } = standing;
  if (lock === null) {
    return (
      refusal && <Banner flush tone="danger" message={`The submission was refused. ${refusal.detail}`} />
    );
  }
  const reasons = {
    not_assigned: 'you have no accepted assignment on this audit.',
    not_started: 'this audit is not under way.',
    section_not_yours: `this section is assigned to ${nameOf(ownerId)}.`,
    section_submitted: isQueued
      ? 'you submitted this section. It will be sent when there is a connection.'
      : `${nameOf(submittedBy)} submitted this section.`,
  };
  return <Banner flush icon="lock-closed-outline" message={`Read-only: ${reasons[lock]}`} />;
}
