import { INITIAL_SCHEMA } from './initial-schema';

/**
 * Append only: a released migration never changes. Each is a list of single statements, and
 * `PRAGMA user_version` holds the number of migrations applied.
 */
export const MIGRATIONS: string[][] = [INITIAL_SCHEMA];
