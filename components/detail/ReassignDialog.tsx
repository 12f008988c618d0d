import { useWatch } from 'react-hook-form';
import { FormDialog, FormSelect, Text, useSchemaForm } from '@/components/ui';
import { canAudit } from '@/domain/access';
import { reassignInput } from '@/domain/schemas/audit';
import { useReassign } from '@/hooks/detail/mutations';
import { usePeople } from '@/hooks/useLists';
import { usePersonName } from '@/hooks/useNames';
import type { AuditDialogProps } from './dialogProps';

export function ReassignDialog({ audit: { id, assignments }, onClose }: AuditDialogProps) {
  const reassign = useReassign();
  const nameOf = usePersonName();
  const people = usePeople() ?? [];
  const likeliest = assignments.find((member) => member.response === 'rejected') ?? assignments[0];
  const form = useSchemaForm(reassignInput, { fromUserId: likeliest?.userId, toUserId: '' });
  const { control } = form;
  const fromUserId = useWatch({ control, name: 'fromUserId' });
  const successors = people.filter(
    (person) => person.active && canAudit(person.role) && person.id !== fromUserId,
  );

  return (
    <FormDialog
      form={form}
      title="Reassign this audit"
      submitLabel="Reassign audit"
      onSubmit={(handover) => reassign({ auditId: id, ...handover })}
      onClose={onClose}
    >
      <Text color="muted">
        The new auditor takes over the open sections and the answers that have been synced. Submitted sections
        stay with whoever submitted them.
      </Text>
      <FormSelect
        control={control}
        name="fromUserId"
        label="From"
        options={assignments.map(({ userId }) => ({ value: userId, label: nameOf(userId) }))}
        onChanged={() => form.resetField('toUserId')}
      />
      <FormSelect
        control={control}
        name="toUserId"
        label="To"
        options={successors.map((person) => ({ value: person.id, label: person.displayName }))}
      />
    </FormDialog>
  );
}
