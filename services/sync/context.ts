import type { z } from 'zod';
import { CURSOR_HEADER } from '@/domain/schemas/pull';
import type { ApiClient } from '../api/client';
import type { HttpRequest } from '../api/transport';
import type { LocalStore } from '../localStore';
import type { Clock, MediaFolder } from '../ports';

export interface SyncContext {
  store: LocalStore;
  api: ApiClient;
  media: MediaFolder;
  clock: Clock;
  /** The keys of the items whose location stamp is not final. */
  waitingKeys(): Set<string>;
}

/** Sends queued work along with the cursor, so that a restored server takes none of it out of order. */
export function sendQueued<Body>({ api, store }: SyncContext, schema: z.ZodType<Body>, request: HttpRequest) {
  const { cursor } = store.settings;
  return api.call(schema, { ...request, headers: cursor ? { [CURSOR_HEADER]: cursor } : {} });
}

/** A size that halves after a timeout and grows back after quick replies, so a slow link still gets through. */
export class AdaptiveSize {
  value: number;

  constructor(
    private readonly least: number,
    private readonly most: number,
    initial = most,
  ) {
    this.value = initial;
  }

  shrink(from = this.value): void {
    this.value = Math.max(this.least, Math.floor(from / 2));
  }

  took(elapsedMs: number): void {
    if (elapsedMs < 4_000) this.value = Math.min(this.most, this.value * 2);
  }
}
