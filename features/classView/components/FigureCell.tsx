import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ValueCell, type CellProps } from '../../../components/fields';
import { useAccent } from '../../../hooks/useAccent';
import { withShortCaption } from '../listModel';
import type { RowFigure } from '../useRowSummary';
import { Highlighted } from './Highlighted';

interface Props extends Pick<CellProps, 'variant' | 'style'> {
  figure: RowFigure;
}

/** A row's value, in its slot's colour or that of its highlight. */
export function FigureCell({ figure, variant, style }: Props): ReactNode {
  const accent = useAccent();
  const { column, value, caption, text } = withShortCaption(figure);
  const { highlight } = figure;
  const cell = (
    <ValueCell
      property={column.property}
      value={value}
      caption={caption}
      text={text}
      variant={variant}
      color={accent(highlight ?? column.color)}
      style={highlight ? styles.flagged : style}
    />
  );
  if (!highlight) return cell;
  return (
    <Highlighted color={highlight} style={style}>
      {cell}
    </Highlighted>
  );
}

const styles = StyleSheet.create({ flagged: { flexShrink: 1 } });
