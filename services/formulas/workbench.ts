import {
  catchMistake,
  compileFormula,
  createCatalog,
  isMistake,
  rulesOf,
  type Catalog,
  type Evaluation,
  type FormulaClass,
  type FormulaProperty,
  type Mistake,
  type Pitfall,
  type ValueType,
} from '@rowlark/core';
import { createCalculator, createStoredColumns, type FormulaObject } from './calculator';

/** A class as it is being edited, which may not be saved yet. */
export interface DraftClass extends FormulaClass {
  objects: readonly FormulaObject[];
}

/** A formula that the property could have. */
export interface Trial {
  stored: string;
  type: ValueType;
  pitfall: Pitfall | undefined;
  evaluate(): Evaluation;
}

/** Tries formulas for one property on real objects. */
export interface Workbench {
  property: FormulaProperty;
  dataClass: DraftClass;
  catalog: Catalog;
  /** The result is of the `preferred` type where that suits it, and otherwise of the one that the formula suggests. */
  tryOut(formula: string, preferred?: ValueType): Trial | Mistake;
  /** The same with only the class's latest objects, for trying many. */
  sample(count: number): Workbench;
}

export function createWorkbench(
  property: FormulaProperty,
  dataClass: DraftClass,
  others: readonly DraftClass[],
  now: number,
): Workbench {
  const classes = [dataClass, ...others];
  const catalog = createCatalog(classes);
  const columns = createStoredColumns();
  const objects = new Map(classes.map((one) => [one.id, one.objects]));
  const inputs = { now: () => now, objectsOf: (classId: string) => objects.get(classId) ?? [] };

  function tryAs(formula: string, { type, format = null }: ValueType): Trial | Mistake {
    const tried = { ...property, type, format, formula };
    const properties = dataClass.properties.map((one) => (one.id === property.id ? tried : one));
    const calculator = createCalculator(createCatalog([{ ...dataClass, properties }, ...others]), columns);
    const plan = calculator.planOf(tried);
    if (isMistake(plan)) return plan;
    const run = calculator.run(inputs);
    return {
      stored: plan.stored,
      type: { type, format },
      pitfall: plan.pitfall,
      evaluate: () => run.evaluationOf(tried),
    };
  }

  return {
    property,
    dataClass,
    catalog,
    tryOut(formula, preferred) {
      const compiled = catchMistake(() =>
        compileFormula(formula, dataClass.id, catalog, { propertyId: property.id }),
      );
      if (isMistake(compiled)) return compiled;
      const suggested = compiled.result.type;
      const suits = preferred && rulesOf(preferred).family === rulesOf(suggested).family;
      const trial = suits ? tryAs(formula, preferred) : undefined;
      return trial && !isMistake(trial) ? trial : tryAs(formula, suggested);
    },
    sample: (count) =>
      createWorkbench(property, { ...dataClass, objects: dataClass.objects.slice(-count) }, others, now),
  };
}
