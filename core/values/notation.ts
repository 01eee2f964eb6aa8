import { z } from 'zod';
import { DAY_MS } from '../limits';
import { deviceOffsetAt, type Zone } from './deviceZone';

/** How numbers and dates are written in a piece of text. */
export const notationSchema = z.object({
  decimalMark: z.enum(['.', ',']),
  dateOrder: z.enum(['dmy', 'mdy', 'ymd']),
  /**
   * Pins the zone of times that name none, as ascending pairs of a wall-clock time (in ms, read as UTC) and the
   * minutes that the zone is ahead of UTC from then on. Without it they are read in this machine's zone.
   */
  offsets: z
    .array(z.tuple([z.int(), z.number().min(-1440).max(1440)]))
    .max(500)
    .optional(),
});

export type Notation = z.infer<typeof notationSchema>;

export const NEUTRAL_NOTATION: Required<Notation> = { decimalMark: '.', dateOrder: 'ymd', offsets: [] };

/** A time that the clocks skip or repeat is read with the offset from before they changed, as Date does. */
export function instantInZone(wallTime: number, offsetAt: Zone['offsetAt']): number {
  const before = offsetAt(wallTime - DAY_MS);
  const after = offsetAt(wallTime - before);
  return wallTime - (after === before || offsetAt(wallTime - after) === after ? after : before);
}

/** The instant at which clocks in the notation's zone show `wallTime`. */
export function wallTimeToInstant(wallTime: number, { offsets }: Pick<Notation, 'offsets'> = {}): number {
  if (offsets) {
    const inForce = offsets.findLast(([from]) => from <= wallTime) ?? offsets[0];
    return wallTime - (inForce?.[1] ?? 0) * 60_000;
  }
  return instantInZone(wallTime, deviceOffsetAt);
}
