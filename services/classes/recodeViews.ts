import {
  holdsDates,
  holdsNumbers,
  NEUTRAL_NOTATION,
  parseValue,
  rulesOf,
  sumOf,
  type Edit,
  type Filter,
  type Key,
  type Ruler,
  type Value,
  type ValueType,
  type ViewSetting,
} from '@rowlark/core';
import {
  filtersIn,
  holdsAlike,
  mapConditions,
  mapOperands,
  mapSlots,
  OPERATORS,
  type Filtered,
} from '../views';
import { changedFields } from './design';

/** A property's change to another kind of value. */
export interface Recoding {
  from: ValueType;
  to: ValueType;
  /** Null where there is none, or it is not known. */
  counterpartOf(value: Key): Value;
}

type Recodings = ReadonlyMap<string | null, Recoding>;

const AXIS_SLOTS = { x: 1, y: 2 } as const;

function operandsOf({ operand, operands = [] }: Filter): string[] {
  return [operand, ...operands].filter((text) => text !== '');
}

/** Whether a filter still asks the same after a change to or from tags, which are matched one by one and not whole. */
function matchesAlike(filter: Filter, { from, to }: Recoding): boolean {
  const [splitBefore, splitAfter] = [rulesOf(from).partsOf, rulesOf(to).partsOf];
  if (Boolean(splitBefore) === Boolean(splitAfter)) return true;
  if (!splitAfter || OPERATORS[filter.op].comparesOrder) return false;
  return (
    filter.op === 'containedIn' || operandsOf(filter).every((operand) => splitAfter(operand).length === 1)
  );
}

/** Null where the condition would come to ask something else. */
function recodeFilter(filter: Filter, recoding: Recoding): Omit<Filter, 'op'> | null {
  const { from, to, counterpartOf } = recoding;
  const { takes, comparesOrder } = OPERATORS[filter.op];
  const { family, operators, write } = rulesOf(to);
  if (takes === 'none') return operators.includes(filter.op) ? filter : null;
  if (!matchesAlike(filter, recoding)) return null;
  if (holdsAlike(from, to)) return filter;
  if (!operators.includes(filter.op) || holdsDates(from) || holdsDates(to)) return null;
  if (takes === 'text') return family === 'text' && rulesOf(from).family === 'text' ? filter : null;
  if (comparesOrder && !(holdsNumbers(from) && holdsNumbers(to))) return null;
  const recode = (operand: string): string => {
    const before = parseValue(from, operand, NEUTRAL_NOTATION) ?? null;
    const after = before === null ? null : counterpartOf(before);
    return after === null ? '' : write(after, NEUTRAL_NOTATION);
  };
  return operandsOf(filter).every(recode) ? mapOperands(filter, recode) : null;
}

function recodeRuler(ruler: Ruler, { from, to, counterpartOf }: Recoding): Ruler[] {
  if (holdsAlike(from, to) || ruler.scale === 'date' || !holdsNumbers(from) || !holdsNumbers(to))
    return [ruler];
  const value = counterpartOf(ruler.value);
  return typeof value === 'number' ? [{ ...ruler, value }] : [];
}

function recodeView(
  view: ViewSetting,
  adapted: ViewSetting['slots'],
  recodings: Recodings,
): Filtered & Pick<ViewSetting, 'rulers'> {
  const { slots, filters } = {
    ...view,
    ...mapConditions(view, (filter, propertyId) => {
      const recoding = recodings.get(propertyId);
      return recoding ? recodeFilter(filter, recoding) : filter;
    }),
  };
  return {
    slots: mapSlots(adapted, (slot, index) => {
      const recoded = slots[index];
      if (recoded?.propertyId !== slot.propertyId) return slot;
      return {
        ...slot,
        filters: recoded.filters,
        ...(recoded.highlights && { highlights: recoded.highlights }),
      };
    }),
    filters,
    rulers: view.rulers.flatMap((ruler) => {
      const recoding = recodings.get(slots[AXIS_SLOTS[ruler.axis]].propertyId);
      return recoding ? recodeRuler(ruler, recoding) : ruler;
    }),
  };
}

/**
 * The edits that give views their `adapted` slots, and carry conditions and rulers over to the new kinds of value, so
 * that "Minutes > 30" stays half an hour once the minutes are a duration. `recodings` go by property id. `rewritten`
 * holds views that were already changed in other ways.
 */
export function recodeViews(
  views: readonly ViewSetting[],
  adapted: readonly Pick<ViewSetting, 'id' | 'slots'>[],
  recodings: Recodings,
  rewritten = views,
): Edit<'views'>[] {
  return views.flatMap((stored, position) => {
    const { id, classId, index } = stored;
    const view = rewritten[position] ?? stored;
    const { slots } = adapted.find((edit) => edit.id === id) ?? view;
    const fields = changedFields(stored, recodeView(view, slots, recodings), ['slots', 'filters', 'rulers']);
    return Object.keys(fields).length > 0 ? { id, classId, index, ...fields } : [];
  });
}

/** How many filters on the recoded properties the `edits` remove, so that their views come to show more. */
export function countRemovedFilters(
  views: readonly ViewSetting[],
  edits: readonly Edit<'views'>[],
  recodings: Recodings,
): number {
  const countIn = (view: Filtered): number =>
    filtersIn(view).filter(({ propertyId }) => recodings.has(propertyId)).length;
  return sumOf(
    views,
    (view) => countIn(view) - countIn({ ...view, ...edits.find(({ id }) => id === view.id) }),
  );
}
