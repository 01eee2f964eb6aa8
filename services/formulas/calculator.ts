import {
  allBlank,
  createProgram,
  evaluate,
  incremental,
  inDependencyOrder,
  isCalculated,
  isMistake,
  memoize,
  type Catalog,
  type Cells,
  type DataObject,
  type Evaluation,
  type FormulaData,
  type FormulaProperty,
  type Outcome,
  type Program,
} from '@rowlark/core';

export type FormulaObject = Pick<DataObject, 'id' | 'values'>;

/** What formulas are worked out on. */
export interface Inputs {
  now(): number;
  /** Live ones, in creation order. An object that is unchanged since the last run is the same object. */
  objectsOf(classId: string): readonly FormulaObject[];
}

/** Works out each property when it is first asked for. */
export interface Run extends Inputs {
  idsOf(classId: string): readonly string[];
  evaluationOf(property: FormulaProperty): Evaluation;
}

export interface Calculator {
  planOf: Program;
  run(inputs: Inputs): Run;
}

type ColumnReader = (objects: readonly FormulaObject[]) => Cells;

/** Takes stored values out of their objects. A column stays the same list until one of its own values changes. */
export interface StoredColumns {
  ids(classId: string): ColumnReader;
  values(propertyId: string): ColumnReader;
}

export function createStoredColumns(): StoredColumns {
  const readerOf = (propertyId?: string): ColumnReader =>
    incremental<FormulaObject>((cells, rows, [objects = []]) => {
      for (let at = 0, count = rows.length; at < count; at++) {
        const row = rows[at] as number;
        const object = objects[row] as FormulaObject;
        cells[row] = propertyId === undefined ? object.id : (object.values[propertyId] ?? null);
      }
    });
  return { ids: memoize((_classId: string) => readerOf()), values: memoize<string, ColumnReader>(readerOf) };
}

/** Keep it for as long as the catalog and the time zone stay: each run redoes only what differs from the last. */
export function createCalculator(catalog: Catalog, stored = createStoredColumns()): Calculator {
  const planOf = createProgram(catalog);

  function run({ now, objectsOf }: Inputs): Run {
    const evaluations = new Map<string, Evaluation>();
    const idsOf = (classId: string): readonly string[] => stored.ids(classId)(objectsOf(classId)) as string[];
    const data: FormulaData = {
      now,
      idsOf,
      cellsOf: (property) =>
        isCalculated(property)
          ? evaluationOf(property).passedOn
          : stored.values(property.id)(objectsOf(property.classId)),
    };

    function workOut(property: FormulaProperty): void {
      const { id, classId } = property;
      const plan = planOf(property);
      evaluations.set(
        id,
        isMistake(plan) ? allBlank(objectsOf(classId).length) : evaluate(plan, classId, data),
      );
    }

    function evaluationOf(property: FormulaProperty): Evaluation {
      inDependencyOrder(property, planOf, evaluations, workOut);
      return evaluations.get(property.id) as Evaluation;
    }

    return { now, objectsOf, idsOf, evaluationOf };
  }

  return { planOf, run };
}

export function outcomeAt({ values, whyBlank }: Evaluation, row: number): Outcome {
  const value = values[row] ?? null;
  return value === null ? { value, reason: whyBlank(row) } : { value };
}
