import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { RowTexts } from './RowTexts';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  note?: string;
  icon?: IconName;
  tone?: Tone;
  maxFontSizeMultiplier?: number;
  /** A row that can be pressed ends in a chevron, unless this is given. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** One line of a card, as in Settings. */
export function ListRow({
  title,
  note,
  icon,
  tone,
  maxFontSizeMultiplier,
  trailing,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} tone={tone} /> : null}
      <RowTexts
        title={title}
        note={note}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        tone={tone}
        style={styles.texts}
      />
      {trailing ?? (onPress ? <Icon name="chevron-forward" size={18} tone="muted" /> : null)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
