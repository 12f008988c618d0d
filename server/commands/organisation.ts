import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { z } from 'zod';
import { name } from '@/domain/schemas/common';
import { password, timeZone, username } from '@/domain/schemas/organisation';
import { createOrganisation, setSubscription } from '../organisation/service';
import { type DataOption, requireDatabase, withDataFolder } from './dataFolder';

const creation = z.object({
  code: z.string().regex(/^[\w-]{1,40}$/, 'Use 1 to 40 letters, digits, hyphens or underscores.'),
  name,
  timeZone,
  admin: username,
});

/** The first line of standard input. A terminal does not show it. */
async function readPassword(): Promise<string> {
  const { stdin, stderr } = process;
  if (stdin.isTTY) stderr.write("The admin's password: ");
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  const lines = createInterface({ input: stdin, output: nowhere, terminal: stdin.isTTY === true });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (stdin.isTTY) stderr.write('\n');
  return z.object({ password }).parse({ password: value }).password;
}

export async function createOrganisationCommand(options: DataOption): Promise<void> {
  const { admin, ...fields } = creation.parse(options);
  const firstAdmin = { username: admin, displayName: admin, password: await readPassword() };
  const { organisation } = await withDataFolder(options.data, (server) =>
    createOrganisation(server, { ...fields, admin: firstAdmin }),
  );
  console.log(`Created ${organisation.name}. Sign in with the code ${organisation.code} as ${admin}.`);
}

export async function switchSubscription(
  code: string,
  state: 'on' | 'off',
  { data }: DataOption,
): Promise<void> {
  requireDatabase(data);
  const organisation = await withDataFolder(data, (server) => setSubscription(server, code, state === 'on'));
  console.log(`The subscription of ${organisation.name} is ${state}.`);
}
