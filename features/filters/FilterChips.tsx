import type { ViewSetting } from '@rowlark/core';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { READABLE_COLUMN } from '../../components/layout';
import { Chip, Icon } from '../../components/ui';
import type { ClassData } from '../../services/store/snapshot';
import {
  changeFilter,
  removeFilter,
  rowOrderLabel,
  tablePropertiesOf,
  type FilterCondition,
  type FilterPlace,
} from '../../services/views';
import { SIZES } from '../../theme';
import { FilterChip } from './components/FilterChip';
import { correctionOf } from './corrections';

interface Props {
  dataClass: ClassData;
  view: ViewSetting;
  conditions: readonly FilterCondition[];
  onChangeView(patch: Partial<ViewSetting>, undoMessage?: string): void;
  onEdit(place: FilterPlace): void;
  onEditOrder(): void;
}

/** A strip of chips: its children, then the view's conditions and the order of its rows. */
export function FilterChips(props: PropsWithChildren<Props>): ReactNode {
  const { dataClass, view, conditions, onChangeView, onEdit, onEditOrder, children } = props;
  const { t } = useTranslation();
  const layout = view.displayMode === 'list' ? (view.layout ?? 'rows') : undefined;
  const rowOrder = layout && view.rowOrder;
  const orderedBy = dataClass.properties.find(({ id }) => id === rowOrder?.propertyId);
  const isMarkedInTable =
    layout === 'table' && orderedBy && tablePropertiesOf(view, dataClass.properties).includes(orderedBy);

  function renderCondition(condition: FilterCondition, position: number): ReactNode {
    const { place } = condition;
    const correction = correctionOf(condition, dataClass.objects);
    return (
      <Fragment key={position}>
        <FilterChip
          condition={condition}
          onEdit={() => onEdit(place)}
          onRemove={() => onChangeView(removeFilter(view, place), t('filters.removed'))}
        />
        {correction ? (
          <Chip
            label={t(`filters.corrections.${correction.kind}.offer`, { value: correction.value })}
            leading={<Icon name="bulb-outline" size={16} tone="warning" />}
            onPress={() => onChangeView(changeFilter(view, place, correction.filter))}
          />
        ) : null}
      </Fragment>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, layout === 'rows' && styles.overRows]}
      contentContainerStyle={[styles.chips, layout === 'table' && styles.overTable]}
    >
      {children}
      {conditions.filter(({ status }) => status !== 'blank').map(renderCondition)}
      {rowOrder && !isMarkedInTable ? (
        <Chip
          label={orderedBy?.name ?? t(`viewSettings.sort.date.${rowOrder.sort}`)}
          accessibilityLabel={t('filters.order', { order: rowOrderLabel(rowOrder, orderedBy, t) })}
          leading={<Icon name={rowOrder.sort === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} />}
          onPress={onEditOrder}
        />
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  overRows: { ...READABLE_COLUMN, paddingHorizontal: 0 },
  overTable: { paddingTop: 0 },
  chips: { alignItems: 'center', gap: 6, paddingTop: 6, paddingHorizontal: SIZES.margin },
});
