import { currenciesNamedBy, currencyMarkIn, LIMITS, PLAIN, rulesOf, type ValueType } from '@rowlark/core';
import { unitAfterNumber } from '../units';
import { isDigit, isPlaceholder, isSymbol, sectionsOf, textOf, type Token } from './formatCodes';
import type { Conventions, NumberFormat } from './numberFormat';
import { timeFormatOf } from './timeFormats';

/** As many as a spreadsheet shows, and writes into a CSV file. Any more are the noise of its arithmetic. */
const SHOWN_DIGITS = 15;

/** Windows' numbers for the places whose currencies share a sign. */
const REGIONS = new Map(
  Object.entries({
    ...{ 0x409: 'US', 0x1009: 'CA', 0xc0c: 'CA', 0xc09: 'AU', 0x1409: 'NZ', 0x80a: 'MX', 0x1004: 'SG' },
    ...{ 0x4809: 'SG', 0xc04: 'HK', 0x404: 'TW', 0x2c0a: 'AR', 0x340a: 'CL', 0x240a: 'CO', 0x411: 'JP' },
    ...{ 0x804: 'CN', 0x41d: 'SE', 0x414: 'NO', 0x814: 'NO', 0x406: 'DK', 0x40f: 'IS' },
  }),
);

/** Export writes a rating with a star after it. The top of its scale is worked out later, from the cells. */
const RATING: ValueType = { type: 'integer', format: { kind: 'rating', max: 5 } };

const isZero = isSymbol(/^0$/);

function toShownDigits(value: number, { isOwnExport }: Conventions): number {
  const isClean = isOwnExport || Number.isInteger(value) || String(value).length <= SHOWN_DIGITS;
  return isClean ? value : Number(value.toPrecision(SHOWN_DIGITS));
}

/** A number is never rounded to its format. The zeros of 12.00 are added, since they show that it is no count. */
function plainFormat(tokens: readonly Token[], conventions: Conventions): NumberFormat {
  const point = tokens.findIndex(isSymbol(/^\.$/));
  const isScientific = tokens.some(isSymbol(/^e[+-]$/i));
  const decimals = point === -1 || isScientific ? 0 : tokens.slice(point).filter(isZero).length;
  return {
    holds: 'number',
    spell(value) {
      const digits = String(toShownDigits(value, conventions));
      if (decimals === 0 || digits.includes('e')) return digits;
      const marked = digits.includes('.') ? digits : `${digits}.`;
      return marked.padEnd(marked.indexOf('.') + 1 + decimals, '0');
    },
  };
}

function percentFormat(conventions: Conventions): NumberFormat {
  const { toCell = String } = rulesOf({ type: 'double', format: { kind: 'percent' } });
  return {
    holds: 'number',
    isPercent: true,
    spell: (value) => String(toCell(toShownDigits(value, conventions))),
  };
}

/** As `00000` and `(###) ###-####`, which are for postcodes and phones. */
function isCode(tokens: readonly Token[]): boolean {
  if (tokens.some(isSymbol(/^(?:[.,/%?]|e[+-])$/i))) return false;
  const inner = tokens.slice(tokens.findIndex(isDigit), tokens.findLastIndex(isDigit) + 1);
  const groupsThousands = /^#+(?:[\s.,']###)*[\s.,']##0$/.test(textOf(inner));
  return !groupsThousands && (inner.filter(isZero).length > 1 || !inner.every(isDigit));
}

/** Fills the places from the right. The first takes all the digits that are left. */
function spellCode(value: number, tokens: readonly Token[]): string {
  const digits = [...String(value)];
  const first = tokens.findIndex(isDigit);
  return tokens
    .reduceRight((spelled, token, at) => {
      if (!isDigit(token)) return token.text + spelled;
      const own = digits.splice(at === first ? 0 : -1).join('');
      return (own || (isZero(token) ? '0' : '')) + spelled;
    }, '')
    .trim();
}

function codeFormat(code: string, sections: readonly Token[][], plain: NumberFormat): NumberFormat {
  const [short = [], long = short] = sections;
  const [, most = Infinity] = /^\[<=(\d+)\]/.exec(code) ?? [];
  return {
    holds: 'text',
    statedType: PLAIN.string,
    spell: (value) =>
      Number.isSafeInteger(value) && value >= 0
        ? spellCode(value, value <= Number(most) ? short : long)
        : plain.spell(value),
  };
}

