import { LIMITS } from '../limits';

/** The API answers with these, and the app shows them as its English texts. */
export const FORMULA_MISTAKES = {
  empty: 'Enter a formula.',
  tooLong: `A formula has at most ${LIMITS.formulaLength} characters.`,
  tooDeep: `A formula is nested at most ${LIMITS.formulaDepth} levels deep.`,
  tooLarge: 'This number is too large.',
  missingValue: 'A value is missing here.',
  missingOperator: 'A sign, such as +, × or &, is missing before this.',
  joiningWord: 'Put {{name}} in front of its conditions: {{name}}(first, second).',
  strayComma: 'Commas only separate the parts of a function. Write decimals with a point.',
  straySemicolon: 'Separate the parts of a function with commas.',
  unexpected: '“{{name}}” does not belong here.',
  unclosed: 'This {{name}} is never closed.',
  bareWord: 'Write a property as [{{name}}], and text as "{{name}}".',
  unknownFunction: 'No function is called {{name}}.',
  wrongParts: 'Write it as {{name}}.',
  unknownName: 'No property is called “{{name}}”.',
  notALink: '“{{name}}” is neither a link nor a class that links here.',
  manyValues: '{{name}} is many values. Put it in SUM, AVERAGE, MIN, MAX or COUNT.',
  textForNumber: '{{name}} is text, where a number belongs.',
  needsNumber: 'A number belongs here, not {{name}}.',
  needsDate: 'A date belongs here, not {{name}}.',
  needsText: 'Text belongs here, not {{name}}.',
  needsCondition: 'A yes or no belongs here, such as a comparison, not {{name}}.',
  useHours: 'A duration counts in seconds. To work out money from it, use HOURS.',
  useDuration: 'One date minus another gives days. For a duration, use DURATION(start, end).',
  givesNumber: 'The formula gives a number, which this kind of property cannot hold.',
  givesText: 'The formula gives text, which this kind of property cannot hold.',
  givesDate: 'The formula gives a date, which this kind of property cannot hold.',
  givesLink: 'The formula gives a link, which this kind of property cannot hold.',
  givesMedia: 'A formula cannot give a picture or a movie.',
  circle: 'This goes in a circle: “{{name}}” needs this formula’s own result.',
  deleted: '“{{name}}” was deleted.',
  erased: 'Something that this formula uses was deleted.',
  retyped: '“{{name}}” now holds another kind of value.',
  usesBroken: 'The formula of “{{name}}” has a mistake.',
};

export type MistakeCode = keyof typeof FORMULA_MISTAKES;

/** A stretch of a formula's text. */
export interface Span {
  start: number;
  end: number;
}

export interface Mistake extends Span {
  code: MistakeCode;
  name: string;
}

export class FormulaError extends Error {
  readonly mistake: Mistake;

  constructor(code: MistakeCode, { start, end }: Span, name = '') {
    super(code);
    this.mistake = { code, start, end, name };
  }
}

/** What `work` returns, or the mistake that stopped it. */
export function catchMistake<T>(work: () => T): T | Mistake {
  try {
    return work();
  } catch (error) {
    if (error instanceof FormulaError) return error.mistake;
    throw error;
  }
}

export function isMistake(outcome: object): outcome is Mistake {
  return 'code' in outcome;
}

export function describeMistake({ code, name }: Mistake): string {
  return FORMULA_MISTAKES[code].replaceAll('{{name}}', () => name);
}
