import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both bounds are included. */
  drawInteger: (min: number, max: number) => number;
  drawBoolean: (truePercentage: number) => boolean;
  drawItem: <Item>(items: readonly Item[]) => Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const drawInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    drawInteger,
    drawBoolean: (truePercentage) => drawInteger(1, 100) <= truePercentage,
    drawItem(items) {
      const item = items[drawInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
  };
}
