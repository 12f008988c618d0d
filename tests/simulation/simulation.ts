import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { reassign } from '@/server/audits/reassign';
import { callerOf } from '@/server/auth/caller';
import { endSessions } from '@/server/auth/sessions';
import { Device } from '../support/device';
import { SettableClock } from '../support/deviceHardware';
import type { DeviceRequest } from '../support/deviceNetwork';
import { checkAgreement, checkDeeds } from './checkPhone';
import { checkServer, contentOf } from './checkServer';
import { type Host, openHost, TOKEN_LIFETIME_MS } from './host';
import { Network } from './network';
import { Phone } from './phone';
import { Random } from './random';
import { judge } from './referee';
import { type Scene, setScene } from './scene';
import { User } from './user';

const STEPS = 300;
const CLOCK_ERRORS_MS = [
  0,
  0,
  90_000,
  -90_000,
  3 * 3_600_000,
  -3 * 3_600_000,
  365 * 86_400_000,
  -365 * 86_400_000,
];

export type Tally = Record<string, number>;

/** One seed: a stormy stretch of work, the healing of the network, and the checks. */
class Run {
  readonly phones: Phone[] = [];
  private readonly network: Network;
  private readonly sealedAs = new Map<string, unknown>();

  constructor(
    private readonly host: Host,
    private readonly scene: Scene,
    private readonly random: Random,
    private readonly count: (event: string) => void,
  ) {
    this.network = new Network(random, (phone, request) => this.serve(phone, request), count);
  }

  async play(): Promise<void> {
    const { auditors, lead, auditee, model } = this.scene;
    const secondPhone = this.random.chance(0.3) ? [auditors[0]] : [];
    for (const user of [...auditors, ...secondPhone, lead, auditee]) await this.addPhone(user);

    this.network.isHealed = false;
    for (let step = 0; step < STEPS; step += 1) await this.step();
    await this.heal();
    await this.check();
    if (model.isAllSealed) this.count('scored in the storm');

    // The team then finishes on a sound network, so that every seed ends with a score.
    const team = this.phones.filter(({ userId }) => model.team.has(userId));
    for (const phone of team) {
      await this.whileServing(phone.device.sync.now());
      await new User(phone, this.scene, this.random).finish();
      await this.whileServing(phone.device.syncAll());
    }
    assert.ok(model.isSubmitted, 'The team could not finish the audit');
    await this.checkState();
  }

  private async addPhone(user: Scene['lead']): Promise<void> {
    const { random, host, scene } = this;
    const device = new Device('http://localhost', {
      clock: new SettableClock(() => host.clock.now),
      newId: random.id,
      fsync: false,
    });
    const phone = new Phone(
      `${user.username} ${this.phones.length}`,
      user,
      device,
      scene.audit.id,
      this.count,
    );
    this.phones.push(phone);
    device.intercept = (request) => this.network.carry(phone, request);
    await this.whileServing(device.signIn(scene.login, user.username));
    await device.workspace.store.saveSettings({ deviceId: random.id() });
    device.workspace.store.watch(scene.audit.id, () => {});
    await this.whileServing(device.sync.now());
  }

  private async serve(phone: Phone, request: DeviceRequest) {
    const { model, read } = this.scene;
    const reply = await this.host.serve(request);
    if (reply.status === 401)
      this.count(request.path === '/auth/refresh' ? 'ended sign-in' : 'expired token');
    for (const verdict of judge(model, phone, request, reply.status, reply.body, this.host.clock.now))
      this.count(verdict);
    for (const id of model.sealed.keys()) {
      if (!this.sealedAs.has(id)) this.sealedAs.set(id, contentOf(await read(), model, id));
    }
    return reply;
  }

