import {
  holdsDates,
  holdsNumbers,
  NEUTRAL_NOTATION,
  parseValue,
  rulesOf,
  type Filter,
  type Key,
  type Ruler,
  type Value,
  type ValueType,
  type ViewSetting,
} from '@rowlark/core';
import { mapSlots, OPERATORS, type Slots } from '../views';

/** A property's change to another kind of value. */
export interface Recoding {
  from: ValueType;
  to: ValueType;
  counterpartOf(value: Key): Value;
}

const AXIS_SLOTS = { x: 1, y: 2 } as const;

/** None where the condition would come to ask something else. */
function recodeFilter(filter: Filter, { from, to, counterpartOf }: Recoding): Filter[] {
  const { op, operand } = filter;
  const { family, operators, write } = rulesOf(to);
  if (!operators.includes(op) || holdsDates(from) || holdsDates(to)) return [];
  if (OPERATORS[op].takes === 'text')
    return family === 'text' && rulesOf(from).family === 'text' ? [filter] : [];
  const keepsOrder = holdsNumbers(from) && holdsNumbers(to);
  if ((op === 'gt' || op === 'lt') && !keepsOrder) return [];
  const before = parseValue(from, operand, NEUTRAL_NOTATION) ?? null;
  const after = before === null ? null : counterpartOf(before);
  return after === null ? [] : [{ op, operand: write(after, NEUTRAL_NOTATION) }];
}

function recodeRuler(ruler: Ruler, { from, to, counterpartOf }: Recoding): Ruler[] {
  if (ruler.scale === 'date' || !holdsNumbers(from) || !holdsNumbers(to)) return [ruler];
  const value = counterpartOf(ruler.value);
  return typeof value === 'number' ? [{ ...ruler, value }] : [];
}

/**
 * Carries a view's conditions and rulers over to those of the `adapted` slots that have started afresh, so that
 * "Minutes > 30" stays half an hour once the minutes are a duration. `recodings` go by property id.
 */
export function recodeView(
  view: Pick<ViewSetting, 'slots' | 'rulers'>,
  adapted: Slots,
  recodings: ReadonlyMap<string | null, Recoding>,
): Pick<ViewSetting, 'slots' | 'rulers'> {
  const ofSlots = view.slots.map((slot, index) => {
    const recoding = slot === adapted[index] ? undefined : recodings.get(slot.propertyId);
    return (
      recoding && { recoding, filters: slot.filters.flatMap((filter) => recodeFilter(filter, recoding)) }
    );
  });
  return {
    slots: mapSlots(adapted, (slot, index) => ({
      ...slot,
      filters: ofSlots[index]?.filters ?? slot.filters,
    })),
    rulers: view.rulers.flatMap((ruler) => {
      const recoding = ofSlots[AXIS_SLOTS[ruler.axis]]?.recoding;
      return recoding ? recodeRuler(ruler, recoding) : ruler;
    }),
  };
}
