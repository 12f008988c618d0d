import { FIX_WAIT_MS, isLive, stampOf, type Fix } from '@/domain/location';
import type { Stamp } from '@/domain/schemas/location';
import { IN_LIST } from '../db/database';
import { findItems } from '../db/outbox';
import type { LocalStore } from '../localStore';
import type { Clock, Locator } from '../ports';

export interface Stamping {
  stamp: Stamp;
  /** Call once the item is saved, in the same turn on the database. */
  follow(key: string): void;
}

/**
 * Stamps a change with the last known fix, and swaps in a live one that comes soon after.
 * The waits are in memory alone: after a restart every stamp is final, whatever the clock says.
 */
export class Stamper {
  private readonly waits = new Map<string, { until: number; phoneTime: number; stampedAt: number }>();
  readonly stop: () => void;

  constructor(
    private readonly store: LocalStore,
    private readonly locator: Locator,
    private readonly clock: Clock,
    private readonly onFinal: () => void,
  ) {
    // If the better stamp cannot be written, the saved one stands.
    this.stop = locator.onFix((fix) => void this.improve(fix).catch(() => undefined));
  }

  stampAt(stampedAt: number): Stamping {
    const phoneTime = this.clock.now();
    const stamp = stampOf(this.locator.latest(), phoneTime, stampedAt);
    const follow = (key: string) => {
      this.waits.delete(key);
      if (stamp.locationSource === 'live' || !this.locator.requestFix()) return;
      this.waits.set(key, { until: this.clock.elapsed() + FIX_WAIT_MS, phoneTime, stampedAt });
    };
    return { stamp, follow };
  }

  /** The keys of the items whose stamp may still change, and which are therefore not sent yet. */
  waitingKeys(): Set<string> {
    const now = this.clock.elapsed();
    for (const [key, wait] of this.waits) if (wait.until <= now) this.waits.delete(key);
    return new Set(this.waits.keys());
  }

  private async improve(fix: Fix): Promise<void> {
    if (this.waitingKeys().size === 0 || !isLive(fix, this.clock.now())) return;
    await this.store.write(async (sql) => {
      for (const item of await findItems(sql, `key ${IN_LIST}`, JSON.stringify([...this.waitingKeys()]))) {
        const wait = this.waits.get(item.key);
        const stamp = wait && stampOf(fix, wait.phoneTime, wait.stampedAt);
        if (stamp?.locationSource !== 'live') continue;
        const payload = JSON.stringify({ ...item.payload, ...stamp });
        await sql.run('UPDATE outbox SET payload = ? WHERE seq = ?', payload, item.seq);
        this.waits.delete(item.key);
      }
    });
    this.onFinal();
  }
}
