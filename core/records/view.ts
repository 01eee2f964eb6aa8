import { z } from 'zod';
import { classIdSchema, propertyIdSchema } from '../ids';
import { LIMITS } from '../limits';
import { textUpTo } from '../text';
import {
  AGGREGATION_NAMES,
  BASIC_OPERATORS,
  DEFAULT_PRECISION,
  isComparable,
  OPERATOR_NAMES,
  rulesOf,
} from '../values/kinds';
import { NAMED_PERIODS } from '../values/periods';
import { colorSchema, isLive, settingBaseSchema } from './base';
import type { Property } from './property';

export const VIEW_INDEXES = [0, 1, 2] as const;

export const MAX_PRECISION = 6;

const LAYOUT_NAMES = ['rows', 'table', 'gallery'] as const;

/** In points. */
export const COLUMN_WIDTHS = { least: 44, most: 800 } as const;

const operandSchema = textUpTo(LIMITS.stringLength);
const directionSchema = z.enum(['asc', 'desc']);
const precisionSchema = z.int().min(0).max(MAX_PRECISION);
const periodSchema = z.enum(NAMED_PERIODS).nullish();

const filterSchema = z.object({
  op: z.enum(OPERATOR_NAMES),
  operand: operandSchema,
  /** For `anyOf` and `noneOf`. An empty one stands for a blank. */
  operands: z.array(operandSchema).max(LIMITS.valuesPerFilter).optional(),
});

/** Release 1.0.0 reads slots unchecked, and fails on any other operator. */
const slotFilterSchema = z.object({
  op: z.enum(
    BASIC_OPERATORS,
    `Must be one of ${BASIC_OPERATORS.join(', ')}. Others go in the view's own filters.`,
  ),
  operand: operandSchema,
});

/** A filter outside the slots. One that was moved out of a slot keeps that slot's precision, and so its result. */
const propertyFilterSchema = filterSchema.extend({
  propertyId: propertyIdSchema,
  precision: precisionSchema.optional(),
  period: periodSchema,
});

/** Colours the values that meet its condition. */
const highlightSchema = filterSchema.extend({ color: colorSchema });

const aggregationSchema = z.enum(AGGREGATION_NAMES);

export const slotSchema = z.object({
  propertyId: propertyIdSchema.nullable(),
  filters: z.array(slotFilterSchema).max(LIMITS.filtersPerSlot),
  sort: directionSchema,
  color: colorSchema,
  precision: precisionSchema,
  period: periodSchema,
  aggregation: aggregationSchema.nullable(),
  /** The first that applies wins. */
  highlights: z.array(highlightSchema).max(LIMITS.highlightsPerSlot).nullish(),
});

const tableColumnSchema = z.object({
  propertyId: propertyIdSchema,
  width: z.int().min(COLUMN_WIDTHS.least).max(COLUMN_WIDTHS.most).optional(),
  isHidden: z.boolean().optional(),
  /** Null for none. Without it, the property's slot or format decides. */
  total: aggregationSchema.nullish(),
});

export const rulerSchema = z.object({
  axis: z.enum(['x', 'y']),
  value: z.number(),
  /** What the value was set as. The ruler is not drawn while its axis holds the other kind. */
  scale: z.enum(['number', 'date']).optional(),
  label: textUpTo(LIMITS.rulerLabelLength),
});

export const viewSchema = settingBaseSchema.extend({
  classId: classIdSchema,
  index: z.int().min(0).max(2),
  name: textUpTo(LIMITS.viewNameLength),
  slots: z.tuple([slotSchema, slotSchema, slotSchema, slotSchema, slotSchema]),
  displayMode: z.enum(['list', 'chart']),
  chartKind: z.enum(['line', 'bar', 'point', 'area', 'sector', 'groupBar']),
  sectorMode: z.enum(['count', 'aggregate']),
  sectorSlot: z.int().min(1).max(4).nullable(),
  /** Plots slots 3 and 4 on the Y axis beside slot 2. */
  plotsExtraSlots: z.boolean(),
  rulers: z.array(rulerSchema).max(LIMITS.rulersPerView),
  /** How the list is drawn. Without one, as rows. */
  layout: z.enum(LAYOUT_NAMES).nullish(),
  filters: z.array(propertyFilterSchema).max(LIMITS.filtersPerView).nullish(),
  /** Goes before the slots' own order. Without a property, and among equal dates, rows go by when they were added. */
  rowOrder: z.object({ propertyId: propertyIdSchema.nullable(), sort: directionSchema }).nullish(),
  /** By a slot's aggregate, or without a slot by the number of objects. */
  groupOrder: z.object({ slot: z.int().min(1).max(4).nullable(), sort: directionSchema }).nullish(),
  /** The Table layout's columns that the user has resized, hidden or given another total. */
  tableColumns: z.array(tableColumnSchema).max(LIMITS.propertiesPerClass).nullish(),
});

