import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FixedAppearance } from '../../context/appearance';
import { PALETTES, SIZES, TEXT_GROWTH } from '../../theme';
import { IconButton, Overlay, Text } from '../ui';

interface Props {
  label: string;
  actions?: ReactNode;
  onClose(): void;
}

/** A dark screen over everything else, open for as long as it is mounted. */
export function FullScreenFrame({ label, actions, onClose, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Overlay label={label} onClose={onClose}>
      <FixedAppearance scheme="dark">
        <StatusBar style="light" />
        {/* On Android a modal lies outside the app's own gesture root. */}
        <GestureHandlerRootView
          style={[
            styles.frame,
            { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
          ]}
        >
          <View style={styles.bar}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={TEXT_GROWTH.bar}
              numberOfLines={1}
              style={styles.title}
            >
              {label}
            </Text>
            {actions}
          </View>
          {children}
        </GestureHandlerRootView>
      </FixedAppearance>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: PALETTES.dark.ground },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SIZES.margin,
    paddingVertical: 10,
  },
  title: { flex: 1 },
});
