import type { ViewSetting } from '@rowlark/core';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ClassData } from '../../services/store/snapshot';
import type { ViewResult } from '../../services/views';

export interface ChartProps {
  dataClass: Pick<ClassData, 'name' | 'objects'>;
  view: ViewSetting;
  /** Holds at least one object. */
  result: ViewResult;
  onOpenObject(objectId: string): void;
  onOpenSettings(): void;
  /** Is given the part that an image of the chart shows. */
  pictureRef?: RefObject<View | null>;
}

export interface ChartSettingsProps {
  view: ViewSetting;
  result: ViewResult;
  onChange(patch: Partial<ViewSetting>): void;
}
