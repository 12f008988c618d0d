import { Chip, type Tone } from '@/components/ui';
import type { Audit, AuditStatus } from '@/domain/schemas/audit';
import { isLate, needsReassignment } from '@/domain/status';
import { auditStatusLabels } from '@/domain/wording';
import { useToday } from '@/hooks/useSession';

export const auditTone: Record<AuditStatus, Tone> = {
  scheduled: 'neutral',
  accepted: 'info',
  rejected: 'danger',
  reschedule_requested: 'warning',
  in_progress: 'info',
  partially_submitted: 'info',
  submitted: 'success',
  in_review: 'warning',
  approved: 'success',
};

/** An audit's status and what calls for attention, for a row that wraps. */
export function AuditChips({ audit }: { audit: Audit }) {
  const today = useToday();
  return (
    <>
      <Chip label={auditStatusLabels[audit.status]} tone={auditTone[audit.status]} />
      {needsReassignment(audit) && <Chip label="Needs reassignment" tone="danger" />}
      {isLate(audit, today) && <Chip label="Late" tone="caution" icon="time-outline" />}
    </>
  );
}
