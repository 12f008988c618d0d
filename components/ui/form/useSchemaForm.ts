import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { errorMessage } from '../errorMessage';

/** A form checked by one of the domain's schemas, so that it refuses what the server would. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}

export interface Submission<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** Throw to show a failure; what was typed stays. */
  onSubmit: (values: Output) => unknown;
}

/** Checks the form and hands on its values. A failure becomes the form's `root` error. */
export const submitterOf = <Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => unknown,
) =>
  form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: errorMessage(error) });
    }
  });
