import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SIZES } from '../theme';
import { RowTexts, SelectionMark, Touchable } from './ui';

interface Props {
  role: 'radio' | 'checkbox';
  title: string;
  note?: string;
  /** Cuts the title and the note short, for a row of a long list. */
  numberOfLines?: number;
  isChosen: boolean;
  onPress(): void;
  disabled?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One of several lines to choose from, where a label alone would not say enough. */
export function ChoiceRow({
  role,
  title,
  note,
  numberOfLines,
  isChosen,
  onPress,
  disabled,
  trailing,
  style,
}: Props): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      <SelectionMark kind={role} isSelected={isChosen} />
      <RowTexts title={title} note={note} numberOfLines={numberOfLines} style={styles.texts} />
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
