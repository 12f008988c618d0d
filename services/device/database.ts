import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../ports';

export const openConnection = (name: string): Promise<SqlConnection> => openDatabaseAsync(name);
