import type { TFunction } from 'i18next';

const UNITS = [
  ['days', 86_400],
  ['hours', 3_600],
  ['minutes', 60],
] as const;

/** Rounded to the largest unit of which there are at least two. */
export function describeRoughly(seconds: number, t: TFunction): string {
  const [unit, length] = UNITS.find(([, size]) => seconds >= 2 * size) ?? (['seconds', 1] as const);
  return t(`feed.durations.${unit}`, { count: Math.round(seconds / length) });
}
