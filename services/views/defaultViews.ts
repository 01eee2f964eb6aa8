import {
  DATE_PRECISIONS,
  holdsDates,
  periodOf,
  toWallTime,
  truncateWallTime,
  VIEW_DEFAULTS,
  viewIdOf,
  type RecordBase,
  type Values,
  type ViewSetting,
} from '@rowlark/core';
import { meaningOf } from '../importing/meanings';
import { findRoles, type Roles } from './roles';
import { assignSlot, changeSlot, mapSlots, type PropertyShape, type Slots } from './slots';

/** A view that is ready to be saved. */
export type NewView = Omit<ViewSetting, Exclude<keyof RecordBase, 'id'>>;

type Settings = Partial<NewView> & Pick<NewView, 'slots'>;

/** Fills a view's slots: its group, the properties that lead, then the best of the others and a thumbnail. */
type Fill = (group: PropertyShape | undefined, leading?: (PropertyShape | undefined)[]) => Slots;

const MAX_PERIODS = 60;

function createFill({ ranked, media }: Roles, rows: readonly Values[]): Fill {
  return (group, leading = []) => {
    const others = [...new Set([...leading, ...ranked])].filter(
      // A group shows only a date's month or year, so the rows still show the date.
      (property) => property && (property !== group || holdsDates(property)),
    );
    const chosen = [group, ...(others.length > 0 ? others : ranked).slice(0, media ? 3 : 4), media];
    return mapSlots(VIEW_DEFAULTS.slots, (slot, index) => assignSlot(slot, chosen[index], rows));
  };
}

/** The shortest of day, month and year that gathers the rows into a readable number of groups or bars. */
function fittingPeriod({ id }: PropertyShape, rows: readonly Values[]): number {
  const { day, month, year } = DATE_PRECISIONS;
  const times = rows.flatMap((row) => row[id] ?? []).map(toWallTime);
  const countAt = (precision: number): number =>
    new Set(times.map((time) => truncateWallTime(time, periodOf({ precision })))).size;
  const hasClockTimes = times.some((time) => time !== truncateWallTime(time, 'day'));
  if (hasClockTimes && countAt(day) <= MAX_PERIODS) return day;
  return countAt(month) <= MAX_PERIODS ? month : year;
}

function byPeriod(slots: Slots, precision: number): Slots {
  return changeSlot(slots, 0, { precision, sort: 'desc' });
}

/** What a chart has on X and Y. */
function axesOf({ date, numbers, measure }: Roles): (PropertyShape | undefined)[] {
  if (date) return [date, numbers[0]];
  return measure && numbers[1] ? [numbers[1], measure.property] : numbers.slice(0, 2);
}

/** Sums up the main number in each group. */
function withMeasure(slots: Slots, { measure }: Roles): Slots {
  if (!measure || !slots[0].propertyId) return slots;
  const at = slots.findIndex(({ propertyId }) => propertyId === measure.property.id);
  return changeSlot(slots, at, { aggregation: measure.aggregation });
}

/** The first properties, the same by category or month, and a pair that can be charted. */
function plainViews(roles: Roles, fill: Fill): Settings[] {
  const { date, category } = roles;
  const plain = fill(undefined);
  const byCategory = category && fill(category);
  const [x, y] = axesOf(roles);
  return [
    { slots: plain },
    { slots: byCategory ?? (date ? byPeriod(fill(date), DATE_PRECISIONS.month) : plain) },
    y
      ? { slots: fill(undefined, [x, y]), chartKind: date ? 'line' : 'point' }
      : { slots: byCategory ?? plain, chartKind: 'sector' },
  ];
}

/** In a log, such as a statement or a sensor's readings, the date comes first. In a collection the name does. */
function isLog({ ranked, name, date, numbers }: Roles, rows: readonly Values[]): boolean {
  const isStatement = numbers.some((number) => meaningOf(number.name) === 'amount');
  const isStamped = date?.default?.kind === 'today' || date?.default?.kind === 'now';
  return date !== undefined && (ranked[0] !== name || isStatement || isStamped || rows.length === 1);
}

