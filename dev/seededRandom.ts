/** A reproducible generator for scenarios, simulations and benchmarks. Not for keys. */
export interface SeededRandom {
  /** Returns a value in [0, 1). */
  drawUniform(): number;
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  drawNormal(mean: number, standardDeviation: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

/** Mulberry32, with the Box-Muller transform for normal values. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function drawUniform(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawUniform() * (max - min + 1));
  }

  return {
    drawUniform,
    drawInteger,
    drawNormal(mean, standardDeviation) {
      const radius = Math.sqrt(-2 * Math.log(1 - drawUniform()));
      return mean + standardDeviation * radius * Math.cos(2 * Math.PI * drawUniform());
    },
    drawBoolean: (probability) => drawUniform() < probability,
    drawItem(items) {
      const item = items[drawInteger(0, items.length - 1)];
      if (item === undefined) {
        throw new RangeError('items must not be empty');
      }
      return item;
    },
  };
}
