import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../ports';
import { keepingStatements } from './statements';

export const openConnection = (name: string): Promise<SqlConnection> =>
  openDatabaseAsync(name).then(keepingStatements);
