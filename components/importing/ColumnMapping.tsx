import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isCalculatedColumn, type ImportReading } from '../../services/importing';
import { Button, Card, SectionTitle } from '../ui';
import { ColumnRow } from './ColumnRow';
import type { ImportSession } from './useImportSession';

const COLUMNS_AT_FIRST = 12;
// Hiding only a few would save no room.
const FEWEST_HIDDEN = 4;

export function ColumnMapping({
  session,
  reading,
}: {
  session: ImportSession;
  reading: ImportReading;
}): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const total = reading.table.columns.length;
  // A joined column shares the row of its partner.
  const joined = new Set(reading.columns.flatMap((column) => column.joined?.source ?? []));
  const all = reading.table.columns.filter((source) => !joined.has(source));
  const shown =
    showsAll || all.length < COLUMNS_AT_FIRST + FEWEST_HIDDEN ? all : all.slice(0, COLUMNS_AT_FIRST);
  if (all.length === 0) return null;

  const read = new Map(reading.columns.map((column) => [column.source, column]));
  const unmatched = all.filter(
    (source) =>
      !read.has(source) &&
      !session.choices.columns.has(source.key) &&
      !isCalculatedColumn(source, session.properties),
  );
  const addUnmatched = (): void =>
    unmatched.forEach((source) => session.chooseForColumn(source, { destination: { kind: 'new' } }));

  return (
    <>
      <SectionTitle
        title={t('importing.columns.title')}
        note={t('importing.columns.used', { used: reading.columns.length + joined.size, total })}
      />
      <Card style={styles.card}>
        {shown.map((source) => (
          <ColumnRow
            key={source.key}
            session={session}
            reading={reading}
            source={source}
            column={read.get(source)}
          />
        ))}
        {shown === all ? null : (
          <Button
            look="plain"
            label={t('importing.columns.showAll', { count: all.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
        {session.properties.length > 0 && unmatched.length > 1 ? (
          <Button
            look="plain"
            icon="add"
            label={t('importing.columns.addUnmatched', { count: unmatched.length })}
            onPress={addUnmatched}
          />
        ) : null}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, paddingVertical: 10, paddingRight: 10 } });
