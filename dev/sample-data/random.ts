export type Random = {
  /** An integer from 0 up to, but not including, bound. */
  nextInteger: (bound: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
};

/** The Park-Miller generator: the same seed gives the same sequence on every engine. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextInteger(bound: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(items.length)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  return { nextInteger, pickItem };
}
