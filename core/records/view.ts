import { z } from 'zod';
import { classIdSchema, propertyIdSchema } from '../ids';
import { LIMITS } from '../limits';
import { textUpTo } from '../text';
import { AGGREGATION_NAMES, DEFAULT_PRECISION, isComparable, OPERATOR_NAMES, rulesOf } from '../values/kinds';
import { colorSchema, isLive, settingBaseSchema } from './base';
import type { Property } from './property';

export const VIEW_INDEXES = [0, 1, 2] as const;

export const MAX_PRECISION = 6;

export const filterSchema = z.object({
  op: z.enum(OPERATOR_NAMES),
  operand: textUpTo(LIMITS.stringLength),
});

export const aggregationSchema = z.enum(AGGREGATION_NAMES);

export const slotSchema = z.object({
  propertyId: propertyIdSchema.nullable(),
  filters: z.array(filterSchema).max(LIMITS.filtersPerSlot),
  sort: z.enum(['asc', 'desc']),
  color: colorSchema,
  precision: z.int().min(0).max(MAX_PRECISION),
  aggregation: aggregationSchema.nullable(),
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
});

export type Filter = z.infer<typeof filterSchema>;
export type Slot = z.infer<typeof slotSchema>;
export type Ruler = z.infer<typeof rulerSchema>;
export type ViewSetting = z.infer<typeof viewSchema>;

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

function readSlot(slot: Slot, index: number, properties: readonly Property[]): Slot {
  if (slot.propertyId === null) return slot;
  const property = properties.find(({ id }) => id === slot.propertyId);
  if (!isLive(property) || (index === 0 && !isComparable(property))) return emptySlot(slot.color);
  const aggregation = rulesOf(property).aggregations.find((offered) => offered === slot.aggregation) ?? null;
  const filters = isComparable(property) ? slot.filters : [];
  const isIntact = aggregation === slot.aggregation && filters.length === slot.filters.length;
  return isIntact ? slot : { ...slot, aggregation, filters };
}

/**
 * A stored view as it applies to today's properties: the slot of a deleted property is cleared, and whatever
 * its type no longer offers is reset. Nothing is rewritten, so undoing the change brings both back.
 */
export function readView(view: ViewSetting, properties: readonly Property[]): ViewSetting {
  const slots = view.slots.map((slot, index) => readSlot(slot, index, properties));
  return slots.every((slot, i) => slot === view.slots[i])
    ? view
    : { ...view, slots: slots as ViewSetting['slots'] };
}