/** As `"Yes";"Yes";"No"`, which is also how LibreOffice shows a truth value. */
function wordFormat(sections: readonly Token[][], plain: NumberFormat): NumberFormat {
  const [positive, negative = positive, zero = positive] = sections.map((tokens) =>
    tokens.some(isPlaceholder) ? '' : textOf(tokens),
  );
  return {
    holds: 'text',
    spell: (value) => (value ? (value > 0 ? positive : negative) : zero) || plain.spell(value),
  };
}

/** What stands before and after the digits, without signs and brackets. */
function labelsOf(tokens: readonly Token[]): [before: string, after: string] {
  const digits = [tokens.findIndex(isPlaceholder), tokens.findLastIndex(isPlaceholder) + 1];
  const label = (part: Token[]): string =>
    textOf(part).replace(/^[\s().,+−-]+|[\s(),+−-]+$|[\u200e\u200f]/g, '');
  return [label(tokens.slice(0, digits[0])), label(tokens.slice(digits[1]))];
}

function statedMoney({ text, locale = '' }: Token, { isOwnExport }: Conventions): ValueType | undefined {
  const region = /-([A-Z]{2})$/.exec(locale)?.[1] ?? REGIONS.get(String(parseInt(locale.slice(-4), 16)));
  const named = currenciesNamedBy(text);
  // An export of ours has a sign only for the commonest of its currencies.
  const currency =
    named.length === 1 || isOwnExport ? named[0] : named.find((code) => region && code.startsWith(region));
  return currency ? { type: 'double', format: { kind: 'money', currency } } : undefined;
}

/** A currency or unit goes with each cell where the column's reader knows it, so that it notices a mix of them. */
function labelledFormat(
  [tokens = [], negative = tokens]: readonly Token[][],
  plain: NumberFormat,
  conventions: Conventions,
): NumberFormat {
  const [before, after] = labelsOf(tokens);
  const followedBy = (label: string) => (value: number) => `${plain.spell(value)} ${label}`;
  const currency = tokens.find(({ role }) => role === 'currency');
  const mark = [before, after].find((label) => label && currencyMarkIn(label) === label);
  if (currency || mark) {
    const statedType = currency && statedMoney(currency, conventions);
    if (!mark) return { ...plain, statedType };
    const leads = mark === before && /\p{Sc}$/u.test(mark);
    const ledByMark = (value: number): string => plain.spell(value).replace(/^-?/, (sign) => sign + mark);
    return { ...plain, statedType, spell: leads ? ledByMark : followedBy(mark) };
  }

  if (after === '★' && conventions.isOwnExport) return { ...plain, statedType: RATING };
  if (after === '%') return { ...plain, spell: (value) => `${plain.spell(value)}%` };
  // "Cr" beside "Dr" is a sign, and the "K" of `0,"K"` a scale.
  const isScaled = tokens[tokens.findLastIndex(isPlaceholder) + 1]?.text === ',';
  const isUnit =
    /\p{L}|°/u.test(after) && after.length <= LIMITS.unitLength && labelsOf(negative)[1] === after;
  if (!isUnit || isScaled) return plain;
  return {
    ...plain,
    statedType: { type: 'double', format: { kind: 'unit', unit: after } },
    spell: unitAfterNumber(`1 ${after}`) ? followedBy(after) : plain.spell,
  };
}

export function numberFormatOf(code: string, conventions: Conventions): NumberFormat {
  const sections = sectionsOf(code);
  const [tokens = []] = sections;
  const time = timeFormatOf(tokens, conventions);
  if (time) return time;
  const plain = plainFormat(tokens, conventions);
  if (!tokens.some(isPlaceholder)) return sections.length > 1 ? wordFormat(sections, plain) : plain;
  if (tokens.some(isSymbol(/^%$/))) return percentFormat(conventions);
  const labelled = labelledFormat(sections, plain, conventions);

  return labelled === plain && isCode(tokens) ? codeFormat(code, sections, plain) : labelled;
}
