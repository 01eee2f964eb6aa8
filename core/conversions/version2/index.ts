// Frozen like a migration: stored changes of type and format are read through this folder, so no file in it may
// change, or import any but version 1's. A parser that needs to read more than these files do gets its own code.
import { convertAsVersion1 } from '../version1';
import { toNumber } from './toNumber';
import { joinTags, splitTags } from './tags';
import { toText } from './toText';
import type { Conversion, Shape } from './types';

export function convertAsVersion2(
  value: number | string,
  from: Shape,
  to: Shape,
  conversion: Conversion,
): number | string | null {
  // Ids and titles can only be matched with the other class at hand, so the change itself edits the objects.
  if (from.format?.kind === 'link' || to.format?.kind === 'link')
    return from.format?.kind === to.format?.kind ? value : null;
  if (from.type === 'picture' || from.type === 'movie') return null;
  if (to.type === 'integer' || to.type === 'double') return toNumber(value, from, to, conversion) ?? null;
  if (to.type !== 'string' && to.type !== 'text')
    return convertAsVersion1(value, from.type, to.type, conversion.notation);

  // A decimal comma would part a number into two tags.
  const text =
    to.format?.kind === 'tags'
      ? joinTags(splitTags(toText(value, from, { ...conversion.notation, decimalMark: '.' })))
      : toText(value, from, conversion.notation);
  return convertAsVersion1(text, 'text', to.type, conversion.notation);
}
