import {
  convertsValues,
  convertValue,
  holdsDates,
  isCalculated,
  isLive,
  justAfter,
  linkedClassIdOf,
  linkedTitleOf,
  memoize,
  nameKey,
  newConversion,
  readerOf,
  type Conversion,
  type DataObject,
  type Edit,
  type Key,
  type Notation,
  type Property,
  type TypedValue,
  type Value,
  type ValueType,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import { isAltered } from './alteration';
import { changedFields, type PropertySettings } from './design';
import type { LinkTargets } from './linkTargets';
import { createRelabeller } from './options';
import { pinZone, valuesOf } from './retyping';

/** What a change costs a property's values. Each list has an entry for each object. */
export interface Loss {
  property: Property;
  /** Undefined when the property is deleted. */
  to: PropertySettings | undefined;
  cleared: Key[];
  altered: { before: Key; after: TypedValue }[];
  /** Those that are the title of several objects, and link to the oldest. */
  ambiguous: Key[];
  /** How many of all these are in Recently deleted. */
  deletedCount: number;
}

export interface ValuePlan {
  conversion: Conversion;
  /** For the values that the conversion alone would not bring into shape. */
  edits: Edit<'objects'>[];
  loss: Loss;
  /** The titles that a link's class lacks, whether or not they are added, by their `nameKey`. */
  missingTitles: Map<string, TypedValue>;
  /** What a filter's or a ruler's value becomes. No object is added for it. */
  counterpartOf(value: Key): Value;
}

interface Outcome {
  value: Value;
  alteredTo?: TypedValue;
  isAmbiguous?: boolean;
}

export function countOf({ cleared, altered, ambiguous }: Loss): number {
  return cleared.length + altered.length + ambiguous.length;
}

export function deletionLoss(objects: readonly DataObject[], property: Property): Loss {
  const cleared = valuesOf(objects, property.id);
  const deletedCount = cleared.length - valuesOf(objects.filter(isLive), property.id).length;
  return { property, to: undefined, cleared, altered: [], ambiguous: [], deletedCount };
}

export function isReshaped(property: Property, to: PropertySettings): boolean {
  return Object.keys(changedFields(property, to, ['type', 'format', 'formula', 'relabels'])).length > 0;
}

/** A link stands for its object's title, and any other value for itself. */
function contentOf(property: Property, value: Key): TypedValue | undefined {
  return linkedClassIdOf(property) ? linkedTitleOf(property, String(value)) : { value, type: property };
}

function conversionFor(
  contents: readonly TypedValue[],
  to: ValueType,
  notation: Notation,
  unitSize?: number,
): Conversion {
  const times = contents.filter(({ type }) => holdsDates(type) || holdsDates(to)).map(({ value }) => value);
  return newConversion(pinZone(notation, times), unitSize);
}

function contentsOf(objects: readonly DataObject[], property: Property): TypedValue[] {
  return objects
    .map(readerOf(property))
    .flatMap((value) => (value !== null && contentOf(property, value)) || []);
}

function convert({ value, type }: TypedValue, to: ValueType, conversion: Conversion): Value {
  return convertsValues(type, to) ? convertValue(value, type, to, conversion) : value;
}

/** A property's values as they would be in another shape, which is no link. */
export function valuesAs(
  objects: readonly DataObject[],
  property: Property,
  to: ValueType,
  notation: Notation,
): Key[] {
  const contents = contentsOf(objects, property);
  const conversion = conversionFor(contents, to, notation);
  return contents.flatMap((content) => convert(content, to, conversion) ?? []);
}

/** An object in Recently deleted stays there, and keeps the time at which it went. */
function editOf(object: DataObject, propertyId: string, value: Value): Edit<'objects'> {
  const edit = { id: object.id, values: { [propertyId]: value } };
  return isLive(object) ? edit : { ...edit, presence: 'deleted', updatedAt: justAfter(object) };
}

/** What becomes of each value when a property takes other settings. The warning and the save both go by this. */
export function* planValues(
  objects: readonly DataObject[],
  property: Property,
  to: PropertySettings,
  targets: LinkTargets,
  notation: Notation,
): Steps<ValuePlan> {
  const classId = linkedClassIdOf(to);
  const type = (classId && targets.titleOf(classId)) || to;
  const conversion = conversionFor(contentsOf(objects, property), type, notation, to.unitSize);
  const relabel = createRelabeller(to, to.relabels ?? []);
  const loss: Loss = { property, to, cleared: [], altered: [], ambiguous: [], deletedCount: 0 };
  const plan: ValuePlan = { conversion, edits: [], loss, missingTitles: new Map(), counterpartOf };

  function counterpartOf(stored: Key): Value {
    const before = contentOf(property, stored);
    const value = before ? convert(before, type, conversion) : null;
    if (!classId || value === null) return value;
    return targets.find(classId, value)[0] ?? targets.findAdded(classId, value) ?? null;
  }

  if (isCalculated(to)) return { ...plan, loss: { ...deletionLoss(objects, property), to } };

  function link(linkedId: string, title: TypedValue): Outcome {
    const [oldest, another] = targets.find(linkedId, title.value);
    if (oldest) return { value: oldest, isAmbiguous: another !== undefined };
    const key = nameKey(String(title.value));
    if (!plan.missingTitles.has(key)) plan.missingTitles.set(key, title);
    return { value: (to.createsTargets && targets.add(linkedId, title.value)) || null };
  }

  const outcomeOf = memoize((stored: Key): Outcome => {
    if (classId && classId === linkedClassIdOf(property)) return { value: stored };
    const before = contentOf(property, stored);
    const value = before ? convert(before, type, conversion) : null;
    if (!before || value === null) return { value: null };
    const after = { value, type };
    const outcome = classId ? link(classId, after) : { value: relabel(value) };
    return isAltered(before, after, notation) ? { ...outcome, alteredTo: after } : outcome;
  });
  const readUnedited = memoize((value: Key) => convert({ value, type: property }, to, conversion));

  const read = readerOf(property);
  yield* forEachInSteps(objects, (object) => {
    const before = read(object);
    // Blank results are stored too, over any value from before the property was calculated.
    const storesResult = isCalculated(property) && isLive(object);
    if (before === null) {
      if (storesResult) plan.edits.push(editOf(object, property.id, null));
      return;
    }
    const { value, alteredTo, isAmbiguous } = outcomeOf(before);
    if (storesResult || value !== readUnedited(before)) plan.edits.push(editOf(object, property.id, value));

    if (value === null) loss.cleared.push(before);
    else if (isAmbiguous) loss.ambiguous.push(before);
    else if (alteredTo) loss.altered.push({ before, after: alteredTo });
    else return;
    if (!isLive(object)) loss.deletedCount++;
  });
  return plan;
}
