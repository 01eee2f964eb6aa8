import { titlePropertyOf } from '../records/property';
import { isStoredDate } from '../values/dates';
import { PLAIN } from '../values/formats';
import { linkedClassIdOf } from '../values/kinds';
import type { Value } from '../values/value';
import type { Catalog, FormulaProperty } from './catalog';
import { cellsAt } from './columns';
import { TO_TEXT } from './conversions';
import type { Need, Operation } from './functions/operation';
import { FormulaError, type MistakeCode, type Span } from './mistakes';
import { deletion } from './paths';
import type { Pitfall } from './pitfalls';
import { constantStep, linkedStep } from './sources';
import type { Step } from './step';
import { CLASS_ENCODING, type Binding } from './syntax';
import { familyOf } from './types';

/** A step, and the part of the formula that it works out. */
export interface Operand extends Span {
  step: Step;
}

/** One formula being compiled, and what has been found in it so far. */
export interface Scope {
  classId: string;
  /** Of the property that has the formula. */
  propertyId: string | undefined;
  catalog: Catalog;
  /** A part as people read it. */
  quote(span: Span): string;
  uses: (Span & { property: FormulaProperty })[];
  bindings: (Span & Binding)[];
  clocks: Set<(now: number) => Value>;
  /** The first that was found. */
  pitfall?: Pitfall;
}

export function applied(operation: Operation, inputs: Step[], { start, end }: Span): Operand {
  const type = operation.gives(...inputs);
  if (typeof type === 'string') throw new FormulaError(type, { start, end });
  const calculate = operation.calculate(...inputs.map((input) => input.type));
  const { impossible = 'tooLarge' } = operation;
  const whyBlank: Step['whyBlank'] = (row, columns) => {
    const cells = cellsAt(columns, row);
    const blamed = operation.whyBlank?.(cells) ?? cells.indexOf(null);
    if (typeof blamed === 'string') return { cause: blamed };
    if (blamed >= 0) return { input: blamed, row };
    return { cause: typeof impossible === 'string' ? impossible : impossible(cells) };
  };
  return { start, end, step: { type, inputs, run: (columns) => calculate(...columns), whyBlank } };
}

/** Where anything but a link belongs, a link stands for the title of its object. */
export function titled(operand: Operand, scope: Scope): Operand {
  const classId = linkedClassIdOf(operand.step.type);
  if (!classId || operand.step.isList) return operand;
  const { catalog } = scope;
  if (!catalog.liveClass(classId))
    throw deletion({ id: classId, encoding: CLASS_ENCODING }, operand, catalog);
  const property = titlePropertyOf(catalog.propertiesOf(classId));
  if (!property) return operand;
  scope.uses.push({ start: operand.start, end: operand.end, property });
  return { ...operand, step: linkedStep(operand.step, property) };
}

const MISMATCHES = {
  number: 'needsNumber',
  condition: 'needsCondition',
  date: 'needsDate',
  text: 'needsText',
} satisfies Partial<Record<Need, MistakeCode>>;

type PlainNeed = keyof typeof MISMATCHES;

export function converted(given: Operand, need: PlainNeed, scope: Scope): Operand {
  const operand = titled(given, scope);
  const { type, constant } = operand.step;
  const family = familyOf(type);
  if (family === (need === 'condition' ? 'number' : need)) return operand;
  if (need === 'text' && (family === 'number' || family === 'date'))
    return applied(TO_TEXT, [operand.step], operand);
  // Spreadsheets have taught people to write "" for a blank.
  if (constant === '')
    return {
      ...operand,
      step: constantStep(scope.classId, need === 'date' ? PLAIN.date : PLAIN.integer, null),
    };
  if (need === 'date' && typeof constant === 'string' && isStoredDate(constant))
    return { ...operand, step: constantStep(scope.classId, PLAIN.date, constant) };
  const code = need === 'number' && family === 'text' ? 'textForNumber' : MISMATCHES[need];
  throw new FormulaError(code, operand, scope.quote(operand));
}

/** The family that parts with a shared need are brought to. */
function commonNeed(operands: readonly Operand[], need: Need): PlainNeed {
  const steps = operands.map(({ step }) => step).filter(({ constant }) => constant !== '');
  const families = steps.map(({ type }) => familyOf(type));
  if (need === 'result' && families.includes('text')) return 'text';
  const first = families.find((family) => family === 'number' || family === 'date');
  return first ?? (need === 'quantity' ? 'number' : 'text');
}

function areLinksToOneClass(operands: readonly Operand[]): boolean {
  const classIds = new Set(operands.map(({ step }) => linkedClassIdOf(step.type)));
  return classIds.size === 1 && !classIds.has(undefined);
}

function meeting(need: Need, operands: Operand[], scope: Scope): Operand[] {
  const takesLinks = need === 'compared' || need === 'result';
  if (need === 'any' || (takesLinks && areLinksToOneClass(operands))) return operands;
  const values = operands.map((operand) => titled(operand, scope));
  const plainNeed = need in MISMATCHES ? (need as PlainNeed) : commonNeed(values, need);
  return values.map((operand) => converted(operand, plainNeed, scope));
}

/** The operands' steps, each as what is needed in its place. Throws a `FormulaError` where one cannot be that. */
export function meetNeeds(operands: readonly Operand[], needs: readonly Need[], scope: Scope): Step[] {
  const met = new Map(
    [...new Set(needs)].map((need) => {
      const sharing = operands.filter((_, at) => needs[at] === need);
      return [need, meeting(need, sharing, scope)];
    }),
  );
  return needs.map((need) => (met.get(need)?.shift() as Operand).step);
}

export function single(operand: Operand, scope: Scope): Operand {
  if (operand.step.isList) throw new FormulaError('manyValues', operand, scope.quote(operand));
  return operand;
}
