import { useActionSheet } from '@expo/react-native-action-sheet';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/appearance';
import { CORNERS, PALETTES, SIZES, TEXT_STYLES } from '../theme';

interface MenuAction {
  label: string;
  icon: keyof typeof Ionicons.glyphMap;
  onPress?(): void;
  isDestructive?: boolean;
}

/** The library leaves its dialog unnamed in a browser, and has no option for a name. */
function nameOpenDialog(name: string): void {
  document.querySelector('[aria-modal]:not([aria-label])')?.setAttribute('aria-label', name);
}

/** Opens an action sheet: the system's own on iOS, and one in the app's colours elsewhere. It adds Cancel. */
export function useActionMenu(): (title: string, actions: readonly MenuAction[]) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { scheme } = useAppearance();
  const { bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  const palette = PALETTES[scheme];

  return (title, actions) => {
    const items: MenuAction[] = [...actions, { label: t('common.cancel'), icon: 'close' }];
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        options: items.map(({ label }) => label),
        icons: items.map(({ label, icon, isDestructive }) => (
          <Ionicons
            key={label}
            name={icon}
            size={22}
            color={palette[isDestructive ? 'error' : 'secondary']}
          />
        )),
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: items.flatMap(({ isDestructive }, index) => (isDestructive ? index : [])),
        userInterfaceStyle: scheme,
        useModal: true,
        destructiveColor: palette.error,
        textStyle: { ...TEXT_STYLES.strong, color: palette.text },
        titleTextStyle: { ...TEXT_STYLES.title, color: palette.text },
        containerStyle: {
          width: '100%',
          maxWidth: SIZES.readableWidth,
          alignSelf: 'center',
          paddingHorizontal: 8,
          paddingBottom: bottom + 8,
          borderTopLeftRadius: CORNERS.sheet,
          borderTopRightRadius: CORNERS.sheet,
          backgroundColor: palette.card,
        },
      },
      (index) => items[index ?? actions.length]?.onPress?.(),
    );
    if (Platform.OS === 'web') requestAnimationFrame(() => setTimeout(nameOpenDialog, 0, title));
  };
}
