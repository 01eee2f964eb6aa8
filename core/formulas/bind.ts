import type { IdentifiedEdit } from '../writes/applyEdits';
import { typeAfter } from '../writes/propertyRules';
import type { Refusal } from '../writes/refusal';
import { catalogOfRecords, showFormula, type CatalogRecords } from './catalog';
import { describeMistake, isMistake } from './mistakes';
import { createProgram } from './program';

type PropertyEdit = IdentifiedEdit<'properties'>;
type Listed = CatalogRecords['properties'][number];

/** Undefined for an edit that the write rules will refuse as incomplete. */
function propertyAfter(edit: PropertyEdit, stored: Listed | undefined): Listed | undefined {
  const { classId, name, type, ...rest } = { ...stored, ...edit, ...(stored && typeAfter(edit, stored)) };
  return classId && name && type
    ? { ...rest, classId, name, type, presence: edit.presence ?? 'live' }
    : undefined;
}

/**
 * Turns formulas that are written with names into their stored form, and refuses those with a mistake. A formula may
 * name what another of the edits adds or renames. One that is sent back as it was shown is never refused.
 */
export function bindFormulas(
  given: readonly PropertyEdit[],
  records: CatalogRecords,
): { edits: PropertyEdit[]; refused: Refusal[] } {
  const before = new Map(records.properties.map((property) => [property.id, property]));
  const catalogBefore = catalogOfRecords(records);
  const planBefore = createProgram(catalogBefore);
  function sentBack({ id, formula }: PropertyEdit): Listed | undefined {
    const stored = before.get(id);
    return stored?.formula && formula === showFormula(stored.formula, catalogBefore) ? stored : undefined;
  }

  const after = new Map(before);
  for (const edit of given) {
    const stored = sentBack(edit);
    // A broken formula is read anew, which mends it if its names fit again.
    const kept = stored && !isMistake(planBefore(stored)) && { formula: stored.formula };
    const property = propertyAfter({ ...edit, ...kept }, after.get(edit.id));
    if (property) after.set(edit.id, property);
  }
  const planOf = createProgram(catalogOfRecords({ ...records, properties: [...after.values()] }));

  const refused: Refusal[] = [];
  const edits = given.flatMap((edit) => {
    const property = after.get(edit.id);
    if (!edit.formula || !property?.formula || !catalogBefore.liveClass(property.classId)) return edit;
    const plan = planOf(property);
    if (!isMistake(plan)) return { ...edit, formula: plan.stored };
    const stored = sentBack(edit);
    if (stored) return { ...edit, formula: stored.formula };
    refused.push({ id: edit.id, reason: 'invalid', detail: `formula: ${describeMistake(plan)}` });
    return [];
  });
  return { edits, refused };
}
