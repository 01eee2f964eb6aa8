import {
  memoize,
  type DataObject,
  type Filter,
  type Property,
  type Slot,
  type Value,
  type ViewSetting,
} from '@rowlark/core';

// The view rules written as directly as possible, with none of the engine's code: decimals as whole
// billionths, dates through Intl, and every step done afresh.

const UNIT = 10n ** 9n;

function billionths(value: number): bigint {
  return BigInt(value.toFixed(9).replace('.', ''));
}

function roundFraction(numerator: bigint, denominator: bigint, decimals: number): number {
  const size = (numerator < 0n ? -numerator : numerator) * 10n ** BigInt(decimals);
  const rounded = (2n * size + denominator) / (2n * denominator);
  return Number(`${numerator < 0n ? -rounded : rounded}e-${decimals}`);
}

function aggregateOf(values: Value[], { aggregation, precision }: Slot): number | null {
  const present = values.filter((value) => value !== null);
  if (aggregation === 'count') return present.length;
  if (aggregation === null || present.length === 0) return null;
  const sorted = (present as number[]).sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const terms = {
    sum: sorted,
    average: sorted,
    min: sorted.slice(0, 1),
    max: sorted.slice(-1),
    median: sorted.slice(Math.floor(middle), Math.ceil(middle) + 1),
  }[aggregation];
  const sum = terms.reduce((total, term) => total + billionths(term), 0n);
  return roundFraction(sum, UNIT * BigInt(aggregation === 'sum' ? 1 : terms.length), precision);
}

interface PlainQuery {
  properties: Property[];
  objects: DataObject[];
  view: ViewSetting;
  search: string;
  timeZone: string;
  now: number;
  firstWeekday: number;
}

export interface PlainResult {
  groups: { value: string | null; ids: string[]; aggregates: readonly (number | null)[] }[];
  total: readonly (number | null)[];
  /** For each object that matches, the highlight in each slot. */
  highlights: Record<string, (string | undefined)[]>;
}

/** A property, and how finely it is compared. */
type Granularity = Pick<Slot, 'propertyId' | 'period'> & { precision?: number };

const collator = new Intl.Collator('en-US', { numeric: true });
const localTimeIn = memoize((timeZone: string) => {
  const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  return memoize((date: string) =>
    date.length === 10 ? `${date}T00:00:00` : clock.format(new Date(date)).replace(' ', 'T'),
  );
});

const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const dayAfter = (day: string, days = 1) =>
  new Date(Date.parse(day) + days * 864e5).toISOString().slice(0, 10);

function weekOf(day: string, firstWeekday: number): string {
  return new Date(day).getUTCDay() === firstWeekday ? day : weekOf(dayAfter(day, -1), firstWeekday);
}

/** The name of the period that holds a local time such as `2024-03-14T09:05`. */
function periodAt(local: string, period: string, firstWeekday: number): string {
  if (period === 'week') return weekOf(local.slice(0, 10), firstWeekday);
  if (period === 'quarter') return `${local.slice(0, 4)}-Q${'111222333444'[Number(local.slice(5, 7)) - 1]}`;
  if (period === 'hour') return `${local.slice(0, 13)}:00`;
  return local.slice(0, { year: 4, month: 7, day: 10 }[period] ?? 16);
}

function isWithin(day: string, span: string, today: string, firstWeekday: number): boolean {
  const [which, unit] = span.split(' ');
  const daysAhead = (Date.parse(day) - Date.parse(today)) / 864e5;
  if (!unit) return daysAhead === { yesterday: -1, today: 0, tomorrow: 1 }[which];
  if (span.endsWith('days'))
    return which === 'last' ? daysAhead <= 0 && daysAhead > -unit : daysAhead >= 0 && daysAhead <= +unit;
  const periodOf = (some: string) => periodAt(some, unit, firstWeekday);
  let inside = today;
  while (which !== 'this' && periodOf(inside) === periodOf(today))
    inside = dayAfter(inside, which === 'last' ? -1 : 1);
  return periodOf(day) === periodOf(inside);
}

