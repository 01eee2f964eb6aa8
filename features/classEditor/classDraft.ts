import { isDeepEqual, propertySchema } from '@rowlark/core';
import { z } from 'zod';
import type { ClassDesign } from '../../services/classes';
import { savedDesignOf } from './classForm';

/** Names are checked at Save, so a draft may hold any. */
const propertyDesignSchema = propertySchema
  .pick({ id: true, type: true, format: true, formula: true, default: true, required: true, isTitle: true })
  .extend({
    name: z.string(),
    unitSize: z.number().optional(),
    relabels: z.array(z.tuple([z.string(), z.string().nullable()])).optional(),
    createsTargets: z.boolean().optional(),
  });

const designSchema: z.ZodType<ClassDesign> = z.object({
  name: z.string(),
  icon: z.string(),
  color: z.string(),
  properties: z.array(propertyDesignSchema),
});

export const classDraftSchema = z.object({
  opened: designSchema,
  edited: designSchema,
  typedFormula: z.object({ id: z.string(), text: z.string() }).nullish(),
});

/** The app may have ended between Save and the removal of the draft. */
export function isSavedAs(
  { edited, typedFormula }: z.infer<typeof classDraftSchema>,
  saved: ClassDesign,
): boolean {
  return !typedFormula && isDeepEqual(savedDesignOf(edited), savedDesignOf(saved));
}
