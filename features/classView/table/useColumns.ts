import { memoize, type Property } from '@rowlark/core';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  columnSettingOf,
  tableColumnOf,
  tablePropertiesOf,
  totalAggregationOf,
  type TotalledColumn,
} from '../../../services/views';
import type { LayoutProps } from '../layoutProps';
import type { ColumnSize } from './columnPlaces';
import { fittedWidth, sampleOf } from './fittedWidth';

/** Room for the number of objects below it. */
const LEAST_FROZEN_WIDTH = 120;

export interface TableColumns {
  /** The visible ones. */
  sizes: readonly ColumnSize[];
  hidden: readonly Property[];
  /** Made when it is first asked for, and anew when any value may have changed. */
  columnOf(property: Property): TotalledColumn;
}

export function useColumns({ dataClass, view }: Pick<LayoutProps, 'dataClass' | 'view'>): TableColumns {
  const { properties, objects } = dataClass;
  const { slots, tableColumns } = view;
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  // Taken once, so that an edit moves no column.
  const [sample] = useState(() => sampleOf(objects));
  const { sizes, hidden } = useMemo(() => {
    const settings = { slots, tableColumns };
    const shown = tablePropertiesOf(settings, properties);
    return {
      sizes: shown.map((property, index) => {
        const chosen = columnSettingOf(settings, property.id)?.width;
        const hasTotal = totalAggregationOf(settings, property) !== null;
        const least = index === 0 ? LEAST_FROZEN_WIDTH : 0;
        const width =
          chosen ?? Math.max(fittedWidth(property, sample, hasTotal, formatter), least) * fontScale;
        return { property, width, isFitted: chosen === undefined };
      }),
      hidden: properties.filter((property) => !shown.includes(property)),
    };
  }, [fontScale, formatter, properties, sample, slots, tableColumns]);
  const columnOf = useMemo(
    () => memoize((one: Property) => tableColumnOf({ slots, tableColumns }, one, objects, formatter)),
    [formatter, objects, slots, tableColumns],
  );
  return { sizes, hidden, columnOf };
}
