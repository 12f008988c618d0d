import { router } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { Banner, Card, FormDates, FormScreen, FormSelect, useSchemaForm } from '@/components/ui';
import { scheduleInput } from '@/domain/schemas/audit';
import { useSaveSchedule, type ScheduleDraft } from '@/hooks/schedule/useSchedule';
import { useToday } from '@/hooks/useSession';
import { withoutSections, type Team } from './team';
import { TeamFields } from './TeamFields';

export function ScheduleForm({ units, checklists, users, audit }: ScheduleDraft) {
  const today = useToday();
  const save = useSaveSchedule(audit?.id);
  const form = useSchemaForm(scheduleInput, {
    unitId: audit?.unitId ?? '',
    templateId: audit?.templateId ?? '',
    startDate: audit?.startDate ?? today,
    endDate: audit?.endDate ?? today,
    assignments:
      audit?.assignments.map(({ userId, isLead, sectionIds }) => ({ userId, isLead, sectionIds })) ?? [],
  });
  const { control } = form;
  const templateId = useWatch({ control, name: 'templateId' });
  const { field: team, fieldState } = useController({ control, name: 'assignments' });
  const hasStarted = Boolean(audit?.startedAt);

  return (
    <FormScreen
      form={form}
      submitLabel="Save schedule"
      onSubmit={async (values) => router.dismissTo(`/audit/${(await save(values)).id}`)}
    >
      {(units.length === 0 || checklists.length === 0) && (
        <Banner
          tone="warning"
          message="An audit needs a unit and a checklist. An admin adds them on the Admin tab."
        />
      )}
      <Card className="gap-4">
        <FormSelect
          control={control}
          name="unitId"
          label="Unit"
          disabled={hasStarted}
          options={units.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <FormSelect
          control={control}
          name="templateId"
          label="Checklist"
          hint={hasStarted ? 'The unit and the checklist are fixed once an audit has started.' : undefined}
          disabled={hasStarted}
          options={checklists.map(({ id, name }) => ({ value: id, label: name }))}
          onChanged={() => team.onChange(withoutSections(team.value as Team))}
        />
        <FormDates
          form={form}
          start={{ name: 'startDate', label: 'Start date' }}
          end={{ name: 'endDate', label: 'End date' }}
        />
      </Card>
      <TeamFields
        team={team.value as Team}
        onChange={team.onChange}
        error={fieldState.error?.message ?? fieldState.error?.root?.message}
        users={users}
        templateId={templateId}
        audit={audit}
      />
    </FormScreen>
  );
}
