import type { Database, Tables } from '@/services/database/tables';

/** Child tables first, so that no delete has to cascade. */
const USER_TABLES = [
  'measurements',
  'preferences',
  'details',
  'documents',
  'brandRecords',
  'styleRecords',
  'profiles',
  'customScenarios',
  'scenarioLayout',
  'customTemplates',
] as const satisfies (keyof Tables)[];

/** Deletes the self profile too, and leaves the cached entitlement. */
export async function deleteUserRows(transaction: Database): Promise<void> {
  for (const table of USER_TABLES) await transaction.deleteFrom(table).execute();
}
