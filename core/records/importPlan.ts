import { z } from 'zod';
import { propertyIdSchema } from '../ids';
import { LIMITS } from '../limits';
import { textUpTo } from '../text';

/** How the columns of one kind of file or feed reply become properties. */
export const importPlanSchema = z.object({
  columns: z
    .array(z.object({ header: textUpTo(LIMITS.stringLength), propertyId: propertyIdSchema.nullable() }))
    .max(1_000),
  keyPropertyId: propertyIdSchema.nullable(),
});

export type ImportPlan = z.infer<typeof importPlanSchema>;
