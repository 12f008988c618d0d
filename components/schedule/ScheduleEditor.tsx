import { OfficePage } from '@/components/admin/OfficePage';
import { EmptyState, QueryState } from '@/components/ui';
import { manages } from '@/domain/access';
import { isPast } from '@/domain/status';
import { useScheduleDraft } from '@/hooks/schedule/useSchedule';
import { ScheduleForm } from './ScheduleForm';

function LoadedSchedule({ auditId }: { auditId?: string }) {
  return (
    <QueryState query={useScheduleDraft(auditId)}>
      {(draft) =>
        draft.audit && isPast(draft.audit) ? (
          <EmptyState
            icon="lock-closed-outline"
            title="This schedule is final"
            message="The audit has been submitted or called off."
          />
        ) : (
          <ScheduleForm {...draft} />
        )
      }
    </QueryState>
  );
}

export function ScheduleEditor({ auditId }: { auditId?: string }) {
  return (
    <OfficePage
      title={auditId ? 'Edit schedule' : 'New schedule'}
      allows={manages}
      whenOffline="Schedules can only be changed online."
    >
      <LoadedSchedule auditId={auditId} />
    </OfficePage>
  );
}
