import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import { CORNERS, SIZES } from '../../../theme';
import { Text, Touchable } from '../../ui';
import type { DraftFieldProps } from '../props';

/** An iPhone's number pads have no minus key, and neither have some on Android. */
export function SignKey({
  label,
  value,
  onChange,
}: Pick<DraftFieldProps, 'label' | 'value' | 'onChange'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const digits = value.trim();
  return (
    <Touchable
      aria-label={t('fields.changeSign', { label })}
      onPress={() => onChange(digits.startsWith('-') ? digits.slice(1) : `-${digits}`)}
      style={styles.target}
    >
      <View style={styles.key}>
        <Text variant="strong" tone="secondary" allowFontScaling={false}>
          ±
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { width: SIZES.target, height: SIZES.target, padding: 7, borderRadius: CORNERS.input },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.input,
    backgroundColor: palette.tonal,
  },
}));
