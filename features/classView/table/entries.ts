import { isCalculated, propertyValue, type DataObject, type Property, type Value } from '@rowlark/core';
import { z } from 'zod';
import type { Drafts } from '../../../components/fields';
import { needsValue } from '../../../services/entry';
import type { ClassData } from '../../../services/store/snapshot';
import type { Cell } from './cursor';

const entrySchema = z.object({
  objectId: z.string(),
  propertyId: z.string(),
  text: z.string(),
  /** The values that it may replace unasked: the one that the user saw first, and any that they saved or overruled. */
  known: z.array(z.union([z.number(), z.string(), z.null()])),
  isSaving: z.boolean().optional(),
});

export const keptEntriesSchema = z.array(entrySchema);

/** What was entered for a cell and is not stored yet. A cell that is only opened has none. */
export interface Entry extends z.infer<typeof entrySchema> {
  /** The app ended before its save had its turn. */
  wasInterrupted?: boolean;
  /** The user has tried to save it, so its problem shows. */
  wasSubmitted?: boolean;
  /** Why the store did not take it. */
  failure?: string;
}

/** A cell's object and property as they are now. */
export interface CellTarget {
  object: DataObject;
  property: Property;
  stored: Value;
}

export type Problem = 'unreadable' | 'required' | 'overtaken';

export function targetOf(
  dataClass: Pick<ClassData, 'objects' | 'properties'> | undefined,
  { objectId, propertyId }: Cell,
): CellTarget | undefined {
  const object = dataClass?.objects.find(({ id }) => id === objectId);
  const property = dataClass?.properties.find(({ id }) => id === propertyId);
  return object && property && { object, property, stored: propertyValue(object, property) };
}

export function lockOf({ property }: CellTarget, canWrite: boolean): 'calculated' | 'lapsed' | undefined {
  if (isCalculated(property)) return 'calculated';
  return canWrite ? undefined : 'lapsed';
}

/** A text that reads as the stored value does stands for that value, so a time keeps its seconds. */
export function valueOf(
  { text }: Entry,
  { property, stored }: CellTarget,
  drafts: Drafts,
): Value | undefined {
  return text === drafts.write(property, stored) ? stored : drafts.read(property, text);
}

export function problemOf(entry: Entry, target: CellTarget, drafts: Drafts): Problem | undefined {
  const { property, stored } = target;
  const value = valueOf(entry, target, drafts);
  if (value === stored) return undefined;
  if (value === undefined) return 'unreadable';
  if (value === null && needsValue(property)) return 'required';
  return entry.known.includes(stored) ? undefined : 'overtaken';
}
