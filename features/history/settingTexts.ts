import {
  createCatalog,
  DAY_MS,
  holdsDates,
  linkedClassIdOf,
  periodOf,
  readRelativeDate,
  rulesOf,
  showFormula,
  unitOf,
  valueKindOf,
  type Answer,
  type Filter,
  type Grain,
  type Highlight,
  type Property,
  type PropertyDefault,
  type PropertyFilter,
  type Ruler,
  type Slot,
  type TableColumn,
  type ViewSetting,
} from '@rowlark/core';
import { currencyOrUnitOf } from '../../services/classes';
import {
  columnToCompare,
  operandLabel,
  operatorLabel,
  readCondition,
  rowOrderLabel,
  wordedFor,
} from '../../services/views';
import { ACCENTS } from '../../theme';
import { answerText } from './answerText';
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
    currencyOrUnitOf(property),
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

function colorText(color: string, { t }: Wording): string {
  const [name] = Object.entries(ACCENTS).find(([, { light }]) => light === color.toUpperCase()) ?? [];
  return t(`common.colors.${name}`, { defaultValue: color });
}

/** "is any of Food, Car" */
function conditionText(
  filter: Filter & Partial<Grain>,
  property: Property | undefined,
  wording: Wording,
): string {
  const { formatter, t } = wording;
  const operator = operatorLabel(filter.op, property, t);
  // What a relative date came to at the time is not known.
  if (!property || readRelativeDate(filter.operand)) return `${operator} ${filter.operand}`.trim();
  const condition = readCondition(filter, columnToCompare(property, filter, formatter), {
    now: 0,
    formatter,
  });
  return `${operator} ${linkedTitle(property, filter.operand, wording) ?? operandLabel(condition, t)}`.trim();
}

function filtersText(filters: PropertyFilter[], { property, slot }: Owner, wording: Wording): string {
  const texts = filters.map((filter) => {
    if (slot)
      return conditionText({ ...filter, precision: slot.precision, period: slot.period }, property, wording);
    const filtered = propertyOf(filter.propertyId, wording);
    return `${filtered?.name ?? ''} ${conditionText(filter, filtered, wording)}`.trim();
  });
  return texts.join(slot ? ', ' : '; ');
}

function highlightsText(highlights: Highlight[], { property }: Owner, wording: Wording): string {
  const texts = highlights.map((highlight) =>
    wording.t('history.detailed', {
      text: conditionText(highlight, property, wording),
      detail: colorText(highlight.color, wording),
    }),
  );
  return texts.join(', ');
}

function groupOrderText({ slot, sort }: NonNullable<ViewSetting['groupOrder']>, { t }: Wording): string {
  const name =
    slot === null ? t('viewSettings.order.byCount') : t('viewSettings.slots', { returnObjects: true })[slot];
  return t('viewSettings.order.summary', { name, direction: t(`viewSettings.sort.number.${sort}`) });
}

function rulerText({ axis, value, scale, label }: Ruler, { formatter, t }: Wording): string {
  const period = value % DAY_MS === 0 ? 'day' : 'minute';
  return t('history.ruler', {
    name: label || t(`chart.settings.axes.${axis}`),
    value: scale === 'date' ? formatter.date(value, period) : formatter.number(value),
  });
}

/** "Fee hidden, Notes 240 wide" */
function tableColumnsText(columns: TableColumn[], wording: Wording): string {
  const { t } = wording;
  const texts = columns.flatMap(({ propertyId, isHidden, width, total }) => {
    const column = propertyOf(propertyId, wording);
    const property = column?.name ?? '';
    const totalName = total
      ? t(`viewSettings.aggregation.${total}`, { ...(column && wordedFor(column)) })
      : t('table.column.none');
    return [
      isHidden && t('table.history.hidden', { property }),
      width && t('table.history.width', { property, width }),
      total !== undefined && t('table.history.total', { property, total: totalName }),
    ];
  });
  return texts.filter(Boolean).join(', ');
}

/** A setting in the words of the screen that sets it. One that is plain text needs no line here. */
export function settingText(field: string, value: unknown, owner: Owner, wording: Wording): string {
  const { snapshot, t } = wording;
  const { property } = owner;
  if (value === null) return '';
  if (typeof value === 'boolean') return t(value ? 'history.on' : 'history.off');
  if (field === 'filters') return filtersText(value as PropertyFilter[], owner, wording);
  if (field === 'highlights') return highlightsText(value as Highlight[], owner, wording);
  if (field === 'groupOrder') return groupOrderText(value as NonNullable<ViewSetting['groupOrder']>, wording);
  if (field === 'rowOrder') {
    const order = value as NonNullable<ViewSetting['rowOrder']>;
    return rowOrderLabel(order, propertyOf(order.propertyId, wording), t);
  }
  if (field === 'answer') return answerText(value as Answer, wording);
  if (field === 'rulers') return (value as Ruler[]).map((ruler) => rulerText(ruler, wording)).join(', ');
  if (field === 'tableColumns') return tableColumnsText(value as TableColumn[], wording);
  if (field === 'type' && property) return typeText(property, wording);
  if (field === 'default') return property ? defaultText(value as PropertyDefault, property, wording) : '';
  if (field === 'precision' && property && holdsDates(property))
    return t(`viewSettings.precision.${periodOf({ ...owner.slot, precision: value as number })}`);

  const text = String(value);
  if (field === 'propertyId') return propertyOf(text, wording)?.name ?? '';
  if (field === 'formula')
    return showFormula(text, createCatalog([...snapshot.classes, ...snapshot.deletedClasses]));
  if (field === 'color') return colorText(text, wording);
  const options = { defaultValue: text, ...(property && wordedFor(property)) };
  return field in CHOICE_TEXTS ? t(`${CHOICE_TEXTS[field]}.${text}`, options) : text;
}
