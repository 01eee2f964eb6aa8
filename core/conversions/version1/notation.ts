export const DAY_MS = 86_400_000;

export interface Notation {
  decimalMark: '.' | ',';
  dateOrder: 'dmy' | 'mdy' | 'ymd';
  offsets: [wallTime: number, minutesAheadOfUtc: number][];
}

export const NEUTRAL_NOTATION: Notation = { decimalMark: '.', dateOrder: 'ymd', offsets: [] };

export function wallTimeToInstant(wallTime: number, { offsets }: Notation): number {
  const inForce = offsets.findLast(([from]) => from <= wallTime) ?? offsets[0];
  return wallTime - (inForce?.[1] ?? 0) * 60_000;
}
