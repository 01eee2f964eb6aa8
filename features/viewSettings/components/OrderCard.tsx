import { isComparable } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Select } from '../../../components/ui';
import {
  aggregateLabel,
  directionLabel,
  filledColumns,
  groupOrderOf,
  kindLabel,
  type ViewResult,
} from '../../../services/views';
import type { ViewDraft } from '../../filters';
import { DirectionTabs } from './DirectionTabs';
import { FoldingCard, type Folding } from './FoldingCard';

interface Props extends Folding {
  draft: ViewDraft;
  result: ViewResult;
}

/** Sorts rows and groups by something other than the slots' directions. */
export function OrderCard({ draft: { dataClass, view, change }, result, ...folding }: Props): ReactNode {
  const { t } = useTranslation();
  const { rowOrder } = view;
  const [grouping, ...shown] = result.columns;
  const groupOrder = grouping && groupOrderOf(view);
  const orderedBy = dataClass.properties.find(({ id }) => id === rowOrder?.propertyId);

  // In both lists, undefined removes the setting, and null is the setting without a property or a slot.
  const rowChoices = [
    { value: undefined, label: t('viewSettings.order.bySlots') },
    { value: null, label: t('viewSettings.order.added') },
    ...dataClass.properties.filter(isComparable).map((property) => ({
      value: property.id,
      label: property.name,
      note: kindLabel(property, t),
    })),
  ];
  const groupChoices = [
    { value: undefined, label: t('viewSettings.order.byValue') },
    { value: null, label: t('viewSettings.order.byCount') },
    ...filledColumns(shown).flatMap((column) =>
      column.aggregation ? { value: column.index, label: aggregateLabel(column, column.aggregation, t) } : [],
    ),
  ];
  const groupsBy = groupOrder && groupChoices.find(({ value }) => value === groupOrder.slot)?.label;
  const summary = [
    rowOrder && directionLabel(rowOrder.sort, orderedBy, t),
    groupsBy && t('viewSettings.order.ofGroups', { order: groupsBy }),
  ];

  function orderRowsBy(propertyId: string | null | undefined): void {
    const sort = propertyId === null ? 'desc' : 'asc';
    change({ rowOrder: propertyId === undefined ? null : { propertyId, sort } });
  }

  function orderGroupsBy(slot: number | null | undefined): void {
    change({ groupOrder: slot === undefined ? null : { slot, sort: groupOrder?.sort ?? 'desc' } });
  }

  return (
    <FoldingCard
      {...folding}
      mark={<Icon name="swap-vertical" size={16} />}
      caption={t('viewSettings.order.title')}
      title={orderedBy?.name ?? t(rowOrder ? 'viewSettings.order.added' : 'viewSettings.order.usual')}
      isUnset={!rowOrder}
      summary={summary.filter(Boolean).join('\n')}
    >
      <Select
        label={t('viewSettings.order.rows')}
        choices={rowChoices}
        value={rowOrder?.propertyId}
        onChange={orderRowsBy}
      />
      {rowOrder ? (
        <DirectionTabs
          label={t('viewSettings.order.rowDirection')}
          value={rowOrder.sort}
          labelOf={(sort) => directionLabel(sort, orderedBy, t)}
          onChange={(sort) => change({ rowOrder: { ...rowOrder, sort } })}
        />
      ) : null}
      {grouping ? (
        <Select
          label={t('viewSettings.order.groups')}
          choices={groupChoices}
          value={groupOrder?.slot}
          onChange={orderGroupsBy}
        />
      ) : null}
      {groupOrder ? (
        <DirectionTabs
          label={t('viewSettings.order.groupDirection')}
          value={groupOrder.sort}
          labelOf={(sort) => t(`viewSettings.sort.number.${sort}`)}
          onChange={(sort) => change({ groupOrder: { ...groupOrder, sort } })}
        />
      ) : null}
    </FoldingCard>
  );
}
