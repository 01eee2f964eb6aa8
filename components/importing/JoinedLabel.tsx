import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { columnLabel, describeSources, type JoinedColumn, type ReadColumn } from '../../services/importing';
import { SIZES } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import type { ImportSession } from './useImportSession';

interface Props {
  session: ImportSession;
  column: ReadColumn;
  joined: JoinedColumn;
  style?: StyleProp<ViewStyle>;
}

/** Names the two columns that fill one property. A tap parts them. */
export function JoinedLabel({ session, column, joined, style }: Props): ReactNode {
  const { t } = useTranslation();
  const names = { first: columnLabel(column.source, t), second: columnLabel(joined.source, t) };

  function separate(): void {
    const { source, property, isNew } = column;
    // Credit may have been given its property only as one of a pair.
    if (!isNew)
      session.chooseForColumn(source, { destination: { kind: 'property', propertyId: property.id } });
    session.chooseForColumn(joined.source, { destination: { kind: isNew ? 'new' : 'ignore' } });
  }

  return (
    <Touchable
      aria-label={t('importing.joins.separate', names)}
      onPress={separate}
      style={[styles.row, style]}
    >
      <Text tone="secondary" numberOfLines={3} style={styles.label}>
        {describeSources(column, t)}
      </Text>
      <Icon name="unlink-outline" size={16} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
