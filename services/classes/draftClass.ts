import {
  convertsValues,
  convertValue,
  isCalculated,
  newConversion,
  readerOf,
  type FormulaClass,
  type Notation,
} from '@rowlark/core';
import type { FormulaObject } from '../formulas';
import type { ClassData } from '../store/snapshot';
import { byId, type ClassDesign } from './design';
import { pinZone } from './retyping';

/** A design as formulas look it up. */
export function formulaClassOf(id: string, { name, properties }: ClassDesign): FormulaClass {
  return {
    id,
    name,
    presence: 'live',
    properties: properties.map((property) => ({ ...property, classId: id })),
  };
}

/** A class's objects with the stored values that a design would leave them, near enough for a preview. */
export function objectsUnder(
  design: ClassDesign,
  { properties, objects }: Pick<ClassData, 'properties' | 'objects'>,
  notation: Notation,
): readonly FormulaObject[] {
  const saved = byId(properties);
  const readers = design.properties.flatMap((to) => {
    const from = saved.get(to.id);
    if (!from || isCalculated(to) || !(isCalculated(from) || convertsValues(from, to))) return [];
    const [read, conversion] = [readerOf(from), newConversion(pinZone(notation, []), to.unitSize)];
    return (object: FormulaObject) => [
      to.id,
      convertsValues(from, to) ? convertValue(read(object), from, to, conversion) : read(object),
    ];
  });
  if (readers.length === 0) return objects;
  return objects.map((object) => ({
    id: object.id,
    values: { ...object.values, ...Object.fromEntries(readers.map((read) => read(object))) },
  }));
}
