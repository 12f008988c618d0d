import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Saving } from '@/store/saving';
import { useSyncNow } from './useSync';

type Trigger<Argument, Result> = (argument: Argument) => { unwrap(): Promise<Result> };

/** Sends a change, and then pulls, so that the phone's own copy shows it too. */
export function useSynced<Argument, Result>(trigger: Trigger<Argument, Result>) {
  const syncNow = useSyncNow();
  return async (argument: Argument) => {
    const result = await trigger(argument).unwrap();
    void syncNow();
    return result;
  };
}

/** Saves a form's fields to the record `id`, or without one to a new record whose id holds across retries. */
export function useSaver<Fields, Result>(trigger: Trigger<Saving<Fields>, Result>, id?: string) {
  const [newId] = useState(randomUUID);
  const send = useSynced(trigger);
  return (fields: Fields) => send({ id: id ?? newId, isNew: id === undefined, fields });
}
