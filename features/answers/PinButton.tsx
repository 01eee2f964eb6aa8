import type { ViewSetting } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import { SIZES, TEXT_GROWTH } from '../../theme';
import { openPinning } from './openPinning';

/** Stands beside a view's totals. A class that is not stored has no card, and so no button. */
export const PinButton = memo(function PinButton({
  view: { classId, index },
}: {
  view: ViewSetting;
}): ReactNode {
  const { t } = useTranslation();
  const canPin = useSnapshot(({ classes, canWrite }) => canWrite && classes.some(({ id }) => id === classId));
  if (!canPin) return null;
  return (
    <Touchable
      aria-label={t('answers.pin')}
      onPress={() => openPinning(classId, index)}
      style={styles.button}
    >
      <Icon name="pin-outline" size={16} tone="primary" />
      <Text variant="label" tone="primary" maxFontSizeMultiplier={TEXT_GROWTH.bar}>
        {t('answers.save')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.target,
    minHeight: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
