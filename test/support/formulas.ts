import {
  CLASS_DEFAULTS,
  catchMistake,
  compileFormula,
  createCatalog,
  describeMistake,
  FORMAT_TYPES,
  isMistake,
  type Format,
  type Property,
  type PropertyType,
  type Value,
} from '@rowlark/core';
import { createCalculations } from '../../services/store/calculations';
import type { ClassData } from '../../services/store/snapshot';

/** A type, a format, or a calculated property. */
export type Kind = PropertyType | Format | Pick<Property, 'type' | 'format' | 'formula' | 'isTitle'>;

const createdAt = '2024-01-01T00:00:00.000Z';
const base = { presence: 'live', createdAt, updatedAt: createdAt, changeId: 'change' } as const;

export const linkTo = (classId: string): Format => ({ kind: 'link', classId });
export const EUROS: Format = { kind: 'money', currency: 'EUR' };

/** A class in memory. Its id is its name, and its objects' ids are that and their number: "Clients0". */
export function classOf(id: string, kinds: Record<string, Kind>, rows: Value[][] = [[]]): ClassData {
  const properties = Object.entries(kinds).map(([name, kind], order): Property => {
    const given = typeof kind === 'string' ? { type: kind } : kind;
    const typed = 'kind' in given ? { type: FORMAT_TYPES[given.kind][0], format: given } : given;
    return { ...base, id: `${id}-${order}`, classId: id, name, order, retypes: [], ...typed };
  });
  const objects = rows.map((row, at) => ({
    ...base,
    id: `${id}${at}`,
    classId: id,
    values: Object.fromEntries(row.map((value, column) => [properties[column].id, value])),
    feedId: null,
  }));
  return {
    ...base,
    ...CLASS_DEFAULTS,
    id,
    name: id,
    properties,
    objects,
    deletedObjects: [],
    views: [],
    feed: undefined,
  };
}

/** The classes as a snapshot gives them. */
export const calculated = (classes: ClassData[], now = 0) => createCalculations().attach(classes, now);

export const columnOf = ({ properties }: ClassData, name: string) =>
  properties.find((property) => property.name === name)!.calculation!.results().values;

/** A formula in the first class, as the kind of property that suits it. */
export function tryFormula(
  formula: string,
  [dataClass, ...others]: ClassData[] = [classOf('Things', {})],
  now = 0,
) {
  const compiled = catchMistake(() =>
    compileFormula(formula, dataClass.id, createCatalog([dataClass, ...others])),
  );
  if (isMistake(compiled))
    return {
      code: compiled.code,
      message: describeMistake(compiled),
      at: formula.slice(compiled.start, compiled.end),
    };
  const { type } = compiled.result;
  const added = {
    ...base,
    ...type,
    id: 'result',
    classId: dataClass.id,
    name: 'Result',
    order: 999,
    retypes: [],
  };
  const properties = [...dataClass.properties, { ...added, formula: compiled.stored }];
  const calculation = calculated([{ ...dataClass, properties }, ...others], now)[0].properties.at(
    -1,
  )!.calculation!;
  return {
    type,
    pitfall: compiled.pitfall,
    values: calculation.results().values,
    reasons: () => dataClass.objects.map((object) => calculation.tryOut(object).reason),
  };
}
