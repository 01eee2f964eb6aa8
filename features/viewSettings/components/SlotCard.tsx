import type { Slot } from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../../components/ui';
import { useAccent } from '../../../hooks/useAccent';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { wordedFor, type Column } from '../../../services/views';
import { CORNERS } from '../../../theme';

interface Props {
  index: number;
  slot: Slot;
  column: Column | null;
  isOpen: boolean;
  onToggle(): void;
}

/** The slot's direction, and on a second line its filters and aggregation. */
function summaryOf({ property, family }: Column, { sort, filters, aggregation }: Slot, t: TFunction): string {
  const wording = { ...wordedFor(property) };
  const extras = [
    filters.length > 0 && t('viewSettings.filterCount', { count: filters.length }),
    aggregation && t(`viewSettings.aggregation.${aggregation}`, wording),
  ];
  const direction = family !== 'media' && t(`viewSettings.sort.${family}.${sort}`, wording);
  return [direction, extras.filter(Boolean).join(' · ')].filter(Boolean).join('\n');
}

/** Its children show while it is open. */
export function SlotCard({
  index,
  slot,
  column,
  isOpen,
  onToggle,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const backgroundColor = useAccent()(slot.color);
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const summary = column && !isOpen && (
    <Text variant="caption" tone="muted" style={!isCramped && styles.summary}>
      {summaryOf(column, slot, t)}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={() => onToggle()} style={styles.header}>
        <View style={[styles.dot, { backgroundColor }]} />
        <View style={styles.names}>
          <Text variant="caption" tone="muted">
            {t('viewSettings.slots', { returnObjects: true })[index]}
          </Text>
          <Text variant="strong" tone={column ? 'text' : 'muted'} numberOfLines={1}>
            {column?.property.name ?? t('viewSettings.none')}
          </Text>
          {isCramped ? summary : null}
        </View>
        {isCramped ? null : summary}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen ? <View style={styles.body}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: CORNERS.card,
  },
  dot: { width: 12, height: 12, borderRadius: CORNERS.pill },
  names: { flex: 1 },
  summary: { maxWidth: '50%', textAlign: 'right' },
  body: { padding: 14, paddingTop: 2, gap: 12 },
});
