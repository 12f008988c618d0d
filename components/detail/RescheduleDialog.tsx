import { useState } from 'react';
import { FormDate, FormDialog, FormText, useSchemaForm } from '@/components/ui';
import { rescheduleInput } from '@/domain/schemas/audit';
import { useRequestReschedule } from '@/hooks/detail/mutations';
import { useWork } from '@/hooks/useWork';
import type { AuditDialogProps } from './dialogProps';

export function RescheduleDialog({ audit, onClose }: AuditDialogProps) {
  const request = useRequestReschedule();
  // One id for every try, so that sending again after a lost reply makes no second request.
  const [id] = useState(useWork().newId);
  const form = useSchemaForm(rescheduleInput, {
    proposedStart: audit.startDate,
    proposedEnd: audit.endDate,
    reason: '',
  });
  const { control } = form;

  function keepEndAfterStart() {
    const { proposedStart, proposedEnd } = form.getValues();
    if (proposedEnd < proposedStart) form.setValue('proposedEnd', proposedStart, { shouldValidate: true });
  }

  return (
    <FormDialog
      form={form}
      title="Ask for other dates"
      submitLabel="Send request"
      onSubmit={(proposal) => request({ ...proposal, id, auditId: audit.id })}
      onClose={onClose}
    >
      <FormDate control={control} name="proposedStart" label="Proposed start" onChanged={keepEndAfterStart} />
      <FormDate control={control} name="proposedEnd" label="Proposed end" />
      <FormText control={control} name="reason" label="Reason" multiline />
    </FormDialog>
  );
}
