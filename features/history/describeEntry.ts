import { sumOf } from '@rowlark/core';
import type { IconName } from '../../components/ui';
import { aroundDifference, cutTo } from '../../services/history/differences';
import type { HistoryEntry } from '../../services/history/entries';
import { editedFields, verbOf, type Revision, type Verb } from '../../services/history/revisions';
import { shortened } from '../../services/views';
import { linesOf, type ChangeLine } from './changeLines';
import { nameOf, type Wording } from './naming';

interface EntryDescription {
  icon: IconName;
  title: string;
  notes: string[];
}

interface RevisionDescription {
  title: string;
  lines: ChangeLine[];
}

const SHOWN_LINES = 200;

/** In characters. A row has two short lines, and an old value must leave room for the new one. */
const IN_A_ROW = { context: 12, oldValue: 40 };

const VERB_ICONS: Record<Verb, IconName> = {
  added: 'add-circle-outline',
  edited: 'pencil-outline',
  deleted: 'trash-outline',
  restored: 'refresh-outline',
  erased: 'close-circle-outline',
};

function inBrief({ label, before, after }: ChangeLine, { t }: Wording): string {
  if (!before) return `${label} ${shortened(after.text)}`;
  if (before.media && after.media) return t('history.replaced', { label });
  const [was, is] = aroundDifference(before.text, after.text, IN_A_ROW.context);
  return t('history.change', {
    label,
    before: cutTo(IN_A_ROW.oldValue, shortened(was)),
    after: shortened(is),
  });
}

/** "180 added, 32 updated" */
function countsOf({ objectCounts }: HistoryEntry, { t }: Wording): string[] {
  const counts = Object.entries(objectCounts) as [Verb, number][];
  const text = counts
    .sort()
    .map(([verb, count]) => t(`history.counts.${verb}`, { count }))
    .join(', ');
  return text ? [text] : [];
}

function describeObjects(entry: HistoryEntry, wording: Wording): EntryDescription {
  const { lead, objectCounts, isUniform } = entry;
  const { t } = wording;
  const verb = verbOf(lead);
  const count = sumOf(Object.values(objectCounts), (each) => each);
  const lines = lead.before && verb !== 'erased' ? linesOf(lead, wording) : [];
  const icon = count > 1 && verb === 'edited' ? 'create-outline' : VERB_ICONS[verb];
  if (count !== objectCounts[verb])
    return { icon, title: t('history.changedObjects', { count }), notes: countsOf(entry, wording) };

  const name = count === 1 ? nameOf(lead, wording) : t('common.objectCount', { count });
  const title = t(`history.verbs.${verb}`, { name });
  if (count === 1) return { icon, title, notes: lines.map((line) => inBrief(line, wording)) };
  const [line] = lines;
  if (!line || lines.length > 1 || !isUniform) return { icon, title, notes: [] };
  const texts = { property: line.label, name, value: shortened(line.after.text) };
  return Object.values(lead.after.values ?? {}).includes(null)
    ? { icon, title: t('history.cleared', texts), notes: [] }
    : { icon, title: t('history.set', texts), notes: [t('history.setTo', texts)] };
}

function describeSettings(entry: HistoryEntry, wording: Wording): EntryDescription {
  const { lead, designCount, valueCount } = entry;
  const { t } = wording;
  const verb = verbOf(lead);
  const name = nameOf(lead, wording);
  const notes = verb === 'edited' ? linesOf(lead, wording).map((line) => inBrief(line, wording)) : [];
  if (lead.kind === 'views') return { icon: 'options-outline', title: t('history.view', { name }), notes };
  if (designCount === 0) return { icon: 'swap-vertical-outline', title: t('history.reordered'), notes };

  const isClass = lead.kind === 'classes';
  if (valueCount !== undefined) notes.push(t('history.values', { count: valueCount }));
  notes.push(...countsOf(entry, wording));
  if (designCount > 1 && !(isClass && verb === 'added'))
    notes.push(t('history.moreChanges', { count: designCount - 1 }));
  return {
    icon: !isClass && verb === 'deleted' ? 'remove-circle-outline' : VERB_ICONS[verb],
    title: t(`history.verbs.${verb}`, { name: t(isClass ? 'history.class' : 'history.property', { name }) }),
    notes,
  };
}

export function describeEntry(entry: HistoryEntry, wording: Wording): EntryDescription {
  const { importedFrom, lead } = entry;
  if (importedFrom === undefined)
    return (lead.kind === 'objects' ? describeObjects : describeSettings)(entry, wording);
  const title = wording.t('history.imported', { name: importedFrom || wording.t('history.pastedText') });
  return { icon: 'download-outline', title, notes: countsOf(entry, wording) };
}

/** As many of the revisions as can be drawn at once. One with nothing to tell has an empty title. */
export function describeRevisions(revisions: readonly Revision[], wording: Wording): RevisionDescription[] {
  const described: RevisionDescription[] = [];
  let room = SHOWN_LINES;
  for (const revision of revisions) {
    if (room <= 0) break;
    const [verb, name, lines] = [verbOf(revision), nameOf(revision, wording), linesOf(revision, wording)];
    const title = verb === 'edited' ? name : wording.t(`history.verbs.${verb}`, { name });
    described.push({ title: verb === 'edited' && editedFields(revision).length === 0 ? '' : title, lines });
    room -= lines.length;
  }
  return described;
}
