import type { Notation } from '../version1/notation';
import { writeDuration } from './durations';
import { shiftPoint } from './shiftPoint';
import type { Shape } from './types';

/** An instant as the clock showed it, "2024-03-14 21:30". It stays in UTC where no zone was given. */
function writeDate(date: string, { offsets }: Notation): string {
  const instant = Date.parse(date);
  const inForce = offsets.findLast(([from, ahead]) => from - ahead * 60_000 <= instant) ?? offsets[0];
  if (!inForce || !date.includes('T')) return date;
  const local = new Date(instant + Math.round(inForce[1] * 60_000)).toISOString();
  return local.replace('T', ' ').replace(/(?:(?::00)?\.000)?Z$/, '');
}

function writeNumber(value: number, { format }: Shape, { decimalMark }: Notation): string {
  const local = (plain: number | string): string => String(plain).replace('.', decimalMark);
  switch (format?.kind) {
    case 'yesNo':
      return value ? 'Yes' : 'No';
    case 'percent':
      return `${local(shiftPoint(value, 2))}%`;
    case 'duration':
      return local(writeDuration(value));
    default:
      return `${local(value)} ${format?.currency ?? format?.unit ?? ''}`;
  }
}

export function toText(value: number | string, from: Shape, notation: Notation): string {
  if (typeof value === 'number') return writeNumber(value, from, notation);
  return from.type === 'date' ? writeDate(value, notation) : value;
}
