import {
  isComparable,
  propertyValue,
  rulesOf,
  type Direction,
  type Property,
  type Slot,
  type ViewSetting,
} from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorSwatches, Field, RadioChips, Select } from '../../../components/ui';
import { useFeedback } from '../../../context/feedback';
import {
  changeSlot,
  countHighlights,
  groupOrderOf,
  kindLabel,
  reassignSlot,
  wordedFor,
  type Column,
} from '../../../services/views';
import { SlotFilters, SlotHighlights, type ViewDraft } from '../../filters';
import { DirectionTabs } from './DirectionTabs';
import { PrecisionField } from './PrecisionField';

export interface SlotProps {
  draft: ViewDraft;
  index: number;
  slot: Slot;
  column: Column | null;
}

/** The setting of the Order card that takes the place of a slot's direction. Slots 2 to 4 only ever break ties. */
export function overridingOrder(view: ViewSetting, index: number): 'groupOrder' | 'rowOrder' | undefined {
  if (index === 0 && groupOrderOf(view)) return 'groupOrder';
  if (index === 1 && view.rowOrder) return 'rowOrder';
  return undefined;
}

function AggregationField({
  column,
  onChange,
}: {
  column: Column;
  onChange(patch: Partial<Slot>): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('viewSettings.aggregation.title')} hint={t('viewSettings.aggregation.hint')}>
      <RadioChips
        label={t('viewSettings.aggregation.title')}
        choices={[null, ...rulesOf(column.property).aggregations].map((value) => ({
          value,
          label: t(value ? `viewSettings.aggregation.${value}` : 'viewSettings.none', {
            ...wordedFor(column.property),
          }),
        }))}
        value={column.aggregation}
        onChange={(aggregation) => onChange({ aggregation })}
      />
    </Field>
  );
}

function SortField({ draft: { view, change }, index, slot }: SlotProps): ReactNode {
  const { t } = useTranslation();
  const overriding = overridingOrder(view, index);
  const choose = (sort: Direction): void =>
    change({ slots: changeSlot(view.slots, index, { sort }), ...(overriding && { [overriding]: null }) });
  return (
    <Field label={t('viewSettings.sort.title')} hint={overriding && t('viewSettings.sort.overridden')}>
      <DirectionTabs
        label={t('viewSettings.sort.title')}
        value={overriding ? undefined : slot.sort}
        labelOf={(sort) => t(`viewSettings.sort.${sort}`)}
        onChange={choose}
      />
    </Field>
  );
}

export function SlotEditor(props: SlotProps): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { draft, index, slot, column } = props;
  const { dataClass, view, change } = draft;
  const { properties, objects } = dataClass;
  const isGroup = index === 0;
  const choices = properties
    .filter((property) => !isGroup || isComparable(property))
    .map((property) => ({
      value: property,
      label: property.name,
      note: kindLabel(property, t),
    }));
  const comparable = column && isComparable(column.property) ? column : undefined;
  const edit = (patch: Partial<Slot>): void => change({ slots: changeSlot(view.slots, index, patch) });

  function confirmLoss(count: number): Promise<boolean> {
    return confirm({
      title: t('viewSettings.highlightLoss.title', { count }),
      message: t('viewSettings.highlightLoss.message', { property: column?.property.name }),
      confirmLabel: t('viewSettings.highlightLoss.confirm'),
    });
  }

  async function assign(property: Property | undefined): Promise<void> {
    const rows = property && objects.map((object) => ({ [property.id]: propertyValue(object, property) }));
    const patch = reassignSlot(view, index, [column?.property, property], rows);
    const lostCount = countHighlights(view.slots) - countHighlights(patch.slots ?? view.slots);
    if (lostCount === 0 || (await confirmLoss(lostCount))) change(patch);
  }

  return (
    <>
      <Select
        label={t('viewSettings.property')}
        choices={[{ value: undefined, label: t('viewSettings.none') }, ...choices]}
        value={column?.property}
        onChange={assign}
      />
      {column ? <SlotFilters draft={draft} column={column} /> : null}
      {column && !isGroup ? <AggregationField column={column} onChange={edit} /> : null}
      {comparable ? (
        <>
          <SortField {...props} />
          <PrecisionField column={comparable} objects={objects} onChange={edit} />
        </>
      ) : null}
      <Field label={t('viewSettings.color')}>
        <ColorSwatches
          label={t('viewSettings.color')}
          value={slot.color}
          onChange={(color) => edit({ color })}
        />
      </Field>
      {comparable ? <SlotHighlights draft={draft} column={comparable} /> : null}
    </>
  );
}
