import memoizeOne from 'memoize-one';
import { isCalculated } from '../records/property';
import { PLAIN, type ValueType } from '../values/formats';
import { isBasic, rulesOf } from '../values/kinds';
import type { Value } from '../values/value';
import type { FormulaProperty } from './catalog';
import { eachRow, rowsById, type Cells } from './columns';
import type { Route } from './paths';
import type { FormulaData, Step } from './step';

// The steps that bring values into a formula.

function idsStep(classId: string): Step {
  return {
    type: PLAIN.string,
    inputs: [],
    run: (_columns, data) => data.idsOf(classId),
    whyBlank: () => ({ cause: 'noValues' }),
  };
}

/** One value for all objects of the class. */
export function uniformStep(classId: string, type: ValueType, valueIn: (data: FormulaData) => Value): Step {
  const repeat = memoizeOne((value: Value, count: number) => new Array<Value>(count).fill(value));
  return {
    type,
    inputs: [],
    run: (_columns, data) => repeat(valueIn(data), data.idsOf(classId).length),
    whyBlank: () => ({ cause: 'emptyText' }),
  };
}

export function constantStep(classId: string, type: ValueType, constant: Value): Step {
  return {
    ...uniformStep(classId, type, () => constant),
    constant,
    isAsStored: rulesOf(type).check(constant) === constant,
  };
}

function propertyStep(property: FormulaProperty): Step {
  return {
    type: property,
    isAsStored: isBasic(property) && !isCalculated(property),
    inputs: [],
    run: (_columns, data) => data.cellsOf(property),
    whyBlank: () => ({ cause: 'blankValue', name: property.name }),
  };
}

/** The property of the object that each link leads to. */
export function linkedStep(link: Step, property: FormulaProperty): Step {
  const followerOf = memoizeOne((ids: Cells, targets: Cells) => {
    const values = new Map(ids.map((id, row) => [id, targets[row]]));
    return eachRow((id: string) => values.get(id) ?? null);
  });
  const source = propertyStep(property);
  return {
    ...source,
    inputs: [link, idsStep(property.classId), source],
    run: ([links = [], ids = [], targets = []]) => followerOf(ids, targets)(links),
    whyBlank(row, [links = [], ids = []]) {
      if (links[row] === null) return { input: 0, row };
      const target = rowsById(ids).get(links[row] ?? null);
      return target === undefined ? { cause: 'linkDeleted' } : { input: 2, row: target };
    },
  };
}

/** For each object of the class, the values of the objects that link to it. One that does so twice counts once. */
function gatheringStep(classId: string, values: Step, links: readonly FormulaProperty[]): Step {
  const gather = memoizeOne((ids: Cells = [], cells: Cells = [], ...linkColumns: Cells[]) => {
    const rows = rowsById(ids);
    const lists = ids.map((): Value[] => []);
    const lastSource: number[] = [];
    cells.forEach((cell, source) => {
      for (const column of cell === null ? [] : linkColumns) {
        const row = rows.get(column[source] ?? null);
        if (row === undefined || lastSource[row] === source) continue;
        lastSource[row] = source;
        lists[row]?.push(cell as Value);
      }
    });
    return lists;
  });
  return {
    type: values.type,
    isList: true,
    inputs: [idsStep(classId), values, ...links.map(propertyStep)],
    run: (columns) => gather(...columns),
    whyBlank: () => ({ cause: 'noValues' }),
  };
}

export function routeStep({ backLinks, properties }: Route, classId: string): Step {
  const [first, ...rest] = properties as [FormulaProperty, ...FormulaProperty[]];
  const values = rest.reduce(linkedStep, propertyStep(first));
  return backLinks ? gatheringStep(classId, values, backLinks) : values;
}
