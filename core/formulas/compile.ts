import { convertsValues } from '../records/property';
import { PLAIN, type ValueType } from '../values/formats';
import { holdsFractions, isBasic, linkedClassIdOf } from '../values/kinds';
import { showFormula, type Catalog } from './catalog';
import { toValueOf } from './conversions';
import { FORMULA_FUNCTIONS, isFunctionName, signatureOf } from './functions';
import type { Need } from './functions/operation';
import { NEGATION, operatorFor } from './functions/operators';
import { FormulaError, type MistakeCode, type Span } from './mistakes';
import { applied, converted, meetNeeds, single, titled, type Operand, type Scope } from './operands';
import { parseFormula, type Expression } from './parse';
import { resolvePath } from './paths';
import { pitfallOfAggregate, pitfallOfOperator, pitfallOfParts } from './pitfalls';
import { constantStep, routeStep, uniformStep } from './sources';
import type { Step } from './step';
import { writeBinding } from './syntax';
import { countsDays, dimensionOf, familyOf, TRUTH, type Family } from './types';

type Node<T extends Expression['type']> = Extract<Expression, { type: T }>;

const LONGEST_QUOTE = 60;

function compileConstant({ value }: Node<'Constant'>, { classId }: Scope): Step {
  if (typeof value === 'boolean') return constantStep(classId, TRUTH, Number(value));
  if (typeof value === 'string') return constantStep(classId, PLAIN.string, value);
  return constantStep(classId, Number.isSafeInteger(value) ? PLAIN.integer : PLAIN.double, value);
}

function compilePath({ parts, start, end }: Node<'Path'>, scope: Scope): Step {
  const route = resolvePath(parts, scope.classId, scope.catalog);
  for (const property of [...route.properties, ...(route.backLinks ?? [])]) {
    // Said before any other mistake, since the property's own type is still open.
    if (property.id === scope.propertyId) throw new FormulaError('circle', { start, end }, property.name);
    scope.uses.push({ start, end, property });
  }
  route.bindings.forEach((binding, at) => scope.bindings.push({ ...(parts[at] as Span), ...binding }));
  return routeStep(route, scope.classId);
}

function compileCall(call: Node<'Call'>, scope: Scope): Step {
  const { args, start } = call;
  const name = call.name.toUpperCase();
  if (!isFunctionName(name))
    throw new FormulaError(
      args ? 'unknownFunction' : 'bareWord',
      { start, end: start + call.name.length },
      call.name,
    );

  const definition = FORMULA_FUNCTIONS[name];
  const { optional = 0, repeats, isAggregate } = definition;
  const listed = Object.values(definition.takes);
  if (!args || args.length < listed.length - optional || (args.length > listed.length && !repeats))
    throw new FormulaError('wrongParts', call, signatureOf(name));
  if ('readClock' in definition) {
    scope.clocks.add(definition.readClock);
    return uniformStep(scope.classId, definition.type, ({ now }) => definition.readClock(now()));
  }

  const { needAt = (at) => (listed[at] ?? listed.at(-1)) as Need } = definition;
  const operands = args.map((arg) => (isAggregate ? compileExpression : compileValue)(arg, scope));
  const needs = args.map((_, at) => needAt(at, args.length));
  const { step } = applied(definition, meetNeeds(operands, needs, scope), call);
  scope.pitfall ??= pitfallOfParts(operands);
  if (isAggregate) scope.pitfall ??= pitfallOfAggregate(step.inputs);
  const results = step.inputs.filter((_, at) => needs[at] === 'result');
  return { ...step, isAsStored: results.length > 0 && results.every(({ isAsStored }) => isAsStored) };
}

function compileToken(node: Exclude<Expression, Node<'BinaryExpression'>>, scope: Scope): Step {
  switch (node.type) {
    case 'Constant':
      return compileConstant(node, scope);
    case 'Path':
      return compilePath(node, scope);
    case 'Call':
      return compileCall(node, scope);
    case 'Group':
      return compileExpression(node.inner, scope).step;
    case 'Negation': {
      const inputs = meetNeeds([compileValue(node.inner, scope)], NEGATION.needs, scope);
      const { step } = applied(NEGATION, inputs, node);
      const constant = inputs[0]?.constant;
      return typeof constant === 'number' ? constantStep(scope.classId, step.type, 0 - constant) : step;
    }
  }
}

