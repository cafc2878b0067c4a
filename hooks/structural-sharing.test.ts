import { shareItemsById } from '@/hooks/structural-sharing';

const STORED_ITEM = { id: 'a', size: '39' };

test('keeps the identity of an item that moved', () => {
  const next = [{ id: 'b', size: '40' }, { ...STORED_ITEM }];

  const [, movedItem] = shareItemsById([STORED_ITEM], next) as typeof next;

  expect(movedItem).toBe(STORED_ITEM);
});

test('keeps the identity of an unchanged list', () => {
  const previous = [STORED_ITEM];

  expect(shareItemsById(previous, [{ ...STORED_ITEM }])).toBe(previous);
});

test('returns the new values of an item that changed', () => {
  const next = [{ id: 'a', size: '40' }];

  expect(shareItemsById([STORED_ITEM], next)).toEqual(next);
});

test('keeps the identity of unchanged data that is not a list of items', () => {
  const previous = { pages: [{ items: [STORED_ITEM] }] };

  expect(shareItemsById(previous, { pages: [{ items: [{ ...STORED_ITEM }] }] })).toBe(previous);
});
