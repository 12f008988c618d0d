import { FormDialog, FormSelect, Text, useSchemaForm } from '@/components/ui';
import { issuePatch, type Issue } from '@/domain/schemas/issue';
import type { Person } from '@/domain/schemas/organisation';
import { useOwnersOf, useSetOwner } from '@/hooks/issues/useOwners';

export const ownerOptions = (owners: Person[]) =>
  owners.map((owner) => ({ value: owner.id, label: owner.displayName }));

export function OwnerDialog({ issue, onClose }: { issue: Issue; onClose: () => void }) {
  const owners = useOwnersOf(issue.unitId) ?? [];
  const form = useSchemaForm(issuePatch, { ownerId: issue.ownerId ?? '' });
  const setOwner = useSetOwner(issue.id);
  return (
    <FormDialog
      form={form}
      title="Who owns this issue?"
      submitLabel="Save owner"
      onSubmit={setOwner}
      onClose={onClose}
    >
      <FormSelect control={form.control} name="ownerId" label="Owner" options={ownerOptions(owners)} />
      {owners.length === 0 && (
        <Text variant="small" color="muted">
          This unit has no auditee. An admin can give it one under Users.
        </Text>
      )}
    </FormDialog>
  );
}
