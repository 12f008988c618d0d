#!/usr/bin/env node
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { ZodError } from 'zod';
import { description, version } from '@/package.json';
import { backUp } from './commands/backup';
import { createOrganisationCommand, switchSubscription } from './commands/organisation';
import { serve } from './commands/serve';
import { runStandIn } from './commands/standIn';
import { describeInvalid } from './http/errors';

function readPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(text);
}

const port = () =>
  new Option('--port <number>', 'the port; 0 takes a free one').argParser(readPort).default(3000);
const data = () =>
  new Option('--data <folder>', 'the folder of the database and the media').default('./data');

const program = new Command('internal-audit').description(description).version(version);

program
  .command('serve')
  .description('serve the API under /api and the web app at /; set DATABASE_URL to use PostgreSQL')
  .addOption(port())
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .addOption(data())
  .option('--sample', 'create a sample organisation in an empty database')
  .option('--tls-cert <file>', 'the certificate chain, as PEM')
  .option('--tls-key <file>', 'the private key, as PEM')
  .option('--behind-tls-proxy', 'a proxy in front of this server provides TLS')
  .action(serve);

const org = program.command('org').description('manage organisations');
org
  .command('create')
  .description("create an organisation; the admin's password is read from standard input")
  .requiredOption('--code <code>', 'what its users type to sign in')
  .requiredOption('--name <name>', 'its full name')
  .requiredOption('--time-zone <zone>', 'such as Europe/Berlin')
  .requiredOption('--admin <username>', 'its first admin')
  .addOption(data())
  .action(createOrganisationCommand);
org
  .command('subscription')
  .description("switch an organisation's subscription, also while the server runs")
  .argument('<code>')
  .addArgument(new Argument('<state>').choices(['on', 'off']))
  .addOption(data())
  .action(switchSubscription);

program
  .command('backup')
  .description('copy the embedded database and the media, also while the server runs')
  .argument('<target>', 'a new or empty folder')
  .addOption(data())
  .action(backUp);

program
  .command('stand-in')
  .description('serve the same routes from memory, with a demo organisation and fault switches')
  .addOption(port())
  .action(runStandIn);

try {
  await program.parseAsync();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  program.error(`error: ${error instanceof ZodError ? describeInvalid(error) : message || code}`);
}
