import {
  addWithoutNoise,
  isCalendarDay,
  readDate,
  sumOf,
  type JoinRole,
  type TypeFamily,
  type Value,
} from '@rowlark/core';
import { inBatches, type Steps } from '../../async/steps';
import { isSameKind, kindOf } from '../cellKinds';
import { cellText, firstTexts } from '../cells';
import type { SourceColumn } from '../table';
import { IN_DEVICE_ZONE, type Converted } from './convert';

/** The pairs of words with which banks mark an amount as money out or money in, in that order. */
const DIRECTIONS = (
  '-/+ s/h d/c dr/cr db/cr debit/credit dbit/crdt soll/haben af/bij debet/credit débit/crédit out/in ' +
  'expense/income withdrawal/deposit ausgabe/einnahme'
)
  .split(' ')
  .map((pair) => pair.split('/'));

function directionWord(text: string): string {
  return text.toLowerCase().replace(/\.$/, '');
}

function atTime(day: string, time: string): string | undefined {
  const date = readDate(`${day} ${time.replace(/^(\d\d?)[.h](?=\d\d$)/, '$1:')}`, IN_DEVICE_ZONE);
  return date && !isCalendarDay(date) ? date : undefined;
}

export function isClockTime(text: string): boolean {
  return atTime('2000-01-01', text) !== undefined;
}

/** Gives a row's value from that of the first column, or undefined where the second's cell cannot be read. */
type Combine = (value: Value, row: number) => Value | undefined;

interface Join {
  /** Of the property that the two columns fill. */
  family: TypeFamily;
  suits(texts: readonly string[]): boolean;
  /** `numbers` are the second column's cells, where those are numbers, and `firsts` the first column's values. */
  prepare(second: SourceColumn, numbers: readonly Value[], firsts: readonly Value[]): Combine;
}

/** Some banks give their debits a minus, and some cards their credits. An amount with the other sign is a reversal. */
function usualSignOf(amounts: readonly Value[]): number {
  return sumOf(amounts, (amount) => Math.sign(Number(amount))) < 0 ? -1 : 1;
}

/** The ways in which a second column takes part in a property's value. */
export const JOINS: Record<JoinRole, Join> = {
  minus: {
    family: 'number',
    suits: (texts) => texts.every((text) => isSameKind(kindOf(text), 'number')),
    prepare(_, debits, credits) {
      const [debitSign, creditSign] = [usualSignOf(debits), usualSignOf(credits)];
      return (value, row) => {
        if (value === null && debits[row] === null) return null;
        const [credit, debit] = [creditSign * Number(value), debitSign * Number(debits[row])];
        // Adding zero turns -0 into 0.
        return addWithoutNoise(credit, -debit) + 0;
      };
    },
  },
  sign: {
    family: 'number',
    suits: (texts) => DIRECTIONS.some((pair) => texts.some((text) => pair.includes(directionWord(text)))),
    prepare:
      ({ cells }) =>
      (value, row) => {
        const word = directionWord(cellText(cells[row] ?? ''));
        if (value === null || word === '' || DIRECTIONS.some(([, inward]) => inward === word)) return value;
        return DIRECTIONS.some(([outward]) => outward === word) ? 0 - Math.abs(Number(value)) : undefined;
      },
  },
  time: {
    family: 'date',
    suits: (texts) => texts.some(isClockTime),
    prepare:
      ({ cells }) =>
      (value, row) => {
        const time = cellText(cells[row] ?? '');
        return value === null || time === '' ? value : atTime(String(value), time);
      },
  },
};

export function suitsRole({ cells }: SourceColumn, role: JoinRole): boolean {
  return JOINS[role].suits(firstTexts(cells, 20));
}

/** The different words of a column that says nothing but in and out. */
export function directionsIn({ cells }: SourceColumn): string[] {
  const words = [...new Set(cells.slice(0, 1_000).map(cellText).filter(Boolean).map(directionWord))];
  // By itself, a dash stands for no value.
  if (words.join() === '-') return [];
  return DIRECTIONS.some((pair) => words.every((word) => pair.includes(word))) ? words : [];
}

export function* combineColumns(first: Converted, combine: Combine): Steps<Converted> {
  const values = [...first.values];
  const unreadable: number[] = [];
  yield* inBatches(values.length, (from, to) => {
    for (let row = from; row < to; row++) {
      const value = combine(values[row] ?? null, row);
      if (value === undefined) unreadable.push(row);
      else values[row] = value;
    }
  });
  return { values, unreadable };
}