export type Filter = z.infer<typeof filterSchema>;
export type PropertyFilter = z.infer<typeof propertyFilterSchema>;
export type Highlight = z.infer<typeof highlightSchema>;
export type TableColumn = z.infer<typeof tableColumnSchema>;
export type Direction = z.infer<typeof directionSchema>;
export type Layout = (typeof LAYOUT_NAMES)[number];
export type Slot = z.infer<typeof slotSchema>;
export type Ruler = z.infer<typeof rulerSchema>;
export type ViewSetting = z.infer<typeof viewSchema>;

export function fitsSlot(filter: Filter): filter is Slot['filters'][number] {
  return BASIC_OPERATORS.some((op) => op === filter.op);
}

function emptySlot(color: string): Slot {
  return {
    propertyId: null,
    filters: [],
    sort: 'asc',
    color,
    precision: DEFAULT_PRECISION,
    aggregation: null,
  };
}

export const VIEW_DEFAULTS = {
  name: '',
  slots: ['#2563EB', '#0F172A', '#047857', '#475569', '#5B6B82'].map(emptySlot) as ViewSetting['slots'],
  displayMode: 'list',
  chartKind: 'line',
  sectorMode: 'count',
  sectorSlot: null,
  plotsExtraSlots: false,
  rulers: [],
} satisfies Partial<ViewSetting>;

export function viewIdOf(classId: string, index: number): string {
  return `${classId}-v${index}`;
}

/** Like `filter`, but gives the same list if nothing is left out, so that what is cached by it stays valid. */
function keeping<T>(list: T[], isKept: (item: T) => boolean): T[] {
  return list.every(isKept) ? list : list.filter(isKept);
}

/** Like `{ ...settings, ...parts }`, but gives the same object if no part differs. */
function withParts<T extends object>(settings: T, parts: Partial<T>): T {
  const changed = Object.entries(parts).filter(([name, part]) => part !== settings[name as keyof T]);
  return changed.length > 0 ? { ...settings, ...Object.fromEntries(changed) } : settings;
}

function canAsk(property: Property | undefined, { op }: Filter): boolean {
  return property !== undefined && (isComparable(property) || rulesOf(property).operators.includes(op));
}

function readSlot(slot: Slot, index: number, property: Property | undefined): Slot {
  if (slot.propertyId === null) return slot;
  if (!property || (index === 0 && !isComparable(property))) return emptySlot(slot.color);
  return withParts(slot, {
    aggregation: rulesOf(property).aggregations.find((offered) => offered === slot.aggregation) ?? null,
    filters: keeping(slot.filters, (filter) => canAsk(property, filter)),
  });
}

/**
 * A stored view as it applies to today's properties: what it says of a deleted property is cleared, and whatever
 * a type no longer offers is reset. Nothing is rewritten, so undoing the change brings both back.
 */
export function readView(view: ViewSetting, properties: readonly Property[]): ViewSetting {
  const live = new Map<string | null, Property>(properties.filter(isLive).map((one) => [one.id, one]));
  const slots = view.slots.map((slot, index) => readSlot(slot, index, live.get(slot.propertyId)));
  const orderedBy = view.rowOrder?.propertyId;
  return withParts(view, {
    slots: slots.every((slot, i) => slot === view.slots[i]) ? view.slots : (slots as ViewSetting['slots']),
    filters: view.filters && keeping(view.filters, (filter) => canAsk(live.get(filter.propertyId), filter)),
    rowOrder: orderedBy && !live.has(orderedBy) ? null : view.rowOrder,
    tableColumns: view.tableColumns && keeping(view.tableColumns, ({ propertyId }) => live.has(propertyId)),
  });
}
