import { createDeferred } from '@/tests/support/deferred';
import type { TestContext } from '@/tests/support/test-context';

/**
 * Makes one database, key-value or photo call reject: the one at failingIndex, counted from now.
 * The returned function restores the calls, and returns whether that call was reached.
 */
export function failCall(
  { connection, keyValueStore, photoStore }: TestContext,
  failingIndex: number,
) {
  let callCount = 0;

  function wrapCall<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
    return (...args: Args) => {
      callCount += 1;
      return callCount - 1 === failingIndex
        ? Promise.reject(new Error(`Injected failure: failingIndex=${failingIndex}`))
        : call(...args);
    };
  }

  const originals = {
    connection: { ...connection },
    keyValueStore: { ...keyValueStore },
    photoStore: { ...photoStore },
  };
  Object.assign(connection, {
    getAllAsync: wrapCall(connection.getAllAsync),
    runAsync: wrapCall(connection.runAsync),
  });
  Object.assign(keyValueStore, {
    getItem: wrapCall(keyValueStore.getItem),
    setItem: wrapCall(keyValueStore.setItem),
  });
  photoStore.deletePhoto = wrapCall(photoStore.deletePhoto);

  return () => {
    Object.assign(connection, originals.connection);
    Object.assign(keyValueStore, originals.keyValueStore);
    Object.assign(photoStore, originals.photoStore);
    return callCount > failingIndex;
  };
}

export const WRITE_PATTERN = /^(insert|replace|update|delete)\b/;

/** Keeps each write statement pending, as on a slow phone, until the returned function is called. */
export function deferWrites({ connection }: TestContext) {
  const { getAllAsync } = connection;
  const deferred = createDeferred();
  connection.getAllAsync = async (sql, parameters) => {
    if (WRITE_PATTERN.test(sql)) await deferred.promise;
    return getAllAsync(sql, parameters);
  };
  return deferred.resolve;
}
