import type { ReactNode } from 'react';
import { fieldKindOf } from './fieldKinds';
import type { CellProps } from './props';

/** A value of any type or format, as a view shows it. */
export function ValueCell(props: CellProps): ReactNode {
  const { Cell } = fieldKindOf(props.property);
  return <Cell {...props} />;
}
