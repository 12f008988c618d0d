import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { FormFailure } from './FormFailure';
import { submitterOf, type Submission } from './useSchemaForm';

interface Props<Input extends FieldValues, Output> extends Submission<Input, Output> {
  title: string;
  danger?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a dialog, which closes once `onSubmit` has succeeded. */
export function FormDialog<Input extends FieldValues, Output>(props: Props<Input, Output>) {
  const { form, title, submitLabel, danger, onSubmit, onClose, children } = props;
  const { errors, isDirty } = useFormState({ control: form.control });
  const [isAsking, setAsking] = useState(false);
  const cancel = () => (isDirty ? setAsking(true) : onClose());
  const submit = submitterOf(form, async (values) => {
    await onSubmit(values);
    onClose();
  });

  return (
    <Dialog
      title={title}
      onClose={cancel}
      actions={
        isAsking ? (
          <>
            <Text role="alert" aria-live="polite" variant="strong" className="w-full">
              Discard your changes?
            </Text>
            <Button variant="secondary" label="Keep editing" onPress={() => setAsking(false)} />
            <Button variant="danger" label="Discard" onPress={onClose} />
          </>
        ) : (
          <>
            <Button variant="secondary" label="Cancel" onPress={cancel} />
            <Button variant={danger ? 'danger' : 'primary'} label={submitLabel} onPress={submit} />
          </>
        )
      }
    >
      {children}
      {errors.root && <FormFailure errors={errors} />}
    </Dialog>
  );
}
