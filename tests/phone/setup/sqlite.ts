import path from 'node:path';
import Database from 'better-sqlite3';
import { currentProcess } from './appProcess';
import { phone } from './phone';

export const sqlite = {
  /** Sees each statement before it runs. Throw from it to make that statement fail, as a full disk would. */
  beforeStatement: undefined as ((sql: string) => void) | undefined,
};

// Both phones bind a whole number as an integer, where better-sqlite3 would bind a float.
const bindable = (value: unknown) =>
  typeof value === 'boolean' || Number.isSafeInteger(value) ? BigInt(value as number) : (value ?? null);

class NativeDatabase {
  private readonly process = currentProcess();
  readonly connection: Database.Database;

  constructor(file: string) {
    this.connection = new Database(file === ':memory:' ? file : path.join(phone.folder, path.basename(file)));
    // SQLite's own default, which better-sqlite3 changes.
    this.connection.pragma('foreign_keys = OFF');
    this.process.onKill(() => this.connection.close());
  }

  /** On a later turn of the event loop, as a call to the native thread is. */
  async call<Result>(work: () => Result) {
    await new Promise((resolve) => setImmediate(resolve));
    return this.process.call(() => {
      try {
        return work();
      } catch (error) {
        // better-sqlite3's errors can belong to another test file's realm, and so fail `instanceof Error`.
        throw new Error((error as Error).message);
      }
    });
  }

  async initAsync() {}
  isInTransactionAsync = () => this.call(() => this.connection.inTransaction);
  closeAsync = () => this.call(() => void this.connection.close());
  execAsync = (sql: string) =>
    this.call(() => {
      sqlite.beforeStatement?.(sql);
      this.connection.exec(sql);
    });
  prepareAsync = (native: NativeStatement, sql: string) =>
    this.call(() => void (native.statement = this.connection.prepare(sql)));
}

class NativeStatement {
  statement!: Database.Statement;
  private rows: unknown[] = [];

  runAsync(database: NativeDatabase, values: object, blobs: object, isPositional: boolean) {
    const entries = Object.entries({ ...values, ...blobs });
    const named = () => Object.fromEntries(entries.map(([key, value]) => [key.slice(1), bindable(value)]));
    const numbered = () =>
      Object.fromEntries(entries.map(([key, value]) => [Number(key) + 1, bindable(value)]));
    const positional = () =>
      /\?\d/.test(this.statement.source) ? numbered() : entries.map(([, value]) => bindable(value));
    const params = isPositional ? positional() : named();

    return database.call(() => {
      sqlite.beforeStatement?.(this.statement.source);
      if (this.statement.reader) this.rows = Array.from(this.statement.raw().all(params));
      else this.statement.run(params);
      const outcome = database.connection.prepare(
        'SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes',
      );
      return { ...(outcome.get() as object), firstRowValues: this.rows.shift() ?? [] };
    });
  }

  stepAsync = async () => this.rows.shift();
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () => this.statement.columns().map((column) => column.name);
  async finalizeAsync() {}
}

/** expo-sqlite's native module, on real files. */
export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: 'SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
