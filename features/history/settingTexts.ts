import {
  createCatalog,
  DAY_MS,
  holdsDates,
  linkedClassIdOf,
  periodOf,
  rulesOf,
  showFormula,
  unitOf,
  valueKindOf,
  type Filter,
  type Property,
  type PropertyDefault,
  type Ruler,
  type Slot,
} from '@rowlark/core';
import { measureOf } from '../../services/classes';
import { createValueColumn, operandLabel, readCondition, wordedFor } from '../../services/views';
import { ACCENTS } from '../../theme';
import { linkedTitle, propertyOf, type Wording } from './naming';

/** What a setting belongs to, as that was at the time. */
export interface Owner {
  property?: Property;
  slot?: Slot;
}

/** Where the locale names a setting's choices. */
const CHOICE_TEXTS: Record<string, string> = {
  icon: 'classEditor.icons',
  aggregation: 'viewSettings.aggregation',
  sort: 'viewSettings.sort',
  chartKind: 'chart.kinds',
  sectorMode: 'chart.settings.sectorModes',
  sectorSlot: 'viewSettings.slots',
};

/** "money (EUR)" */
function typeText(property: Property, { snapshot, t }: Wording): string {
  const { max, isWhole } = rulesOf(property);
  const text = t(`common.types.${valueKindOf(property)}`);
  const details = [
    measureOf(property),
    unitOf(property) && isWhole && t('common.types.integer'),
    max && t('classEditor.stars', { max }),
    snapshot.records.classes.get(linkedClassIdOf(property) ?? '')?.name,
  ].filter(Boolean);
  return details.length > 0 ? t('history.detailed', { text, detail: details.join(', ') }) : text;
}

function defaultText(start: PropertyDefault, property: Property, wording: Wording): string {
  if (start.kind !== 'value') return wording.t(`classEditor.defaults.${start.kind}`);
  return (
    linkedTitle(property, String(start.value), wording) ?? wording.formatter.value(property, start.value)
  );
}

function filtersText(filters: Filter[], { property, slot }: Owner, wording: Wording): string {
  const { formatter } = wording;
  const column = slot && property && createValueColumn(property, slot, formatter);
  const texts = filters.map((filter) => {
    const { op, operand } = filter;
    // The time counts only for relative dates, which are shown as they were typed.
    const condition = column && readCondition(filter, column, { now: 0, formatter });
    const operator = wording.t(`viewSettings.filters.operators.${op}`, {
      ...(property && wordedFor(property)),
    });
    const shown =
      condition &&
      (linkedTitle(condition.column.property, operand, wording) ?? operandLabel(condition, wording.t));
    return `${operator} ${shown ?? operand}`;
  });
  return texts.join(', ');
}

function rulerText({ axis, value, scale, label }: Ruler, { formatter, t }: Wording): string {
  const period = value % DAY_MS === 0 ? 'day' : 'minute';
  return t('history.ruler', {
    name: label || t(`chart.settings.axes.${axis}`),
    value: scale === 'date' ? formatter.date(value, period) : formatter.number(value),
  });
}

/** A setting in the words of the screen that sets it. One that is plain text needs no line here. */
export function settingText(field: string, value: unknown, owner: Owner, wording: Wording): string {
  const { snapshot, t } = wording;
  const { property } = owner;
  if (value === null) return '';
  if (typeof value === 'boolean') return t(value ? 'history.on' : 'history.off');
  if (field === 'filters') return filtersText(value as Filter[], owner, wording);
  if (field === 'rulers') return (value as Ruler[]).map((ruler) => rulerText(ruler, wording)).join(', ');
  if (field === 'type' && property) return typeText(property, wording);
  if (field === 'default') return property ? defaultText(value as PropertyDefault, property, wording) : '';
  if (field === 'precision' && property && holdsDates(property))
    return t(`viewSettings.precision.${periodOf({ precision: value as number })}`);

  const text = String(value);
  if (field === 'propertyId') return propertyOf(text, wording)?.name ?? '';
  if (field === 'formula')
    return showFormula(text, createCatalog([...snapshot.classes, ...snapshot.deletedClasses]));
  if (field === 'color') {
    const [name] = Object.entries(ACCENTS).find(([, { light }]) => light === text.toUpperCase()) ?? [];
    return t(`common.colors.${name}`, { defaultValue: text });
  }
  const options = { defaultValue: text, ...(property && wordedFor(property)) };
  return field in CHOICE_TEXTS ? t(`${CHOICE_TEXTS[field]}.${text}`, options) : text;
}
