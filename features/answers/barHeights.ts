import type { AnswerOutcome } from '../../services/answers';

/** The lowest level still has a bar this tall, or it would read as nothing. */
const LOWEST_LEVEL = 0.4;

/** From 0 to 1. Amounts go by their size, whatever their sign, and levels by their place between the extremes. */
export function barHeights({ trend, isLevel }: Pick<AnswerOutcome, 'trend' | 'isLevel'>): number[] {
  const values = trend.filter((value) => value !== null);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const largest = Math.max(most, -least);
  return trend.map((value) => {
    if (value === null) return 0;
    if (!isLevel) return largest > 0 ? Math.abs(value) / largest : 0;
    return most > least ? LOWEST_LEVEL + ((1 - LOWEST_LEVEL) * (value - least)) / (most - least) : 1;
  });
}
