import { z } from 'zod';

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

/** The instant at which clocks in the notation's zone show `wallTime`. */
export function wallTimeToInstant(wallTime: number, { offsets }: Notation): number {
  if (offsets) {
    const inForce = offsets.findLast(([from]) => from <= wallTime) ?? offsets[0];
    return wallTime - (inForce?.[1] ?? 0) * 60_000;
  }
  const wall = new Date(wallTime);
  // Set step by step, because Date's constructor takes the years 1 to 99 for 1901 to 1999.
  const local = new Date(2000, 0, 1, 12);
  local.setFullYear(wall.getUTCFullYear(), wall.getUTCMonth(), wall.getUTCDate());
  return local.setHours(
    wall.getUTCHours(),
    wall.getUTCMinutes(),
    wall.getUTCSeconds(),
    wall.getUTCMilliseconds(),
  );
}
