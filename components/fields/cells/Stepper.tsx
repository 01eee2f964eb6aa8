import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import { useFormatter } from '../../../hooks/useFormatter';
import { CORNERS, SIZES, TEXT_GROWTH } from '../../../theme';
import { Icon, Text, Touchable } from '../../ui';
import type { ControlProps } from '../props';

/** It stops at zero, so that one tap too many leaves no debt of tins. */
export function Stepper({ label, caption, value, disabled, onChange }: ControlProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.pill}>
      <Touchable
        aria-label={t('fields.stepDown', { label })}
        disabled={disabled || !value}
        onPress={() => onChange((stored) => stored && Number(stored) - 1)}
        style={styles.step}
      >
        <Icon name="remove" tone="text" />
      </Touchable>
      <View style={styles.figure}>
        <Text
          variant="strong"
          tone={value === null ? 'secondary' : 'text'}
          isNumeric
          maxFontSizeMultiplier={TEXT_GROWTH.button}
        >
          {value === null ? '·' : formatter.number(Number(value))}
        </Text>
        {caption ? (
          <Text
            variant="small"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={TEXT_GROWTH.bar}
            style={styles.caption}
          >
            {caption}
          </Text>
        ) : null}
      </View>
      <Touchable
        aria-label={t('fields.stepUp', { label })}
        disabled={disabled}
        onPress={() => onChange((stored) => Number(stored) + 1)}
        style={styles.step}
      >
        <Icon name="add" tone="text" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNERS.pill,
    backgroundColor: palette.tonal,
  },
  step: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
  },
  figure: { minWidth: 28, alignItems: 'center', marginHorizontal: -6, pointerEvents: 'none' },
  caption: { maxWidth: 60, marginTop: -3 },
}));
