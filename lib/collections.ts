/** Returns `items[index]`, and throws a RangeError where indexing would give undefined. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside a list of length ${items.length}`);
  }
  return item;
}

/** Returns the integers from `start` up to, but excluding, `start + count`. */
export function createRange(count: number, start = 0): number[] {
  return Array.from({ length: count }, (_, offset) => start + offset);
}
