import initSqlJs from 'sql.js';

import { createFakeServices, type FakeServices } from '@/dev/fake-services';
import { createFakeConnection } from '@/dev/sqlite.fake';
import type { FormatContext } from '@/lib/format/format-context';
import type { SqliteConnection } from '@/services/app-services';
import { openDatabase } from '@/services/database/open-database';
import type { Database } from '@/services/database/tables';
import { cacheEntitlement } from '@/services/entitlements';
import { createI18n } from '@/services/i18n';

export type TestContext = FakeServices & { db: Database; connection: SqliteConnection };

async function createTestConnection() {
  const { Database } = await initSqlJs();
  return createFakeConnection(new Database());
}

/** Fakes around an empty, migrated SQLite database: a fresh install. */
export async function createTestContext(): Promise<TestContext> {
  const connection = await createTestConnection();
  return { ...createFakeServices(connection), connection, db: await openDatabase(connection) };
}

export async function grantPremium({ billing, db }: TestContext) {
  billing.subscribe();
  await cacheEntitlement(db, billing.entitlement);
}

export async function expirePremium({ billing, db }: TestContext) {
  billing.expire();
  await cacheEntitlement(db, billing.entitlement);
}

export async function createPremiumContext() {
  const context = await createTestContext();
  await grantPremium(context);
  return context;
}

/** Runs seed while Premium is active, and then lets Premium expire. */
export async function createLapsedContext<Seeded>(seed: (context: TestContext) => Promise<Seeded>) {
  const context = await createPremiumContext();
  const seeded = await seed(context);
  await expirePremium(context);
  return { context, seeded };
}

/** Makes each statement that matches pattern reject, until the returned function is called. */
export function failStatements({ connection }: TestContext, pattern: RegExp) {
  const { getAllAsync } = connection;
  connection.getAllAsync = (sql, parameters) =>
    pattern.test(sql)
      ? Promise.reject(new Error(`Injected failure: ${sql}`))
      : getAllAsync(sql, parameters);
  return () => {
    connection.getAllAsync = getAllAsync;
  };
}

export function createFormatContext(overrides: Partial<FormatContext> = {}): FormatContext {
  return {
    t: createI18n('en').t,
    today: '2027-01-10',
    lengthUnit: 'cm',
    sizeSystem: 'EU',
    decimalSeparator: '.',
    currencyCode: 'EUR',
    ...overrides,
  };
}
