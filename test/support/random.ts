import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  /** From 0 to `count - 1`. */
  const nextInteger = (count: number) => unsafeUniformIntDistribution(0, count - 1, generator);
  return {
    nextInteger,
    nextFraction: () => nextInteger(2 ** 24) / 2 ** 24,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(items.length)] as Item,
  };
}
