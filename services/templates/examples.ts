import {
  calendarDayAt,
  DAY_MS,
  holdsDates,
  roundDecimal,
  type DataObject,
  type RecordBase,
  type Value,
} from '@rowlark/core';
import { createCalculations } from '../store/calculations';
import { createLinker } from '../store/links';
import type { ClassData } from '../store/snapshot';
import { planTemplate, type PlannedClass, type TemplatePlan, type TemplateSetting } from './planTemplate';
import {
  propertyEntriesOf,
  type ClassKey,
  type ExampleRow,
  type OptionKey,
  type TemplateName,
  type TemplateProperty,
} from './template';
import { quantityIn } from './units';

export interface ExampleSetting extends TemplateSetting {
  /** The instant that the examples' dates count from. */
  now: number;
}

type ExampleObject = Pick<DataObject, 'id' | 'classId' | 'values'>;

/** The ids sort in the order of the rows. */
function exampleId({ classes }: TemplatePlan, key: ClassKey, position: number): string {
  const classId = classes.find(({ source }) => source.name === key)?.dataClass.id;
  return `${classId}-${String(position).padStart(4, '0')}`;
}

function storedValue(
  given: NonNullable<Value>,
  property: TemplateProperty,
  plan: TemplatePlan,
  { t, regionCode, now }: ExampleSetting,
): Value {
  if ('linkTo' in property) return exampleId(plan, property.linkTo, Number(given));
  if ('choice' in property) return t(`templates.options.${given as OptionKey}`, { defaultValue: `${given}` });
  if ('quantity' in property)
    return roundDecimal(
      Number(given) * quantityIn(regionCode, property.quantity).scale,
      property.isWhole ? 0 : 2,
    );
  if (!holdsDates(property)) return given;
  const daysFromNow = Number(given);
  if (property.default?.kind === 'now') return new Date(now + daysFromNow * DAY_MS).toISOString();
  return calendarDayAt(now, daysFromNow);
}

/** Rows, written as a template's examples are, as objects of one of the plan's classes. */
export function exampleObjectsOf(
  rows: readonly ExampleRow[],
  { source, dataClass, properties }: PlannedClass,
  plan: TemplatePlan,
  setting: ExampleSetting,
): ExampleObject[] {
  return rows.map((row, position) => ({
    id: exampleId(plan, source.name, position),
    classId: dataClass.id,
    values: Object.fromEntries(
      propertyEntriesOf(source).flatMap(([, property], column) => {
        const given = row[column] ?? null;
        return given === null ? [] : [[properties[column]?.id, storedValue(given, property, plan, setting)]];
      }),
    ),
  }));
}

/** A template's classes with their examples, as a snapshot would show them. Nothing is stored. */
export function previewTemplate(name: TemplateName, setting: ExampleSetting): ClassData[] {
  const plan = planTemplate(name, setting);
  const createdAt = new Date(setting.now).toISOString();
  const stamped = <R>(record: R): R & Omit<RecordBase, 'id'> => ({
    ...record,
    presence: 'live',
    createdAt,
    updatedAt: createdAt,
    changeId: 'example',
  });
  const classes = plan.classes.map((planned): ClassData => ({
    ...stamped(planned.dataClass),
    properties: planned.properties.map(stamped),
    views: planned.views.map(stamped),
    objects: exampleObjectsOf(planned.source.examples, planned, plan, setting).map((object) =>
      stamped({ ...object, feedId: null }),
    ),
    deletedObjects: [],
    feed: undefined,
  }));
  return createLinker()(createCalculations().attach(classes, setting.now));
}
