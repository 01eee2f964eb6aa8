import type { ReactNode } from 'react';
import { Icon } from './Icon';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

interface Props {
  isSelected: boolean;
  kind?: keyof typeof MARKS;
}

export function SelectionMark({ isSelected, kind = 'checkbox' }: Props): ReactNode {
  return (
    <Icon name={MARKS[kind][isSelected ? 'on' : 'off']} size={24} tone={isSelected ? 'primary' : 'muted'} />
  );
}
