import type { Notation } from '../values/notation';
import type { PropertyType, Value } from '../values/value';
import { convertAsVersion1 } from './version1';

/**
 * What a value becomes when its property changes type: null where it would not survive whole. Devices and servers
 * of different releases must agree on it, so it does not use the parsers that read typed and imported text.
 */
export function convertValue(
  value: Value,
  from: PropertyType,
  to: PropertyType,
  notation: Required<Notation>,
): Value {
  return value === null || from === to ? value : convertAsVersion1(value, from, to, notation);
}
