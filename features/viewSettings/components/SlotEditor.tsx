import {
  fitsSlot,
  isComparable,
  propertyValue,
  rulesOf,
  slotSchema,
  valueKindOf,
  type Slot,
} from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorSwatches, Field, PillTabs, RadioChips, Select } from '../../../components/ui';
import type { ClassData } from '../../../services/store/snapshot';
import { assignSlot, wordedFor, type Column, type Condition } from '../../../services/views';
import { FilterList } from './FilterList';
import { PrecisionField } from './PrecisionField';

interface Props {
  dataClass: ClassData;
  isGroup: boolean;
  slot: Slot;
  column: Column | null;
  conditions: readonly Condition[];
  onChange(patch: Partial<Slot>): void;
}

function AggregationField({ column, onChange }: { column: Column } & Pick<Props, 'onChange'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('viewSettings.aggregation.title')}>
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

export function SlotEditor({ dataClass, isGroup, slot, column, conditions, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { properties, objects } = dataClass;
  const choices = properties
    .filter((property) => !isGroup || isComparable(property))
    .map((property) => ({
      value: property,
      label: property.name,
      note: t(`common.types.${valueKindOf(property)}`),
    }));
  const directions = slotSchema.shape.sort.options.map((value) => ({
    value,
    label: t(`viewSettings.sort.${value}`),
  }));
  const compared = column && isComparable(column.property) ? column : undefined;
  return (
    <>
      <Select
        label={t('viewSettings.property')}
        choices={[{ value: undefined, label: t('viewSettings.none') }, ...choices]}
        value={column?.property}
        onChange={(property) =>
          onChange(
            assignSlot(
              slot,
              property,
              property && objects.map((object) => ({ [property.id]: propertyValue(object, property) })),
            ),
          )
        }
      />
      {compared ? (
        <FilterList
          column={compared}
          conditions={conditions}
          objects={objects}
          onChange={(filters) => onChange({ filters: filters.filter(fitsSlot) })}
        />
      ) : null}
      {column && !isGroup ? <AggregationField column={column} onChange={onChange} /> : null}
      {compared ? (
        <>
          <Field label={t('viewSettings.sort.title')}>
            <PillTabs
              label={t('viewSettings.sort.title')}
              choices={directions}
              value={slot.sort}
              onChange={(sort) => onChange({ sort })}
            />
          </Field>
          <PrecisionField column={compared} objects={objects} onChange={onChange} />
        </>
      ) : null}
      <Field label={t('viewSettings.color')}>
        <ColorSwatches
          label={t('viewSettings.color')}
          value={slot.color}
          onChange={(color) => onChange({ color })}
        />
      </Field>
    </>
  );
}
