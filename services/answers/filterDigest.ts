import { fnv1a, type Property } from '@rowlark/core';
import { filtersIn, type Filtered } from '../views';

/** Changes with what a view's filters ask. It goes by the properties' names, since a restore gives them new ids. */
export function filterDigestOf(view: Filtered, properties: readonly Pick<Property, 'id' | 'name'>[]): number {
  const asked = filtersIn(view).map(({ propertyId, op, operand, operands }) =>
    JSON.stringify([properties.find(({ id }) => id === propertyId)?.name, op, operand, operands]),
  );
  return fnv1a(asked.sort().join());
}
