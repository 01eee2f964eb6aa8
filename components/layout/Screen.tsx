import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../hooks/themedStyles';
import { SIZES } from '../../theme';
import { READABLE_COLUMN } from './readableColumn';

interface Props {
  header?: ReactNode;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. It then gets the full width, and minds the bottom inset itself. */
  scrolls?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<ScrollView>;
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
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: header ? 0 : top, paddingLeft: left, paddingRight: right }]}
    >
      {header}
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: SIZES.margin + (footer ? 0 : bottom) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, 12) }]}>
          <View style={[styles.column, styles.actions]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  fill: { flex: 1 },
  column: READABLE_COLUMN,
  content: { flexGrow: 1, paddingTop: SIZES.margin, gap: 12 },
  footer: {
    paddingTop: 12,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  actions: { gap: 6 },
}));
