import type { Change } from '../store/save';
import type { ClassData } from '../store/snapshot';
import { adaptViews, defaultViews } from '../views';
import { newPropertiesOf, valuesAt, type ValueColumns } from './reading';

// Enough to show which column groups well and how many decimals each has.
const ROWS_THAT_SHAPE_VIEWS = 2_000;

/** The edits that give a class the new properties of a reading, and show them in its views. */
export function propertyEditsFor(
  reading: ValueColumns,
  { id: classId, properties, views, objects }: Pick<ClassData, 'id' | 'properties' | 'views' | 'objects'>,
): Pick<Change, 'properties' | 'views'> {
  const added = newPropertiesOf(reading);
  const areFirstRows = objects.length === 0;
  if (added.length === 0 && !(areFirstRows && properties.length > 0)) return {};
  const firstOrder = (properties.at(-1)?.order ?? -1) + 1;
  const length = Math.min(reading.rowCount, ROWS_THAT_SHAPE_VIEWS);
  const rows = Array.from({ length }, (_, index) =>
    valuesAt(reading, Math.floor((index * reading.rowCount) / length)),
  );
  return {
    properties: added.map((property, index) => ({ ...property, classId, order: firstOrder + index })),
    views:
      properties.length === 0
        ? defaultViews(classId, added, rows)
        : adaptViews(views, properties, [...properties, ...added], rows, { areFirstRows }),
  };
}
