import Ionicons from '@expo/vector-icons/Ionicons';
import { CLASS_DEFAULTS, type DataClass } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useAccent } from '../hooks/useAccent';
import { IconBadge, type IconName } from './ui';

/** A class made through the API may name an icon that does not exist. */
export function glyphOf(icon: string): IconName {
  return `${`${icon}-outline` in Ionicons.glyphMap ? icon : CLASS_DEFAULTS.icon}-outline` as IconName;
}

export function ClassBadge({
  icon,
  color,
  size,
}: Pick<DataClass, 'icon' | 'color'> & { size?: number }): ReactNode {
  return <IconBadge icon={glyphOf(icon)} color={useAccent()(color)} size={size} />;
}
