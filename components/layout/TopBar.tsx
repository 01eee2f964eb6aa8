import type { Href } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../hooks/goBack';
import { themedStyles } from '../../hooks/themedStyles';
import { SIZES, TEXT_GROWTH } from '../../theme';
import { IconButton, Text } from '../ui';

const EXIT_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface Props {
  title: string;
  subtitle?: string;
  /** For names that the screen shows nowhere else. */
  wraps?: boolean;
  /** "close" suits a form. The first screen has "none", and a large title. */
  exit?: 'back' | 'close' | 'none';
  /** Where the exit leads when there is no screen to go back to. */
  parent?: Href;
  /** For a bar that lies over its screen, in place of going back. */
  onExit?(): void;
  actions?: ReactNode;
  /** More of the header follows below, and draws the edge. */
  isContinued?: boolean;
}

/** Its children, such as tabs or a search field, go under the title. */
export function TopBar({
  title,
  subtitle,
  wraps = false,
  exit = 'back',
  parent,
  onExit = () => goBack(parent),
  actions,
  isContinued,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, isContinued && styles.continued, { paddingTop: top + 10 }]}>
      <View style={styles.row}>
        {exit === 'none' ? null : (
          <IconButton icon={EXIT_ICONS[exit]} label={t(`common.${exit}`)} onPress={onExit} />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={exit === 'none' ? 'display' : 'title'}
            numberOfLines={wraps ? 3 : 1}
            maxFontSizeMultiplier={TEXT_GROWTH.bar}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={wraps ? 2 : 1}
              maxFontSizeMultiplier={TEXT_GROWTH.bar}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingHorizontal: SIZES.margin,
    paddingBottom: 10,
    gap: 8,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  continued: { paddingBottom: 8, borderBottomWidth: 0 },
  row: { minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
  actions: { height: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
