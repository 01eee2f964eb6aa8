import { isDeepEqual, optionsOf, type Option, type Property, type Slot } from '@rowlark/core';
import { editedFields, verbOf, type Fields, type Revision } from '../../services/history/revisions';
import { isBlankAt } from '../../services/store/writtenValues';
import { propertiesOf, propertyOf, showValue, type ShownValue, type Wording } from './naming';
import { settingText, type Owner } from './settingTexts';

/** One value or setting. That of a record which came or went as a whole has no `before`. */
export interface ChangeLine {
  label: string;
  before?: ShownValue;
  after: ShownValue;
}

/** A record or a slot, before or after a change. */
interface Side extends Owner {
  settings: object;
}

/** `retypes` and `order` mean nothing to a reader. A format shows in the type's line, and a period in the precision's. */
const UNSHOWN_FIELDS: readonly string[] = ['format', 'retypes', 'order', 'period'];

function settingLines(
  fields: readonly string[],
  before: Side | undefined,
  after: Side,
  wording: Wording,
): ChangeLine[] {
  const { t } = wording;
  const order = Object.keys(t('history.fields', { returnObjects: true }));
  return fields
    .filter((field) => !UNSHOWN_FIELDS.includes(field))
    .sort((a, b) => order.indexOf(a) - order.indexOf(b))
    .flatMap((field) => {
      const sides = [before, after];
      const values = sides.map((side) => (side?.settings as Record<string, unknown> | undefined)?.[field]);
      // A switch that was never set is off.
      const unset = values.some((value) => typeof value === 'boolean') ? false : null;
      const [was, is] = sides.map((side, at) => settingText(field, values[at] ?? unset, side ?? {}, wording));
      if (was === is) return [];
      return {
        label: t(`history.fields.${field}`, { defaultValue: field }),
        before: before && { text: was || t('history.none') },
        after: { text: is || t('history.none') },
      };
    });
}

function withDetail(lines: ChangeLine[], detail: string | undefined, { t }: Wording): ChangeLine[] {
  return lines.map((line) => ({ ...line, label: t('history.detailed', { text: line.label, detail }) }));
}

function slotLines(before: Slot | undefined, after: Slot, index: number, wording: Wording): ChangeLine[] {
  if (isDeepEqual(before, after)) return [];
  const sideOf = (slot: Slot): Side => ({
    settings: slot,
    slot,
    property: propertyOf(slot.propertyId, wording),
  });
  const property = before?.propertyId === after.propertyId ? sideOf(after).property : undefined;
  const name = property?.name ?? wording.t('viewSettings.slots', { returnObjects: true })[index];
  return withDetail(
    settingLines(Object.keys({ ...before, ...after }), before && sideOf(before), sideOf(after), wording),
    name,
    wording,
  );
}

/** The list of labels, and then each new colour. */
function optionLines(
  before: readonly Option[] | undefined,
  after: readonly Option[],
  wording: Wording,
): ChangeLine[] {
  const listOf = (options: readonly Option[]): Side => ({
    settings: { options: options.map(({ label }) => label).join(', ') },
  });
  const colorLines = after.flatMap((option) => {
    const earlier = before?.find(({ label, color }) => label === option.label && color !== option.color);
    const lines = earlier
      ? settingLines(['color'], { settings: earlier }, { settings: option }, wording)
      : [];
    return withDetail(lines, option.label, wording);
  });
  return [...settingLines(['options'], before && listOf(before), listOf(after), wording), ...colorLines];
}

function valueLines({ classId, before, after }: Revision, wording: Wording): ChangeLine[] {
  // An erased object has no values left, so the ones that it had are shown.
  const isErased = before !== undefined && after.presence === 'erased';
  const old = isErased ? undefined : before;
  const shown = isErased ? before : after;
  return propertiesOf(classId, shown, wording)
    .filter(({ id }) => old || !isBlankAt(shown, id))
    .map((property) => ({
      label: property.name,
      before: old && showValue(old, property, wording, shown),
      after: showValue(shown, property, wording, old),
    }));
}

export function linesOf(revision: Revision, wording: Wording): ChangeLine[] {
  const { kind, id, before, after } = revision;
  if (kind === 'objects') return valueLines(revision, wording);
  // A new record's name is its heading.
  const fields = editedFields(revision).filter(
    (field) => field !== 'slots' && (field !== 'name' || verbOf(revision) !== 'added'),
  );
  const current = kind === 'properties' ? propertyOf(id, wording) : undefined;
  const sideOf = (settings: Fields): Side => ({
    settings,
    property: current && ({ ...current, ...settings } as Property),
  });
  const [was, is] = [before && sideOf(before), sideOf(after)];
  const optionsAt = ({ property }: Side): readonly Option[] | undefined => property && optionsOf(property);
  const options = fields.includes('format') && optionsAt(is);
  return [
    ...(after.slots ?? []).flatMap((slot, index) => slotLines(before?.slots?.[index], slot, index, wording)),
    ...settingLines(fields, was, is, wording),
    ...(options ? optionLines(was && (optionsAt(was) ?? []), options, wording) : []),
  ];
}
