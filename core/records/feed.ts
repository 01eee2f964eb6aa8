import { z } from 'zod';
import { classIdSchema, propertyIdSchema } from '../ids';
import { OBJECT_CAPS } from '../subscription';
import { textUpTo } from '../text';
import { httpUrlSchema } from '../urls';
import { instantSchema, recordBaseSchema } from './base';
import { importPlanSchema } from './importPlan';

export const FEED_INTERVAL_SEC = { min: 5, max: 3_600 } as const;

const feedOptionsSchema = z.object({
  plan: importPlanSchema.nullable(),
  keepNewest: z.int().min(1).max(OBJECT_CAPS.t9999).nullable(),
  fetchTimePropertyId: propertyIdSchema.nullable(),
  /** "Replace all" rather than "Keep mine". */
  replacesAll: z.boolean(),
});

export const feedSchema = recordBaseSchema.extend({
  classId: classIdSchema,
  url: httpUrlSchema,
  intervalSec: z.int().min(FEED_INTERVAL_SEC.min).max(FEED_INTERVAL_SEC.max),
  format: z.enum(['csv', 'json']),
  mode: z.enum(['append', 'replace']),
  state: z.enum(['stopped', 'running', 'error']),
  lastRunAt: instantSchema.nullable(),
  lastMessage: textUpTo(500),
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
  options: { plan: null, keepNewest: null, fetchTimePropertyId: null, replacesAll: false },
} satisfies Partial<Feed>;

export function feedIdOf(classId: string): string {
  return `${classId}-feed`;
}