  private async step(): Promise<void> {
    const { random, network, host } = this;
    const phone = random.weighted(
      this.phones.map((one) => [this.scene.model.team.has(one.userId) ? 4 : 1, one]),
    );
    const { device } = phone;
    await phone.revive();
    host.clock.now += random.pick([0, 1, 40, 900, 4_000]);
    for (const one of this.phones) one.device.clock.advance(0);
    const user = new User(phone, this.scene, random);
    await random.weighted<() => unknown>([
      [network.inFlight.length > 0 ? 100 : 0, () => network.moveOne()],
      // The user taps just as a reply is being written.
      [8, () => network.moveOne().then(() => user.doSomething())],
      [3, () => network.moveOne(network.stragglers)],
      [30, () => user.doSomething()],
      [13, () => void device.sync.now()],
      [5, () => void device.sync.uploadNow()],
      [phone.isOffline ? 4 : 1, () => (phone.isOffline = !phone.isOffline)],
      [2, () => (phone.stepsUntilKill = random.between(0, 40))],
      [1.5, () => (phone.writesUntilFailure = random.between(0, 8))],
      [1.5, () => this.setClockWrong(device)],
      [1, () => device.locator.holdFix(random.chance(0.7) ? {} : null)],
      [0.4, () => (host.clock.now += TOKEN_LIFETIME_MS)],
      [0.1, () => endSessions(host.context.db, phone.userId)],
      [0.7, () => this.reassign()],
    ])();
    await nextTurn();
  }

  private setClockWrong({ clock }: Device): void {
    clock.wrongByMs = this.random.pick(CLOCK_ERRORS_MS);
    if (clock.wrongByMs !== 0) this.count('wrong clock');
  }

  private async reassign(): Promise<void> {
    const { model, lead, audit, auditors } = this.scene;
    const [fromUserId, toUserId] = [this.random.pick([...model.team.keys()]), this.random.pick(auditors).id];
    if (fromUserId === toUserId || model.isSubmitted) return;
    await reassign(this.host.context, callerOf(lead), audit.id, { fromUserId, toUserId });
    model.reassign(fromUserId, toUserId);
    this.count('reassignment');
  }

  private async heal(): Promise<void> {
    const { network } = this;
    network.isHealed = true;
    this.host.clock.now += 60_000;
    for (const phone of this.phones) {
      Object.assign(phone, { isOffline: false, stepsUntilKill: Infinity, writesUntilFailure: Infinity });
      await phone.revive();
      phone.device.locator.holdFix({});
    }
    await this.syncEveryone();
    // The oldest requests of all come last, when everything after them has been taken.
    while (network.stragglers.length > 0) await network.moveOne(network.stragglers);
  }

  private async syncEveryone(): Promise<void> {
    for (const { device, user } of this.phones) {
      await this.whileServing(device.sync.now());
      if (device.sync.state.failure?.code === 'expired') {
        await this.whileServing(device.signIn(this.scene.login, user.username));
      }
      // Twice, since a refused deletion frees its record only in the next round, and the file after that.
      for (let round = 0; round < 2; round += 1) {
        const { total, failed } = await device.queue();
        if (total > failed) await this.whileServing(device.syncAll());
      }
    }
  }

  private async check(): Promise<void> {
    const audit = await this.checkState();
    for (const phone of this.phones) await checkDeeds(phone, audit, this.scene.model);
  }

  private async checkState() {
    const { model, read } = this.scene;
    const audit = await read();
    for (const phone of this.phones) {
      await this.whileServing(phone.device.sync.now());
      if (phone.role === 'lead') await this.whileServing(phone.device.workspace.fetchAudit(audit.id));
      await checkAgreement(phone, audit, model);
    }
    await checkServer(this.host, audit, model);
    for (const [id, content] of this.sealedAs) {
      assert.deepEqual(contentOf(audit, model, id), content, 'A submitted section has changed');
    }
    return audit;
  }

  /** Moves the network until a job is done and nothing is in flight. */
  private async whileServing(job: Promise<unknown>): Promise<void> {
    let isDone = false;
    const finished = job.finally(() => (isDone = true));
    finished.catch(() => {});
    for (let turn = 0; !isDone || this.network.inFlight.length > 0; turn += 1) {
      assert.ok(turn < 5_000, 'The sync never comes to rest');
      await nextTurn();
      await this.network.moveOne();
    }
    await finished;
  }
}

/** Runs seeds on one server, adding what happened to `tally`. Rejects at the first that fails, naming it. */
export async function simulate(firstSeed: number, seeds: number, tally: Tally = {}): Promise<Tally> {
  const host = await openHost();
  const count = (event: string) => (tally[event] = (tally[event] ?? 0) + 1);
  try {
    for (let seed = firstSeed; seed < firstSeed + seeds; seed += 1) {
      const random = new Random(seed);
      const run = new Run(host, await setScene(host, random), random, count);
      await run
        .play()
        .catch((error) => Promise.reject(Object.assign(error, { message: `Seed ${seed}: ${error.message}` })))
        .finally(() => run.phones.forEach(({ device }) => device.dispose()));
    }
  } finally {
    await host.close();
  }
  return tally;
}
