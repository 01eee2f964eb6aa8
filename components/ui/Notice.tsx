import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/appearance';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CORNERS, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { icon: 'information-circle-outline', ink: 'primary', fill: 'primaryTint' },
  success: { icon: 'checkmark-circle-outline', ink: 'success', fill: 'successTint' },
  warning: { icon: 'warning-outline', ink: 'warning', fill: 'warningTint' },
  error: { icon: 'alert-circle-outline', ink: 'error', fill: 'errorTint' },
} satisfies Record<string, { icon: IconName; ink: Tone; fill: Tone }>;

interface Props {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A message within a screen. Its children, such as a button, go below the text. */
export function Notice({
  kind = 'info',
  icon,
  title,
  message,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const palette = usePalette();
  const { ink, fill } = KINDS[kind];
  useAnnouncement(kind === 'error' ? (title ?? message) : undefined);
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: palette[fill], borderColor: `${palette[ink]}40` }]}
    >
      <View style={styles.row}>
        <Icon name={icon ?? KINDS[kind].icon} tone={ink} />
        <View style={styles.texts}>
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? (
            <Text variant="caption" tone={title ? 'secondary' : 'text'}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: CORNERS.card, padding: 14, gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
});
