import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, memoWithHandlers, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { CORNERS, FONTS, SIZES, TEXT_GROWTH } from '../../../theme';
import type { ClassRoutes } from '../useClassRoutes';

interface Props {
  routes: ClassRoutes;
  onExport(): void;
  onOpenSettings(): void;
}

export const Toolbar = memoWithHandlers(function Toolbar({
  routes,
  onExport,
  onOpenSettings,
}: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  const tools = [
    { name: 'add', icon: 'add', onPress: routes.addObject },
    { name: 'import', icon: 'download-outline', onPress: routes.importObjects },
    { name: 'export', icon: 'share-outline', onPress: onExport },
    { name: 'feed', icon: 'pulse-outline', onPress: routes.openFeed },
    { name: 'settings', icon: 'options-outline', onPress: onOpenSettings },
  ] as const;
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, 8) }]}>
      <View role="toolbar" style={styles.tools}>
        {tools.map(({ name, icon, onPress }) => {
          const isMain = name === 'add';
          return (
            <Touchable key={name} onPress={() => onPress()} style={styles.tool}>
              <View style={[styles.icon, isMain && styles.main]}>
                <Icon name={icon} size={22} tone={isMain ? 'onPrimary' : 'secondary'} />
              </View>
              <Text
                variant="small"
                tone={isMain ? 'text' : 'secondary'}
                maxFontSizeMultiplier={TEXT_GROWTH.bar}
                numberOfLines={1}
                style={styles.label}
              >
                {t(`classView.toolbar.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingTop: 8,
    paddingHorizontal: 6,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  tools: { flexDirection: 'row', width: '100%', maxWidth: SIZES.readableWidth, alignSelf: 'center' },
  tool: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 3, borderRadius: CORNERS.row },
  icon: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.pill },
  main: { backgroundColor: palette.primary },
  label: { fontFamily: FONTS.semibold },
}));
