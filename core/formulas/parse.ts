import jsep from 'jsep';
import { shiftPoint } from '../conversions/version2/shiftPoint';
import { LIMITS } from '../limits';
import { FormulaError, type MistakeCode, type Span } from './mistakes';
import { BINDING, NAME, readName, readText, replaceBindings, TEXT, type Binding } from './syntax';

/** One name of a path such as `[Client].[Rate]`, as it was written or as it is stored. */
export type PathPart = Span & ({ name: string } | Binding);

type Token =
  | { type: 'Constant'; value: number | string | boolean }
  | { type: 'Path'; parts: [PathPart, ...PathPart[]] }
  /** Without `args` it is a bare word. */
  | { type: 'Call'; name: string; args: Expression[] | undefined }
  | { type: 'Group' | 'Negation'; inner: Expression };

export type Expression =
  (Token & Span) | { type: 'BinaryExpression'; operator: string; left: Expression; right: Expression };

/** From the loosest to the tightest. As in spreadsheets, all go from left to right, and a sign binds tighter still. */
const PRECEDENCE = ['= <> < <= > >= ≠ ≤ ≥', '&', '+ - − –', '* / × ÷', '^'];

const NUMBER = /(\d+(?:\.\d*)?|\.\d+)(e[-+]?\d+)?(%)?/iy;
const WORD = /[\p{L}_][\p{L}\p{N}_]*/uy;
/** The rest of a name that was written without its brackets. */
const MORE_WORDS = /(?: +[\p{L}\p{N}_]+)+/uy;
const JOINING_WORD = /(?:and|or)\b/iy;
const STARTS_VALUE = /[\p{L}\d"“”„«([{]/u;
const OPENS = /["“”„«»[]/;
const CLOSING_PARENTHESIS = ')'.charCodeAt(0);

type Scanner = jsep.HookScope & { depth?: number };

function take(scanner: Scanner, pattern: RegExp): RegExpExecArray | null {
  pattern.lastIndex = scanner.index;
  const match = pattern.exec(scanner.expr);
  if (match) scanner.index = pattern.lastIndex;
  return match;
}

function mistakeAt({ expr }: Scanner, start: number, code: MistakeCode): FormulaError {
  const [character = ''] = expr.slice(start, start + 2);
  return new FormulaError(code, { start, end: start + character.length }, character);
}

function takePathPart(scanner: Scanner): PathPart | undefined {
  const start = scanner.index;
  const [token, id, encoding = ''] = take(scanner, NAME) ?? take(scanner, BINDING) ?? [];
  if (!token) return undefined;
  return { start, end: scanner.index, ...(id ? { id, encoding } : { name: readName(token) }) };
}

function takePath(scanner: Scanner): Token | undefined {
  const first = takePathPart(scanner);
  if (!first) return undefined;
  const parts: [PathPart, ...PathPart[]] = [first];
  while (take(scanner, /\s*\.\s*/y)) parts.push(takePathPart(scanner) ?? failForLackOfValue(scanner));
  return { type: 'Path', parts };
}

function takeParenthesized(scanner: Scanner): Expression[] | undefined {
  if (!take(scanner, /\s*\(/y)) return undefined;
  const opening = scanner.index - 1;
  try {
    return scanner.gobbleArguments(CLOSING_PARENTHESIS) as unknown as Expression[];
  } catch (error) {
    if (error instanceof FormulaError) throw error;
    // jsep has stopped at the end of the text, or just past a comma or parenthesis that came too soon.
    const isPartMissing = /[(,]\s*[,)]$/.test(scanner.expr.slice(0, scanner.index));
    throw isPartMissing && !/\(\s*\)$/.test(scanner.expr.slice(0, scanner.index))
      ? mistakeAt(scanner, scanner.index - 1, 'missingValue')
      : mistakeAt(scanner, opening, 'unclosed');
  }
}

function takeGroup(scanner: Scanner): Token | undefined {
  const start = scanner.index;
  const items = takeParenthesized(scanner);
  if (!items) return undefined;
  const [inner, surplus] = items;
  if (!inner || surplus)
    throw new FormulaError(inner ? 'strayComma' : 'missingValue', { start, end: scanner.index });
  return { type: 'Group', inner };
}

function takeConstant(scanner: Scanner): Token | undefined {
  const [text] = take(scanner, TEXT) ?? [];
  if (text) return { type: 'Constant', value: readText(text) };
  const start = scanner.index;
  const [, digits, exponent = '', percent] = take(scanner, NUMBER) ?? [];
  if (!digits) return undefined;
  const number = Number(digits + exponent);
  if (!Number.isFinite(number)) throw new FormulaError('tooLarge', { start, end: scanner.index });
  return { type: 'Constant', value: percent ? shiftPoint(number, -2) : number };
}

function takeWord(scanner: Scanner): Token | undefined {
  const [name] = take(scanner, WORD) ?? [];
  if (!name) return undefined;
  const args = takeParenthesized(scanner);
  const isTruth = /^(?:true|false)$/i.test(name) && !args?.length;
  if (isTruth) return { type: 'Constant', value: /^t/i.test(name) };
  const [rest = ''] = (!args && take(scanner, MORE_WORDS)) || [];
  return { type: 'Call', name: name + rest, args };
}

function takeSigned(scanner: Scanner): Token | undefined {
  const [sign] = take(scanner, /[-+−–]/y) ?? [];
  if (!sign) return undefined;
  return { type: sign === '+' ? 'Group' : 'Negation', inner: scanner.gobbleToken() as Expression };
}

function failForLackOfValue(scanner: Scanner): never {
  const { char, index } = scanner;
  if (OPENS.test(char)) throw mistakeAt(scanner, index, 'unclosed');
  const isMissing = char === '' || ',)'.includes(char) || Object.hasOwn(jsep.binary_ops, char);
  throw mistakeAt(scanner, index, isMissing ? 'missingValue' : 'unexpected');
}

/** jsep's own tokens are JavaScript's, and have no places. */
function takeToken(this: Scanner, found: { node?: jsep.Expression }): void {
  const { index: start, depth = 0 } = this;
  if (depth > LIMITS.formulaDepth) throw mistakeAt(this, start, 'tooDeep');
  this.depth = depth + 1;
  const token = takeConstant(this) ?? takePath(this) ?? takeWord(this) ?? takeGroup(this) ?? takeSigned(this);
  this.depth = depth;
  found.node = { ...(token ?? failForLackOfValue(this)), start, end: this.index };
}

/** jsep would take two expressions in a row for a list. */
function checkEnd(this: Scanner): void {
  const { char, index, depth } = this;
  if (char === '' || (depth && ',)'.includes(char))) return;
  if (char === ',') throw mistakeAt(this, index, 'strayComma');
  if (char === ';') throw mistakeAt(this, index, 'straySemicolon');
  const [word] = take(this, JOINING_WORD) ?? [];
  if (word) throw new FormulaError('joiningWord', { start: index, end: this.index }, word.toUpperCase());
  throw mistakeAt(this, index, STARTS_VALUE.test(char) ? 'missingOperator' : 'unexpected');
}

jsep.removeAllBinaryOps();
PRECEDENCE.forEach((operators, level) => {
  for (const operator of operators.split(' ')) jsep.addBinaryOp(operator, level + 1);
});
jsep.hooks.add('gobble-token', takeToken);
jsep.hooks.add('after-expression', checkEnd, true);
jsep.hooks.add('gobble-spaces', function takeOtherSpaces() {
  take(this, /\s+/y);
});

/** Throws a `FormulaError`. */
export function parseFormula(formula: string): Expression {
  const whole = { start: 0, end: formula.length };
  // A stored name counts as the shortest that there is, so that no rename makes a formula too long.
  const isTooLong =
    formula.length > LIMITS.storedFormulaLength ||
    replaceBindings(formula, () => '[x]').length > LIMITS.formulaLength;
  if (isTooLong) throw new FormulaError('tooLong', whole);
  // Spreadsheets have taught people to start with an equals sign.
  const text = formula.replace(/^(\s*)=/, '$1 ');
  if (text.trim() === '') throw new FormulaError('empty', whole);
  const [skipped] = /^\s*[,;]/.exec(text) ?? [];
  if (skipped) throw new FormulaError('missingValue', { start: 0, end: skipped.length });
  return jsep(text) as Expression;
}
