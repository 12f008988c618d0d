import { createHash } from 'node:crypto';

/** Every choice of one run comes from here, so a seed replays it. */
export class Random {
  private pool = Buffer.alloc(0);
  private draws = 0;

  constructor(private readonly seed: number) {}

  bytes(count: number): Buffer {
    return createHash('shake256', { outputLength: count }).update(`${this.seed} ${this.draws++}`).digest();
  }

  fraction(): number {
    if (this.pool.length === 0) this.pool = this.bytes(1024);
    const drawn = this.pool.readUInt32BE(0);
    this.pool = this.pool.subarray(4);
    return drawn / 2 ** 32;
  }

  between = (least: number, most: number) => least + Math.floor(this.fraction() * (most - least + 1));
  chance = (probability: number) => this.fraction() < probability;
  pick = <Item>(items: readonly Item[]): Item => items[this.between(0, items.length - 1)];

  weighted<Item>(choices: readonly [weight: number, item: Item][]): Item {
    let left = this.fraction() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return choices.find(([weight]) => (left -= weight) < 0)![1];
  }

  id = () =>
    this.bytes(16)
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
