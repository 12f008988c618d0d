import { type Migration, Migrator, sql } from 'kysely';
import { createTables } from './migrations/001-tables';
import { createGuards } from './migrations/002-guards';
import type { Db, Engine } from './tables';

export type Migrations = Record<string, (engine: Engine) => string[]>;

/** A released migration is never edited: add the next one. */
export const migrations: Migrations = {
  '001-tables': createTables,
  '002-guards': createGuards,
};

/** Runs what the database lacks, all in one transaction. */
export async function migrate(db: Db, engine: Engine, wanted: Migrations = migrations): Promise<void> {
  const steps = Object.entries(wanted).map(([name, statementsFor]): [string, Migration] => [
    name,
    {
      async up(transaction) {
        for (const statement of statementsFor(engine)) await sql.raw(statement).execute(transaction);
      },
    },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (error) throw error;
}
