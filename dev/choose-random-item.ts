/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export function chooseRandomItem<Item>(items: readonly Item[], random: RandomSource): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
