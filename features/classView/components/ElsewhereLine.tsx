import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { READABLE_COLUMN } from '../../../components/layout';
import { Text, Touchable } from '../../../components/ui';
import { SIZES } from '../../../theme';

interface Props {
  /** How many objects match the search only in properties that are in no slot. */
  count: number;
  isShown: boolean;
  onChange(isShown: boolean): void;
}

export function ElsewhereLine({ count, isShown, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Touchable onPress={() => onChange(!isShown)} style={styles.line}>
      <Text variant="caption" tone="secondary" style={styles.message}>
        {t(isShown ? 'classView.elsewhere.shown' : 'classView.elsewhere.hidden', { count })}
      </Text>
      <Text variant="label" tone="primary">
        {t(isShown ? 'classView.elsewhere.hide' : 'classView.elsewhere.show')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { ...READABLE_COLUMN, minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});
