import { FormDialog, FormText, useSchemaForm } from '@/components/ui';
import { passwordChange } from '@/domain/schemas/auth';
import { useChangePassword } from '@/hooks/useAccount';

export function PasswordDialog({ onChanged, onClose }: { onChanged: () => void; onClose: () => void }) {
  const changePassword = useChangePassword();
  const form = useSchemaForm(passwordChange, { currentPassword: '', newPassword: '' });
  return (
    <FormDialog
      form={form}
      title="Change password"
      submitLabel="Save password"
      onSubmit={(values) => changePassword(values).then(onChanged)}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="currentPassword"
        label="Current password"
        password
        autoComplete="current-password"
      />
      <FormText
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters."
        password
        autoComplete="new-password"
      />
    </FormDialog>
  );
}
