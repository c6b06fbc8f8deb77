import { randomInt, randomLcg } from 'd3-random';
import { chooseRandomItem, type RandomSource } from '../../dev/choose-random-item.ts';

export class SeededRandom {
  readonly #source: RandomSource;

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
    return chooseRandomItem(items, this.#source);
  }
}
