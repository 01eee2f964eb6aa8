import { joinTags, splitTags } from '../../conversions/version2/tags';
import { LIMITS } from '../../limits';
import { cleanText, nameKey } from '../../text';
import { isHttpUrl, isMailAddress } from '../../urls';
import type { FormatOf, Option } from '../formats';
import { withLatinDigits } from '../latinDigits';
import type { Value } from '../value';
import {
  BASIC_OPERATORS,
  BLANK_OPERATORS,
  LIST_OPERATORS,
  type KeyRules,
  type LocaleFormats,
  type ValueRules,
} from './rules';

export type TextRules = ValueRules<string>;

const same = (text: string): string => text;

export function textKeys(compare: LocaleFormats['compareText']): KeyRules<string, string> {
  // Values are stored trimmed, so an operand with a space around it would equal none.
  return { keyOf: same, readOperand: (operand) => operand.trim(), compare, format: same, plain: same };
}

function textKind(isBasic: boolean, maxLength: number): TextRules {
  const check = (value: unknown): Value | undefined => {
    if (typeof value !== 'string') return undefined;
    // Phone keyboards add a space after a word, which would make "Dune " a group of its own.
    const text = cleanText(value).trim();
    if (text === '') return null;
    return text.length <= maxLength ? text : undefined;
  };
  return {
    family: 'text',
    isBasic,
    expects: `text of at most ${maxLength} characters`,
    check,
    parse: check,
    write: same,
    show: same,
    keysAt: (_grain, locale) => textKeys(locale.compareText),
    usualPrecision: null,
    operators: [...BASIC_OPERATORS, ...(isBasic ? LIST_OPERATORS : []), ...BLANK_OPERATORS],
    usualOperator: 'contains',
    aggregations: ['count'],
  };
}

export const STRING_RULES = textKind(true, LIMITS.stringLength);
export const TEXT_RULES = textKind(false, LIMITS.textLength);

const BARE_HOST = /^[^\s/?#:@]+\.[^\s/?#:@.]{2,}(?::\d+)?(?:[/?#]|$)/;

export const WEB_RULES: TextRules = {
  ...STRING_RULES,
  addressOf(text) {
    const address = BARE_HOST.test(text) ? `https://${text}` : text;
    return isHttpUrl(address) ? address : undefined;
  },
};

export const PHONE_RULES: TextRules = {
  ...STRING_RULES,
  addressOf(text) {
    // An extension or a note may follow the number. The zero in "+44 (0)20" is not dialled.
    const [written = ''] = /\+?\(?\d[\d\s()./\u2010-\u2015-]*/.exec(withLatinDigits(text)) ?? [];
    const number = written.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '');
    return number.length >= 3 ? `tel:${number}` : undefined;
  },
};

export const EMAIL_RULES: TextRules = {
  ...STRING_RULES,
  // Escaped, so that a "?" or "&" in it cannot add a recipient or a body.
  addressOf: (text) =>
    isMailAddress(text) ? `mailto:${text.split('@').map(encodeURIComponent).join('@')}` : undefined,
};

/** Spells a label as the list does. One that is not listed stays as it is. */
function createSpeller(options: readonly Option[]): (label: string) => string {
  const labels = new Set(options.map(({ label }) => label));
  const byKey = new Map([...labels].reverse().map((label) => [nameKey(label), label]));
  return (label) => (labels.has(label.trim()) ? label : (byKey.get(nameKey(label)) ?? label));
}

/** In the list's order, and after it by the locale's. */
function createOrder(options: readonly Option[], locale: LocaleFormats): (a: string, b: string) => number {
  const places = new Map(options.map(({ label }, place) => [label, place]));
  const placeOf = (label: string): number => places.get(label) ?? options.length;
  return (a, b) => placeOf(a) - placeOf(b) || locale.compareText(a, b);
}

export function choiceKind({ options }: FormatOf<'choice'>): TextRules {
  const spell = createSpeller(options);
  return {
    ...STRING_RULES,
    isCategory: true,
    parse: (text) => STRING_RULES.check(spell(text)),
    keysAt: (_grain, locale) => textKeys(createOrder(options, locale)),
    usualOperator: 'eq',
  };
}

export function tagsKind({ options }: FormatOf<'tags'>): TextRules {
  const spell = createSpeller(options);
  return {
    ...STRING_RULES,
    isCategory: true,
    check: (value) =>
      typeof value === 'string' ? STRING_RULES.check(joinTags(splitTags(cleanText(value)))) : undefined,
    parse: (text) => STRING_RULES.check(joinTags(splitTags(cleanText(text)).map(spell))),
    partsOf: splitTags,
    keysAt(_grain, locale) {
      const compareTags = createOrder(options, locale);
      // Two lists go by the first tag in which they differ. One that is the start of the other comes first.
      return textKeys((a, b) => {
        const [tagsOfA, tagsOfB] = [splitTags(a), splitTags(b)];
        const difference = tagsOfA.findIndex((tag, place) => tag !== tagsOfB[place]);
        const [tagOfA, tagOfB] = [tagsOfA[difference], tagsOfB[difference]];
        return tagOfA && tagOfB ? compareTags(tagOfA, tagOfB) : tagsOfA.length - tagsOfB.length;
      });
    },
    // `neq` and `containedIn` are not offered, since on tags they would only repeat `noneOf` and `anyOf`.
    operators: ['eq', ...LIST_OPERATORS, ...BLANK_OPERATORS],
    usualOperator: 'eq',
  };
}
