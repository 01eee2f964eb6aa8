import { LIMITS } from '../../limits';
import { PLAIN } from '../../values/formats';
import { eachRow } from '../columns';
import { withoutCase } from '../ordering';
import { TRUTH } from '../types';
import { wholePart } from './numbers';
import type { FormulaFunction } from './operation';

/** An emoji is two of a string's units, and must not be cut in half. */
function charactersOf(text: string): string | string[] {
  return /[\ud800-\udbff]/.test(text) ? [...text] : text;
}

/** `start` counts from 0. */
function excerpt(text: string, start: number, count: number): string | null {
  if (start < 0 || count < 0) return null;
  const characters = charactersOf(text).slice(start, start + wholePart(count));
  return typeof characters === 'string' ? characters : characters.join('');
}

function ending(text: string, count = 1): string | null {
  return excerpt(text, Math.max(0, charactersOf(text).length - wholePart(count)), count);
}

/** It makes no text longer than a string may be, since a few of them within each other would fill any memory. */
function substitute(text: string, old: string, replacement: string, which?: number): string | null {
  if (which !== undefined && which < 1) return null;
  if (old === '') return text;
  let pieces = text.split(old);
  if (which !== undefined) {
    const at = wholePart(which);
    pieces = at < pieces.length ? [pieces.slice(0, at).join(old), pieces.slice(at).join(old)] : [text];
  }
  const growth = (pieces.length - 1) * (replacement.length - old.length);
  return growth > 0 && text.length + growth > LIMITS.stringLength ? null : pieces.join(replacement);
}

function rewriting(example: string, rewrite: (text: string) => string): FormulaFunction {
  return { takes: { text: 'text' }, example, gives: () => PLAIN.string, calculate: () => eachRow(rewrite) };
}

function cutting(example: string, cut: (text: string, count?: number) => string | null): FormulaFunction {
  return {
    takes: { text: 'text', count: 'number' },
    optional: 1,
    example,
    gives: () => PLAIN.string,
    calculate: () => eachRow(cut),
    impossible: 'noSuchPosition',
  };
}

export const TEXT_FUNCTIONS = {
  CONTAINS: {
    takes: { text: 'text', part: 'text' },
    example: 'CONTAINS([Name], "rent")',
    gives: () => TRUTH,
    calculate: () =>
      eachRow(
        (text: string | null, part: string | null) =>
          Number(text !== null && part !== null && withoutCase(text).includes(withoutCase(part))),
        { takesBlanks: true },
      ),
  },
  LEN: {
    takes: { text: 'text' },
    example: 'LEN([Name])',
    gives: () => PLAIN.integer,
    calculate: () => eachRow((text: string) => charactersOf(text).length),
  },
  LEFT: cutting('LEFT([Name], 3)', (text, count = 1) => excerpt(text, 0, count)),
  RIGHT: cutting('RIGHT([Code], 4)', ending),
  MID: {
    takes: { text: 'text', start: 'number', count: 'number' },
    example: 'MID([Code], 3, 2)',
    gives: () => PLAIN.string,
    calculate: () =>
      eachRow((text: string, start: number, count: number) => excerpt(text, wholePart(start) - 1, count)),
    impossible: 'noSuchPosition',
  },
  UPPER: rewriting('UPPER([Code])', (text) => text.toUpperCase()),
  LOWER: rewriting('LOWER([Name])', (text) => text.toLowerCase()),
  TRIM: rewriting('TRIM([Name] & " " & [Code])', (text) => text.replace(/ +/g, ' ').replace(/^ | $/g, '')),
  SUBSTITUTE: {
    takes: { text: 'text', old: 'text', new: 'text', which: 'number' },
    optional: 1,
    example: 'SUBSTITUTE([Code], "-", "")',
    gives: () => PLAIN.string,
    calculate: () => eachRow(substitute),
    impossible: ([, , , which = 1]) => (Number(which) < 1 ? 'noSuchPosition' : 'tooLong'),
  },
} satisfies Record<string, FormulaFunction>;
