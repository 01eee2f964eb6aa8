import type { DataObject, Property } from '@rowlark/core';
import { filledColumns, type Columns } from './columns';
import { foldCase } from './filters';
import type { Formatter } from './formatter';
import type { Row } from './rows';
import { DATE_PRECISIONS, plainWallTime, toWallTime } from './wallTime';

/** Search ignores accents as well as case. */
function fold(text: string): string {
  return foldCase(text.normalize('NFKD').replace(/[\u0300-\u036f]/g, ''));
}

export function readKeywords(search: string): string[] {
  return fold(search).split(/\s+/).filter(Boolean);
}

// No keyword holds a line break, so none can match across two values.
function bothForms(plain: string, shown: string): string {
  return plain === shown ? `${plain}\n` : `${plain}\n${shown}\n`;
}

export type TextReader = (row: Row) => string;

/** Reads a row's slots, both as they are shown and in their plain form. */
export function createSlotTextReader(columns: Columns): TextReader {
  const filled = filledColumns(columns);
  const build = ({ keys, object }: Row): string =>
    filled.reduce((text, { index, property, plain, format }) => {
      const key = keys[index] ?? null;
      return key === null ? text : text + bothForms(plain(key), format(key, object.values[property.id]));
    }, '');
  return (row) => (row.searchText ??= fold(build(row)));
}

/** Reads every property of a row's object. The text is kept by object, so that a class's views share it. */
export function createObjectTextReader(properties: readonly Property[], formatter: Formatter): TextReader {
  const texts = new WeakMap<DataObject, string>();
  const build = ({ values }: DataObject): string =>
    properties.reduce((text, { id, type }) => {
      const value = values[id] ?? null;
      if (value === null) return text;
      const plain = type === 'date' ? plainWallTime(toWallTime(value), DATE_PRECISIONS.day) : String(value);
      return text + bothForms(plain, formatter.value(type, value));
    }, '');
  return ({ object }) => {
    let text = texts.get(object);
    if (text === undefined) texts.set(object, (text = fold(build(object))));
    return text;
  };
}

export interface Matches {
  inSlots: readonly Row[];
  /** Also the rows that match only with the help of properties in no slot. */
  anywhere: readonly Row[];
}

/** Keeps the rows that hold every keyword. Without `objectText`, no other properties are searched. */
export function matchRows(
  candidates: Matches,
  keywords: readonly string[],
  slotText: TextReader,
  objectText: TextReader | undefined,
): Matches {
  return keywords.reduce((matches, keyword) => {
    const inSlots = matches.inSlots.filter((row) => slotText(row).includes(keyword));
    if (!objectText) return { inSlots, anywhere: inSlots };
    // Both lists are in one order, so a cursor tells which rows have just matched.
    let next = 0;
    const anywhere = matches.anywhere.filter((row) =>
      row === inSlots[next] ? ++next : objectText(row).includes(keyword),
    );
    return { inSlots, anywhere };
  }, candidates);
}
