import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { cardSurface, CORNERS } from '../../../theme';

/** Too wide for one more on its line. The tiles then grow to fill it. */
const LEAST_WIDTHS = { 1: '100%', 2: '40%', 3: '28%' } as const;

interface Props {
  icon: IconName;
  title: string;
  note?: string;
  role?: 'button' | 'radio';
  /** How many share a line, in a row that wraps. */
  columns?: keyof typeof LEAST_WIDTHS;
  isChosen?: boolean;
  onPress(): void;
}

/** Its children go at its end. */
export function Tile(props: PropsWithChildren<Props>): ReactNode {
  const { icon, title, note, role = 'button', columns, isChosen = false, onPress, children } = props;
  const styles = useStyles();
  const isCramped = useIsCramped();
  const share = columns && { flexGrow: 1, flexBasis: LEAST_WIDTHS[isCramped ? 1 : columns] };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? isChosen : undefined}
      onPress={() => onPress()}
      style={[styles.tile, columns === 3 && !isCramped && styles.narrow, share, isChosen && styles.chosen]}
    >
      <Icon name={icon} tone={isChosen ? 'primary' : 'secondary'} />
      <View style={styles.texts}>
        <Text variant="strong" tone={isChosen ? 'onPrimaryTint' : 'text'}>
          {title}
        </Text>
        {note ? (
          <Text variant="small" tone={isChosen ? 'secondary' : 'muted'} numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    ...cardSurface(palette),
    borderRadius: CORNERS.row,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  narrow: { gap: 4, paddingLeft: 8, paddingRight: 0 },
  chosen: { backgroundColor: palette.primaryTint, borderColor: `${palette.primary}55` },
  texts: { flex: 1 },
}));
