import { useState } from 'react';
import { FormDates, FormDialog, FormText, useSchemaForm } from '@/components/ui';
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

  return (
    <FormDialog
      form={form}
      title="Ask for other dates"
      submitLabel="Send request"
      onSubmit={(proposal) => request({ ...proposal, id, auditId: audit.id })}
      onClose={onClose}
    >
      <FormDates
        form={form}
        start={{ name: 'proposedStart', label: 'Proposed start' }}
        end={{ name: 'proposedEnd', label: 'Proposed end' }}
      />
      <FormText control={form.control} name="reason" label="Reason" multiline />
    </FormDialog>
  );
}
