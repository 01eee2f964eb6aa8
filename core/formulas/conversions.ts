import { isCalendarDay } from '../values/dates';
import { roundDecimal } from '../values/decimals';
import { PLAIN, type ValueType } from '../values/formats';
import { holdsDates, rulesOf } from '../values/kinds';
import { plainWallTime } from '../values/periods';
import { toWallTime } from '../values/wallTime';
import { eachRow } from './columns';
import type { Operation } from './functions/operation';
import { withoutNoise } from './noise';
import { familyOf } from './types';

function dateText(date: string): string {
  return isCalendarDay(date) ? date : plainWallTime(toWallTime(date), 'minute').replace('T', ' ');
}

/** A number or a date as text, which is the same in every locale. */
export const TO_TEXT: Operation = {
  gives: () => PLAIN.string,
  calculate(type) {
    const { toCell = String } = rulesOf(type);
    return eachRow(holdsDates(type) ? dateText : (value: number) => String(toCell(withoutNoise(value))));
  },
};

/** A formula's result as a value of its property. A whole number is rounded as views do. */
export function toValueOf(property: ValueType): Operation {
  const { check, isWhole, isCoded } = rulesOf(property);
  if (familyOf(property) !== 'number')
    return {
      gives: () => property,
      calculate: () => eachRow((value: string) => check(value) ?? null),
      impossible: ([text]) => (String(text).trim() === '' ? 'emptyText' : 'tooLong'),
    };
  const tidy = isWhole ? (value: number) => roundDecimal(withoutNoise(value), 0) : withoutNoise;
  const takesAnyNumber = !isWhole && !isCoded;
  return {
    gives: () => property,
    calculate: () => eachRow(takesAnyNumber ? tidy : (value: number) => check(tidy(value)) ?? null),
    impossible: 'doesNotFit',
  };
}
