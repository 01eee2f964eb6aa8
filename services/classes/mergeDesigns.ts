import { convertsValues, optionsOf } from '@rowlark/core';
import {
  changedFields,
  defaultCarriesOver,
  LOOKS,
  SINGLE_FIELDS,
  storedFieldsOf,
  type ClassDesign,
  type PropertyDesign,
} from './design';
import { withOptions } from './options';

const SHAPE_FIELDS = ['type', 'format', 'formula', 'unitSize', 'relabels', 'createsTargets'] as const;

/** `theirs`, with what was done between `base` and `mine` laid over it. What either side removed stays removed. */
function mergeLists<T>(
  lists: [base: readonly T[], mine: readonly T[], theirs: readonly T[]],
  keyOf: (item: T) => string,
  mergeItem: (base: T, mine: T, theirs: T) => T,
): T[] {
  const byKey = (list: readonly T[]): Map<string, T> => new Map(list.map((item) => [keyOf(item), item]));
  const [base, mine, theirs] = [byKey(lists[0]), byKey(lists[1]), byKey(lists[2])];
  const unmoved = [...new Set([...base.keys(), ...mine.keys()])].filter((key) => mine.has(key));
  const isReordered = [...mine.keys()].some((key, index) => key !== unmoved[index]);
  const keys = isReordered ? [...mine.keys(), ...theirs.keys()] : [...theirs.keys(), ...mine.keys()];
  return [...new Set(keys)].flatMap((key) => {
    const [before, my, their] = [base.get(key), mine.get(key), theirs.get(key)];
    if (!before) return my ?? their ?? [];
    return my && their ? [mergeItem(before, my, their)] : [];
  });
}

/**
 * Whose type, format and formula to keep. A side that changed the kind of value or the formula wins over one that only
 * changed a setting of the old kind, such as its currency. Two lists of options are merged.
 */
function mergeShapes(base: PropertyDesign, mine: PropertyDesign, theirs: PropertyDesign): PropertyDesign {
  const retyped = [mine, theirs].find(
    (side) => convertsValues(base, side) || (base.formula ?? null) !== (side.formula ?? null),
  );
  if (retyped) return retyped;
  const [before, my, their] = [base, mine, theirs].map(optionsOf);
  if (!before || !my || !their) return 'format' in changedFields(base, mine, ['format']) ? mine : theirs;
  const options = mergeLists(
    [before, my, their],
    ({ label }) => label,
    (old, myOption, theirOption) => (old.color === myOption.color ? theirOption : myOption),
  );
  return withOptions(mine.relabels ? mine : theirs, options);
}

function mergeProperty(base: PropertyDesign, mine: PropertyDesign, theirs: PropertyDesign): PropertyDesign {
  const myFields = changedFields(base, mine, SINGLE_FIELDS);
  const shape = mergeShapes(base, mine, theirs);
  const sideWithDefault = 'default' in myFields ? mine : theirs;
  const keepsDefault =
    sideWithDefault.default && defaultCarriesOver(sideWithDefault.default, sideWithDefault, shape);
  return {
    ...storedFieldsOf({
      ...theirs,
      ...myFields,
      format: null,
      formula: null,
      default: keepsDefault ? sideWithDefault.default : null,
    }),
    ...changedFields(undefined, shape, SHAPE_FIELDS),
  };
}

/** Today's properties with the user's changes laid over them. */
export function mergeProperties(
  opened: ClassDesign,
  edited: ClassDesign,
  current: ClassDesign,
): PropertyDesign[] {
  const merged = mergeLists(
    [opened.properties, edited.properties, current.properties],
    ({ id }) => id,
    mergeProperty,
  );
  if (merged.filter(({ isTitle }) => isTitle).length < 2) return merged;
  const myTitle = edited.properties.find(({ isTitle }) => isTitle) ?? merged.find(({ isTitle }) => isTitle);
  return merged.map((property) => ({ ...property, isTitle: property.id === myTitle?.id }));
}

/** What the user had made of `opened`, with all that has since been done to the class laid over it. */
export function rebaseDesign(opened: ClassDesign, edited: ClassDesign, current: ClassDesign): ClassDesign {
  return {
    ...edited,
    ...changedFields(opened, current, LOOKS),
    properties: mergeProperties(opened, current, edited),
  };
}
