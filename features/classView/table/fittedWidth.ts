import { isBasic, isComparable, propertyValue, rulesOf, type DataObject, type Property } from '@rowlark/core';
import { max, range } from 'd3-array';
import type { Formatter } from '../../../services/views';

const SAMPLE_SIZE = 16;
/** A prime above any number of objects, so that the sample falls in with no pattern in them. */
const SAMPLE_STRIDE = 104_729;
const LETTER_WIDTH = 7.6;
const LETTERS = { least: 5, mostOfName: 16, mostOfValue: 28, ofStars: 9 };
/** A cell's padding, and a pill's, a flag or the header's arrow. */
const MARGINS = 38;

export interface Sample {
  objects: readonly DataObject[];
  /** Of all the objects. */
  count: number;
}

export function sampleOf(all: readonly DataObject[]): Sample {
  const count = all.length;
  const objects = range(Math.min(SAMPLE_SIZE, count)).flatMap((i) => all[(i * SAMPLE_STRIDE) % count] ?? []);
  return { objects, count };
}

function lettersOfValues(property: Property, { objects }: Sample, formatter: Formatter): number {
  if (rulesOf(property).max) return LETTERS.ofStars;
  if (!isBasic(property) && isComparable(property)) return LETTERS.mostOfValue;
  return max(objects, (object) => formatter.value(property, propertyValue(object, property)).length) ?? 0;
}

/** Wide enough for the name and for most values, in points. A total has more digits than any of them. */
export function fittedWidth(
  property: Property,
  sample: Sample,
  hasTotal: boolean,
  formatter: Formatter,
): number {
  const moreDigits = hasTotal && !rulesOf(property).max ? String(sample.count).length : 0;
  const letters = Math.max(
    LETTERS.least,
    Math.min(property.name.length + 1, LETTERS.mostOfName),
    Math.min(lettersOfValues(property, sample, formatter) + moreDigits, LETTERS.mostOfValue),
  );
  return letters * LETTER_WIDTH + MARGINS;
}
