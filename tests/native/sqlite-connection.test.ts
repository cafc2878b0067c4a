import { openConnection } from '@/services/device/sqlite-connection';

const mockOpenDatabase = jest.fn<Promise<object>, unknown[]>();

jest.mock('expo-file-system', (): unknown => jest.requireActual('./support/fake-file-system'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: (...parameters: unknown[]) => mockOpenDatabase(...parameters),
}));

// The connection is cached for the life of the module, so one test covers the whole sequence.
test('retries after a failure, then reuses one new connection in user-data', async () => {
  mockOpenDatabase.mockRejectedValueOnce(new Error('Disk I/O error')).mockResolvedValue({});
  await expect(openConnection()).rejects.toThrow('Disk I/O error');

  await Promise.all([openConnection(), openConnection()]);
  await openConnection();

  expect(mockOpenDatabase).toHaveBeenCalledTimes(2);
  expect(mockOpenDatabase).toHaveBeenLastCalledWith(
    'fitfolio.db',
    { useNewConnection: true },
    'file:///documents/user-data',
  );
});
