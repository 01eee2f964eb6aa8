import { optionsOf, type Key, type Property } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ValueCell } from '../../../components/fields';
import { Icon, Text, Touchable } from '../../../components/ui';
import { usePalette } from '../../../context/appearance';
import { CORNERS, SIZES } from '../../../theme';

interface Props {
  property: Property;
  /** Null for the blanks. */
  value: Key | null;
  text: string;
  count: number;
  isTicked: boolean;
  disabled: boolean;
  onToggle(): void;
}

export function ChecklistRow({
  property,
  value,
  text,
  count,
  isTicked,
  disabled,
  onToggle,
}: Props): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={t('filters.checklist.row', { value: text, objects: t('common.objectCount', { count }) })}
      disabled={disabled}
      onPress={() => onToggle()}
      style={styles.row}
    >
      <Icon name={isTicked ? 'checkbox' : 'square-outline'} size={24} tone={isTicked ? 'primary' : 'muted'} />
      <View style={styles.value}>
        {value !== null && optionsOf(property) ? (
          <ValueCell property={property} value={value} text={text} variant="body" color={palette.text} />
        ) : (
          <Text tone={value === null ? 'muted' : 'text'} numberOfLines={2}>
            {text}
          </Text>
        )}
      </View>
      <Text variant="caption" tone="muted" isNumeric>
        {t('filters.checklist.count', { count })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 3,
    paddingRight: 4,
    borderRadius: CORNERS.input,
  },
  value: { flex: 1 },
});
