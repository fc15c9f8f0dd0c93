import { createHash } from 'node:crypto';

import { randomLcg, randomNormal, randomPoisson } from 'd3-random';

/** A seeded source of the distributions that the generator draws from. */
export class Random {
  private readonly source: () => number;
  private readonly standardNormal: () => number;

  constructor(seed: string | number) {
    this.source = randomLcg(createHash('sha256').update(String(seed)).digest().readUInt32BE());
    this.standardNormal = randomNormal.source(this.source)();
  }

  drawBoolean(probability: number): boolean {
    return this.source() < probability;
  }

  drawUniform(min: number, max: number): number {
    return min + this.source() * (max - min);
  }

  /** Includes both `min` and `max`. */
  drawInteger(min: number, max: number): number {
    return Math.floor(this.drawUniform(min, max + 1));
  }

  drawNormal(mean: number, deviation: number): number {
    return mean + this.standardNormal() * deviation;
  }

  drawPoisson(mean: number): number {
    return randomPoisson.source(this.source)(mean)();
  }

  drawItem<Item>(items: readonly Item[], getWeight: (item: Item) => number = () => 1): Item {
    const weights = items.map(getWeight);
    let remainingWeight = this.source() * weights.reduce((sum, weight) => sum + weight, 0);
    const item = items[weights.findIndex((weight) => (remainingWeight -= weight) <= 0)] ?? items.at(-1);
    if (item === undefined) throw new Error('items is empty.');
    return item;
  }
}
