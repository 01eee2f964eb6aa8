import type { ReactNode } from 'react';
import { Icon, RowTexts, Touchable, type IconName } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import type { Tone } from '../../../theme';

export interface CountLook {
  icon: IconName;
  tone: Tone;
}

interface Props extends CountLook {
  title: string;
  note?: string;
  onPress(): void;
}

/** One count of the ledger, which opens to what it counts. */
export function CountRow({ icon, tone, title, note, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} size={22} tone={tone} />
      <RowTexts title={title} note={note} numberOfLines={2} style={styles.texts} />
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 5,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  texts: { flex: 1 },
}));
