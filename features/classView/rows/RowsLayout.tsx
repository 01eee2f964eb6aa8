import { useMemo, type ReactNode } from 'react';
import { READABLE_COLUMN } from '../../../components/layout';
import type { Group, Row } from '../../../services/views';
import { GroupedList } from '../components/GroupedList';
import type { LayoutProps } from '../layoutProps';
import { layOutList } from '../listModel';
import { ObjectRow } from './ObjectRow';

export function RowsLayout(props: LayoutProps): ReactNode {
  const { view, result, latestOf, folds, selection, actions } = props;
  const lines = useMemo(() => layOutList(result.groups, folds.ids), [result.groups, folds.ids]);

  function renderRow(group: Group, position: number): ReactNode {
    const row = group.rowAt(position) as Row;
    return (
      <ObjectRow
        row={row}
        object={latestOf(row.object)}
        groupKey={group.key}
        columns={result.columns}
        highlightOf={result.highlightOf}
        color={view.slots[0].color}
        isSelected={selection.isActive ? selection.ids.has(row.object.id) : undefined}
        actions={actions}
        onSelect={selection.toggle}
      />
    );
  }

  return <GroupedList {...props} column={READABLE_COLUMN} lines={lines} renderLine={renderRow} />;
}
