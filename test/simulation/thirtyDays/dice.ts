import { seededRandom } from '../../../bench/stats';

export function diceFor(seed: number) {
  const random = seededRandom(seed);
  const between = (least: number, most: number) =>
    least + Math.floor(random() * (most - least + 1));
  return {
    between,
    chance: (share: number) => random() < share,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)],
  };
}
export type Dice = ReturnType<typeof diceFor>;
