import type { RecordKind } from '@rowlark/core';
import { classTable } from '../classes/queries';
import { feedTable } from '../feeds/queries';
import { objectTable } from '../objects/queries';
import { propertyTable } from '../properties/queries';
import { viewTable } from '../views/queries';
import type { RecordTable } from './table';

export const TABLES: { [K in RecordKind]: RecordTable<K> } = {
  classes: classTable,
  properties: propertyTable,
  views: viewTable,
  feeds: feedTable,
  objects: objectTable,
};
