import { randomInt, randomLcg } from 'd3-random';

export class SeededRandom {
  readonly #source: () => number;

  constructor(seed: number) {
    this.#source = randomLcg(seed);
  }

  /** Each actor has its own sequence, so its choices do not depend on how the actors interleave. */
  createChild() {
    return new SeededRandom(this.drawInteger(1, 2 ** 31));
  }

  drawBoolean(probability: number) {
    return this.#source() < probability;
  }

  /** In [min, max). */
  drawInteger(min: number, max: number) {
    return randomInt.source(this.#source)(min, max)();
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }
}
