import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSession } from '../../../components/importing';
import {
  asList,
  columnLabel,
  countWarnings,
  describeWarning,
  listWarnings,
  type ImportReading,
  type SourceColumn,
  type Warning,
} from '../../../services/importing';
import { shortened } from '../../../services/views';
import { CountedList, type Entry } from './CountedList';

// Every cell of a file can be a warning, so the list grows as it is scrolled.
const FIRST_WARNINGS = 200;

/** The cells that cannot be read. */
export function WarningCount({ reading }: { reading: ImportReading }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_WARNINGS);
  const warnings = useMemo(() => listWarnings(reading, limit), [reading, limit]);

  function entryOf(warning: Warning): Entry {
    const { place, fault } = describeWarning(warning, reading.table, t);
    return { title: place, note: fault };
  }

  const first = warnings[0] && entryOf(warnings[0]);
  return (
    <CountedList
      icon="warning-outline"
      tone="warning"
      title={t('importLedger.warnings.title', { count: countWarnings(reading) })}
      note={first && `${first.title}: ${first.note}`}
      items={warnings}
      entryOf={entryOf}
      onEndReached={() => setLimit(Math.max(limit, warnings.length * 2))}
    />
  );
}

function firstTextOf({ cells }: SourceColumn): string {
  return cells.find((cell) => cell.trim() !== '') ?? '';
}

/** The columns that hold something and go to no property. */
export function IgnoredCount({
  reading,
  session,
}: {
  reading: ImportReading;
  session?: ImportSession;
}): ReactNode {
  const { t } = useTranslation();
  const ignored = useMemo(
    () =>
      reading.table.columns.filter(
        (column, index) => reading.plan.columns[index]?.propertyId === null && firstTextOf(column) !== '',
      ),
    [reading],
  );

  const entryOf = (column: SourceColumn): Entry => ({
    title: shortened(columnLabel(column, t)),
    note: shortened(firstTextOf(column)),
    action: session && {
      icon: 'add',
      label: t('importLedger.ignored.keep', { column: columnLabel(column, t) }),
      onPress: () => session.chooseForColumn(column, { destination: { kind: 'new' } }),
    },
  });

  return (
    <CountedList
      icon="eye-off-outline"
      tone="warning"
      title={t('importLedger.ignored.title', { count: ignored.length })}
      note={asList(ignored.map((column) => columnLabel(column, t))).list}
      items={ignored}
      entryOf={entryOf}
    />
  );
}
