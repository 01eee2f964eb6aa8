import type { DataObject, Key, Property } from '@rowlark/core';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { useRowTranslation } from '../../../hooks/useRowTranslation';
import { figureOf, type Row, type TotalledColumn } from '../../../services/views';
import { isTyped } from './cellKinds';
import type { Cursor } from './cursor';
import type { Entry } from './entries';
import { Line } from './Line';
import { TableCell } from './TableCell';
import type { ColumnWindow } from './useSideways';

interface Props {
  row: Row;
  /** The row's object as it is now. */
  object: DataObject;
  groupKey: Key | null;
  window: ColumnWindow;
  /** The property that has the cursor, if that is in this row. */
  cursorAt: string | undefined;
  /** Undefined unless one of them is this row's. */
  entries: readonly Entry[] | undefined;
  isSelected: boolean | undefined;
  columnOf(property: Property): TotalledColumn;
  highlightOf(row: Row, property: Property): string | undefined;
  onPress(cell: Cursor): void;
  onSelect(rows: readonly Row[]): void;
}

export const TableRow = memo(function TableRow(props: Props): ReactNode {
  const { object, groupKey, window, cursorAt, entries, isSelected, columnOf, onPress, onSelect } = props;
  const { t } = useRowTranslation();
  const row = useMemo(() => ({ ...props.row, object }), [props.row, object]);
  const title = figureOf(row, columnOf(window.frozen.property))?.text || t('records.blankObject');
  const isSelecting = isSelected !== undefined;
  const select = useCallback(() => onSelect([row]), [onSelect, row]);
  const press = useCallback(
    (propertyId: string) => onPress({ objectId: object.id, propertyId, groupKey }),
    [groupKey, object.id, onPress],
  );
  const typedFor = (property: Property): string | undefined =>
    entries?.find((one) => one.objectId === object.id && one.propertyId === property.id && isTyped(property))
      ?.text;
  return (
    <Line
      window={window}
      look={isSelected ? 'selected' : 'row'}
      renderCell={(place, isFrozen) => (
        <TableCell
          key={place.property.id}
          row={row}
          title={title}
          place={place}
          column={columnOf(place.property)}
          isFrozen={isFrozen}
          hasCursor={cursorAt === place.property.id}
          typed={typedFor(place.property)}
          highlight={props.highlightOf(row, place.property)}
          isSelected={isSelected}
          onPress={isSelecting ? select : press}
          onLongPress={select}
        />
      )}
    />
  );
});
