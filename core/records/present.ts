import { groupBy } from '../collections';
import { showFormula, type Catalog } from '../formulas/catalog';
import { byCreation, isLive } from './base';
import { classIdOf, type RecordKind, type RecordOf } from './kinds';
import { byOrder, storedProperties, type Property } from './property';
import { createObjectReader } from './readObject';
import { readView } from './view';

type Presenter<K extends RecordKind> = (
  records: RecordOf<K>[],
  properties: Property[],
  catalog: Catalog,
) => object[];

const PRESENTERS: { [K in RecordKind]: Presenter<K> } = {
  classes: (classes) => classes,
  feeds: (feeds) => feeds,
  properties: (properties, _siblings, catalog) =>
    properties.sort(byOrder).map((property) => ({
      ...property,
      formula: property.formula && showFormula(property.formula, catalog),
    })),
  views: (views, properties) =>
    views.sort((a, b) => a.index - b.index).map((view) => readView(view, properties)),
  objects(objects, properties) {
    const read = createObjectReader(properties);
    const blanks = Object.fromEntries(
      storedProperties(properties)
        .filter(isLive)
        .map(({ id }) => [id, null]),
    );
    return objects.map((object) => ({
      ...object,
      values: { ...blanks, ...read(object).values },
      writtenAs: undefined,
      origin: undefined,
      byteSize: undefined,
    }));
  },
};

/** Stored records as the API shows them: converted, class by class and in their natural order. */
export function presentRecords<K extends RecordKind>(
  kind: K,
  records: readonly RecordOf<K>[],
  properties: readonly Property[],
  catalog: Catalog,
): object[] {
  const propertiesByClass = groupBy(properties, classIdOf);
  return [...groupBy([...records].sort(byCreation), classIdOf)].flatMap(([classId, members]) =>
    PRESENTERS[kind](members, propertiesByClass.get(classId) ?? [], catalog),
  );
}
