import type { FieldErrors } from 'react-hook-form';
import { Banner } from '../Banner';

/** Why a save did not happen, shown beside its button, since the field at fault may be out of view. */
export function FormFailure({ errors }: { errors: FieldErrors }) {
  if (Object.keys(errors).length === 0) return null;
  return <Banner tone="danger" message={errors.root?.message ?? 'Correct the marked fields first.'} />;
}
