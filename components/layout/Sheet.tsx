import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROOM_BELOW_CARET } from './Screen';
import { Button, Overlay, Text } from '../ui';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS, MOTION_MS, SIZES, TEXT_GROWTH } from '../../theme';

interface Props {
  title: string;
  subtitle: string;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  onClose(): void;
}

const SNAP_POINTS = ['94%'];
/** How far a thumb may slip in a tap. On a phone, a drag that starts cancels the press. */
const TAP_SLOP = 10;
const ANIMATION = { duration: MOTION_MS.slow };
const SheetScrollView = BottomSheetScrollView as KeyboardAwareScrollViewProps['ScrollViewComponent'];

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={1}
      style={[props.style, useStyles().backdrop]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  scrollRef,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const { top, bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  const close = (): void => sheet.current?.close();
  return (
    <Overlay label={title} onClose={close}>
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheet}
          snapPoints={SNAP_POINTS}
          topInset={top}
          enableDynamicSizing={false}
          enablePanDownToClose
          enableOverDrag={false}
          // Otherwise the sheet takes sideways drags too, and on Android the suggestions cannot scroll.
          activeOffsetY={[-TAP_SLOP, TAP_SLOP]}
          failOffsetX={[-8, 8]}
          // An attached sheet clips its frame, which a browser then scrolls to reach the focused button.
          detached
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          backgroundComponent={null}
          handleComponent={null}
          // Otherwise a screen reader takes the whole sheet for one slider.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onClose={onClose}
        >
          <View onAccessibilityEscape={close} style={styles.panel}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <View style={styles.heading}>
                <View style={styles.fill}>
                  <Text role="heading" variant="title" maxFontSizeMultiplier={TEXT_GROWTH.bar}>
                    {title}
                  </Text>
                  <Text
                    variant="caption"
                    maxFontSizeMultiplier={TEXT_GROWTH.bar}
                    tone="muted"
                    aria-live="polite"
                  >
                    {subtitle}
                  </Text>
                </View>
                <Button look="tonal" label={t('common.done')} onPress={close} />
              </View>
            </View>
            <KeyboardAwareScrollView
              ref={scrollRef}
              ScrollViewComponent={SheetScrollView}
              mode="layout"
              bottomOffset={ROOM_BELOW_CARET}
              keyboardShouldPersistTaps="handled"
            >
              <View style={[styles.content, { paddingBottom: bottom + 24 }]}>{children}</View>
            </KeyboardAwareScrollView>
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: palette.backdrop },
  panel: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.readableWidth,
    alignSelf: 'center',
    // Covers the sliver that a fractional height leaves below.
    marginBottom: -1,
    overflow: 'hidden',
    borderTopLeftRadius: CORNERS.sheet,
    borderTopRightRadius: CORNERS.sheet,
    backgroundColor: palette.ground,
  },
  header: {
    paddingHorizontal: SIZES.margin,
    paddingVertical: 10,
    gap: 6,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  handle: { width: 36, height: 4, borderRadius: 2, alignSelf: 'center', backgroundColor: palette.outline },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { padding: SIZES.margin, gap: 10 },
}));
