import type { ReactNode } from 'react';
import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      tone={isSelected ? 'primary' : 'muted'}
    />
  );
}
