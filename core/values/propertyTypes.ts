import { LIMITS } from '../limits';
import { isMediaKey, mediaKeyForUrl, type MediaKind } from '../records/media';
import { cleanText } from '../text';
import { isHttpUrl } from '../urls';
import { readDate } from './dates';
import { NEUTRAL_NOTATION, type Notation } from './notation';
import { readNumber } from './numbers';
import type { PropertyType, Value } from './value';

// No notation comes with a typed value, so "01/02/03" could only be guessed at.
const STARTS_WITH_ISO_DAY = /^\d{4}-\d\d-\d\d/;

export type TypeFamily = 'number' | 'date' | 'text' | 'media';

/** In `check` and `parse`, undefined means that the input is no value of this type. */
interface TypeRules {
  family: TypeFamily;
  /** Basic properties are the ones that Export writes. */
  isBasic: boolean;
  /** What a value must be, for the API's error messages. */
  expects: string;
  /** The stored form of a value that arrives already typed. */
  check(value: unknown): Value | undefined;
  /** Reads text that is not blank. */
  parse(text: string, notation: Notation): Value | undefined;
}

function numberType(expects: string, fits: (value: unknown) => boolean): TypeRules {
  // Adding zero turns -0 into 0.
  const check = (value: unknown): number | undefined => (fits(value) ? (value as number) + 0 : undefined);
  return {
    family: 'number',
    isBasic: true,
    expects,
    check,
    parse: (text, notation) => check(readNumber(text, notation)),
  };
}

function textType(isBasic: boolean, maxLength: number): TypeRules {
  const check = (value: unknown): Value | undefined => {
    if (typeof value !== 'string') return undefined;
    // Phone keyboards add a space after a word, which would make "Dune " a group of its own.
    const text = cleanText(value).trim();
    if (text === '') return null;
    return text.length <= maxLength ? text : undefined;
  };
  return { family: 'text', isBasic, expects: `text of at most ${maxLength} characters`, check, parse: check };
}

function mediaType(kind: MediaKind): TypeRules {
  return {
    family: 'media',
    isBasic: false,
    expects: 'a media key',
    check: (value) => (typeof value === 'string' && isMediaKey(value) ? value : undefined),
    parse(text) {
      const sourceUrl = cleanText(text).trim();
      return isHttpUrl(sourceUrl) ? mediaKeyForUrl({ kind, sourceUrl }) : undefined;
    },
  };
}

export const PROPERTY_TYPES: Record<PropertyType, TypeRules> = {
  integer: numberType('a whole number', Number.isSafeInteger),
  double: numberType('a number', Number.isFinite),
  string: textType(true, LIMITS.stringLength),
  date: {
    family: 'date',
    isBasic: true,
    expects: 'an ISO 8601 date',
    check: (value) =>
      typeof value === 'string' && STARTS_WITH_ISO_DAY.test(value)
        ? readDate(value, NEUTRAL_NOTATION)
        : undefined,
    parse: readDate,
  },
  text: textType(false, LIMITS.textLength),
  picture: mediaType('picture'),
  movie: mediaType('movie'),
};

/** Reads what a person typed: null when it is blank, undefined when it is no value of the type. */
export function parseValue(type: PropertyType, text: string, notation: Notation): Value | undefined {
  return text.trim() === '' ? null : PROPERTY_TYPES[type].parse(text, notation);
}
