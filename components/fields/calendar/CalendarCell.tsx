import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import { CORNERS, TEXT_GROWTH } from '../../../theme';
import { Text, Touchable } from '../../ui';

interface Props {
  /** A day of the month, or a year. */
  number: number;
  /** What a screen reader says. */
  label: string;
  isChosen: boolean;
  isPresent: boolean;
  onPress(): void;
}

export function CalendarCell({ number, label, isChosen, isPresent, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const unchosenTone = isPresent ? 'primary' : 'text';
  return (
    <Touchable
      aria-label={isChosen ? t('fields.calendar.chosen', { label }) : label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.mark, isPresent && styles.present, isChosen && styles.chosen]}>
        <Text isNumeric tone={isChosen ? 'onPrimary' : unchosenTone} maxFontSizeMultiplier={TEXT_GROWTH.bar}>
          {number}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  mark: {
    minWidth: 38,
    width: '72%',
    flexGrow: 1,
    maxHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  present: { borderColor: palette.primary },
  chosen: { backgroundColor: palette.primary },
}));
