import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hidesLabel,
  hint,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[styles.field, style]}>
      {hidesLabel ? null : (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
