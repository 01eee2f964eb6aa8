import { z } from 'zod';
import { propertyIdSchema } from '../ids';
import { AGGREGATION_NAMES } from '../values/kinds';

export const ANSWER_PERIODS = ['day', 'week', 'month', 'quarter', 'year'] as const;

/** What a class's card shows. It names a property and not a slot, so that it keeps its meaning when slots change. */
export const answerSchema = z
  .object({
    /** The view whose filters choose the objects. */
    viewIndex: z.int().min(0).max(2),
    measure: z.enum([...AGGREGATION_NAMES, 'latest']),
    /** Without one, the objects are counted. */
    propertyId: propertyIdSchema.nullish(),
    /** What the period, the trend and "latest" go by. Without one, the latest object is the one added last. */
    datePropertyId: propertyIdSchema.nullish(),
    /** Narrows a total to today, this week, and so on. */
    period: z.enum(ANSWER_PERIODS).nullish(),
    /** A hash of the view's filters when it was pinned. While it fits, the caption gives the view's name for them. */
    filterDigest: z.int().nullish(),
  })
  .refine(({ measure, propertyId }) => measure === 'count' || propertyId, {
    path: ['propertyId'],
    error: 'Only a count needs no property.',
  })
  .refine(({ measure, period, datePropertyId }) => !period || (datePropertyId && measure !== 'latest'), {
    path: ['period'],
    error: 'Only a total with a datePropertyId can have a period.',
  });

export type Answer = z.infer<typeof answerSchema>;
export type AnswerPeriod = (typeof ANSWER_PERIODS)[number];
