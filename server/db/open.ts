import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, type Dialect, Kysely, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';

/** A SQLite file (or `:memory:`), or a PostgreSQL connection string. */
export type DatabaseLocation = { file: string } | { url: string };

/** SQLite does roll back schema changes, and saying so makes Kysely migrate in a transaction. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  // In WAL mode the default is NORMAL, which can lose acknowledged writes in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Without this, INSERT OR REPLACE would delete a sealed row without firing its guard.
  database.pragma('recursive_triggers = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new TransactionalSqliteAdapter(),
  });
}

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
