import { groupBy, memoize } from '../collections';
import type { Presence } from '../records/base';
import type { Property } from '../records/property';
import { linkedClassIdOf } from '../values/kinds';
import { CLASS_ENCODING, replaceBindings, writeReference, type Binding } from './syntax';

/** All that a formula needs to know of a property, which may not be saved yet. */
export type FormulaProperty = Pick<
  Property,
  'id' | 'classId' | 'name' | 'type' | 'format' | 'formula' | 'isTitle'
>;

export interface FormulaClass {
  id: string;
  name: string;
  presence: Presence;
  /** Live ones, in their order. */
  properties: readonly FormulaProperty[];
  deletedProperties?: readonly Pick<Property, 'id' | 'name'>[];
}

/** An account's classes and properties, as formulas look them up. */
export interface Catalog {
  /** None, for a class that is deleted. */
  propertiesOf(classId: string): readonly FormulaProperty[];
  /** Undefined for a class that is deleted. */
  liveClass(classId: string): FormulaClass | undefined;
  classesLinkingTo(classId: string): readonly FormulaClass[];
  /** Also of what is in Recently deleted. */
  nameOf(binding: Binding): string | undefined;
}

export function linksTo<P extends FormulaProperty>(classId: string, properties: readonly P[]): P[] {
  return properties.filter((property) => linkedClassIdOf(property) === classId);
}

export function createCatalog(classes: readonly FormulaClass[]): Catalog {
  const live = new Map(classes.filter(({ presence }) => presence === 'live').map((one) => [one.id, one]));
  const namesOf = memoize((areClasses: boolean) => {
    const named = areClasses
      ? classes
      : classes.flatMap(({ properties, deletedProperties = [] }) => [...deletedProperties, ...properties]);
    return new Map(named.map(({ id, name }) => [id, name]));
  });
  return {
    propertiesOf: (classId) => live.get(classId)?.properties ?? [],
    liveClass: (classId) => live.get(classId),
    classesLinkingTo: memoize((classId: string) =>
      [...live.values()].filter(({ properties }) => linksTo(classId, properties).length > 0),
    ),
    nameOf: ({ id, encoding }) => namesOf(encoding === CLASS_ENCODING).get(id),
  };
}

/** An account's records, as far as formulas need them. The properties are in their order. */
export interface CatalogRecords {
  classes: readonly Pick<FormulaClass, 'id' | 'name' | 'presence'>[];
  properties: readonly (FormulaProperty & { presence: Presence })[];
}

export function catalogOfRecords({ classes, properties }: CatalogRecords): Catalog {
  const members = groupBy(properties, ({ classId, presence }) => `${presence} ${classId}`);
  return createCatalog(
    classes
      .filter(({ presence }) => presence !== 'erased')
      .map((dataClass) => ({
        ...dataClass,
        properties: members.get(`live ${dataClass.id}`) ?? [],
        deletedProperties: members.get(`deleted ${dataClass.id}`),
      })),
  );
}

/** A stored formula as people read it, with today's names. */
export function showFormula(stored: string, catalog: Catalog): string {
  return replaceBindings(stored, (binding) => writeReference(catalog.nameOf(binding) ?? '?'));
}
