import { isComparable, propertySchema } from '@rowlark/core';
import { z } from 'zod';
import { isChanged, type FormField, type ObjectForm, type Opening } from './objectForm';

export const objectDraftSchema = z.object({
  fields: z.array(
    propertySchema.pick({ id: true, name: true, type: true, format: true }).extend({
      original: z.union([z.number(), z.string(), z.null()]),
      entered: z.string().optional(),
      clock: z.enum(['today', 'now']).optional(),
    }),
  ),
  /** The field for which the camera or the library is open. */
  pickingId: z.string().optional(),
});

export type ObjectDraft = z.infer<typeof objectDraftSchema>;

/** Of a stored object it keeps only the changed fields, so that the others come back as they are by then. */
export function objectDraftOf(
  fields: readonly FormField[],
  { entered }: ObjectForm,
  { isStored, pickingId }: { isStored: boolean; pickingId: string | undefined },
): { content: ObjectDraft; mediaKeys: string[] } {
  const changed = fields.filter((field) => isChanged(field, entered[field.id]));
  const kept = (isStored ? changed : fields).map((field) => ({
    id: field.id,
    name: field.name,
    type: field.opened.type,
    format: field.opened.format,
    clock: field.clock,
    original: field.original,
    entered: changed.includes(field) ? entered[field.id] : undefined,
  }));
  return {
    content: { fields: kept, pickingId },
    mediaKeys: changed.flatMap(({ id, edited }) => (!isComparable(edited) && entered[id]) || []),
  };
}

/** The draft's fields as they were first opened, among the others as they are now. */
export function openingWith(
  draft: ObjectDraft | undefined,
  { properties, values, clocks }: Opening,
): Opening {
  const kept = draft?.fields ?? [];
  const byId = new Map([...properties, ...kept].map((property) => [property.id, property]));
  return {
    properties: [...byId.values()],
    values: { ...values, ...Object.fromEntries(kept.map(({ id, original }) => [id, original])) },
    clocks: { ...clocks, ...Object.fromEntries(kept.map(({ id, clock }) => [id, clock])) },
  };
}

export function objectFormOf(draft: ObjectDraft | undefined): ObjectForm {
  return { entered: Object.fromEntries(draft?.fields.map(({ id, entered }) => [id, entered]) ?? []) };
}
