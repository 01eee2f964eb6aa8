import {
  holdsDates,
  holdsStrings,
  isDateSpan,
  memoize,
  readerOf,
  rulesOf,
  splitTags,
  type DataObject,
  type Filter,
  type Key,
  type Property,
} from '@rowlark/core';
import memoizeOne from 'memoize-one';
import { foldForSearch, shortened, type Condition } from '../../services/views';
import { operandOf } from './checklist';

/** The condition that was probably meant. */
export interface Correction {
  kind: 'spelling' | 'wholeValues' | 'span';
  filter: Filter;
  /** The value that its hint quotes. */
  value: string;
}

type Corrector = (condition: Condition, objects: readonly DataObject[]) => Correction | undefined;

interface Spelling {
  key: Key;
  text: string;
  folded: string;
}

interface HeldValues {
  keys: ReadonlySet<Key>;
  /** Folding is slow, and most operands are exact. */
  spellings(): readonly Spelling[];
}

const valuesIn = memoize(
  (objects: readonly DataObject[]) =>
    memoize((property: Property): HeldValues => {
      const keys = new Set(objects.map(readerOf(property)).filter((value) => value !== null));
      const { toCell } = rulesOf(property);
      const spell = (key: Key): Spelling => {
        const text = String(toCell?.(key) ?? key);
        return { key, text, folded: foldForSearch(text) };
      };
      return { keys, spellings: memoizeOne(() => [...keys].map(spell)) };
    }, new WeakMap()),
  new WeakMap(),
);

/** "equal to cafe" meets no value, but Café differs only by case and accents. */
const correctSpelling: Corrector = ({ filter: { op, operand }, column: { property } }, objects) => {
  if ((op !== 'eq' && op !== 'neq') || !holdsStrings(property) || rulesOf(property).partsOf) return undefined;
  const { keys, spellings } = valuesIn(objects)(property);
  if (keys.has(operand.trim())) return undefined;
  const wanted = foldForSearch(operand.trim());
  const value = spellings().find(({ folded }) => folded === wanted)?.text;
  return value === undefined ? undefined : { kind: 'spelling', filter: { op, operand: value }, value };
};

/** "is contained in Groceries, Childcare" names values, and lets Car through as well. */
const correctToWholeValues: Corrector = ({ filter: { op, operand }, column: { property } }, objects) => {
  const { family, operators, partsOf } = rulesOf(property);
  if (op !== 'containedIn' || family !== 'text' || partsOf || !operators.includes('anyOf')) return undefined;
  const typed = foldForSearch(operand.trim());
  const named = [typed, ...splitTags(typed)];
  const { spellings } = valuesIn(objects)(property);
  const passing = spellings().filter(({ folded }) => typed.includes(folded));
  const meant = passing.filter(({ folded }) => named.includes(folded));
  const others = passing.filter((value) => !meant.includes(value));
  if (meant.length === 0 || others.length === 0) return undefined;
  return {
    kind: 'wholeValues',
    filter: { op: 'anyOf', operand: '', operands: meant.map(({ key }) => operandOf(property, key)) },
    value: others.map(({ text }) => text).join(', '),
  };
};

/** "this month" is no single date, but "is within" takes it. */
const correctToSpan: Corrector = ({ filter, column, status }) => {
  const operand = filter.operand.trim().toLowerCase();
  if (status !== 'unreadable' || !holdsDates(column.property) || !isDateSpan(operand)) return undefined;
  return { kind: 'span', filter: { op: 'within', operand }, value: operand };
};

export function correctionOf(condition: Condition, objects: readonly DataObject[]): Correction | undefined {
  if (condition.status === 'blank') return undefined;
  const correction =
    correctSpelling(condition, objects) ??
    correctToWholeValues(condition, objects) ??
    correctToSpan(condition, objects);
  return correction && { ...correction, value: shortened(correction.value) };
}
