import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../hooks/themedStyles';
import { SIZES } from '../../theme';
import { READABLE_COLUMN } from './readableColumn';

/** Kept in sight above the keyboard: the rest of the field, and its error or suggestions. */
export const ROOM_BELOW_CARET = 68;

const FOOTER_PADDING = 12;

interface Props {
  header?: ReactNode;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. It then gets the full width, and minds the bottom inset itself. */
  scrolls?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function Screen({
  header,
  footer,
  scrolls = true,
  refreshControl,
  scrollRef,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [actionsHeight, setActionsHeight] = useState(0);
  const footerHeight = footer ? actionsHeight + 2 * FOOTER_PADDING : 0;
  const homeBarRoom = Math.max(bottom - FOOTER_PADDING, 0);
  return (
    <View style={[styles.screen, { paddingTop: header ? 0 : top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {scrolls ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + ROOM_BELOW_CARET}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: SIZES.margin + (footer ? 0 : bottom) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: homeBarRoom }}
          style={[styles.footer, { paddingBottom: FOOTER_PADDING + homeBarRoom }]}
        >
          <View
            onLayout={({ nativeEvent }) => setActionsHeight(nativeEvent.layout.height)}
            style={[styles.column, styles.actions]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  fill: { flex: 1 },
  column: READABLE_COLUMN,
  content: { flexGrow: 1, paddingTop: SIZES.margin, gap: 12 },
  footer: {
    paddingTop: FOOTER_PADDING,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  actions: { gap: 6 },
}));
