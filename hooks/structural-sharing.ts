import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * Returns next, in which each unchanged item is the same object as in previous. React Query's
 * default pairs items by index, so a new first item would make every row render again.
 */
export function shareItemsById(previous: unknown, next: unknown): unknown {
  if (!isItemList(previous) || !isItemList(next)) return replaceEqualDeep(previous, next);

  const previousItemsById = new Map(previous.map((item) => [item.id, item]));
  const items = next.map((item) => replaceEqualDeep(previousItemsById.get(item.id), item));
  // Placeholder data is shared on every render, so a new array each time would loop.
  const isUnchanged =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : items;
}

function isItemList(value: unknown): value is { id: unknown }[] {
  return (
    Array.isArray(value) &&
    value.every((item: unknown) => typeof item === 'object' && item !== null && 'id' in item)
  );
}
