import { createRandom } from '../../../bench/data';

export type Dice = ReturnType<typeof createDice>;

export function createDice(seed: number) {
  const random = createRandom(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  const pick = <T>(choices: readonly T[]) => choices[below(choices.length)];
  return {
    below,
    pick,
    chance: (probability: number) => random() < probability,
    weighted: <T>(choices: readonly (readonly [weight: number, choice: T])[]) =>
      pick(choices.flatMap(([weight, choice]) => new Array<T>(weight).fill(choice)))!,
  };
}
