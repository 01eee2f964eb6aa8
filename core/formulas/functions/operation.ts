import type { ValueType } from '../../values/formats';
import type { Value } from '../../values/value';
import type { Cell, ColumnFunction } from '../columns';
import type { BlankCause } from '../step';
import type { TypeRule } from '../types';

/**
 * What a part must be. All parts that are `compared` are brought to one sort, as are all that are a `result`, and all
 * that are a `quantity`, which is a number or a date. An `order` is anything that sorts.
 */
export type Need =
  'number' | 'condition' | 'text' | 'date' | 'any' | 'order' | 'compared' | 'result' | 'quantity';

/** What an operator or a function does. */
export interface Operation {
  gives: TypeRule;
  calculate(...types: ValueType[]): ColumnFunction;
  /** Why it gives a blank when none of its parts is one. */
  impossible?: BlankCause | ((cells: Cell[]) => BlankCause);
  /** Where the first blank part need not be to blame: the cause, or the number of the part that is. */
  whyBlank?(cells: Cell[]): BlankCause | number;
}

interface Signature {
  /** Its parts, by the names that the list of functions shows. */
  takes: Record<string, Need>;
  /** How many of the last parts may be left out. */
  optional?: number;
  /** It takes any number of further parts, like its last. */
  repeats?: boolean;
  /** Where that depends on how many parts there are. */
  needAt?(index: number, count: number): Need;
  /** It takes the many values of the objects that link here. */
  isAggregate?: boolean;
  example: string;
}

interface ClockReading {
  type: ValueType;
  readClock(now: number): Value;
}

export type FormulaFunction = Signature & (Operation | ClockReading);
