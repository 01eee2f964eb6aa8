import type {
  Answer,
  Filter,
  Format,
  PropertyDefault,
  PropertyType,
  Ruler,
  Slot,
  Value,
} from '@rowlark/core';
import type { templates as texts } from '../../locales/en';
import type { NewView } from '../views';
import type { Quantity, UnitSystem } from './units';

// Templates name everything by the key of its text, in formulas too.
type Texts = typeof texts;
export type TemplateName = keyof Texts['names'];
export type ClassKey = keyof Texts['classes'];
export type PropertyKey = keyof Texts['properties'];
export type OptionKey = keyof Texts['options'];

/** A type or a format, or what becomes a format once the language, the region and the ids are known. */
export type TemplateType =
  | { type: PropertyType; format?: Format }
  | { choice: OptionKey[] }
  | { quantity: Quantity; isWhole?: true }
  | { linkTo: ClassKey };

export type TemplateProperty = TemplateType & {
  default?: PropertyDefault;
  required?: true;
  isTitle?: true;
  formula?: string | Record<UnitSystem, string>;
};

export type TemplateSlot = [property?: PropertyKey, settings?: Partial<Slot>];

export interface TemplateView extends Partial<
  Omit<NewView, 'slots' | 'filters' | 'rowOrder' | 'rulers' | 'name'>
> {
  name: keyof Texts['views'];
  slots: TemplateSlot[];
  filters?: [property: PropertyKey, op: Filter['op'], operand?: string][];
  orderedBy?: [property: PropertyKey, sort: Slot['sort']];
  rulers?: (Ruler & { label: keyof Texts['rulers'] })[];
}

/**
 * An object's stored values, in the order of the properties. A date is a number of days from today, a quantity is
 * metric, a choice is the key of its option, and a link is the position of a row of the other class.
 */
export type ExampleRow = Value[];

export interface TemplateClass {
  name: ClassKey;
  icon: string;
  color: string;
  properties: Partial<Record<PropertyKey, TemplateProperty>>;
  views: [TemplateView, TemplateView, TemplateView];
  answer: Pick<Answer, 'viewIndex' | 'measure' | 'period'> & { of?: PropertyKey; by?: PropertyKey };
  examples: ExampleRow[];
}

/** The first class is the one that opens. */
export type Template = [TemplateClass, ...TemplateClass[]];

export function propertyEntriesOf({ properties }: TemplateClass): [PropertyKey, TemplateProperty][] {
  return Object.entries(properties) as [PropertyKey, TemplateProperty][];
}
