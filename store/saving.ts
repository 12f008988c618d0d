export interface Saving<Fields> {
  id: string;
  isNew: boolean;
  fields: Fields;
}

/** A new record carries its id, so that saving again after a lost reply adds no second one. */
export const saveRequest = (
  path: string,
  { id, isNew, fields }: Saving<object>,
  change: 'PATCH' | 'PUT' = 'PATCH',
) =>
  isNew
    ? { method: 'POST' as const, path, json: { ...fields, id } }
    : { method: change, path: `${path}/${id}`, json: fields };
