import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { LeaveGuard } from '../LeaveGuard';
import { Screen } from '../Screen';
import { FormFailure } from './FormFailure';
import { submitterOf, type Submission } from './useSchemaForm';

interface Props<Input extends FieldValues, Output> extends Submission<Input, Output> {
  children: ReactNode;
  disabled?: boolean;
  scroll?: boolean;
  /** Whether something outside the form's fields would be lost on leaving. */
  hasOtherChanges?: boolean;
}

/** A screen that is one form: its button stays in view, and leaving with changes asks first. */
export function FormScreen<Input extends FieldValues, Output>(props: Props<Input, Output>) {
  const { form, submitLabel, onSubmit, children, disabled, scroll, hasOtherChanges = false } = props;
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  return (
    <Screen
      scroll={scroll}
      footer={
        <>
          <FormFailure errors={errors} />
          <Button label={submitLabel} disabled={disabled} onPress={submitterOf(form, onSubmit)} />
        </>
      }
    >
      {children}
      <LeaveGuard when={(isDirty || hasOtherChanges) && !isSubmitting && !isSubmitSuccessful} />
    </Screen>
  );
}
