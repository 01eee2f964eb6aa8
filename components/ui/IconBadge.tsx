import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/appearance';
import { CORNERS } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  /** Six hex digits. The circle is a tint of it. */
  color?: string;
}

export function IconBadge({ icon, size = 44, color }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: color ? `${color}22` : palette.primaryTint },
      ]}
    >
      <Icon name={icon} size={size / 2} tone="primary" color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: CORNERS.pill, alignItems: 'center', justifyContent: 'center' },
});
