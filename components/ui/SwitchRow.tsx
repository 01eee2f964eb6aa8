import type { ReactNode } from 'react';
import { ListRow } from './ListRow';
import { SwitchMark } from './SwitchMark';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  note?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, so that its label can be tapped too. */
export function SwitchRow({ label, note, value, onChange, disabled }: Props): ReactNode {
  return (
    <Touchable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <ListRow title={label} note={note} trailing={<SwitchMark isOn={value} />} />
    </Touchable>
  );
}
