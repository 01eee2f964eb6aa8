import { formatSuitsType, holdsStrings, LIMITS, rulesOf, type PropertyType } from '@rowlark/core';
import type { Steps } from '../async/steps';
import { firstTexts } from './cells';
import type { ImportTarget } from './mapping';
import { draftProperty } from './newProperty';
import { readColumn } from './readColumn';
import { textAt, type ReadColumn, type RetypeOffer } from './reading';

type BetterType = Pick<RetypeOffer, 'to' | 'text'>;

/** The types that hold every value of a narrower one. */
const WIDER: Partial<Record<PropertyType, PropertyType>> = { integer: 'double', string: 'text' };

function* findWiderType(column: ReadColumn): Steps<BetterType | undefined> {
  const type = WIDER[column.property.type];
  const to = type && { type, format: column.property.format };
  if (!to || !formatSuitsType(to) || column.unreadable.length === 0) return undefined;
  const { values } = yield* readColumn({ ...column, property: { ...column.property, ...to } });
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
  const [text] = wasImportedBlank && !joined && !property.format ? firstTexts(source.cells, 1) : [];
  if (text === undefined || (!holdsStrings(property) && unreadable.length === 0)) return undefined;
  const { valueType } = yield* draftProperty(source, {}, target);
  const differs = rulesOf(valueType).family !== rulesOf(property).family;
  return differs ? { to: valueType, text: undefined } : undefined;
}

/** A type that suits the column better than its property's, and costs the class none of its values. */
export function* findBetterType(column: ReadColumn, target: ImportTarget): Steps<BetterType | undefined> {
  if (column.isNew || column.link) return undefined;
  return (yield* findWiderType(column)) ?? (yield* findFirstRealType(column, target));
}
