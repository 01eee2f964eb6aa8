import { holdsStrings, LIMITS, PLAIN, rulesOf, type PropertyType } from '@rowlark/core';
import type { Steps } from '../steps';
import { firstTexts } from './cells';
import { suggestType } from './columns/suggestType';
import type { ImportTarget } from './mapping';
import { readColumn } from './readColumn';
import { textAt, type ReadColumn, type RetypeOffer } from './reading';

type BetterType = Pick<RetypeOffer, 'to' | 'text'>;

/** The types that hold every value of a narrower one. */
const WIDER: Partial<Record<PropertyType, PropertyType>> = { integer: 'double', string: 'text' };

function* findWiderType(column: ReadColumn): Steps<BetterType | undefined> {
  const to = WIDER[column.property.type];
  if (!to || column.unreadable.length === 0) return undefined;
  const { values } = yield* readColumn({ ...column, property: { ...column.property, type: to } });
  // A whole number that is too large for an integer would lose digits as a double.
  const row = column.unreadable.find((at) => values[at] !== null && !Number.isInteger(values[at]));
  return row === undefined
    ? undefined
    : { to, text: textAt(column, row).slice(0, LIMITS.propertyNameLength) };
}

/** A column that was blank in earlier files gave its property a type by chance. */
function* findFirstRealType(column: ReadColumn, target: ImportTarget): Steps<BetterType | undefined> {
  const { source, property, unreadable, joined } = column;
  const wasImportedBlank =
    target.blankPropertyIds?.includes(property.id) &&
    target.plans?.some(({ columns }) => columns.some(({ propertyId }) => propertyId === property.id));
  const [text] = wasImportedBlank && !joined ? firstTexts(source.cells, 1) : [];
  if (text === undefined || (!holdsStrings(property) && unreadable.length === 0)) return undefined;
  const { type } = yield* suggestType(source, target.notation.dateOrder);
  const differs = rulesOf(PLAIN[type]).family !== rulesOf(property).family;
  return differs ? { to: type, text: undefined } : undefined;
}

/** A type that suits the column better than its property's, and costs the class none of its values. */
export function* findBetterType(column: ReadColumn, target: ImportTarget): Steps<BetterType | undefined> {
  if (column.isNew) return undefined;
  return (yield* findWiderType(column)) ?? (yield* findFirstRealType(column, target));
}
