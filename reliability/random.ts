import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** Equal `seed`s give equal sequences. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawFraction(): number {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  const drawInteger = (min: number, max: number) =>
    min + Math.floor(drawFraction() * (max - min + 1));
  const drawBoolean = (probability: number) => drawFraction() < probability;

  return {
    drawInteger,
    drawBoolean,
    pickItem: <Item>(items: readonly Item[]): Item | undefined =>
      items[drawInteger(0, items.length - 1)],
    pickSubset: <Item>(items: readonly Item[]): Item[] => items.filter(() => drawBoolean(0.7)),
  };
}
