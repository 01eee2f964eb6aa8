import { isCalculated, type Direction } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { isRightAligned } from './cellKinds';
import type { ColumnPlace } from './columnPlaces';
import { ANYWHERE_SIDEWAYS, useCellFrame } from './Line';

interface Props {
  place: ColumnPlace;
  isFrozen: boolean;
  /** If the rows are sorted by it. */
  sort: Direction | undefined;
  onPress(propertyId: string): void;
  onFocus(propertyId: string): void;
}

export const HeaderCell = memo(function HeaderCell(props: Props): ReactNode {
  const { place, isFrozen, sort, onPress, onFocus } = props;
  const { property } = place;
  const { t } = useTranslation();
  const direction = sort && t(`viewSettings.sort.${sort}`);
  return (
    <Touchable
      aria-label={t(sort ? 'table.sortedHeader' : 'table.header', { property: property.name, direction })}
      pressRetentionOffset={ANYWHERE_SIDEWAYS}
      onPress={() => onPress(property.id)}
      onFocus={() => onFocus(property.id)}
      style={[useCellFrame(place, isFrozen), isRightAligned(property) && styles.overDigits]}
    >
      {isCalculated(property) ? <Icon name="calculator-outline" size={13} /> : null}
      <Text
        variant="label"
        tone="secondary"
        numberOfLines={2}
        style={[styles.name, isRightAligned(property) && styles.right]}
      >
        {property.name}
      </Text>
      {sort ? <Icon name={sort === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} tone="primary" /> : null}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  overDigits: { justifyContent: 'flex-end' },
  name: { flexShrink: 1 },
  right: { textAlign: 'right' },
});
