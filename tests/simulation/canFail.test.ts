// Each test breaks one rule from outside the product's code, and the simulation must notice.
import { afterEach, expect, test, vi } from 'vitest';
import * as cursors from '@/server/pull/cursor';
import * as outbox from '@/services/db/outbox';
import type { Item } from '@/services/db/outboxItem';
import { LocalStore } from '@/services/localStore';
import { simulate } from './simulation';

const SEEDS = 100;

afterEach(() => vi.restoreAllMocks());

test('it fails when an acknowledgement also clears an edit made while its batch was in flight', async () => {
  const { conclude, findItems } = outbox;
  vi.spyOn(outbox, 'conclude').mockImplementation(async (sql, items, ...verdict) => {
    const keys = JSON.stringify((items as Item[]).map((item) => item.key));
    return conclude(sql, await findItems(sql, 'key IN (SELECT value FROM json_each(?))', keys), ...verdict);
  });
  await expect(simulate(1, SEEDS)).rejects.toThrow(/^Seed \d+: .*'s answer \S+ is lost/);
});

test('it fails when the phone saves its cursor before the page', async () => {
  const { write } = LocalStore.prototype;
  vi.spyOn(LocalStore.prototype, 'write').mockImplementation(async function (
    this: LocalStore,
    job,
    settings,
  ) {
    if (settings) await this.saveSettings(settings);
    return write.call(this, job);
  });
  await expect(simulate(1, SEEDS)).rejects.toThrow(/^Seed \d+: .* and the server disagree/);
});

test('it fails when the server resumes a pull one revision too far', async () => {
  const { knownCursor } = cursors;
  vi.spyOn(cursors, 'knownCursor').mockImplementation(async (...args) => {
    const cursor = await knownCursor(...args);
    return cursor && { ...cursor, base: cursor.base + 1 };
  });
  await expect(simulate(1, SEEDS)).rejects.toThrow(/^Seed \d+: .* and the server disagree/);
});
