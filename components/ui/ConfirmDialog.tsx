import { FailureBanner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { useAttempt } from './useAttempt';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The dialog closes once this has succeeded, and shows why if it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  onClose,
}: Props) {
  const { failure, attempt } = useAttempt();
  const confirm = attempt(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
          <Button variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={confirm} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      <FailureBanner message={failure} />
    </Dialog>
  );
}
