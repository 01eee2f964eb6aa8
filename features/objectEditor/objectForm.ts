import {
  convertValue,
  isMediaKind,
  newConversion,
  PLAIN,
  titlePropertyOf,
  type Notation,
  type Property,
  type PropertyType,
  type Value,
  type Values,
} from '@rowlark/core';
import type { Drafts } from '../../components/fields';
import { pinZone } from '../../services/classes';
import type { Formatter } from '../../services/views';

type PropertyShape = Pick<Property, 'id' | 'name' | 'type'>;

/** The form holds only what was entered, by property id. A picture or movie is its key, and blank is `''`. */
export interface ObjectForm {
  entered: Record<string, string | undefined>;
}

/** What the form was opened on. Later changes to the object do not reach it. */
export interface Opening {
  properties: readonly PropertyShape[];
  values: Values;
}

export interface FormField extends PropertyShape {
  /** The text that the field starts with. */
  initial: string;
  /** The value that it stands for while untouched, which the text may show rounded to the minute. */
  original: Value;
  openedType: PropertyType;
  /** The property's type today, or undefined once it is deleted. */
  storedType: PropertyType | undefined;
}

/** The fields stay as and where they were opened, whatever happens to their properties. New ones join at the end. */
export function fieldsOf(opening: Opening, current: readonly PropertyShape[], drafts: Drafts): FormField[] {
  const stored = new Map(current.map((property) => [property.id, property]));
  const openedIds = new Set(opening.properties.map(({ id }) => id));
  return [...opening.properties, ...current.filter(({ id }) => !openedIds.has(id))].map(
    ({ id, name, type }) => {
      const storedType = stored.get(id)?.type;
      const original = opening.values[id] ?? null;
      return {
        id,
        name: stored.get(id)?.name ?? name,
        // Typed text can be read as another type, but cannot move into a picture's field or out of it.
        type: storedType && !isMediaKind(storedType) && !isMediaKind(type) ? storedType : type,
        initial: isMediaKind(type) ? String(original ?? '') : drafts.write(PLAIN[type], original),
        original,
        openedType: type,
        storedType,
      };
    },
  );
}

export function isChanged({ initial }: FormField, entered: string | undefined): entered is string {
  return entered !== undefined && entered !== initial;
}

/** The values of the fields that the user changed, which have passed validation. */
export function changedValues(fields: readonly FormField[], { entered }: ObjectForm, drafts: Drafts): Values {
  const entries = fields.flatMap((field) => {
    const { id, type } = field;
    const text = entered[id];
    if (!isChanged(field, text)) return [];
    return [[id, isMediaKind(type) ? text || null : (drafts.read(PLAIN[type], text) ?? null)] as const];
  });
  return Object.fromEntries(entries);
}

/** The values that the form was opened with, in today's types. */
export function originalValues(fields: readonly FormField[], notation: Notation): Values {
  return Object.fromEntries(
    fields.map(({ id, original, openedType, storedType }) => [
      id,
      storedType
        ? convertValue(
            original,
            PLAIN[openedType],
            PLAIN[storedType],
            newConversion(pinZone(notation, [original])),
          )
        : null,
    ]),
  );
}

/** An object goes by its first string, or else by its first other value. */
export function titleOf({ properties, values }: Opening, formatter: Formatter): string | undefined {
  const filled = properties.filter(({ id, type }) => !isMediaKind(type) && (values[id] ?? null) !== null);
  const first = titlePropertyOf(filled) ?? filled[0];
  return first && formatter.value(first, values[first.id] ?? null);
}
