import type { DataObject } from '../records/dataObject';
import type { Value, Values } from '../values/value';
import type { Mistake } from './mistakes';
import type { Outcome } from './step';

/** An object, or values that are not one yet and so have no calculated ones. */
export interface Valued {
  id?: string;
  values: Values;
}

export type ValueReader = (object: Valued) => Value;

/** A calculated property's values at one moment. It keeps its identity for as long as they stay the same. */
export interface Results {
  /** Of the class's live objects, in creation order. */
  ids: readonly string[];
  values: readonly Value[];
  read: ValueReader;
}

/** A snapshot gives it to each calculated property. Nothing is worked out until it is asked for. */
export interface Calculation {
  /** While there is one, all results are blank. */
  mistake(): Mistake | undefined;
  /** Those of the latest snapshot. A class's list of objects is a new one whenever they may have changed. */
  results(): Results;
  /** What an object, new or changed, would get if it were saved. */
  tryOut(object: Pick<DataObject, 'id' | 'values'>): Outcome;
}

interface Readable {
  id: string;
  calculation?: Calculation;
}

/** The one way to a value that may be calculated. To read many, take `readerOf`. */
export function propertyValue(object: Valued, { id, calculation }: Readable): Value {
  return calculation ? calculation.results().read(object) : (object.values[id] ?? null);
}

/** Reads calculated values as they are now, whatever changes later. */
export function readerOf({ id, calculation }: Readable): ValueReader {
  return calculation?.results().read ?? (({ values }) => values[id] ?? null);
}

/** An object's stored values together with its calculated ones. They are copied, so this is not for every object. */
export function allValuesOf(object: Valued, properties: readonly Readable[]): Values {
  const calculated = properties.filter(({ calculation }) => calculation);
  if (calculated.length === 0) return object.values;
  return {
    ...object.values,
    ...Object.fromEntries(calculated.map((one) => [one.id, propertyValue(object, one)])),
  };
}
