import {
  PROPERTY_TYPES,
  VIEW_DEFAULTS,
  viewIdOf,
  type RecordBase,
  type Values,
  type ViewSetting,
} from '@rowlark/core';
import { assignSlot, mapSlots, type PropertyShape, type Slots } from './slots';
import { DATE_PRECISIONS } from './wallTime';

/** A view that is ready to be saved. */
export type NewView = Omit<ViewSetting, Exclude<keyof RecordBase, 'id'>>;

const MAX_CATEGORIES = 300;

const isNumeric = ({ type }: PropertyShape): boolean => PROPERTY_TYPES[type].family === 'number';

function basicFirst(properties: readonly PropertyShape[]): PropertyShape[] {
  const basic = properties.filter(({ type }) => PROPERTY_TYPES[type].isBasic);
  return [...new Set([...basic, ...properties])];
}

/** The first string property whose values repeat. Without values, the second one: the first is mostly a name. */
function findCategory(
  properties: readonly PropertyShape[],
  rows: readonly Values[],
): PropertyShape | undefined {
  const strings = properties.filter(({ type }) => type === 'string');
  if (rows.length === 0) return strings[1];
  return strings.find(({ id }) => {
    const values = rows.flatMap((row) => row[id] ?? []);
    const { size } = new Set(values);
    return (
      values.length >= rows.length / 2 && size > 1 && size <= Math.min(values.length / 2, MAX_CATEGORIES)
    );
  });
}

/**
 * Three views for a new class: its first properties, the same by month or category, and one whose first two slots
 * can be charted. `rows` are the values it starts with, if any: they choose the precisions and the category.
 */
export function defaultViews(
  classId: string,
  properties: readonly PropertyShape[],
  rows: readonly Values[] = [],
): NewView[] {
  const shown = basicFirst(properties);
  const category = findCategory(properties, rows);
  const date = properties.find(({ type }) => type === 'date');
  const [x, y] = [...(date ? [date] : []), ...properties.filter(isNumeric)];

  const fill = (group: PropertyShape | undefined, leading: PropertyShape[] = []): Slots => {
    const others = [...new Set([...leading, ...shown])].filter((property) => property !== group);
    const chosen = [group, ...(others.length > 0 ? others : shown)];
    return mapSlots(VIEW_DEFAULTS.slots, (slot, index) => assignSlot(slot, chosen[index], rows));
  };
  const plain = fill(undefined);
  const byCategory = category && fill(category);
  const byMonth =
    date &&
    mapSlots(plain, (slot, index) =>
      index === 0 ? { ...slot, propertyId: date.id, precision: DATE_PRECISIONS.month, sort: 'desc' } : slot,
    );

  // A category that the values bear out comes first. One that is only a guess waits in the second view.
  const hasValues = rows.length > 0;
  const [first, second] =
    hasValues && byCategory ? [byCategory, byMonth ?? plain] : [plain, byCategory ?? byMonth ?? plain];
  const chart: Partial<NewView> =
    x && y
      ? {
          slots: fill(undefined, [x, y]),
          chartKind: date ? 'line' : 'point',
          displayMode: hasValues ? 'chart' : 'list',
        }
      : { slots: byCategory ?? plain, chartKind: 'sector' };

  return [{ slots: first }, { slots: second }, chart].map((settings, index) => ({
    ...VIEW_DEFAULTS,
    ...settings,
    id: viewIdOf(classId, index),
    classId,
    index,
  }));
}

/** A class's three views. One that was never saved, as in a class made through the API, is its default. */
export function viewsOf(
  dataClass: RecordBase & { properties: readonly PropertyShape[]; views: readonly ViewSetting[] },
): ViewSetting[] {
  const { id, presence, createdAt, changeId, properties, views } = dataClass;
  const base = { presence, createdAt, updatedAt: createdAt, changeId };
  return defaultViews(id, properties).map(
    (unsaved) => views.find(({ index }) => index === unsaved.index) ?? { ...base, ...unsaved },
  );
}

/**
 * The edits that keep a class's views in step with its properties: added ones go into empty slots, and a slot
 * whose property now holds another kind of value starts afresh. `rows` give added properties their precision.
 */
export function adaptViews(
  views: readonly Pick<ViewSetting, 'id' | 'classId' | 'index' | 'slots'>[],
  before: readonly PropertyShape[],
  after: readonly PropertyShape[],
  rows: readonly Values[] = [],
): Pick<ViewSetting, 'id' | 'classId' | 'index' | 'slots'>[] {
  const oldFamilies = new Map(before.map(({ id, type }) => [id, PROPERTY_TYPES[type].family]));
  return views.flatMap(({ id, classId, index, slots: oldSlots }) => {
    const waiting = basicFirst(after.filter((property) => !oldFamilies.has(property.id)));
    const slots = mapSlots(oldSlots, (slot, slotIndex) => {
      const held = after.find((property) => property.id === slot.propertyId);
      if (!held) return slotIndex > 0 && waiting.length > 0 ? assignSlot(slot, waiting.shift(), rows) : slot;
      return oldFamilies.get(held.id) === PROPERTY_TYPES[held.type].family ? slot : assignSlot(slot, held);
    });
    return slots.some((slot, i) => slot !== oldSlots[i]) ? [{ id, classId, index, slots }] : [];
  });
}
