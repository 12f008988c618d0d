import type { Sql } from './database';

/** Reads and writes a `settings` table as one typed record. */
export async function readSettings<Settings>(sql: Sql): Promise<Settings> {
  const rows = await sql.all<{ key: string; json: string }>('SELECT key, json FROM settings');
  return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.json)])) as Settings;
}

export function writeSettings<Settings extends object>(sql: Sql, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [key, JSON.stringify(value)]);
  return sql.replaceRows('settings (key, json)', rows);
}
