import type { Href } from 'expo-router';
import { spawnServer, type TestServer } from '../support/server';
import { createWorld, type World } from '../support/world';
import { goTo, switchToNewPhone } from './setup';
import { signIn } from './signIn';

/** One server for the file, and a new organisation on it for each test. */
export function worldPerTest() {
  const here = {} as { server: TestServer; world: World };
  beforeAll(async () => void (here.server = await spawnServer()));
  afterAll(() => here.server.stop());
  beforeEach(async () => void (here.world = await createWorld(here.server)));
  return here;
}

/** Signs in on a new phone, and opens a screen. */
export async function openAs({ world }: { world: World }, username: string, at: Href = '/') {
  switchToNewPhone();
  await signIn(world, username);
  if (at !== '/') goTo(at);
}
