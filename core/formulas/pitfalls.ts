import type { Operand } from './operands';
import type { Need } from './functions/operation';
import type { Step } from './step';
import { dimensionOf } from './types';

/** What is allowed in a formula, but seldom gives what its writer meant. */
export type Pitfall =
  'comparesWithBlank' | 'comparesTick' | 'chainsComparisons' | 'aggregatesOne' | 'commaInNumber';

const isTruth = ({ type, constant }: Step): boolean =>
  dimensionOf(type) === 'truth' && constant === undefined;

export function pitfallOfOperator([need]: readonly Need[], left: Step, right: Step): Pitfall | undefined {
  const sides = [left, right];
  if (need === 'order' && isTruth(left) && left.inputs.length === 2) return 'chainsComparisons';
  if (need !== 'compared') return undefined;
  if (sides.some(({ constant }) => constant === '')) return 'comparesWithBlank';
  const hasTick = sides.some((side) => isTruth(side) && side.isAsStored);
  return hasTick && sides.some(({ constant }) => constant === 0) ? 'comparesTick' : undefined;
}

export function pitfallOfAggregate([first, second]: readonly Step[]): Pitfall | undefined {
  return first?.isList || second ? undefined : 'aggregatesOne';
}

/** As in `MAX([Fee], 1,000)`, whose spacing tells it from `DATE(2024,3,14)`. */
export function pitfallOfParts(parts: readonly Operand[]): Pitfall | undefined {
  const pairs = parts.slice(1).map((part, at) => [parts[at] as Operand, part] as const);
  const tight = pairs.filter(([before, after]) => after.start === before.end + 1);
  const splitsNumber = tight.some((pair) => pair.every(({ step }) => typeof step.constant === 'number'));
  return splitsNumber && tight.length < pairs.length ? 'commaInNumber' : undefined;
}
