import {
  convertsValues,
  createId,
  retype,
  titlePropertyOf,
  type Edit,
  type MediaSource,
} from '@rowlark/core';
import { runNow } from '../async/steps';
import type { Change } from '../store/save';
import type { ClassData } from '../store/snapshot';
import { adaptViews, defaultViews } from '../views';
import {
  byId,
  changedFields,
  LOOKS,
  SINGLE_FIELDS,
  storedFieldsOf,
  type ClassDesign,
  type PropertyDesign,
} from './design';
import { createLinkTargets, type Surroundings } from './linkTargets';
import { mergeProperties } from './mergeDesigns';
import { withOutgrownResults } from './outgrownResults';
import { countOf, deletionLoss, isReshaped, planValues, type Loss } from './planValues';
import { countRemovedFilters, recodeViews, type Recoding } from './recodeViews';
import { relabelFilters } from './relabelFilters';
import { everyObjectOf, mediaSourcesOf, valuesOf } from './retyping';

export function planNewClass(
  { properties, ...looks }: ClassDesign,
  classId = createId(),
): { classId: string; change: Change } {
  const change = {
    classes: [{ ...looks, id: classId }],
    properties: properties.map((property, order) => ({ ...storedFieldsOf(property), classId, order })),
    views: defaultViews(classId, properties),
  };
  return { classId, change };
}

const isEmpty = (fields: object): boolean => Object.keys(fields).length === 0;

function onePerObject(edits: readonly Edit<'objects'>[]): Edit<'objects'>[] {
  const merged = new Map<string | undefined, Edit<'objects'>>();
  for (const edit of edits)
    merged.set(edit.id, { ...edit, values: { ...merged.get(edit.id)?.values, ...edit.values } });
  return [...merged.values()];
}

function planViews(
  { views, properties }: ClassData,
  wanted: readonly PropertyDesign[],
  recodings: ReadonlyMap<string, Recoding>,
): Edit<'views'>[] {
  const relabelled = relabelFilters(views, wanted);
  return recodeViews(views, adaptViews(relabelled, properties, wanted), recodings, relabelled);
}

/**
 * The change that holds only what the user did between `opened` and `edited`, so that whatever another device
 * did to the class meanwhile stays, and what it costs the class's values and filters.
 */
export function planClassEdit(
  opened: ClassDesign,
  edited: ClassDesign,
  current: ClassData,
  surroundings: Surroundings,
): { change: Change; losses: Loss[]; removedFilterCount: number } {
  const classId = current.id;
  const wanted = mergeProperties(opened, edited, current);
  const [stored, kept] = [byId(current.properties), byId(wanted)];
  const objects = everyObjectOf(current);
  const targets = createLinkTargets(current, titlePropertyOf(wanted), surroundings);

  const deleted = current.properties.filter(({ id }) => !kept.has(id));
  const properties = deleted.map(({ id }): Edit<'properties'> => ({ id, presence: 'deleted' }));
  const losses = deleted.map((property) => deletionLoss(objects, property));
  const objectEdits: Edit<'objects'>[][] = [];
  const media: MediaSource[][] = [];
  const recodings = new Map<string, Recoding>();

  let order = -1;
  for (const design of wanted) {
    const { id } = design;
    const before = stored.get(id);
    order = Math.max(order + 1, before?.order ?? 0);
    if (!before) {
      properties.push({ ...storedFieldsOf(design), classId, order });
      continue;
    }
    const fields: Edit<'properties'> = changedFields(before, { ...design, order }, [
      ...SINGLE_FIELDS,
      'order',
    ]);
    if (isReshaped(before, design)) {
      const { conversion, edits, loss, counterpartOf } = runNow(
        planValues(objects, before, design, targets, surroundings.notation),
      );
      Object.assign(fields, retype(before, design, conversion), changedFields(before, design, ['formula']));
      objectEdits.push(edits);
      losses.push(loss);
      recodings.set(id, { from: before, to: design, counterpartOf });
      if (convertsValues(before, design)) media.push(mediaSourcesOf(valuesOf(objects, id), design.type));
    }
    if (!isEmpty(fields)) properties.push({ ...fields, id, classId });
  }

  const looks = changedFields(opened, edited, LOOKS);
  const change = {
    classes: isEmpty(looks) ? [] : [{ ...looks, id: classId }],
    properties,
    views: planViews(current, wanted, recodings),
    objects: [...targets.added(), ...onePerObject(objectEdits.flat())],
    media: media.flat(),
  };
  return {
    change: withOutgrownResults(change, surroundings.classes),
    losses: losses.filter((loss) => countOf(loss) > 0),
    removedFilterCount: countRemovedFilters(current.views, change.views, recodings),
  };
}
