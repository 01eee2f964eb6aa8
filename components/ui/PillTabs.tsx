import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS, SIZES, TEXT_GROWTH } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<T> {
  value: T;
  label: string;
}

/** A label up to this long fits its share of a phone's bar. */
const SHORT_LABEL = 5;

/** A long label gives way down to an equal share of the line, and a short one not at all. */
function shareOf(label: string, count: number): ViewStyle {
  const share = `${100 / count}%` as const;
  return label.length > SHORT_LABEL ? { minWidth: share } : { maxWidth: share, flexShrink: 0 };
}

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  /** A choice with an icon shows it in place of its label. */
  choices: readonly (Choice<T> & { icon?: IconName })[];
  value: T;
  onChange(value: T): void;
  /** "tab" switches what is shown; "radio" sets a value. */
  role?: 'tab' | 'radio';
  /** For tabs in a bar: they stay on one line and shorten their labels, where others wrap. */
  isDense?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillTabs<T>({
  label,
  choices,
  value,
  onChange,
  role = 'radio',
  isDense,
  style,
}: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, !isDense && styles.wrapping, style]}
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        const state = role === 'tab' ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen };
        const tone = isChosen ? 'onPrimaryTint' : 'secondary';
        return (
          <Touchable
            key={String(choice.value)}
            role={role}
            {...state}
            aria-label={choice.icon && choice.label}
            onPress={() => onChange(choice.value)}
            style={[styles.target, isDense && shareOf(choice.label, choices.length)]}
          >
            <View style={[styles.pill, isDense && styles.dense, isChosen && styles.chosen]}>
              {choice.icon ? (
                <Icon name={choice.icon} size={18} tone={tone} />
              ) : (
                <Text
                  variant="strong"
                  tone={tone}
                  numberOfLines={1}
                  maxFontSizeMultiplier={isDense ? TEXT_GROWTH.bar : TEXT_GROWTH.button}
                  style={styles.label}
                >
                  {choice.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', backgroundColor: palette.tonal, borderRadius: SIZES.target / 2 + 2 },
  wrapping: { flexWrap: 'wrap', alignContent: 'stretch' },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.target,
    minHeight: SIZES.target,
    padding: 3,
    borderRadius: CORNERS.pill,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderRadius: CORNERS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dense: { paddingHorizontal: 4 },
  chosen: { backgroundColor: palette.primaryTint, borderColor: `${palette.primary}55` },
  label: { fontSize: 14, textAlign: 'center' },
}));
