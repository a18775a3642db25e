import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The only source of chance in a history, so that its seed replays it. */
export interface Dice {
  between(min: number, max: number): number;
  chance(percent: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** Picks a name, each as often as its weight says. */
  weighted<Name extends string>(weights: Record<Name, number>): Name;
  id(): string;
}

export function createDice(seed: number): Dice {
  const generator = mersenne(seed);
  const between = (min: number, max: number): number => uniformInt(generator, min, max);
  const pick = <Item>(items: readonly Item[]): Item => items[between(0, items.length - 1)] as Item;
  return {
    between,
    pick,
    chance: (percent) => between(1, 100) <= percent,
    weighted: <Name extends string>(weights: Record<Name, number>) =>
      pick((Object.keys(weights) as Name[]).flatMap((name) => Array<Name>(weights[name]).fill(name))),
    id: () => between(0, 2 ** 48).toString(36),
  };
}
