import type { ValueType } from '@rowlark/core';
import type { Formatter } from '../../../services/views';

const AROUND_ZERO = /^(\D*)0(?:[.,٫]0+)?(.*)$/;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** What stands before and after a number of the property, such as its currency, on the side where the locale has it. */
export function affixesOf(property: ValueType, formatter: Formatter): { prefix: string; suffix: string } {
  const zero = formatter.value(property, 0).replace(DIRECTION_MARKS, '');
  const [, prefix = '', suffix = ''] = AROUND_ZERO.exec(zero) ?? [];
  return { prefix: prefix.trim(), suffix: suffix.trim() };
}
