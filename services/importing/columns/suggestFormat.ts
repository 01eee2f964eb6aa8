import {
  currenciesNamedBy,
  currencyMarkIn,
  holdsNumbers,
  holdsStrings,
  isHttpUrl,
  isMailAddress,
  PLAIN,
  splitTags,
  sumOf,
  type FormatKind,
  type ValueType,
} from '@rowlark/core';
import { holdsForAll, type Steps } from '../../async/steps';
import { firstTexts, isNoValueMark } from '../cells';
import type { SourceColumn } from '../table';
import { unitAfterNumber } from '../units';
import { convertColumn, commonUnitOf } from './convert';
import { formattedNumberReader } from './formattedNumbers';
import { asValuesOf } from './variants';

const MOST_CHOICES = 15;
const MOST_TAGS = 60;
const FEWEST_MENTIONS = 6;
/** Where more of the cells have a label that comes only once, new labels will keep coming, and no list would hold. */
const MOST_SINGLES_SHARE = 0.2;

const LABEL = /^(?=.{1,40}$).*\p{L}/u;
const INTERNATIONAL_PHONE = /^\+[1-9](?:[ ()/-]{0,2}\d){7,14}$/;
/**
 * Durations that cannot be a time of day: "26:15", "-0:30", the lap time "1:23.4", "1h 30m" and "45 min". "14h30" is
 * not among them, being a time of day in France, nor is the distance "400m".
 */
const NO_TIME_OF_DAY =
  /^(?:-\d+|2[5-9]|[3-9]\d|\d{3,}):|^\d+:\d\d[.,]|\d ?[dhm],? ?[\d.,]+ ?[hms]|hour|hr|min|sec/i;

const readYesNo = formattedNumberReader({ type: 'integer', format: { kind: 'yesNo' } }, '.', {});
const readDuration = formattedNumberReader({ type: 'double', format: { kind: 'duration' } }, '.', {});

/** The cells that are not blank, as a string property would hold them. */
export function* stringsOf(column: SourceColumn): Steps<string[]> {
  const { values } = yield* convertColumn(asValuesOf(column, PLAIN.string), null);
  return values.filter((value) => value !== null) as string[];
}

/** How often each label comes. Undefined as soon as there are more than `limit`. */
function* countFewLabels(
  texts: readonly string[],
  labelsOf: (text: string) => string[],
  limit: number,
): Steps<Map<string, number> | undefined> {
  const counts = new Map<string, number>();
  const areFew = yield* holdsForAll(texts, (text) => {
    for (const label of labelsOf(text)) counts.set(label, (counts.get(label) ?? 0) + 1);
    return counts.size <= limit;
  });
  return areFew ? counts : undefined;
}

function isShortList(counts: ReadonlyMap<string, number> | undefined): boolean {
  if (!counts || counts.size < 2 || ![...counts.keys()].every((label) => LABEL.test(label))) return false;
  const mentions = sumOf([...counts.values()], (count) => count);
  const singles = [...counts.values()].filter((count) => count === 1).length;
  return mentions >= Math.max(FEWEST_MENTIONS, counts.size * 2) && singles <= mentions * MOST_SINGLES_SHARE;
}

function* allShow(texts: readonly string[], test: (text: string) => boolean): Steps<boolean> {
  return (yield* holdsForAll(texts, (text) => test(text) || isNoValueMark(text))) && texts.some(test);
}

function* areYesOrNo(texts: readonly string[]): Steps<boolean> {
  if (!(yield* holdsForAll(texts, (text) => readYesNo(text) !== undefined && !/\d/.test(text)))) return false;
  const words = [...new Set(texts)];
  // By itself, "NO" is as likely Norway, and "Y" an axis.
  return new Set(words.map(readYesNo)).size === 2 || !words.some((word) => /^\p{L}{1,2}$/u.test(word));
}

function* areDurations(texts: readonly string[]): Steps<boolean> {
  const areAllRead = yield* allShow(texts, (text) => readDuration(text) !== undefined);
  return areAllRead && texts.some((text) => NO_TIME_OF_DAY.test(text));
}

/** In "Leeds, UK" and "Austen, Jane" each part has its own place. A tag may stand anywhere. */
function* areTags(texts: readonly string[]): Steps<boolean> {
  if (!isShortList(yield* countFewLabels(texts, splitTags, MOST_TAGS))) return false;
  const [first, later] = [new Set<string>(), new Set<string>()];
  const losesNothing = yield* holdsForAll(texts, (text) => {
    const tags = splitTags(text);
    tags.forEach((tag, place) => (place === 0 ? first : later).add(tag));
    return new Set(tags).size === text.split(',').length;
  });
  const inBothPlaces = [...later].filter((tag) => first.has(tag));
  return losesNothing && inBothPlaces.length > later.size / 3;
}

function* areChoices(texts: readonly string[]): Steps<boolean> {
  return isShortList(yield* countFewLabels(texts, (text) => [text], MOST_CHOICES));
}

/** The first that the strings show is suggested. */
const SIGNS_IN_STRINGS: [FormatKind, (texts: readonly string[]) => Steps<boolean>][] = [
  ['yesNo', areYesOrNo],
  ['duration', areDurations],
  ['web', (texts) => allShow(texts, (text) => isHttpUrl(text.replace(/^www\./i, 'https://$&')))],
  ['email', (texts) => allShow(texts, isMailAddress)],
  ['phone', (texts) => allShow(texts, (text) => INTERNATIONAL_PHONE.test(text))],
  ['tags', areTags],
  ['choice', areChoices],
];

/** The ISO codes that all of a column's first signs can stand for. */
export function possibleCurrencies({ cells }: SourceColumn): string[] {
  const marks = new Set(firstTexts(cells, 50).flatMap((text) => currencyMarkIn(text) ?? []));
  const [first = [], ...others] = Array.from(marks, currenciesNamedBy);
  return first.filter((currency) => others.every((named) => named.includes(currency)));
}

function* suggestForNumbers(column: SourceColumn): Steps<FormatKind | undefined> {
  const unit = commonUnitOf(column);
  if (!unit && possibleCurrencies(column).length === 0) return undefined;
  const showsIt = (text: string): boolean => (unit ? unitAfterNumber(text) === unit : !!currencyMarkIn(text));
  if (!(yield* allShow(yield* stringsOf(column), showsIt))) return undefined;
  if (!unit) return 'money';
  return unit === '%' ? 'percent' : 'unit';
}

/** The format that every cell shows, given the type that they would have without one. */
export function* suggestFormat(column: SourceColumn, plainType: ValueType): Steps<FormatKind | undefined> {
  if (holdsNumbers(plainType)) return yield* suggestForNumbers(column);
  const texts = holdsStrings(plainType) ? yield* stringsOf(column) : [];
  if (texts.length === 0) return undefined;
  for (const [kind, isShown] of SIGNS_IN_STRINGS) if (yield* isShown(texts)) return kind;
  return undefined;
}
