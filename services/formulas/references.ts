import {
  isComparable,
  linkedClassIdOf,
  writeReference,
  type FormulaProperty,
  type ValueType,
} from '@rowlark/core';
import type { Workbench } from './workbench';

/** What can fill a place in a formula. */
export interface Filler {
  label: string;
  /** As the formula spells it. */
  text: string;
  property?: ValueType;
}

export interface Reference extends Filler {
  property: FormulaProperty;
}

/** The properties that a formula can name. */
export interface References {
  own: Reference[];
  /** Of the objects that the class's links lead to. */
  linked: Reference[];
  /** Of the objects that link here. */
  linking: Reference[];
}

export function referencesOf({ property: edited, dataClass, catalog }: Workbench): References {
  const within = (classId: string | undefined, ...path: string[]): Reference[] =>
    catalog
      .propertiesOf(classId ?? '')
      .filter((property) => property.id !== edited.id && property.name.trim() && isComparable(property))
      .map((property) => {
        const names = [...path, property.name].map((name) => name.trim());
        return { property, label: names.join(' › '), text: writeReference(...names) };
      });
  const own = within(dataClass.id);
  return {
    own,
    linked: own.flatMap(({ property }) => within(linkedClassIdOf(property), property.name)),
    linking: catalog.classesLinkingTo(dataClass.id).flatMap(({ id, name }) => within(id, name)),
  };
}
