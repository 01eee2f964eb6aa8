import { groupBy, isMediaKind, sumOf, type Value } from '@rowlark/core';
import type { TFunction } from 'i18next';
import {
  asList,
  describeReason,
  type LeftOutLines,
  type ReadColumn,
  type SourceTable,
} from '../../services/importing';
import { writtenColumns, type Match } from '../../services/importing/recognition';
import { shortened, type Formatter } from '../../services/views';
import { ROW_GROUPS, verdictOn, type Ledger, type Review, type RowGroup } from './ledger';

const SKIPPED_GROUPS = ['pastCap', 'known', 'deleted', 'doubtful'] as const;

export function namesOf(columns: Iterable<ReadColumn>): { list: string; count: number } {
  return asList(Array.from(columns, ({ property }) => property.name));
}

/** What the counts add up to. */
export function describeTotal(
  { groups, leftOut }: Ledger,
  { format, layout }: SourceTable,
  t: TFunction,
): string {
  const count = sumOf(ROW_GROUPS, (group) => groups[group].length) + leftOut.length;
  const hasHeaderLine = format !== 'json' && layout.headerLine !== 0;
  return t(hasHeaderLine ? 'importLedger.total.lines' : 'importLedger.total.rows', { count });
}

function describeUpdates(review: Review, rows: readonly number[], t: TFunction): string {
  const filled = new Set<ReadColumn>();
  const replaced = new Set<ReadColumn>();
  for (const row of rows) {
    const match = review.matches.get(row) as Match;
    for (const column of writtenColumns(match, verdictOn(review, row)))
      (match.conflicts.includes(column) ? replaced : filled).add(column);
  }
  return [
    replaced.size > 0 && t('importLedger.notes.replaced', namesOf(replaced)),
    filled.size > 0 && t('importLedger.notes.wereBlank', namesOf(filled)),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeKeptValues({ matches }: Review, rows: readonly number[], t: TFunction): string | undefined {
  const edited = rows.filter((row) => matches.get(row)?.isEdited).length;
  const withBlanks = rows.filter((row) => matches.get(row)?.hasBlanks).length;
  const notes = [
    edited > 0 && t('importLedger.notes.editsStay', { count: edited }),
    withBlanks > 0 && t('importLedger.notes.blanksEraseNothing', { count: withBlanks }),
  ];
  return notes.filter(Boolean).join(' · ') || undefined;
}

/** The line under a group's count. */
export function describeGroup(
  group: RowGroup,
  rows: readonly number[],
  review: Review,
  room: number,
  t: TFunction,
): string | undefined {
  switch (group) {
    case 'added':
      return undefined;
    case 'updated':
      return describeUpdates(review, rows, t);
    case 'known':
      return describeKeptValues(review, rows, t);
    case 'deleted':
      return t('importLedger.notes.stayDeleted', { count: rows.length });
    case 'doubtful':
      return [...groupBy(rows, (row) => verdictOn(review, row) ?? 'unanswered')]
        .map(([verdict, { length: count }]) => t(`importLedger.notes.${verdict}`, { count }))
        .join(' · ');
    case 'pastCap':
      return t('importLedger.notes.room', { count: room });
  }
}

/** "Line 49: a total" */
export function describeLeftOut({ line, lastLine, reason }: LeftOutLines, t: TFunction): string {
  const key = line === lastLine ? 'importLedger.leftOut.line' : 'importLedger.leftOut.lines';
  return t(key, { line, lastLine, reason: describeReason(reason, t) });
}

export function describeValue(
  { property }: ReadColumn,
  value: Value,
  formatter: Formatter,
  t: TFunction,
): string {
  if (value === null) return t('importLedger.blank');
  const { type } = property;
  return isMediaKind(type) ? t(`common.types.${type}`) : shortened(formatter.value(property, value));
}

/** What the main button will do. */
export function describeAction({ toAdd, toUpdate, unanswered }: Ledger, t: TFunction): string {
  const added = toAdd.length;
  const updated = toUpdate.length;
  if (unanswered.length > 0) return t('importLedger.actions.answer', { count: unanswered.length });
  if (updated === 0) return t('importLedger.actions.add', { count: added });
  if (added === 0) return t('importLedger.actions.update', { count: updated });
  return t('importLedger.actions.both', { added, updated });
}

/** "N added, M skipped (reason)" */
export function summarize({ groups, leftOut }: Pick<Ledger, 'groups' | 'leftOut'>, t: TFunction): string {
  const skippedGroups = SKIPPED_GROUPS.filter((group) => groups[group].length > 0);
  const reasons = [
    ...skippedGroups.map((group) => t(`importLedger.summary.reasons.${group}`)),
    ...Array.from(new Set(leftOut.map(({ reason }) => reason)), (reason) => describeReason(reason, t)),
  ].join(', ');
  const added = groups.added.length;
  const skipped = sumOf(skippedGroups, (group) => groups[group].length) + leftOut.length;
  const key = skipped > 0 ? 'importLedger.summary.withSkips' : 'importLedger.summary.clean';
  return t(key, { added, skipped, reasons });
}
