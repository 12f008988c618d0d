import Sqlite from 'better-sqlite3';
import { type Dialect, SqliteAdapter, type SqliteDatabase, SqliteDialect } from 'kysely';

const STATEMENTS_KEPT = 300;

/** SQLite does roll back schema changes, and saying so makes Kysely migrate in a transaction. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** Kysely prepares every query anew, which costs time, and memory that only the collector frees. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const prepare = database.prepare.bind(database);
  const recent = new Map<string, Sqlite.Statement>();
  return Object.assign(database, {
    prepare(source: string) {
      const statement = recent.get(source) ?? prepare(source);
      recent.delete(source);
      recent.set(source, statement);
      if (recent.size > STATEMENTS_KEPT) recent.delete(recent.keys().next().value as string);
      return statement;
    },
  });
}

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  // In WAL mode the default is NORMAL, which can lose acknowledged writes in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('temp_store = MEMORY');
  // A batch of answers fills some 30 pages, so the default of 1,000 would checkpoint very often.
  database.pragma('wal_autocheckpoint = 8000');
  // Without this, INSERT OR REPLACE would delete a sealed row without firing its guard.
  database.pragma('recursive_triggers = ON');
  return Object.assign(new SqliteDialect({ database: reusingStatements(database) }), {
    createAdapter: () => new TransactionalSqliteAdapter(),
  });
}
