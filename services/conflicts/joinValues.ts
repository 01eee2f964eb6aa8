import {
  currentTypeOf,
  joinTags,
  readValue,
  rulesOf,
  splitTags,
  type Property,
  type WrittenValues,
} from '@rowlark/core';
import { sharedEnds } from '../history/differences';

/**
 * Both texts in one. Lines that they share at the start or end stand once, and texts that share none are parted by an
 * empty line.
 */
function joinTexts(kept: string, lost: string): string {
  const [first, second] = [kept.split('\n'), lost.split('\n')];
  const { head, tail } = sharedEnds(first, second);
  const own = second.slice(head, second.length - tail);
  if (own.length === 0 || `\n${kept}\n`.includes(`\n${lost}\n`)) return kept;
  first.splice(first.length - tail, 0, (head + tail === 0 ? '\n' : '') + own.join('\n'));
  return first.join('\n');
}

/** The kept tags, with those that the other device added and without those that it took off. */
function mergeTags(kept: string[], lost: string[], base: string[]): string {
  const staying = kept.filter((tag) => lost.includes(tag) || !base.includes(tag));
  return joinTags([...staying, ...lost.filter((tag) => !base.includes(tag) && !kept.includes(tag))]);
}

/** One value that holds both changes. Undefined for values that cannot share a property. */
export function joinValues(
  property: Property,
  kept: WrittenValues,
  lost: WrittenValues,
  base: WrittenValues,
): WrittenValues | undefined {
  const { family, isBasic, partsOf, check } = rulesOf(property);
  if (!partsOf && (family !== 'text' || isBasic)) return undefined;
  const textOf = (version: WrittenValues): string => String(readValue(version, property) ?? '');
  const tagsOf = (version: WrittenValues): string[] => splitTags(textOf(version));
  const value = check(
    partsOf ? mergeTags(tagsOf(kept), tagsOf(lost), tagsOf(base)) : joinTexts(textOf(kept), textOf(lost)),
  );
  if (value === undefined) return undefined;
  const written = value !== null && currentTypeOf(property);
  return { values: { [property.id]: value }, writtenAs: written ? { [property.id]: written } : {} };
}
