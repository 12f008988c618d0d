import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection } from '../ports';

/** Longer statements write many rows at once: they seldom repeat, and would hold on to their values. */
const LONGEST_KEPT = 300;

/** expo-sqlite prepares, runs and finalizes every statement in three calls. A kept one takes one. */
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

  return {
    execAsync: (script) => database.execAsync(script),
    getAllAsync: (query, params) => database.getAllAsync(query, params),

    async runAsync(source, params) {
      if (source.length > LONGEST_KEPT) return database.runAsync(source, params);
      const statement = kept.get(source) ?? (await database.prepareAsync(source));
      kept.set(source, statement);
      return statement.executeAsync(params).catch(async (error: unknown) => {
        await forget(source);
        throw error;
      });
    },

    async closeAsync() {
      for (const source of kept.keys()) await forget(source);
      await database.closeAsync();
    },
  };
}
