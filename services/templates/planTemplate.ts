import {
  bindFormulas,
  CLASS_DEFAULTS,
  createIdSequence,
  createShortId,
  LIMITS,
  memoize,
  nameKey,
  uniqueName,
  VIEW_DEFAULTS,
  viewIdOf,
  type DataClass,
  type Property,
  type RecordBase,
  type ValueType,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import { filterDigestOf } from '../answers';
import type { Change } from '../store/save';
import { mapSlots, type NewView } from '../views';
import {
  propertyEntriesOf,
  type ClassKey,
  type TemplateType,
  type PropertyKey,
  type TemplateClass,
  type TemplateName,
  type TemplateView,
} from './template';
import { TEMPLATES } from './templates';
import { quantityIn, unitSystemOf } from './units';

export interface TemplateSetting {
  t: TFunction;
  /** Decides the currency and the units. */
  regionCode: string | null;
  /** Of the classes that exist, from which the new ones are named apart. */
  takenNames?: readonly string[];
}

type Unstamped<R> = Omit<R, Exclude<keyof RecordBase, 'id'>>;

export interface PlannedClass {
  source: TemplateClass;
  dataClass: Unstamped<DataClass>;
  /** In the order of the source's. */
  properties: Unstamped<Property>[];
  views: NewView[];
}

export interface TemplatePlan {
  /** Of the class to open. */
  classId: string;
  classes: PlannedClass[];
  /** Makes the classes, with no objects. */
  change: Change;
}

type IdOf<Key> = (key: Key) => string;

function typeOf(
  templateType: TemplateType,
  { t, regionCode }: TemplateSetting,
  classIdOf: IdOf<ClassKey>,
): ValueType {
  if ('type' in templateType) return { type: templateType.type, format: templateType.format };
  if ('linkTo' in templateType)
    return { type: 'string', format: { kind: 'link', classId: classIdOf(templateType.linkTo) } };
  if ('quantity' in templateType)
    return {
      type: templateType.isWhole ? 'integer' : 'double',
      format: quantityIn(regionCode, templateType.quantity).format,
    };
  const options = templateType.choice.map((key) => ({ label: t(`templates.options.${key}`) }));
  return { type: 'string', format: { kind: 'choice', options } };
}

function planView(
  { name, slots, filters, orderedBy, rulers = [], ...settings }: TemplateView,
  idOf: IdOf<PropertyKey>,
  t: TFunction,
): Omit<NewView, 'id' | 'classId' | 'index'> {
  return {
    ...VIEW_DEFAULTS,
    ...settings,
    name: t(`templates.views.${name}`),
    slots: mapSlots(VIEW_DEFAULTS.slots, (empty, index) => {
      const [key, own] = slots[index] ?? [];
      return { ...empty, ...own, propertyId: key ? idOf(key) : null };
    }),
    filters: filters?.map(([key, op, operand = '']) => ({ propertyId: idOf(key), op, operand })) ?? null,
    rowOrder: orderedBy ? { propertyId: idOf(orderedBy[0]), sort: orderedBy[1] } : null,
    rulers: rulers.map((ruler) => ({ ...ruler, label: t(`templates.rulers.${ruler.label}`) })),
  };
}

/** Its formulas still name properties by their keys. */
function planClass(source: TemplateClass, setting: TemplateSetting, classIdOf: IdOf<ClassKey>): PlannedClass {
  const { t, regionCode, takenNames = [] } = setting;
  const classId = classIdOf(source.name);
  const idOf = memoize((_key: PropertyKey) => createShortId());
  const properties = propertyEntriesOf(source).map(([key, property], order) => ({
    ...typeOf(property, setting, classIdOf),
    id: idOf(key),
    classId,
    order,
    name: t(`templates.properties.${key}`),
    retypes: [],
    default: property.default,
    required: property.required,
    isTitle: property.isTitle,
    formula:
      typeof property.formula === 'object' ? property.formula[unitSystemOf(regionCode)] : property.formula,
  }));
  const views = source.views.map((view, index) => ({
    ...planView(view, idOf, t),
    id: viewIdOf(classId, index),
    classId,
    index,
  }));
  const { of, by, ...answer } = source.answer;
  const taken = new Set(takenNames.map(nameKey));
  const dataClass = {
    ...CLASS_DEFAULTS,
    id: classId,
    name: uniqueName(t(`templates.classes.${source.name}`), taken, LIMITS.classNameLength),
    icon: source.icon,
    color: source.color,
    answer: {
      ...answer,
      propertyId: of ? idOf(of) : null,
      datePropertyId: by ? idOf(by) : null,
      filterDigest: filterDigestOf(views[answer.viewIndex] as NewView, properties),
    },
  };
  return { source, dataClass, properties, views };
}

function withStoredFormulas(classes: PlannedClass[]): PlannedClass[] {
  const namedByKeys = classes.flatMap(({ source, properties }) =>
    properties.map((property, order) => ({ ...property, name: Object.keys(source.properties)[order] })),
  );
  const { edits, refused } = bindFormulas(namedByKeys, {
    classes: classes.map(({ source, dataClass }) => ({
      id: dataClass.id,
      name: source.name,
      presence: 'live',
    })),
    properties: [],
  });
  if (refused[0]) throw new Error(`A template has a mistake in a ${refused[0].detail}`);
  const formulas = new Map(edits.map(({ id, formula }) => [id, formula]));
  return classes.map((planned) => ({
    ...planned,
    properties: planned.properties.map((property) => ({ ...property, formula: formulas.get(property.id) })),
  }));
}

/** A template's classes under new ids, in the user's language, currency and units. */
export function planTemplate(name: TemplateName, setting: TemplateSetting): TemplatePlan {
  const template = TEMPLATES[name];
  const nextId = createIdSequence();
  const classIdOf = memoize((_key: ClassKey) => nextId());
  const classes = withStoredFormulas(template.map((source) => planClass(source, setting, classIdOf)));
  return {
    classId: classIdOf(template[0].name),
    classes,
    change: {
      classes: classes.map(({ dataClass }) => dataClass),
      properties: classes.flatMap(({ properties }) => properties),
      views: classes.flatMap(({ views }) => views),
    },
  };
}
