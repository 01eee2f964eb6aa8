import type { ViewSetting } from '@rowlark/core';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ViewResult } from '../../services/views';

export interface ChartProps {
  classId: string;
  view: ViewSetting;
  /** Holds at least one object. */
  result: ViewResult;
  onOpenSettings(): void;
  /** Is given the part that an image of the chart shows. */
  pictureRef?: RefObject<View | null>;
}

export interface ChartSettingsProps {
  view: ViewSetting;
  result: ViewResult;
  onChange(patch: Partial<ViewSetting>): void;
}
