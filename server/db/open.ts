import { CamelCasePlugin, type Dialect, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

/** A SQLite file (or `:memory:`), or a PostgreSQL connection string. */
export type DatabaseLocation = { file: string } | { url: string };

function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 15_000 });
  // A broken connection fails its query and leaves the pool; an unheard error event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

export async function openDatabase(location: DatabaseLocation): Promise<Db> {
  const isEmbedded = 'file' in location;
  const dialect = isEmbedded ? sqliteDialect(location.file) : postgresDialect(location.url);
  const db = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  try {
    await migrate(db, isEmbedded ? 'sqlite' : 'postgres');
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
