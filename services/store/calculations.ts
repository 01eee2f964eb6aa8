import {
  createCatalog,
  deviceZoneName,
  isCalculated,
  isMistake,
  memoize,
  rowsById,
  type Calculation,
  type Property,
  type Results,
  type Value,
} from '@rowlark/core';
import memoizeOne from 'memoize-one';
import {
  createCalculator,
  outcomeAt,
  type FormulaObject,
  type Inputs,
  type Run,
} from '../formulas/calculator';
import type { ClassData } from './classData';

/** The stage between the stored classes and the views. */
export interface Calculations {
  /** Gives each calculated property its `calculation`. A class without formulas passes as it is. */
  attach(classes: readonly ClassData[], now: number): readonly ClassData[];
  /** Whether the clock or the time zone has changed a result that has been read. */
  areOutdatedAt(now: number): boolean;
}

const hasFormulas = memoize(
  (properties: readonly Property[]) => properties.some(isCalculated),
  new WeakMap(),
);

function objectsIn(classes: readonly ClassData[]): Inputs['objectsOf'] {
  const objects = new Map(classes.map((dataClass) => [dataClass.id, dataClass.objects]));
  return (classId) => objects.get(classId) ?? [];
}

function resultsOf(ids: readonly string[], values: readonly Value[]): Results {
  let rows: ReadonlyMap<unknown, number> | undefined;
  return { ids, values, read: ({ id }) => values[(rows ??= rowsById(ids)).get(id) ?? -1] ?? null };
}

function withObject(objects: readonly FormulaObject[], object: FormulaObject): FormulaObject[] {
  const changed = objects.map((other) => (other.id === object.id ? object : other));
  return changed.includes(object) ? changed : [...objects, object];
}

/** Calculates for one set of properties in one time zone. A change to either needs a new stage. */
function createStage(first: readonly ClassData[], startedAt: number): Calculations {
  const calculator = createCalculator(createCatalog(first));
  let time = startedAt;
  let latest = calculator.run({ now: () => time, objectsOf: objectsIn(first) });
  /** The properties whose results someone may be showing. */
  const watched = new Set<Property>();

  const trialOf = memoizeOne(({ now, objectsOf }: Run, classId: string, object: FormulaObject) => {
    const objects = withObject(objectsOf(classId), object);
    const run = calculator.run({ now, objectsOf: (id) => (id === classId ? objects : objectsOf(id)) });
    return { run, row: objects.lastIndexOf(object) };
  });

  function calculationOf(property: Property): Calculation {
    const sameResults = memoizeOne(resultsOf);
    const resultsIn = memoize((run: Run) => {
      watched.add(property);
      return sameResults(run.idsOf(property.classId), run.evaluationOf(property).values);
    }, new WeakMap());
    return {
      mistake() {
        const plan = calculator.planOf(property);
        return isMistake(plan) ? plan : undefined;
      },
      results: () => resultsIn(latest),
      tryOut(object) {
        watched.add(property);
        const { run, row } = trialOf(latest, property.classId, object);
        return outcomeAt(run.evaluationOf(property), row);
      },
    };
  }

  function outdatedClassIds(objectsOf: Inputs['objectsOf'], now: number): Set<string> {
    const outdated = [...watched].filter((property) => {
      const plan = calculator.planOf(property);
      if (isMistake(plan)) return false;
      return (
        [...plan.classIds].some((classId) => objectsOf(classId) !== latest.objectsOf(classId)) ||
        [...plan.clocks].some((readClock) => readClock(now) !== readClock(time))
      );
    });
    return new Set(outdated.map(({ classId }) => classId));
  }

  const calculatedProperties = memoize((properties: readonly Property[]) =>
    properties.map((one) => (isCalculated(one) ? { ...one, calculation: calculationOf(one) } : one)),
  );
  const shown = new Map<string, { from: ClassData; dataClass: ClassData }>();

  function show(from: ClassData, isOutdated: boolean): ClassData {
    const last = shown.get(from.id);
    if (last?.from === from && !isOutdated) return last.dataClass;
    // Views cache by the identity of the objects' array, so changed results need a new array even for the same
    // objects.
    const objects =
      last?.from.objects === from.objects && !isOutdated ? last.dataClass.objects : from.objects.slice();
    const dataClass = { ...from, objects, properties: calculatedProperties(from.properties) };
    shown.set(from.id, { from, dataClass });
    return dataClass;
  }

  return {
    attach(classes, now) {
      const objectsOf = objectsIn(classes);
      const outdated = outdatedClassIds(objectsOf, now);
      time = now;
      if (outdated.size > 0 || classes.some(({ id, objects }) => objects !== latest.objectsOf(id)))
        latest = calculator.run({ now: latest.now, objectsOf });
      return classes.map((one) => (hasFormulas(one.properties) ? show(one, outdated.has(one.id)) : one));
    },
    areOutdatedAt(now) {
      if (outdatedClassIds(latest.objectsOf, now).size > 0) return true;
      // No result that was read has changed. Those that are read later should still use the new time.
      time = now;
      return false;
    },
  };
}

export function createCalculations(): Calculations {
  let current: { design: unknown[]; zone: string; stage: Calculations } | undefined;
  return {
    attach(classes, now) {
      if (!classes.some(({ properties }) => hasFormulas(properties))) {
        current = undefined;
        return classes;
      }
      const zone = deviceZoneName();
      const design = classes.flatMap(({ id, name, presence, properties }) => [
        id,
        name,
        presence,
        properties,
      ]);
      const isSame =
        current?.design.length === design.length && current.design.every((part, at) => part === design[at]);
      if (!isSame || current?.zone !== zone) current = { design, zone, stage: createStage(classes, now) };
      return current.stage.attach(classes, now);
    },
    areOutdatedAt: (now) =>
      current !== undefined && (current.zone !== deviceZoneName() || current.stage.areOutdatedAt(now)),
  };
}
