import { fnv1a, type Filter, type Property, type Slot, type ViewSetting } from '@rowlark/core';

/** Changes with what a view's filters ask. It goes by the properties' names, since a restore gives them new ids. */
export function filterDigestOf(
  { slots, filters }: Pick<ViewSetting, 'slots' | 'filters'>,
  properties: readonly Pick<Property, 'id' | 'name'>[],
): number {
  const inSlots = slots.flatMap(({ propertyId, filters: own }) => own.map((one) => ({ ...one, propertyId })));
  const all: (Filter & Pick<Slot, 'propertyId'>)[] = [...inSlots, ...(filters ?? [])];
  const asked = all.map(({ propertyId, op, operand, operands }) =>
    JSON.stringify([properties.find(({ id }) => id === propertyId)?.name, op, operand, operands]),
  );
  return fnv1a(asked.sort().join());
}
