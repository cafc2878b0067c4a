import { sql } from 'kysely';

import { failCall } from '@/tests/stress/support/inject-failure';
import { createWriteContext, WRITES } from '@/tests/stress/support/writes';
import { takeSnapshot } from '@/tests/support/backup-helpers';
import { silenceErrorLog } from '@/tests/support/error-log';
import { seedBrandRecord } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

beforeEach(() => {
  silenceErrorLog();
});

/**
 * What a completed write must have stored. It leaves out the timestamps, and what may lag behind
 * a committed write: the active profile, and photo files that no record refers to. Measurements
 * are sorted, because those of one millisecond are in the order of their random ids.
 */
async function getStoredContent(context: TestContext) {
  const ignoredKeys = ['createdAt', 'activeProfileId', 'photoCount'];
  const snapshot = await takeSnapshot(context);
  const serialize = (content: unknown) =>
    JSON.stringify(content, (key, value: unknown) =>
      ignoredKeys.includes(key) ? undefined : value,
    );
  const profiles = snapshot.profiles.map((profile) => ({
    ...profile,
    measurements: profile.measurements.map(serialize).sort(),
  }));
  return serialize({ ...snapshot, profiles });
}

test.each(Object.entries(WRITES))(
  '%s rejects and changes nothing, or completes, whichever call fails',
  async (_name, write) => {
    const referenceContext = await createWriteContext();
    await write(referenceContext);
    const expectedContent = await getStoredContent(referenceContext);
    let context = await createWriteContext();

    for (let failingIndex = 0; ; failingIndex += 1) {
      const initialSnapshot = await takeSnapshot(context);
      const restoreCalls = failCall(context, failingIndex);
      const [result] = await Promise.allSettled([write(context)]);
      const hasCallFailed = restoreCalls();

      if (result.status === 'rejected') {
        expect(String(result.reason)).toContain('Injected failure');
        expect(await takeSnapshot(context)).toEqual(initialSnapshot);
        continue;
      }
      expect(await getStoredContent(context)).toBe(expectedContent);
      if (!hasCallFailed) return;
      context = await createWriteContext();
    }
  },
);

describe('after SQLite has rolled a transaction back by itself', () => {
  async function createRefusingContext() {
    const context = await createTestContext();
    await sql`
      create trigger refuseNike before insert on brandRecords when new.brand = 'Nike'
      begin select raise(rollback, 'disk is full'); end`.execute(context.db);
    return context;
  }

  test('the write rejects with the cause', async () => {
    const context = await createRefusingContext();

    await expect(seedBrandRecord(context, { brand: 'Nike' })).rejects.toThrow('disk is full');
  });

  test('the next write succeeds', async () => {
    const context = await createRefusingContext();
    await Promise.allSettled([seedBrandRecord(context, { brand: 'Nike' })]);

    await expect(seedBrandRecord(context, { brand: 'Veja' })).resolves.toBeDefined();
  });
});
