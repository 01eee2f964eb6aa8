import type { z } from 'zod';
import { dataClassSchema, type DataClass } from './dataClass';
import { storedObjectSchema, type StoredObject } from './dataObject';
import { feedSchema, type Feed } from './feed';
import { propertySchema, type StoredProperty } from './property';
import { viewSchema, type ViewSetting } from './view';

export interface RecordTypes {
  classes: DataClass;
  properties: StoredProperty;
  views: ViewSetting;
  feeds: Feed;
  objects: StoredObject;
}

/** Also the name of the kind's route. */
export type RecordKind = keyof RecordTypes;
export type RecordOf<K extends RecordKind = RecordKind> = RecordTypes[K];

/**
 * The fields to change. Without a known `id` it creates a record, without a stamp it is stamped on arrival,
 * and without `presence` the record is live afterwards. A whole record is an edit too.
 */
export type Edit<K extends RecordKind> = Partial<RecordOf<K>>;

/** Each kind comes after the kinds that it refers to. */
export const RECORD_KINDS = ['classes', 'properties', 'views', 'feeds', 'objects'] as const;

export const EDIT_SCHEMAS: { [K in RecordKind]: z.ZodType<Edit<K>> } = {
  classes: dataClassSchema.partial().strict(),
  properties: propertySchema.partial().strict(),
  views: viewSchema.partial().strict(),
  feeds: feedSchema.partial().strict(),
  objects: storedObjectSchema.partial().strict(),
};

/** The class that a record is, or belongs to. */
export function classIdOf(record: RecordOf): string {
  return 'classId' in record ? record.classId : record.id;
}
