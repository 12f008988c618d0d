import { z } from 'zod';
import { FormDialog, FormText, Text, useSchemaForm } from '@/components/ui';
import { reason } from '@/domain/schemas/audit';
import { useCallOff } from '@/hooks/detail/mutations';
import { useWork } from '@/hooks/useWork';
import type { AuditDialogProps } from './dialogProps';

const withReason = z.object({ reason });

interface Props {
  title: string;
  consequence: string;
  submitLabel: string;
  onSubmit: (values: { reason: string }) => unknown;
  onClose: () => void;
}

function ReasonDialog({ consequence, ...props }: Props) {
  const form = useSchemaForm(withReason, { reason: '' });
  return (
    <FormDialog form={form} danger {...props}>
      <Text color="muted">{consequence}</Text>
      <FormText control={form.control} name="reason" label="Reason" multiline autoFocus />
    </FormDialog>
  );
}

export function RejectDialog({ audit, onClose }: AuditDialogProps) {
  const work = useWork();
  return (
    <ReasonDialog
      title="Reject this assignment?"
      consequence="The leads get your reason and can give the audit to someone else."
      submitLabel="Reject assignment"
      onSubmit={(values) => work.respondToAssignment(audit.id, { response: 'rejected', ...values })}
      onClose={onClose}
    />
  );
}

export function CallOffDialog({ audit, onClose }: AuditDialogProps) {
  const callOff = useCallOff();
  return (
    <ReasonDialog
      title="Call off this audit?"
      consequence="This cannot be undone. The auditors are told, and any answers are kept."
      submitLabel="Call off audit"
      onSubmit={(values) => callOff({ auditId: audit.id, ...values })}
      onClose={onClose}
    />
  );
}
