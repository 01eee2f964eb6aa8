import type { DataObject, Property, Slot, Value } from '@rowlark/core';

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
  slots: Slot[];
  search: string;
  timeZone: string;
}

export interface PlainResult {
  groups: { value: string | null; ids: string[]; aggregates: readonly (number | null)[] }[];
  total: readonly (number | null)[];
}

export function plainView({ properties, objects, slots, search, timeZone }: PlainQuery): PlainResult {
  const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const collator = new Intl.Collator('en-US', { numeric: true });
  const typeOf = (slot: Slot) => properties.find(({ id }) => id === slot.propertyId)?.type;
  const valueOf = (object: DataObject, slot: Slot) => object.values[slot.propertyId ?? ''] ?? null;

  function atPrecision(value: Value, slot: Slot): Value {
    if (typeof value === 'number') return roundFraction(billionths(value), UNIT, slot.precision);
    if (value === null || typeOf(slot) !== 'date') return value;
    const local = value.length === 10 ? `${value}T00:00` : clock.format(new Date(value)).replace(' ', 'T');
    return (
      [local.slice(0, 4), local.slice(0, 7), local.slice(0, 10), `${local.slice(0, 13)}:00`][
        slot.precision
      ] ?? local
    );
  }
  const keyOf = (object: DataObject, slot: Slot) => atPrecision(valueOf(object, slot), slot);
  const textOf = (key: Value, slot: Slot) =>
    typeOf(slot) === 'double' ? Number(key).toFixed(slot.precision) : String(key);
  const compare = (a: Value, b: Value) =>
    typeof a === 'number' ? a - Number(b) : collator.compare(String(a), String(b));

  function passes(object: DataObject, slot: Slot): boolean {
    const key = keyOf(object, slot);
    return slot.filters.every(({ op, operand }) => {
      if (operand.trim() === '') return true;
      if (key === null) return op === 'neq';
      if (op === 'contains') return textOf(key, slot).toLowerCase().includes(operand.toLowerCase());
      if (op === 'containedIn') return operand.toLowerCase().includes(textOf(key, slot).toLowerCase());
      const other = atPrecision(typeof key === 'number' ? Number(operand) : operand.trim(), slot);
      return {
        gt: compare(key, other) > 0,
        lt: compare(key, other) < 0,
        eq: key === other,
        neq: key !== other,
      }[op];
    });
  }

  function matches(object: DataObject): boolean {
    const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
    const texts = slots.flatMap((slot) =>
      keyOf(object, slot) === null ? [] : fold(textOf(keyOf(object, slot), slot)),
    );
    return fold(search)
      .split(' ')
      .every((keyword) => keyword === '' || texts.some((text) => text.includes(keyword)));
  }

  function order(a: Value, b: Value, slot: Slot): number {
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    return slot.sort === 'asc' ? compare(a, b) : compare(b, a);
  }

  const [groupSlot, ...shownSlots] = slots as [Slot, ...Slot[]];
  const aggregatesOf = (rows: DataObject[]) =>
    shownSlots.map((slot) =>
      aggregateOf(
        rows.map((row) => valueOf(row, slot)),
        slot,
      ),
    );
  const rows = objects
    .filter((object) => slots.every((slot) => passes(object, slot)) && matches(object))
    .sort((a, b) => shownSlots.map((slot) => order(keyOf(a, slot), keyOf(b, slot), slot)).find(Boolean) ?? 0);
  const groupKeys = [...new Set(rows.map((row) => keyOf(row, groupSlot)))]
    .sort()
    .sort((a, b) => order(a, b, groupSlot));
  return {
    total: aggregatesOf(rows),
    groups: groupKeys.map((key) => {
      const members = rows.filter((row) => keyOf(row, groupSlot) === key);
      return {
        value: key === null ? null : textOf(key, groupSlot),
        ids: members.map(({ id }) => id),
        aggregates: aggregatesOf(members),
      };
    }),
  };
}
