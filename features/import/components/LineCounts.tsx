import { sumOf } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSession } from '../../../components/importing';
import { asList, type LeftOutLines, type SourceTable } from '../../../services/importing';
import { describeLeftOut } from '../ledgerWording';
import { CountedList, type Entry } from './CountedList';

interface Props {
  table: SourceTable;
  /** Those of the table's left-out lines that count as skipped. */
  skipped: readonly LeftOutLines[];
  /** Undefined once the import is saved. */
  session: ImportSession | undefined;
}

/** The lines that are not read as rows, each with a way to take it back in. */
export function LineCounts({ table, skipped, session }: Props): ReactNode {
  const { t } = useTranslation();
  const counted = new Set(skipped);
  const outside = table.leftOut.filter((lines) => !counted.has(lines));
  const kept = (session && table.keptLines) ?? [];

  function noteOn(all: readonly LeftOutLines[]): string | undefined {
    const first = all[0] && describeLeftOut(all[0], t);
    return all.length > 1 ? t('importLedger.leftOut.andMore', { first, count: all.length - 1 }) : first;
  }

  const leftOutEntry = (lines: LeftOutLines): Entry => ({
    title: lines.text || t('importing.preview.emptyLine'),
    note: describeLeftOut(lines, t),
    action: session && {
      icon: 'add',
      label: t('importing.preview.takeBack', { line: lines.line }),
      onPress: () => session.keepLine(lines.line, true),
    },
  });
  const keptEntry = (line: number): Entry => ({
    title: t('importing.preview.line', { line }),
    note: t('importing.preview.takenBack'),
    action: {
      icon: 'remove',
      label: t('importing.preview.leaveOut', { line }),
      onPress: () => session?.keepLine(line, false),
    },
  });

  return (
    <>
      <CountedList
        icon="remove-circle"
        tone="muted"
        title={t('importLedger.leftOut.skipped', { count: skipped.length })}
        note={noteOn(skipped)}
        items={skipped}
        entryOf={leftOutEntry}
      />
      <CountedList
        icon="cut-outline"
        tone="muted"
        title={t('importLedger.leftOut.outside', {
          count: sumOf(outside, ({ line, lastLine }) => lastLine - line + 1),
        })}
        note={t('importLedger.leftOut.outsideNote')}
        items={outside}
        entryOf={leftOutEntry}
      />
      <CountedList
        icon="return-down-back-outline"
        tone="muted"
        title={t('importLedger.leftOut.takenBack', { count: kept.length })}
        note={t('importLedger.leftOut.takenBackNote', asList(kept))}
        items={kept}
        entryOf={keptEntry}
      />
    </>
  );
}
