import { fitsSlot, LIMITS, rulesOf } from '@rowlark/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Text } from '../../components/ui';
import { addFilter, changeSlot, conditionsOfSlot, type Column } from '../../services/views';
import { AddButton } from './components/AddButton';
import { FilterEditor } from './components/FilterEditor';
import type { ViewDraft } from './useViewDraft';

/** A slot's conditions, and the view's own on the same property. */
export function SlotFilters({ draft, column }: { draft: ViewDraft; column: Column }): ReactNode {
  const { t } = useTranslation();
  const { view, change } = draft;
  const { index, property } = column;
  const inSlot = view.slots[index]?.filters ?? [];
  const conditions = conditionsOfSlot(draft.conditions, column);

  function add(): void {
    const filter = { op: rulesOf(property).usualOperator, operand: '' };
    change(
      fitsSlot(filter)
        ? { slots: changeSlot(view.slots, index, { filters: [...inSlot, filter] }) }
        : addFilter(view, { ...filter, propertyId: property.id }),
    );
  }

  return (
    <Field label={t('filters.title')}>
      {conditions.map((condition, position) => (
        <Fragment key={position}>
          {position > 0 ? (
            <Text variant="label" tone="muted">
              {t('filters.and')}
            </Text>
          ) : null}
          <FilterEditor draft={draft} condition={condition} number={position + 1} />
        </Fragment>
      ))}
      {conditions.length < LIMITS.filtersPerSlot ? (
        <AddButton label={t('filters.add')} onPress={add} />
      ) : null}
    </Field>
  );
}
