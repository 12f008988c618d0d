import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { type Device, deviceFor, type DeviceOptions } from '../support/device';
import { type InProcessServer, startInProcess } from '../support/serverInProcess';
import { createWorld, type World } from '../support/world';

export const ANSWERS = /^POST \/audits\/.+\/answers$/;
export const PULL = /^GET \/audits$/;
export const PIECE = /^PUT \/evidence\/.+\/file$/;

interface Field {
  server: InProcessServer;
  /** A new organisation for each test. */
  world: World;
  phone(username?: string, options?: DeviceOptions): Promise<Device>;
}

/** The real server over HTTP for a file's tests, and phones that are put away after each. */
export function setUpField(): Field {
  const devices: Device[] = [];
  const field = {
    async phone(username = 'auditor-a', options?: DeviceOptions) {
      const device = await deviceFor(field.world, username, options);
      devices.push(device);
      return device;
    },
  } as Field;
  beforeAll(async () => {
    field.server = await startInProcess();
  });
  beforeEach(async () => {
    Object.assign(field.server.clock, { aheadMs: 0, frozenAt: undefined });
    field.world = await createWorld(field.server);
  });
  afterEach(() => devices.splice(0).forEach((device) => device.dispose()));
  afterAll(() => field.server.close());
  return field;
}

export const sent = (device: Device, pattern: RegExp) =>
  device.requests.filter(({ method, path }) => pattern.test(`${method} ${path}`));

export const valuesOf = (audit: { answers: { value: string | null }[] }) =>
  audit.answers.map(({ value }) => value);

/** Answers in the server's place. */
export const replyWith =
  (status: number, body = '') =>
  async () =>
    new Response(body, { status });
