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
  const rowOrder = view.displayMode === 'list' ? view.rowOrder : undefined;
  const orderedBy = dataClass.properties.find(({ id }) => id === rowOrder?.propertyId);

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
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
      {conditions.filter(({ status }) => status !== 'blank').map(renderCondition)}
      {rowOrder ? (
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
  strip: { ...READABLE_COLUMN, paddingHorizontal: 0, flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: 'center', gap: 6, paddingTop: 6, paddingHorizontal: SIZES.margin },
});
