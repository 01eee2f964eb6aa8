import type { Value } from '../values/value';
import type { FormulaProperty } from './catalog';
import type { Cells } from './columns';
import type { Typed } from './types';

/** What formulas read. */
export interface FormulaData {
  now(): number;
  /** Of the live objects. The same list for as long as none comes or goes. */
  idsOf(classId: string): Cells;
  cellsOf(property: FormulaProperty): Cells;
}

export type BlankCause =
  | 'blankValue'
  | 'divisionByZero'
  | 'noSuchNumber'
  | 'noSuchDate'
  | 'noSuchPosition'
  | 'noSuchUnit'
  | 'startsAfterEnd'
  | 'noValues'
  | 'noEarlier'
  | 'noCase'
  | 'linkDeleted'
  | 'emptyText'
  | 'tooLarge'
  | 'tooLong'
  | 'tooMuchText'
  | 'doesNotFit';

export interface BlankReason {
  cause: BlankCause;
  /** Of the property that is to blame. */
  name?: string;
}

/** A formula's result for one object. */
export interface Outcome {
  value: Value;
  reason?: BlankReason;
}

/** One operation of a formula, done for all objects at once. */
export interface Step extends Typed {
  inputs: readonly Step[];
  /** Each of its cells holds several values. */
  isList?: boolean;
  /** It only picks among stored and written-out values, which need no tidying. */
  isAsStored?: boolean;
  run(columns: Cells[], data: FormulaData): Cells;
  /** The reason for a blank cell, or the input's cell that it comes from. */
  whyBlank(row: number, columns: Cells[]): BlankReason | { input: number; row: number };
}
