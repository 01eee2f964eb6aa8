import type { ReactNode } from 'react';
import { ValueCell, type CellProps } from '../../../components/fields';
import { useAccent } from '../../../hooks/useAccent';
import type { Figure } from '../../../services/views';
import { withShortCaption } from '../listModel';

/** For slots 1 to 4. */
const EMPHASIS = ['headline', 'strong', 'caption', 'small'] as const;

/** A row's value, in its slot's colour and emphasis. */
export function FigureCell({ figure, style }: { figure: Figure } & Pick<CellProps, 'style'>): ReactNode {
  const { column, value, caption, text } = withShortCaption(figure);
  return (
    <ValueCell
      property={column.property}
      value={value}
      caption={caption}
      text={text}
      variant={EMPHASIS[column.index - 1] ?? 'small'}
      color={useAccent()(column.color)}
      style={style}
    />
  );
}
