import { slotSchema, type Direction } from '@rowlark/core';
import type { ReactNode } from 'react';
import { PillTabs } from '../../../components/ui';

interface Props {
  label: string;
  value: Direction | undefined;
  labelOf(direction: Direction): string;
  onChange(direction: Direction): void;
}

export function DirectionTabs({ label, value, labelOf, onChange }: Props): ReactNode {
  return (
    <PillTabs<Direction | undefined>
      label={label}
      choices={slotSchema.shape.sort.options.map((direction) => ({
        value: direction,
        label: labelOf(direction),
      }))}
      value={value}
      onChange={(direction) => direction && onChange(direction)}
    />
  );
}