export function plainView({
  properties,
  objects,
  view,
  search,
  timeZone,
  now,
  firstWeekday,
}: PlainQuery): PlainResult {
  const { slots, rowOrder, groupOrder } = view;
  const typeOf = (slot: Granularity) => properties.find(({ id }) => id === slot.propertyId)?.type;
  const valueOf = (object: DataObject, slot: Granularity) => object.values[slot.propertyId ?? ''] ?? null;
  const localTime = localTimeIn(timeZone);
  const today = localTime(new Date(now).toISOString()).slice(0, 10);

  function atPrecision(value: Value, slot: Granularity): Value {
    const { precision, period } = slot;
    if (typeof value === 'number')
      return precision === undefined ? value : roundFraction(billionths(value), UNIT, precision);
    if (value === null || typeOf(slot) !== 'date') return value;
    if (precision === undefined) return localTime(value);
    const usual = ['year', 'month', 'day', 'hour'][precision] ?? 'minute';
    const isNamed = (period === 'week' && usual === 'day') || (period === 'quarter' && usual === 'month');
    return periodAt(localTime(value), isNamed ? period : usual, firstWeekday);
  }
  const keyOf = (object: DataObject, slot: Granularity) => atPrecision(valueOf(object, slot), slot);
  const textOf = (key: Value, slot: Granularity) =>
    typeOf(slot) === 'double' && slot.precision !== undefined
      ? Number(key).toFixed(slot.precision)
      : String(key);
  const compare = (a: Value, b: Value) =>
    typeof a === 'number' ? a - Number(b) : collator.compare(String(a), String(b));

  function passes(object: DataObject, { op, operand, operands = [] }: Filter, given: Granularity): boolean {
    const goesByOperand = typeOf(given) === 'date' && given.precision === undefined;
    const slot = goesByOperand ? { ...given, precision: operand.includes(':') ? 4 : 2 } : given;
    const key = keyOf(object, slot);
    const read = (text: string) =>
      atPrecision(['integer', 'double'].includes(typeOf(slot)) ? Number(text) : text.trim(), slot);
    if (op === 'empty' || op === 'notEmpty') return (key === null) === (op === 'empty');
    if (op === 'anyOf' || op === 'noneOf')
      return (
        operands.length === 0 || operands.some((one) => key === (one ? read(one) : null)) === (op === 'anyOf')
      );
    if (operand.trim() === '' || (op === 'within' && typeOf(slot) !== 'date')) return true;
    if (key === null) return op === 'neq';
    if (op === 'within')
      return isWithin(localTime(valueOf(object, slot)).slice(0, 10), operand, today, firstWeekday);
    if (op === 'contains') return fold(textOf(key, slot)).includes(fold(operand.trim()));
    if (op === 'containedIn') return fold(operand).includes(fold(textOf(key, slot)));
    const other = read(operand);
    const order = compare(key, other);
    return {
      gt: order > 0,
      lt: order < 0,
      gte: order >= 0,
      lte: order <= 0,
      eq: key === other,
      neq: key !== other,
    }[op];
  }

  /** A double without a precision of its own takes the finest of the slots that show it. */
  function asShown(given: Granularity, among: Slot[]): Granularity {
    const showing = among.filter(({ propertyId }) => propertyId === given.propertyId);
    if (typeOf(given) !== 'double' || given.precision !== undefined || showing.length === 0) return given;
    return { ...given, precision: Math.max(...showing.map(({ precision }) => precision)) };
  }

  function matches(object: DataObject): boolean {
    const texts = slots.flatMap((slot) =>
      keyOf(object, slot) === null ? [] : fold(textOf(keyOf(object, slot), slot)),
    );
    return fold(search)
      .split(' ')
      .every((keyword) => keyword === '' || texts.some((text) => text.includes(keyword)));
  }

  function order(a: Value, b: Value, { sort }: Pick<Slot, 'sort'>): number {
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    return sort === 'asc' ? compare(a, b) : compare(b, a);
  }

  const [groupSlot, ...shownSlots] = slots;
  const aggregatesOf = (rows: DataObject[]) =>
    shownSlots.map((slot) =>
      aggregateOf(
        rows.map((row) => valueOf(row, slot)),
        slot,
      ),
    );
  const rows = objects
    .filter((object) => slots.every((slot) => slot.filters.every((filter) => passes(object, filter, slot))))
    .filter((object) =>
      (view.filters ?? []).every((filter) => passes(object, filter, asShown(filter, shownSlots))),
    )
    .filter(matches);
  const goesByTime = rowOrder && (rowOrder.propertyId === null || typeOf(rowOrder) === 'date');
  const sortedBy = [...(rowOrder ? [rowOrder] : []), ...(goesByTime ? [] : shownSlots)];
  if (goesByTime && rowOrder.sort === 'desc') rows.reverse();
  rows.sort((a, b) => sortedBy.map((slot) => order(keyOf(a, slot), keyOf(b, slot), slot)).find(Boolean) ?? 0);

  const groups = [...new Set(rows.map((row) => keyOf(row, groupSlot)))]
    .sort()
    .sort((a, b) => order(a, b, groupSlot))
    .map((key) => {
      const members = rows.filter((row) => keyOf(row, groupSlot) === key);
      return {
        value: key === null ? null : textOf(key, groupSlot),
        ids: members.map(({ id }) => id),
        aggregates: aggregatesOf(members),
      };
    });
  if (groupOrder && (groupOrder.slot === null || slots[groupOrder.slot].aggregation)) {
    const sizeOf = ({ ids, aggregates }) => (groupOrder.slot ? aggregates[groupOrder.slot - 1] : ids.length);
    groups.sort(
      (a, b) =>
        Number(a.value === null) - Number(b.value === null) || order(sizeOf(a), sizeOf(b), groupOrder),
    );
  }

  const highlightsOf = (row: DataObject) =>
    slots.map(
      (slot) =>
        slot.highlights?.find((one) => passes(row, one, asShown({ propertyId: slot.propertyId }, [slot])))
          ?.color,
    );
  return {
    total: aggregatesOf(rows),
    groups,
    highlights: Object.fromEntries(rows.map((row) => [row.id, highlightsOf(row)])),
  };
}
