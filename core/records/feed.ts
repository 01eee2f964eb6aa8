import { z } from 'zod';
import { classIdSchema, idSchema, propertyIdSchema } from '../ids';
import { OBJECT_CAPS } from '../subscription';
import { textUpTo } from '../text';
import { httpUrlSchema } from '../urls';
import { instantSchema, settingBaseSchema } from './base';
import { importPlanSchema } from './importPlan';

export const FEED_INTERVAL_SEC = { min: 5, max: 3_600 } as const;
export const FEED_MESSAGE_LENGTH = 500;
export const FEED_KEEP_NEWEST = { min: 1, max: OBJECT_CAPS.t9999 } as const;

const feedOptionsSchema = z.object({
  /** How replies are read. It is settled by Test, or else by the first reply from a new address. */
  mapping: z.object({ url: httpUrlSchema, plan: importPlanSchema }).nullable(),
  keyPropertyId: propertyIdSchema.nullable(),
  keepNewest: z.int().min(FEED_KEEP_NEWEST.min).max(FEED_KEEP_NEWEST.max).nullable(),
  /** Which rows count as the newest. Without it, those with the latest date, or else the last. */
  newestRows: z.enum(['latestDate', 'first', 'last']).optional(),
  fetchTimePropertyId: propertyIdSchema.nullable(),
  /** "Replace all" rather than "Keep mine". */
  replacesAll: z.boolean(),
  /** New at each Start. Only the device that made it polls. */
  runId: idSchema.nullable(),
});

export const feedSchema = settingBaseSchema.extend({
  classId: classIdSchema,
  url: httpUrlSchema,
  intervalSec: z.int().min(FEED_INTERVAL_SEC.min).max(FEED_INTERVAL_SEC.max),
  format: z.enum(['csv', 'json']),
  mode: z.enum(['append', 'replace']),
  state: z.enum(['stopped', 'running', 'error']),
  lastRunAt: instantSchema.nullable(),
  lastMessage: textUpTo(FEED_MESSAGE_LENGTH),
  options: feedOptionsSchema,
});

export type Feed = z.infer<typeof feedSchema>;

export const FEED_DEFAULTS = {
  intervalSec: 60,
  format: 'json',
  mode: 'append',
  state: 'stopped',
  lastRunAt: null,
  lastMessage: '',
  options: {
    mapping: null,
    keyPropertyId: null,
    keepNewest: null,
    fetchTimePropertyId: null,
    replacesAll: false,
    runId: null,
  },
} satisfies Partial<Feed>;

export function feedIdOf(classId: string): string {
  return `${classId}-feed`;
}
