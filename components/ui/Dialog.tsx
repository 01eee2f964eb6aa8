import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { themedStyles } from '../../hooks/themedStyles';
import { cardSurface, CORNERS, TEXT_GROWTH } from '../../theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  /** Cuts a long title short, where the content needs the room. */
  titleLines?: number;
  /** Called by the cancel button, a tap outside, Android's Back and the Escape key. */
  onDismiss(): void;
  cancelLabel?: string;
  /** The buttons after Cancel. */
  actions?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  titleLines,
  onDismiss,
  cancelLabel,
  actions,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Overlay label={title} onClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <View onAccessibilityEscape={onDismiss} style={styles.box}>
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={TEXT_GROWTH.bar}
            numberOfLines={titleLines}
            style={styles.title}
          >
            {title}
          </Text>
          {children}
          <View style={styles.actions}>
            <Button look="plain" label={cancelLabel ?? t('common.cancel')} onPress={onDismiss} />
            {actions}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    backgroundColor: palette.backdrop,
  },
  box: {
    ...cardSurface(palette),
    borderRadius: CORNERS.sheet,
    width: '100%',
    maxWidth: 440,
    maxHeight: '82%',
    padding: 24,
    paddingBottom: 14,
    gap: 12,
  },
  title: { flexShrink: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4, marginRight: -10 },
}));
