// A number format's code, such as `#,##0.00 "kg";[Red]-0.00`, in parts (ECMA-376, part 1, 18.8.30 and 18.8.31).

const LONGEST_CODE = 255;
const TOKEN =
  /"[^"]*"?|[\\_*].|\[[^\]]*\]?|general|standard|g\/[^\s;]+|am\/pm|a\/p|e[+-]|(?:ss?|\[ss?\])(?:[.,]0+)?|([ymdh])\1*|[^]/gi;

const DAY = 'yyyy-mm-dd';

/** The formats that a workbook need not spell out. Of a date's, only the kind matters. From 27 on, some are Asian. */
const BUILT_IN: [code: string, ids: number[]][] = [
  ['0.00', [2, 4, 39, 40, 43, 60, 62]],
  // Excel spells these out in its own currency. The libraries that do not, know them in dollars.
  ['$0', [5, 6, 42]],
  ['$0.00', [7, 8, 44]],
  ['0%', [9, 67]],
  ['0.00%', [10, 68]],
  [
    DAY,
    [14, 15, 16, 17, 27, 28, 29, 30, 31, 34, 35, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58, 71, 72, 73, 74, 81],
  ],
  ['h:mm AM/PM', [18]],
  ['h:mm:ss AM/PM', [19]],
  ['h:mm', [20, 32, 75]],
  ['h:mm:ss', [21, 33, 76]],
  [`${DAY} h:mm`, [22, 77]],
  ['[h]:mm:ss', [45, 46, 78, 79]],
  ['[h]:mm:ss.0', [47, 80]],
];

export function builtInCode(id: number): string {
  return BUILT_IN.find(([, ids]) => ids.includes(id))?.[0] ?? 'General';
}

export interface Token {
  /** A `symbol` stands for a part of the number, or else for itself. */
  role: 'symbol' | 'literal' | 'currency';
  text: string;
  /** A currency's, as "409" or "en-US". */
  locale?: string;
}

function toToken(written: string): Token | undefined {
  const [first] = written;
  if (first === '"') return { role: 'literal', text: written.replaceAll('"', '') };
  if (first === '\\') return { role: 'literal', text: written.slice(1) };
  if (first === '_' || first === '*') return undefined;
  if (first !== '[' || /^\[(?:h+|m+|s+)\]/i.test(written)) return { role: 'symbol', text: written };
  // Other brackets hold a colour, a condition or a calendar.
  const [, text, locale] = /^\[\$([^\]-]+)(?:-([^\]]*))?/.exec(written) ?? [];
  return text ? { role: 'currency', text, locale } : undefined;
}

/** The sections are for positive numbers, negative ones, zero and text. */
export function sectionsOf(code: string): Token[][] {
  const sections: Token[][] = [[]];
  for (const written of code.slice(0, LONGEST_CODE).match(TOKEN) ?? []) {
    const token = toToken(written);
    if (written === ';') sections.push([]);
    else if (token) sections.at(-1)?.push(token);
  }
  return sections;
}

export function isSymbol(pattern: RegExp): (token: Token) => boolean {
  return ({ role, text }) => role === 'symbol' && pattern.test(text);
}

export const isDigit = isSymbol(/^[0#?]$/);

/** Stands for some or all of a number's digits. */
export const isPlaceholder = isSymbol(/^(?:[0#?@]|general|standard|g\/.+)$/i);

export function textOf(tokens: readonly Token[]): string {
  return tokens.map(({ text }) => text).join('');
}
