import { allValuesOf, type DataObject, type Property } from '@rowlark/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeObject } from '../../../services/i18n/describeRecords';

export function useObjectTitle(properties: readonly Property[], object: DataObject | undefined): string {
  const formatter = useFormatter();
  const { t } = useTranslation();
  return describeObject(properties, object ? allValuesOf(object, properties) : {}, formatter, t).title;
}
