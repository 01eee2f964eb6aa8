import {
  allValuesOf,
  hasContent,
  isMediaKind,
  readValue,
  type MediaKind,
  type Property,
  type WrittenValues,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import { describeObject } from '../../services/describeRecords';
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

export function showValue(
  source: Partial<WrittenValues>,
  property: Property,
  { formatter, t }: Wording,
): ShownValue {
  const written = writtenAt(source, [property.id]);
  const value = readValue(written, property);
  // A later change of type may have left no way to read it.
  if (value === null) return { text: String(written.values[property.id] ?? t('history.blank')) };
  if (isMediaKind(property.type))
    return {
      text: t(`common.types.${property.type}`),
      media: { kind: property.type, mediaKey: String(value) },
    };
  const text = formatter.value(property, value);
  return { text: text.length > SHOWN_CHARACTERS ? `${text.slice(0, SHOWN_CHARACTERS)}…` : text };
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
