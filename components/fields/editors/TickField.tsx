import type { ReactNode } from 'react';
import { useFormatter } from '../../../hooks/useFormatter';
import { RadioChips, SwitchRow } from '../../ui';
import type { EditorProps } from '../props';
import { useDrafts } from '../useDrafts';
import { ChosenField } from './ChosenField';

export function TickField({ property, isInObjectForm, field }: EditorProps): ReactNode {
  const drafts = useDrafts();
  const formatter = useFormatter();
  const value = drafts.read(property, field.value);
  const enter = (tick: number): void => field.onChange(drafts.write(property, tick));
  return isInObjectForm ? (
    <ChosenField field={{ ...field, hidesLabel: true }}>
      <SwitchRow label={field.label} value={Boolean(value)} onChange={(isOn) => enter(Number(isOn))} />
    </ChosenField>
  ) : (
    <ChosenField field={field}>
      <RadioChips
        label={field.label}
        choices={[1, 0].map((tick) => ({ value: tick, label: formatter.value(property, tick) }))}
        value={typeof value === 'number' ? value : undefined}
        onChange={enter}
      />
    </ChosenField>
  );
}
