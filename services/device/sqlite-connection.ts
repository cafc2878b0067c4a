import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/services/app-services';
import { getUserDataDirectory } from '@/services/device/file-system';

const DATABASE_NAME = 'fitfolio.db';

let connectionPromise: Promise<SqliteConnection> | null = null;

export function openConnection(): Promise<SqliteConnection> {
  connectionPromise ??= openDatabaseFile().catch((error: unknown) => {
    connectionPromise = null;
    throw error;
  });
  return connectionPromise;
}

async function openDatabaseFile(): Promise<SqliteConnection> {
  // Android otherwise shares one native connection between JavaScript wrappers, and closes it
  // when any of them is garbage-collected.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, getUserDataDirectory().uri);
}
