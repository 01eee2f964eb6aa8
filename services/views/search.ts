import {
  holdsDates,
  isCalculated,
  isCalendarDay,
  memoize,
  PERIODS,
  propertyValue,
  rulesOf,
  storedProperties,
  type DataObject,
  type Key,
  type Property,
} from '@rowlark/core';
import type { Steps } from '../async/steps';
import { filledColumns, type Columns } from './columns';
import { foldForSearch, keywordsOf } from './folding';
import type { Formatter } from './formatter';
import type { Row } from './rows';

// No keyword holds a line break, so none can match across two values.
function bothForms(plain: string, shown: string): string {
  return plain === shown ? `${plain}\n` : `${plain}\n${shown}\n`;
}

type TextReader = (row: Row) => string;

/** Reads a row's slots, both as they are shown and in their plain form. */
export function createSlotTextReader(columns: Columns): TextReader {
  const filled = filledColumns(columns);
  const build = ({ keys, object }: Row): string =>
    filled.reduce((text, { index, property, plain, format }) => {
      const key = keys[index] ?? null;
      return key === null ? text : text + bothForms(plain(key), format(key, propertyValue(object, property)));
    }, '');
  return (row) => (row.slotText ??= foldForSearch(build(row)));
}

function createValueText(property: Property, formatter: Formatter): (value: Key) => string {
  const { keysAt, show } = rulesOf(property);
  if (!holdsDates(property)) {
    const { plain } = keysAt({ precision: 0 }, formatter);
    return (value) => bothForms(plain(value), show(value, formatter));
  }
  const { plain, keyOf } = keysAt(PERIODS.day.grain, formatter);
  const dateText = (date: Key): string => bothForms(plain(keyOf(date)), show(date, formatter));
  // Dates are the dearest values to write, and the same days come up again and again.
  const dayText = memoize(dateText);
  return (date) => (isCalendarDay(date as string) ? dayText(date) : dateText(date));
}

function createObjectText(
  properties: readonly Property[],
  formatter: Formatter,
): (object: DataObject) => string {
  const readers = properties.map((property) => ({ property, textOf: createValueText(property, formatter) }));
  return (object) =>
    foldForSearch(
      readers.reduce((text, { property, textOf }) => {
        const value = propertyValue(object, property);
        return value === null ? text : text + textOf(value);
      }, ''),
    );
}

/** Reads every property of a row's object. The text of the stored ones is kept by object, so that a class's views share it. */
export function createObjectTextReader(properties: readonly Property[], formatter: Formatter): TextReader {
  const storedText = memoize(createObjectText(storedProperties(properties), formatter), new WeakMap());
  if (!properties.some(isCalculated)) return (row) => (row.objectText ??= storedText(row.object));
  const calculatedText = createObjectText(properties.filter(isCalculated), formatter);
  return (row) => (row.objectText ??= storedText(row.object) + calculatedText(row.object));
}

export interface Matches {
  inSlots: readonly Row[];
  /** The rows that match only with the help of properties in no slot. */
  elsewhere: readonly Row[];
}

export interface RowSearch {
  /** The folded keywords, joined by spaces. */
  text: string;
  /** Keeps the rows that hold every keyword, out of those that already match the search `earlier`. */
  apply(candidates: Matches, earlier: string): Steps<Matches>;
}

// One row may hold 100,000 characters, so a step is bounded by those and not by rows.
const CHARACTERS_PER_STEP = 20_000;

export function createRowSearch(search: string, slotText: TextReader, objectText: TextReader): RowSearch {
  const keywords = keywordsOf(search);
  const keywordsSince = memoize((earlier: string) => keywords.filter((word) => !earlier.includes(word)));
  let characters = 0;

  function* apply(candidates: Matches, earlier: string): Steps<Matches> {
    let matches = candidates;
    for (const keyword of keywordsSince(earlier)) {
      const inSlotCount = matches.inSlots.length;
      const rows = matches.inSlots.concat(matches.elsewhere);
      const inSlots: Row[] = [];
      const elsewhere: Row[] = [];
      for (let i = 0, row = rows[0]; row; row = rows[++i]) {
        // Reading the kept text directly spares a call for each row.
        const shown = row.slotText ?? slotText(row);
        characters += shown.length;
        if (shown.includes(keyword)) {
          (i < inSlotCount ? inSlots : elsewhere).push(row);
        } else {
          const whole = row.objectText ?? objectText(row);
          characters += whole.length;
          if (whole.includes(keyword)) elsewhere.push(row);
        }
        if (characters < CHARACTERS_PER_STEP) continue;
        characters = 0;
        yield i / rows.length;
      }
      // The same list again lets its group keep its order and aggregates.
      matches = { inSlots: inSlots.length < inSlotCount ? inSlots : matches.inSlots, elsewhere };
    }
    return matches;
  }

  return { text: keywords.join(' '), apply };
}
