import {
  FEED_DEFAULTS,
  linkedClassIdOf,
  mapFormulaIds,
  mapPropertyIds,
  PLAIN,
  rulesOf,
  suitedDefault,
  VIEW_DEFAULTS,
  type Edit,
  type Key,
  type Value,
} from '@rowlark/core';
import { mapConditions, mapOperands } from '../views';
import type { BackedUpClass, BackedUpObject, BackedUpProperty } from './format';
import { readObjects } from './readObjects';
import type { RestoredIds } from './restoredIds';

/** A class under its new ids. Its links still hold the backup's. */
export interface NewClass {
  dataClass: Edit<'classes'>;
  properties: BackedUpProperty[];
  views: Edit<'views'>[];
  feeds: Edit<'feeds'>[];
  objects: Omit<BackedUpObject, 'titles'>[];
  /** Of the objects that it links to, by their ids in the backup. */
  titles: ReadonlyMap<string, string>;
  ids: RestoredIds;
}

export async function readClass(
  backedUp: BackedUpClass,
  ids: RestoredIds,
  lines: AsyncIterable<Uint8Array>,
): Promise<NewClass> {
  const classId = ids.ownClassId;
  const mapped = mapPropertyIds(backedUp, (id) => ids.propertyId(id) ?? null);
  const { name, icon, color, importPlans, answer, views, feed } = mapped;
  const properties = new Map(
    mapped.properties.map((property, order) => [
      property.id,
      { ...property, id: ids.propertyId(property.id) as string, classId, order },
    ]),
  );
  const read = await readObjects(lines, backedUp, properties);
  return {
    dataClass: { id: classId, name, icon, color, importPlans, answer },
    properties: [...properties.values()],
    views: views.map((view) => ({ ...view, classId })),
    feeds: feed
      ? [{ ...feed, classId, state: 'stopped', options: { ...FEED_DEFAULTS.options, ...feed.options } }]
      : [],
    objects: read.map(({ id, titles: _titles, ...object }) => ({
      ...object,
      id: ids.addObject(id),
      classId,
    })),
    titles: new Map(read.flatMap(({ titles = {} }) => Object.entries(titles))),
    ids,
  };
}

/** Changes a property's values wherever they stand: in objects, in conditions and as its default. */
function replaceValues(
  { objects, views }: NewClass,
  property: BackedUpProperty,
  replace: (old: Key) => Value,
): void {
  const { id } = property;
  for (const { values } of objects) if (values[id]) values[id] = replace(values[id]);
  const replaceOperand = (operand: string): string => `${replace(operand) ?? operand}`;
  for (const view of views) {
    const replaced = mapConditions(
      { ...view, slots: view.slots ?? VIEW_DEFAULTS.slots },
      (filter, propertyId) => (propertyId === id ? mapOperands(filter, replaceOperand) : filter),
    );
    Object.assign(view, replaced);
  }
  if (property.default?.kind !== 'value') return;
  const value = replace(property.default.value);
  property.default = value === null ? null : { kind: 'value', value };
}

/**
 * Once all classes are read, leads each link to the restored copy of its class, or else to the original if the account
 * has it. With neither, the link becomes a string of titles.
 */
export function settleProperties(restored: NewClass, accountClassIds: ReadonlySet<string>): void {
  const { properties, titles, ids } = restored;
  for (const property of properties) {
    const linkedId = linkedClassIdOf(property);
    const classId = linkedId && ids.classId(linkedId);
    if (classId) {
      property.format = { kind: 'link', classId };
      replaceValues(restored, property, (id) => ids.objectId(`${id}`) ?? id);
    } else if (linkedId && !accountClassIds.has(linkedId)) {
      property.format = null;
      replaceValues(restored, property, (id) => rulesOf(PLAIN.string).check(titles.get(`${id}`)) ?? null);
    }
    // A formula may use a class that is not being restored. It keeps that id, and so uses the account's own class if
    // that is still there.
    property.formula &&= mapFormulaIds(property.formula, {
      classId: (id) => ids.classId(id) ?? id,
      propertyId: (id) => ids.propertyId(id) ?? id,
    });
    // One device may have set the default while another changed the type. A default that no longer fits is dropped.
    property.default &&= suitedDefault(property) ?? null;
  }
}
