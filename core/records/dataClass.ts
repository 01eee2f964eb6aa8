import { z } from 'zod';
import { classIdSchema } from '../ids';
import { LIMITS } from '../limits';
import { nameUpTo } from '../text';
import { answerSchema } from './answer';
import { colorSchema, settingBaseSchema } from './base';
import { importPlanSchema } from './importPlan';

export const REMEMBERED_IMPORT_PLANS = 10;

export const dataClassSchema = settingBaseSchema.extend({
  id: classIdSchema,
  name: nameUpTo(LIMITS.classNameLength),
  icon: z.string().regex(/^[a-z-]{1,40}$/),
  color: colorSchema,
  /** One for each set of headers that was imported, newest first. */
  importPlans: z.array(importPlanSchema).max(REMEMBERED_IMPORT_PLANS),
  answer: answerSchema.nullish(),
});

export type DataClass = z.infer<typeof dataClassSchema>;

export const CLASS_DEFAULTS = {
  icon: 'grid',
  color: '#2563EB',
  importPlans: [],
} satisfies Partial<DataClass>;
