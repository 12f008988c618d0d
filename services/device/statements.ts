import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../ports';

/** Longer statements write many rows at once: they seldom repeat, and would hold on to their values. */
const LONGEST_KEPT = 300;

/** expo-sqlite prepares and finalizes a statement at each use, and each is a call to another thread. */
export function keepingStatements(database: SQLiteDatabase): SqlConnection {
  const kept = new Map<string, SQLiteStatement>();

  async function forget(source: string): Promise<void> {
    // Finalizing reports the statement's last failure again.
    await kept
      .get(source)
      ?.finalizeAsync()
      .catch(() => undefined);
    kept.delete(source);
  }

  async function withStatement<Result>(source: string, run: (statement: SQLiteStatement) => Promise<Result>) {
    const statement = kept.get(source) ?? (await database.prepareAsync(source));
    kept.set(source, statement);
    try {
      const result = await run(statement);
      if (source.length > LONGEST_KEPT) await forget(source);
      return result;
    } catch (error) {
      await forget(source);
      throw error;
    }
  }

  return {
    execAsync: (script) => database.execAsync(script),
    runAsync: (source, params) => withStatement(source, (statement) => statement.executeAsync(params)),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      withStatement(source, async (statement) => (await statement.executeAsync<Row>(params)).getAllAsync()),

    async closeAsync() {
      for (const source of kept.keys()) await forget(source);
      await database.closeAsync();
    },
  };
}
