import type { SqlConnection, SqlValue } from '../ports';

const ROWS_PER_INSERT = 200;

/** The connection, while it is one job's turn. */
export class Sql {
  constructor(private readonly connection: SqlConnection) {}

  exec(script: string): Promise<void> {
    return this.connection.execAsync(script);
  }

  run(statement: string, ...params: SqlValue[]) {
    return this.connection.runAsync(statement, params);
  }

  all<Row>(query: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.connection.getAllAsync<Row>(query, params);
  }

  async first<Row>(query: string, ...params: SqlValue[]): Promise<Row | undefined> {
    return (await this.all<Row>(query, ...params))[0];
  }

  /** Parses the `json` column of each row. */
  async documents<Document>(query: string, ...params: SqlValue[]): Promise<Document[]> {
    const rows = await this.all<{ json: string }>(query, ...params);
    return rows.map((row) => JSON.parse(row.json) as Document);
  }

  async replaceRows(tableAndColumns: string, rows: readonly SqlValue[][]): Promise<void> {
    for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
      const chunk = rows.slice(from, from + ROWS_PER_INSERT);
      const values = chunk.map((row) => `(${row.map(() => '?').join()})`).join();
      await this.run(`INSERT OR REPLACE INTO ${tableAndColumns} VALUES ${values}`, ...chunk.flat());
    }
  }

  async transaction<Result>(job: () => Promise<Result>): Promise<Result> {
    await this.exec('BEGIN IMMEDIATE');
    try {
      const result = await job();
      await this.exec('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and says so.
      await this.exec('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}

/** Matches a column against a list passed as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** One connection and one queue: overlapping transactions on expo-sqlite corrupt each other. */
export class Database {
  private tail: Promise<unknown> = Promise.resolve();
  private isClosed = false;
  private readonly sql: Sql;

  private constructor(private readonly connection: SqlConnection) {
    this.sql = new Sql(connection);
  }

  /** Each migration commits with its version number, so a kill leaves it either done or not begun. */
  static async open(connection: SqlConnection, migrations: readonly string[]): Promise<Database> {
    const database = new Database(connection);
    const { sql } = database;
    await sql.exec('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    const version = (await sql.first<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Error('This data was saved by a newer version of the app. Update the app to open it.');
    }
    for (const [index, script] of migrations.entries()) {
      if (index >= version)
        await sql.transaction(() => sql.exec(`${script}; PRAGMA user_version = ${index + 1}`));
    }
    return database;
  }

  use<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result> {
    if (this.isClosed) return Promise.reject(new Error('The database has been closed.'));
    const turn = this.tail.then(() => job(this.sql));
    this.tail = turn.catch(() => undefined);
    return turn;
  }

  close(): Promise<void> {
    const closing = this.use(() => this.connection.closeAsync());
    this.isClosed = true;
    return closing;
  }
}
