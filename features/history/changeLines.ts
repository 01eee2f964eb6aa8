import { createCatalog, isDeepEqual, showFormula, type Filter, type Slot } from '@rowlark/core';
import { editedFields, isComposite, verbOf, type Revision } from '../../services/history/revisions';
import { isBlankAt } from '../../services/store/writtenValues';
import { ACCENTS } from '../../theme';
import { propertiesOf, showValue, type ShownValue, type Wording } from './naming';

/** One value or setting. That of a record which came or went as a whole has no `before`. */
export interface ChangeLine {
  label: string;
  before?: ShownValue;
  after: ShownValue;
}

/** Where the locale names a setting's choices. */
const CHOICE_TEXTS: Record<string, string> = {
  type: 'common.types',
  kind: 'common.types',
  aggregation: 'viewSettings.aggregation',
  sort: 'viewSettings.sort',
  chartKind: 'chart.kinds',
};

/** They mean nothing to a reader, or only follow from another. */
const UNSHOWN_FIELDS: readonly string[] = ['retypes', 'order'];

/** Any setting reads as its parts in turn, so a new one needs no more than a name in the locale. */
function settingText(field: string, value: unknown, wording: Wording): string {
  const { snapshot, t } = wording;
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return t(value ? 'history.on' : 'history.off');
  if (field === 'filters')
    return (value as Filter[])
      .map(({ op, operand }) => `${t(`viewSettings.filters.operators.${op}`)} ${operand}`)
      .join(', ');
  if (isComposite(value)) {
    const parts = Object.entries(value).map(([key, part]) => settingText(key, part, wording));
    return parts.filter(Boolean).join(Array.isArray(value) ? ', ' : ' ');
  }
  const text = String(value);
  if (field === 'propertyId') return snapshot.records.properties.get(text)?.name ?? '';
  if (field === 'classId') return snapshot.records.classes.get(text)?.name ?? '';
  if (field === 'formula')
    return showFormula(text, createCatalog([...snapshot.classes, ...snapshot.deletedClasses]));
  if (field === 'color') {
    const [name] = Object.entries(ACCENTS).find(([, { light }]) => light === text.toUpperCase()) ?? [];
    return t(`common.colors.${name}`, { defaultValue: text });
  }
  return field in CHOICE_TEXTS ? t(`${CHOICE_TEXTS[field]}.${text}`, { defaultValue: text }) : text;
}

function settingLines(
  fields: readonly string[],
  before: object | undefined,
  after: object,
  wording: Wording,
): ChangeLine[] {
  const { t } = wording;
  return fields.flatMap((field) => {
    const [was, is] = [before, after].map(
      (side) => (side as Record<string, unknown> | undefined)?.[field] ?? null,
    );
    if (UNSHOWN_FIELDS.includes(field) || isDeepEqual(was, is)) return [];
    const show = (value: unknown): ShownValue => ({
      text: settingText(field, value, wording) || t('history.none'),
    });
    return {
      label: t(`history.fields.${field}`, { defaultValue: field }),
      before: before && show(was),
      after: show(is),
    };
  });
}

function slotLines(before: Slot | undefined, after: Slot, index: number, wording: Wording): ChangeLine[] {
  const { t } = wording;
  const property =
    before?.propertyId === after.propertyId && settingText('propertyId', after.propertyId, wording);
  const slot = property || t('viewSettings.slots', { returnObjects: true })[index];
  return settingLines(Object.keys(after), before, after, wording).map((line) => ({
    ...line,
    label: t('history.ofSlot', { setting: line.label, slot }),
  }));
}

function valueLines({ classId, before, after }: Revision, wording: Wording): ChangeLine[] {
  const [old, shown] = before && after.presence === 'erased' ? [undefined, before] : [before, after];
  return propertiesOf(classId, shown, wording)
    .filter(({ id }) => old || !isBlankAt(shown, id))
    .map((property) => ({
      label: property.name,
      before: old && showValue(old, property, wording),
      after: showValue(shown, property, wording),
    }));
}

export function linesOf(revision: Revision, wording: Wording): ChangeLine[] {
  const { kind, before, after } = revision;
  if (kind === 'objects') return valueLines(revision, wording);
  // A new record's name is its heading.
  const fields = editedFields(revision).filter(
    (field) => field !== 'slots' && (field !== 'name' || verbOf(revision) !== 'added'),
  );
  return [
    ...(after.slots ?? []).flatMap((slot, index) => slotLines(before?.slots?.[index], slot, index, wording)),
    ...settingLines(fields, before, after, wording),
  ];
}
