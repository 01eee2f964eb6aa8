import type { ReactNode } from 'react';
import { Chip, ChipRow } from './Chip';
import { Icon, type IconName } from './Icon';
import type { Choice } from './PillTabs';

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly (Choice<T> & { icon?: IconName })[];
  value: T | undefined;
  onChange(value: T): void;
}

/** One of more choices than `PillTabs` has room for. */
export function RadioChips<T>({ label, choices, value, onChange }: Props<T>): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        const tone = isChosen ? 'onPrimaryTint' : 'secondary';
        return (
          <Chip
            key={String(choice.value)}
            role="radio"
            label={choice.label}
            leading={choice.icon && <Icon name={choice.icon} size={16} tone={tone} />}
            isChosen={isChosen}
            onPress={() => onChange(choice.value)}
          />
        );
      })}
    </ChipRow>
  );
}
