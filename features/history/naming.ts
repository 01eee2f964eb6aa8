import {
  allValuesOf,
  firstTypeOf,
  hasContent,
  isMediaKind,
  linkedClassIdOf,
  readValue,
  type MediaKind,
  type Property,
  type ValueType,
  type WrittenValues,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import { describeObject } from '../../services/i18n/describeRecords';
import { aroundDifference, cutTo } from '../../services/history/differences';
import type { Revision } from '../../services/history/revisions';
import type { AccountSnapshot } from '../../services/store/snapshot';
import { writtenAt } from '../../services/store/writtenValues';
import { viewLabel, type Formatter } from '../../services/views';

/** What it takes to put History into words. Things go by the names that they have today. */
export interface Wording {
  snapshot: Pick<AccountSnapshot, 'classes' | 'deletedClasses' | 'records'>;
  formatter: Formatter;
  t: TFunction;
}

export interface ShownValue {
  text: string;
  media?: { kind: MediaKind; mediaKey: string };
}

const SHOWN_CHARACTERS = 2_000;
const SHOWN_CONTEXT = 40;

function liveProperties(classId: string, { snapshot }: Wording): readonly Property[] {
  return [...snapshot.classes, ...snapshot.deletedClasses].find(({ id }) => id === classId)?.properties ?? [];
}

/** Those that the values belong to, in their order and with deleted ones last. */
export function propertiesOf(
  classId: string,
  { values = {} }: Partial<WrittenValues>,
  wording: Wording,
): Property[] {
  const deleted = wording.snapshot.records.properties
    .ofClass(classId)
    .filter(({ presence }) => presence === 'deleted');
  return [...liveProperties(classId, wording), ...deleted].filter(({ id }) => id in values);
}

/** Also a deleted one. */
export function propertyOf(id: string | null, wording: Wording): Property | undefined {
  const stored = wording.snapshot.records.properties.get(id ?? '');
  if (!hasContent(stored)) return undefined;
  return liveProperties(stored.classId, wording).find((property) => property.id === id) ?? stored;
}

/** The title behind an id that the property holds, or held while it was a link. */
export function linkedTitle(property: Property, id: string, wording: Wording): string | undefined {
  const earlier = property.retypes.map(({ from, fromFormat }) => ({ type: from, format: fromFormat }));
  const target = [property, ...earlier].some(linkedClassIdOf) && wording.snapshot.records.objects.get(id);
  if (!target) return undefined;
  return hasContent(target) ? objectTitle(target.classId, id, {}, wording) : wording.formatter.words.deleted;
}

function writtenTypeOf({ writtenAs }: WrittenValues, property: Property): ValueType {
  const written = writtenAs[property.id];
  if (!written) return firstTypeOf(property);
  return { type: written.type, format: property.retypes.find(({ id }) => id === written.retypeId)?.toFormat };
}

function showInFull(source: Partial<WrittenValues>, property: Property, wording: Wording): ShownValue {
  const { formatter, t } = wording;
  const written = writtenAt(source, [property.id]);
  const read = readValue(written, property);
  // A later change of type may have left no way to read it but as it was written.
  const shownAs = read === null ? writtenTypeOf(written, property) : property;
  const value = read ?? written.values[property.id] ?? null;
  if (value === null) return { text: t('history.blank') };
  if (isMediaKind(shownAs.type))
    return {
      text: t(`common.types.${shownAs.type}`),
      media: { kind: shownAs.type, mediaKey: String(value) },
    };
  return { text: linkedTitle(property, String(value), wording) ?? formatter.value(shownAs, value) };
}

/** Of a long text that stands `beside` another version, it shows the part in which they differ. */
export function showValue(
  source: Partial<WrittenValues>,
  property: Property,
  wording: Wording,
  beside?: Partial<WrittenValues>,
): ShownValue {
  const shown = showInFull(source, property, wording);
  const otherText = beside ? showInFull(beside, property, wording).text : '';
  const [excerpt] = aroundDifference(shown.text, otherText, SHOWN_CONTEXT);
  return { ...shown, text: cutTo(SHOWN_CHARACTERS, excerpt) };
}

/** `otherwise` names an object that is no longer there. */
export function objectTitle(
  classId: string,
  id: string,
  otherwise: Partial<WrittenValues>,
  wording: Wording,
): string {
  const { snapshot, formatter, t } = wording;
  const stored = snapshot.records.objects.get(id);
  const { values = {}, writtenAs = {} } = hasContent(stored) ? stored : otherwise;
  const properties = liveProperties(classId, wording);
  const read = properties.map((property) => [property.id, readValue({ values, writtenAs }, property)]);
  const shown = allValuesOf({ id, values: Object.fromEntries(read) }, properties);
  return describeObject(properties, shown, formatter, t).title;
}

export function nameOf({ kind, id, classId, before, after }: Revision, wording: Wording): string {
  const { records } = wording.snapshot;
  if (kind === 'objects') return objectTitle(classId, id, before ?? after, wording);
  if (kind === 'views') return viewLabel(records.views.get(id) ?? { name: '', index: 0 }, wording.t);
  return records[kind === 'classes' ? kind : 'properties'].get(id)?.name ?? after.name ?? '';
}

/** What was deleted for good is not shown again. */
export function isErased({ kind, id, after }: Revision, { snapshot }: Wording): boolean {
  return after.presence !== 'erased' && snapshot.records[kind].get(id)?.presence === 'erased';
}
