import { propertyTypeSchema } from '@rowlark/core';
import { z } from 'zod';
import type { ClassDesign } from '../../services/classes';

/** Names are checked at Save, so a draft may hold any. */
const designSchema: z.ZodType<ClassDesign> = z.object({
  name: z.string(),
  icon: z.string(),
  color: z.string(),
  properties: z.array(z.object({ id: z.string(), name: z.string(), type: propertyTypeSchema })),
});

export const classDraftSchema = z.object({ opened: designSchema, edited: designSchema });
