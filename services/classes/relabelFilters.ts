import {
  isDeepEqual,
  joinTags,
  nameKey,
  rulesOf,
  splitTags,
  type Filter,
  type ViewSetting,
} from '@rowlark/core';
import { mapConditions, mapOperands, OPERATORS } from '../views';
import { byId, type PropertyDesign } from './design';

function relabelOperand(op: Filter['op'], operand: string, property: PropertyDesign): string {
  // A condition on a label that was cleared stays, or the view would begin to show other objects.
  const renames = (property.relabels ?? []).flatMap(([from, to]) => (to === null ? [] : { from, to }));
  const hasParts = rulesOf(property).partsOf !== undefined;
  const ignoresCase = hasParts || OPERATORS[op].takes === 'text';
  const rename = (label: string): string => {
    const exact = renames.find(({ from }) => from === label);
    const alike = ignoresCase ? renames.find(({ from }) => nameKey(from) === nameKey(label)) : undefined;
    return (exact ?? alike)?.to ?? label;
  };

  const labels = hasParts || op === 'containedIn' ? splitTags(operand) : [operand.trim()];
  const renamed = labels.map(rename);
  // This operand is any text that holds the labels, so they need not stand between commas.
  if (op === 'containedIn' && !hasParts)
    for (const { from, to } of renames) if (nameKey(operand).includes(nameKey(from))) renamed.push(to);
  return isDeepEqual(renamed, labels) ? operand : joinTags(renamed);
}

/** The views with conditions that name options by their new labels. */
export function relabelFilters(
  views: readonly ViewSetting[],
  properties: readonly PropertyDesign[],
): ViewSetting[] {
  const relabelled = byId(properties.filter(({ relabels }) => relabels));
  return views.map((view) => ({
    ...view,
    ...mapConditions(view, (filter, propertyId) => {
      const property = relabelled.get(propertyId);
      return property
        ? mapOperands(filter, (operand) => relabelOperand(filter.op, operand, property))
        : filter;
    }),
  }));
}
