import { createHash, randomInt } from 'node:crypto';

/** Set `DRILL_SEED` to repeat the random choices of an earlier run. */
export const DRILL_SEED = Number(process.env.DRILL_SEED || randomInt(2 ** 30));

/** Returns an integer from 0 up to, but excluding, `upperBound`. */
export type RandomSource = (upperBound: number) => number;

/** Sources with different names are independent, so concurrent consumers do not shift each other's sequence. */
export function createRandomSource(name: string): RandomSource {
  let drawCount = 0;
  return (upperBound) => {
    drawCount += 1;
    const digest = createHash('sha256').update(`${DRILL_SEED}:${name}:${drawCount}`).digest();
    return digest.readUInt32BE() % upperBound;
  };
}
