import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  note?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ label, note, onChange, ...props }: Props): ReactNode {
  return (
    <ListRow
      title={label}
      note={note}
      // A phone's Switch ignores aria-label.
      trailing={<Switch {...props} accessibilityLabel={label} onValueChange={onChange} />}
    />
  );
}
