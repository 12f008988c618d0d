import { existsSync, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { openContext, type ServerContext } from '../context';

export interface DataOption {
  data: string;
}

export const databaseFile = (folder: string): string => join(folder, 'internal-audit.sqlite');
export const mediaFolderIn = (folder: string): string => join(folder, 'media');

export const postgresUrl = (): string | undefined => process.env.DATABASE_URL || undefined;

/** A mistyped `--data` must not quietly start an empty database. */
export function requireDatabase(folder: string): void {
  if (!postgresUrl() && !existsSync(databaseFile(folder))) {
    throw new Error(`There is no database in ${resolve(folder)}. Name the server's folder with --data.`);
  }
}

export function openDataFolder(folder: string): Promise<ServerContext> {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const url = postgresUrl();
  return openContext({
    database: url ? { url } : { file: databaseFile(folder) },
    mediaFolder: mediaFolderIn(folder),
  });
}

export async function withDataFolder<Result>(
  folder: string,
  use: (server: ServerContext) => Promise<Result>,
) {
  const server = await openDataFolder(folder);
  try {
    return await use(server);
  } finally {
    await server.db.destroy();
  }
}
