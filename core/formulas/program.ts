import { memoize } from '../collections';
import { isCalculated } from '../records/property';
import type { Catalog, FormulaProperty } from './catalog';
import { compileFormula, type CompiledFormula } from './compile';
import { catchMistake, isMistake, type Mistake } from './mistakes';

/** A formula that can run. Its `clocks` include those of the formulas that it uses. */
export interface FormulaPlan extends CompiledFormula {
  /** Those whose objects it reads, also through other formulas. */
  classIds: ReadonlySet<string>;
}

/** Compiles an account's formulas as they are asked for, each once. */
export type Program = (property: FormulaProperty) => FormulaPlan | Mistake;

type Use = CompiledFormula['uses'][number];

/**
 * Visits a calculated property after all that it needs and that is not done yet, unless that in turn waits for it.
 * `visit` must get it done. Chains can be long, so this is no recursion.
 */
export function inDependencyOrder(
  property: FormulaProperty,
  formulaOf: (property: FormulaProperty) => CompiledFormula | Mistake,
  done: { has(id: string): boolean },
  visit: (property: FormulaProperty) => void,
): void {
  const waiting = done.has(property.id) ? [] : [property];
  const started = new Set([property.id]);
  for (let current = waiting[0]; current; current = waiting.at(-1)) {
    const formula = formulaOf(current);
    const uses = isMistake(formula) ? [] : formula.uses;
    const next = uses.find((use) => isCalculated(use.property) && !done.has(use.property.id));
    if (next && !started.has(next.property.id)) {
      started.add(next.property.id);
      waiting.push(next.property);
    } else {
      visit(current);
      waiting.pop();
    }
  }
}

export function createProgram(catalog: Catalog): Program {
  const compiled = memoize((property: FormulaProperty) =>
    catchMistake(() =>
      compileFormula(property.formula ?? '', property.classId, catalog, {
        propertyId: property.id,
        resultType: property,
      }),
    ),
  );
  const plans = new Map<string, FormulaPlan | Mistake>();
  /** For each member of a circle, the property at which the circle closes. */
  const circleEnds = new Map<string, string>();

  function mistakeOfUsing({ start, end, property }: Use, userId: string): Mistake {
    const circleEnd = plans.has(property.id) ? circleEnds.get(property.id) : property.id;
    const isInCircle = circleEnd !== undefined && !plans.has(circleEnd);
    if (isInCircle) circleEnds.set(userId, circleEnd);
    return { code: isInCircle ? 'circle' : 'usesBroken', start, end, name: property.name };
  }

  function plan(property: FormulaProperty): FormulaPlan | Mistake {
    const formula = compiled(property);
    if (isMistake(formula)) return formula;
    const classIds = new Set([property.classId, ...formula.uses.map((use) => use.property.classId)]);
    const clocks = new Set(formula.clocks);
    for (const use of formula.uses.filter((one) => isCalculated(one.property))) {
      const used = plans.get(use.property.id);
      if (!used || isMistake(used)) return mistakeOfUsing(use, property.id);
      used.classIds.forEach((classId) => classIds.add(classId));
      used.clocks.forEach((clock) => clocks.add(clock));
    }
    return { ...formula, classIds, clocks };
  }

  return (property) => {
    inDependencyOrder(property, compiled, plans, (next) => plans.set(next.id, plan(next)));
    return plans.get(property.id) as FormulaPlan | Mistake;
  };
}
