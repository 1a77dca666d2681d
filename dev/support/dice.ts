import { hash } from 'node:crypto';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const STEPS = 2 ** 30;

/** Random choices that depend on the seed alone. */
export function createDice(seed: string) {
  const generator = xoroshiro128plus(parseInt(hash('md5', seed).slice(0, 8), 16));
  const between = (least: number, most: number) => uniformInt(generator, least, most);
  const fraction = () => between(0, STEPS - 1) / STEPS;
  return {
    between,
    fraction,
    chance: (probability: number) => fraction() < probability,
    pick: <T>(items: readonly T[]) => items[between(0, items.length - 1)]!,
    weighted<T extends { weight: number }>(items: readonly T[]): T {
      let rest = fraction() * items.reduce((sum, { weight }) => sum + weight, 0);
      return items.find(({ weight }) => (rest -= weight) < 0)!;
    },
  };
}

export type Dice = ReturnType<typeof createDice>;