function compileExpression(node: Expression, scope: Scope): Operand {
  // A sum of a thousand terms nests a thousand levels deep on its left, so that side is a loop and no recursion.
  const chain: Node<'BinaryExpression'>[] = [];
  let first = node;
  for (; first.type === 'BinaryExpression'; first = first.left) chain.push(first);

  let left: Operand = { start: first.start, end: first.end, step: compileToken(first, scope) };
  for (const link of chain.reverse()) {
    const right = compileValue(link.right, scope);
    const operator = operatorFor(link.operator, left.step, right.step);
    scope.pitfall ??= pitfallOfOperator(operator.needs, left.step, right.step);
    const inputs = meetNeeds([single(left, scope), right], operator.needs, scope);
    left = applied(operator, inputs, { start: left.start, end: right.end });
  }
  return left;
}

function compileValue(node: Expression, scope: Scope): Operand {
  return single(compileExpression(node, scope), scope);
}

const UNFIT_RESULTS: Record<Family, MistakeCode> = {
  number: 'givesNumber',
  text: 'givesText',
  date: 'givesDate',
  link: 'givesLink',
  media: 'givesMedia',
};

function asResult(operand: Operand, wanted: ValueType, scope: Scope): Step {
  const { step } = familyOf(wanted) === 'link' ? operand : titled(operand, scope);
  const family = familyOf(step.type);
  if (familyOf(wanted) === 'text' && family !== 'media')
    return converted({ ...operand, step }, 'text', scope).step;
  if (family !== familyOf(wanted) || linkedClassIdOf(step.type) !== linkedClassIdOf(wanted))
    throw new FormulaError(UNFIT_RESULTS[family], operand);
  if (dimensionOf(wanted) === 'currency' && dimensionOf(step.type) === 'time')
    throw new FormulaError('useHours', operand);
  if (dimensionOf(wanted) === 'time' && countsDays(step.type)) throw new FormulaError('useDuration', operand);
  return step;
}

/** Each step after its inputs. */
function inRunningOrder(last: Step): Step[] {
  const steps = [last];
  for (const step of steps) steps.push(...step.inputs);
  return steps.reverse();
}

export interface CompiledFormula extends Pick<Scope, 'uses' | 'clocks' | 'pitfall'> {
  /** The formula with ids in place of names. */
  stored: string;
  /** In the order that they run. */
  steps: readonly Step[];
  /** The step that gives the property's values. */
  result: Step;
  /** The one that other formulas read, which keeps all the digits of a third. */
  passedOn: Step;
}

/** Throws a `FormulaError`. Without `resultType`, the result gets the type and format that suit it. */
export function compileFormula(
  formula: string,
  classId: string,
  catalog: Catalog,
  { propertyId, resultType }: { propertyId?: string; resultType?: ValueType } = {},
): CompiledFormula {
  function quote({ start, end }: Span): string {
    const text = showFormula(formula.slice(start, end), catalog);
    return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
  }
  const scope: Scope = { classId, propertyId, catalog, quote, uses: [], bindings: [], clocks: new Set() };
  const whole = compileValue(parseFormula(formula), scope);
  const { type, format = null } = resultType ?? (isBasic(whole.step.type) ? whole.step.type : PLAIN.string);
  const wanted = { type, format };
  const exact = asResult(whole, wanted, scope);
  const needsTidying = !exact.isAsStored || convertsValues(exact.type, wanted);
  const result = needsTidying ? applied(toValueOf(wanted), [exact], whole).step : { ...exact, type: wanted };
  return {
    stored: scope.bindings
      .reduceRight(
        (text, found) => text.slice(0, found.start) + writeBinding(found) + text.slice(found.end),
        formula,
      )
      .trim(),
    steps: inRunningOrder(result),
    result,
    passedOn: needsTidying && holdsFractions(wanted) ? exact : result,
    uses: scope.uses,
    clocks: scope.clocks,
    pitfall: scope.pitfall,
  };
}
