import { fnv1a, type Filter, type Property, type Slot, type ViewSetting } from '@rowlark/core';

type Filtered = Pick<ViewSetting, 'slots' | 'filters'>;

/** Those of the slots, and the view's own. */
export function filtersIn({ slots, filters }: Filtered): (Filter & Pick<Slot, 'propertyId'>)[] {
  const inSlots = slots.flatMap(({ propertyId, filters: own }) => own.map((one) => ({ ...one, propertyId })));
  return [...inSlots, ...(filters ?? [])];
}

/** Changes with what a view's filters ask. It goes by the properties' names, since a restore gives them new ids. */
export function filterDigestOf(view: Filtered, properties: readonly Pick<Property, 'id' | 'name'>[]): number {
  const asked = filtersIn(view).map(({ propertyId, op, operand, operands }) =>
    JSON.stringify([properties.find(({ id }) => id === propertyId)?.name, op, operand, operands]),
  );
  return fnv1a(asked.sort().join());
}
