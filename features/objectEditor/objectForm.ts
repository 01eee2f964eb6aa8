import {
  convertsValues,
  convertValue,
  isComparable,
  linkedClassIdOf,
  newConversion,
  type DataObject,
  type Notation,
  type Property,
  type Value,
  type Values,
  type ValueType,
} from '@rowlark/core';
import type { Drafts } from '../../components/fields';
import { pinZone } from '../../services/classes';
import { readClocks, type Clocks } from '../../services/entry';

type PropertyShape = Pick<Property, 'id' | 'name' | keyof ValueType>;

/** The form holds only what was entered, by property id. A picture or movie is its key, and blank is `''`. */
export interface ObjectForm {
  entered: Record<string, string | undefined>;
}

/** What the form was opened on. Later changes to the object do not reach it. */
export interface Opening {
  properties: readonly PropertyShape[];
  values: Values;
  clocks: Clocks;
}

export interface FormField {
  id: string;
  name: string;
  /** The property as the form was opened with it. */
  opened: PropertyShape;
  /** The property today, or undefined once it is deleted. */
  stored: Property | undefined;
  /** The property whose editor shows. That is `stored`, unless it was deleted, or retyped from or to a link or a file. */
  edited: PropertyShape;
  /** The value that the form was opened with. */
  original: Value;
  /** That value in today's type. It is what an untouched field saves, even if the field shows it rounded. */
  untouched: Value;
  /** The text that the field starts with. */
  initial: string;
  clock: Clocks[string];
}

interface FormInput {
  drafts: Drafts;
  notation: Notation;
  now: number;
}

export function wasRetyped({ opened, stored }: Pick<FormField, 'opened' | 'stored'>): boolean {
  return (
    stored !== undefined &&
    (convertsValues(opened, stored) || linkedClassIdOf(opened) !== linkedClassIdOf(stored))
  );
}

/** A file's key and an object's id mean nothing as any other type, and no typed text is either of them. */
function holdsReferences(property: ValueType): boolean {
  return !isComparable(property) || linkedClassIdOf(property) !== undefined;
}

function fieldOf(
  opened: PropertyShape,
  stored: Property | undefined,
  original: Value,
  { drafts, notation }: FormInput,
): Omit<FormField, 'clock'> {
  const { id, name } = stored ?? opened;
  const field = { id, name, opened, stored, original, initial: drafts.write(opened, original) };
  if (!stored) return { ...field, edited: opened, untouched: null };
  if (!wasRetyped(field)) return { ...field, edited: stored, untouched: original };

  const conversion = newConversion(pinZone(notation, [original]), stored.retypes.at(-1)?.unitSize);
  const untouched = convertValue(original, opened, stored, conversion);
  return [opened, stored].some(holdsReferences)
    ? { ...field, edited: opened, untouched }
    : { ...field, edited: stored, untouched, initial: drafts.write(stored, untouched) };
}

/** The fields stay where they were opened, whatever happens to their properties. New ones join at the end. */
export function fieldsOf(opening: Opening, current: readonly Property[], input: FormInput): FormField[] {
  const stored = new Map(current.map((property) => [property.id, property]));
  const openedIds = new Set(opening.properties.map(({ id }) => id));
  const values = { ...opening.values, ...readClocks(opening.clocks, input.now) };
  return [...opening.properties, ...current.filter(({ id }) => !openedIds.has(id))].map((opened) => ({
    ...fieldOf(opened, stored.get(opened.id), values[opened.id] ?? null, input),
    clock: opening.clocks[opened.id],
  }));
}

/** A date that defaults to today or now counts as changed once it is touched, even if its text is the same. */
export function isChanged({ initial, clock }: FormField, entered: string | undefined): entered is string {
  return entered !== undefined && (entered !== initial || clock !== undefined);
}

export function hasChanges(fields: readonly FormField[], { entered }: ObjectForm): boolean {
  return fields.some((field) => isChanged(field, entered[field.id]));
}

/** The values of the fields that the user changed, which have passed validation. */
export function changedValues(fields: readonly FormField[], { entered }: ObjectForm, drafts: Drafts): Values {
  const entries = fields.flatMap((field) => {
    const text = entered[field.id];
    return isChanged(field, text) ? [[field.id, drafts.read(field.edited, text) ?? null] as const] : [];
  });
  return Object.fromEntries(entries);
}

/** An object as it will be once the store has it, for the next form to take defaults and suggestions from. */
export function unsavedObject(id: string, classId: string, values: Values): DataObject {
  const now = new Date().toISOString();
  return {
    id,
    classId,
    values,
    presence: 'live',
    createdAt: now,
    updatedAt: now,
    changeId: id,
    feedId: null,
  };
}

export function untouchedValues(fields: readonly FormField[]): Values {
  return Object.fromEntries(fields.map(({ id, untouched }) => [id, untouched]));
}
