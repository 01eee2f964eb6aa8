import { allValuesOf, type Valued } from '@rowlark/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeObject,
  type DescribedProperty,
  type ObjectDescription,
} from '../services/i18n/describeRecords';
import { useFormatter } from './useFormatter';

type DescribeObject = (properties: readonly DescribedProperty[], object: Valued) => ObjectDescription;

/** Gives the function that names an object outside any view, by its stored and its calculated values. */
export function useDescribeObject(): DescribeObject {
  const formatter = useFormatter();
  const { t } = useTranslation();
  return useCallback(
    (properties, object) => describeObject(properties, allValuesOf(object, properties), formatter, t),
    [formatter, t],
  );
}
