import {
  createId,
  holdsDates,
  newConversion,
  retype,
  type DataClass,
  type Edit,
  type MediaSource,
  type Notation,
  type Property,
} from '@rowlark/core';
import type { Change } from '../store/save';
import type { ClassData } from '../store/snapshot';
import { adaptViews, defaultViews } from '../views';
import { mediaSourcesOf, pinZone, valuesOf } from './retyping';

export type PropertyDesign = Pick<Property, 'id' | 'name' | 'type'>;

/** What the Class editor decides. */
export interface ClassDesign extends Pick<DataClass, 'name' | 'icon' | 'color'> {
  properties: readonly PropertyDesign[];
}

const LOOKS = ['name', 'icon', 'color'] as const;

export function planNewClass(
  { properties, ...looks }: ClassDesign,
  classId = createId(),
): { classId: string; change: Change } {
  const change = {
    classes: [{ ...looks, id: classId }],
    properties: properties.map((property, order) => ({ ...property, classId, order })),
    views: defaultViews(classId, properties),
  };
  return { classId, change };
}

function changedFields<T, Key extends keyof T>(
  before: NoInfer<T> | undefined,
  after: T,
  keys: readonly Key[],
): Partial<Pick<T, Key>> {
  const changed = keys.filter((key) => before?.[key] !== after[key]);
  return Object.fromEntries(changed.map((key) => [key, after[key]])) as Partial<Pick<T, Key>>;
}

const isEmpty = (fields: object): boolean => Object.keys(fields).length === 0;

function byId<P extends PropertyDesign>(properties: readonly P[]): Map<string, P> {
  return new Map(properties.map((property) => [property.id, property]));
}

/** Today's properties with the user's changes laid over them. What was deleted elsewhere stays deleted. */
function mergeProperties(opened: ClassDesign, edited: ClassDesign, current: ClassDesign): PropertyDesign[] {
  const [base, mine, theirs] = [byId(opened.properties), byId(edited.properties), byId(current.properties)];
  const unmoved = [...new Set([...base.keys(), ...mine.keys()])].filter((id) => mine.has(id));
  const isReordered = edited.properties.some(({ id }, index) => id !== unmoved[index]);
  const ids = isReordered ? [...mine.keys(), ...theirs.keys()] : [...theirs.keys(), ...mine.keys()];
  return [...new Set(ids)].flatMap((id) => {
    const [before, my, their] = [base.get(id), mine.get(id), theirs.get(id)];
    if (!before) return my ?? their ?? [];
    return my && their ? { ...their, ...changedFields(before, my, ['name', 'type']) } : [];
  });
}

/** What the user had made of `opened`, with all that has since been done to the class laid over it. */
export function rebaseDesign(opened: ClassDesign, edited: ClassDesign, current: ClassDesign): ClassDesign {
  return {
    ...edited,
    ...changedFields(opened, current, LOOKS),
    properties: mergeProperties(opened, current, edited),
  };
}

/**
 * The change that holds only what the user did between `opened` and `edited`, so that whatever another device
 * did to the class meanwhile stays.
 */
export function planClassEdit(
  opened: ClassDesign,
  edited: ClassDesign,
  current: ClassData,
  notation: Notation,
): Change {
  const classId = current.id;
  const wanted = mergeProperties(opened, edited, current);
  const [stored, kept] = [byId(current.properties), byId(wanted)];
  const media: MediaSource[][] = [];
  const properties = current.properties
    .filter(({ id }) => !kept.has(id))
    .map(({ id }): Edit<'properties'> => ({ id, presence: 'deleted' }));

  let order = -1;
  for (const { id, name, type } of wanted) {
    const before = stored.get(id);
    order = Math.max(order + 1, before?.order ?? 0);
    const fields = changedFields(before, { name, type, order }, ['name', 'type', 'order']);
    if (before && fields.type) {
      // Those in Recently deleted convert too, when they are restored.
      const values = valuesOf([...current.objects, ...current.deletedObjects], id);
      Object.assign(
        fields,
        retype(
          before,
          { type },
          newConversion(pinZone(notation, [before, { type }].some(holdsDates) ? values : [])),
        ),
      );
      media.push(mediaSourcesOf(values, type));
    }
    if (!isEmpty(fields)) properties.push({ ...fields, id, classId });
  }

  const looks = changedFields(opened, edited, LOOKS);
  return {
    classes: isEmpty(looks) ? [] : [{ ...looks, id: classId }],
    properties,
    views: adaptViews(current.views, current.properties, wanted),
    media: media.flat(),
  };
}