function viewsOfDesign(roles: Roles, fill: Fill): Settings[] {
  const newestFirst: Partial<Settings> =
    roles.date && isLog(roles, []) ? { rowOrder: { propertyId: roles.date.id, sort: 'desc' } } : {};
  return plainViews(roles, fill).map((view) => ({
    ...view,
    ...newestFirst,
    slots: withMeasure(view.slots, roles),
  }));
}

function chartOfValues(roles: Roles, fill: Fill, rows: readonly Values[]): Settings {
  const { name, date, category, measure } = roles;
  const [x, y] = axesOf(roles);
  if (!y) return { slots: fill(category), chartKind: 'sector' };
  if (date && measure?.aggregation === 'sum') {
    const slots = changeSlot(fill(category, [x, y]), 1, { precision: fittingPeriod(date, rows) });
    return { slots: changeSlot(slots, 2, { aggregation: 'sum' }), chartKind: 'bar', displayMode: 'chart' };
  }
  // A line would join things that have nothing to do with each other, such as earthquakes in different places.
  const areSeparate = name && new Set(rows.map((row) => row[name.id])).size > Math.max(1, rows.length / 2);
  const chartKind = date && !areSeparate ? 'line' : 'point';
  return { slots: fill(undefined, [x, y]), chartKind, displayMode: 'chart' };
}

/** By period and by category, with the main number's sum or average where that is known, and a chart. */
function viewsOfValues(roles: Roles, fill: Fill, rows: readonly Values[]): Settings[] {
  const { name, date, category, numbers } = roles;
  const [number] = numbers;
  const leadsWithDate = isLog(roles, rows);
  // The strings of a single reading name its sensor, and will be the same in every row.
  const labels = rows.length > 1 ? [name, category] : [];
  const leading = leadsWithDate ? [date, number, ...labels] : [name, number];

  const listBy = (group?: PropertyShape): Slots => {
    const slots = fill(group, leadsWithDate || (name && name !== group) ? leading : []);
    return mapSlots(withMeasure(slots, roles), (slot) => ({
      ...slot,
      sort: leadsWithDate && slot.propertyId === date?.id ? 'desc' : 'asc',
    }));
  };
  const plain = { slots: listBy() };
  const periods = date && { slots: byPeriod(listBy(date), fittingPeriod(date, rows)) };
  const categories = category && withChartOfGroups(listBy(category));
  const lists = leadsWithDate ? [periods, categories] : [categories, periods];
  return [...lists.map((list) => list ?? plain), chartOfValues(roles, fill, rows)];
}

/** Sums are compared as bars, since sectors would leave out the negative ones: in a statement, all spending. */
function withChartOfGroups(slots: Slots): Settings {
  const sectorSlot = slots.findIndex(({ aggregation }) => aggregation === 'sum');
  return sectorSlot > 0
    ? { slots, chartKind: 'groupBar', sectorMode: 'aggregate', sectorSlot }
    : { slots, chartKind: 'sector' };
}

function asViews(classId: string, views: readonly Settings[]): NewView[] {
  return views.map((settings, index) => ({
    ...VIEW_DEFAULTS,
    ...settings,
    id: viewIdOf(classId, index),
    classId,
    index,
  }));
}

/** Three views for a new class. `rows` are the values that it starts with, if any. */
export function defaultViews(
  classId: string,
  properties: readonly PropertyShape[],
  rows: readonly Values[] = [],
): NewView[] {
  const roles = findRoles(properties, rows);
  const fill = createFill(roles, rows);
  return asViews(classId, rows.length > 0 ? viewsOfValues(roles, fill, rows) : viewsOfDesign(roles, fill));
}

/** A class's three views. One that was never saved, as in a class made through the API, is a plain one. */
export function viewsOf(
  dataClass: RecordBase & { properties: readonly PropertyShape[]; views: readonly ViewSetting[] },
): ViewSetting[] {
  const { id, presence, createdAt, changeId, properties, views } = dataClass;
  const base = { presence, createdAt, updatedAt: createdAt, changeId };
  const roles = findRoles(properties, []);
  return asViews(id, plainViews(roles, createFill(roles, []))).map(
    (unsaved) => views.find(({ index }) => index === unsaved.index) ?? { ...base, ...unsaved },
  );
}
