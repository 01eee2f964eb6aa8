import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';
import { describeSeparator, type ImportReading } from '../../services/importing';
import { CORNERS } from '../../theme';
import { Icon, IconButton, Meter, Text } from '../ui';
import type { ImportSession } from './useImportSession';

interface Props {
  session: Pick<ImportSession, 'reading' | 'progress'>;
  name: string | undefined;
  onRemove?(): void;
}

/** "CSV · semicolons · header on line 5 · 84 rows" */
function describeTable({ table, rowCount }: ImportReading, t: TFunction): string {
  const { separator, headerLine = 1, location } = table.layout;
  return [
    t(`importing.options.${table.format}`),
    separator && table.columns.length > 1 && describeSeparator(separator, t),
    headerLine === 0 && t('importing.source.noHeader'),
    headerLine > 1 && t('importing.source.headerOnLine', { line: headerLine }),
    location?.path.join('.'),
    t('importing.source.rows', { count: rowCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SourceCard({ session: { reading, progress }, name, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const status =
    progress === undefined ? reading && describeTable(reading, t) : t('importing.source.reading');
  if (!name && !status) return null;
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Icon name="document-text-outline" size={22} tone="onPrimaryTint" />
        <View style={styles.texts}>
          {name ? (
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
          ) : null}
          {status ? (
            <Text variant="caption" tone="onPrimaryTint">
              {status}
            </Text>
          ) : null}
        </View>
        {onRemove ? (
          <IconButton
            isBare
            icon="close"
            tone="onPrimaryTint"
            label={t('importing.source.change')}
            onPress={onRemove}
          />
        ) : null}
      </View>
      {progress === undefined ? null : <Meter label={t('importing.source.reading')} fraction={progress} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.primaryTint,
    borderRadius: CORNERS.card,
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: 6,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, marginRight: -8 },
  texts: { flex: 1 },
}));
