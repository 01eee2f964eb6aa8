import {
  catchMistake,
  compileFormula,
  createCatalog,
  formatSuitsType,
  isCalculated,
  isMistake,
  PLAIN,
  rulesOf,
  type Catalog,
  type FormulaClass,
  type FormulaProperty,
  type ValueType,
} from '@rowlark/core';
import type { Change } from '../store/save';
import { byId } from './design';

function asDouble<P extends ValueType>(property: P): P {
  return { ...property, type: PLAIN.double.type };
}

/** Undefined for a formula with a mistake. */
function givesFractions({ formula, classId }: FormulaProperty, catalog: Catalog): boolean | undefined {
  const compiled = catchMistake(() => compileFormula(formula ?? '', classId, catalog));
  return isMistake(compiled) ? undefined : !rulesOf(compiled.result.type).isWhole;
}

/** The calculated integers, in any class, that would start to round because what they read gains fractions. */
function findOutgrownResults(before: Catalog, after: readonly FormulaClass[]): FormulaProperty[] {
  const exactSoFar = after
    .flatMap(({ properties }) => properties.filter(isCalculated))
    .filter((one) => rulesOf(one).isWhole && formatSuitsType(asDouble(one)))
    .filter((one) => givesFractions(one, before) === false);

  const outgrown = new Set<FormulaProperty>();
  const widen = (one: FormulaProperty): FormulaProperty => (outgrown.has(one) ? asDouble(one) : one);
  // Each round reaches the formulas that read those of the last.
  for (;;) {
    const catalog = createCatalog(after.map((one) => ({ ...one, properties: one.properties.map(widen) })));
    const found = exactSoFar.filter((one) => !outgrown.has(one) && givesFractions(one, catalog));
    if (found.length === 0) return [...outgrown];
    for (const one of found) outgrown.add(one);
  }
}

function classAfter(dataClass: FormulaClass, { properties: edits = [] }: Change): FormulaClass {
  const properties = byId(dataClass.properties);
  for (const { id = '', ...edit } of edits)
    if (edit.classId === dataClass.id)
      properties.set(id, { ...properties.get(id), ...edit, id } as FormulaProperty);
  return { ...dataClass, properties: [...properties.values()] };
}

/** The change, which then also makes doubles of the results that it would leave rounded. */
export function withOutgrownResults(change: Change, classes: readonly FormulaClass[]): Change {
  const after = classes.map((dataClass) => classAfter(dataClass, change));
  const widened = findOutgrownResults(createCatalog(classes), after)
    .map(asDouble)
    .map(({ id, classId, type }) => ({ id, classId, type }));
  return widened.length > 0 ? { ...change, properties: [...(change.properties ?? []), ...widened] } : change;
}
