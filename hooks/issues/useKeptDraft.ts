import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useWork } from '@/hooks/useWork';

/** Writes each change of a form to its draft. False while the last write has failed. */
export function useKeptDraft<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  draftKey: string,
): boolean {
  const work = useWork();
  const [isKept, setKept] = useState(true);
  useEffect(() => {
    const watch = form.watch((values, { name }) => {
      // A reset names no field, and must not bring back a draft that has just been saved or discarded.
      if (name === undefined) return setKept(true);
      work.saveDraft(draftKey, { ...values }).then(
        () => setKept(true),
        () => setKept(false),
      );
    });
    return () => watch.unsubscribe();
  }, [form, work, draftKey]);
  return isKept;
}
