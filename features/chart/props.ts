import type { ViewSetting } from '@rowlark/core';
import type { ViewResult } from '../../services/views';

export interface ChartProps {
  classId: string;
  view: ViewSetting;
  /** Holds at least one object. */
  result: ViewResult;
  onOpenSettings(): void;
}

export interface ChartSettingsProps {
  view: ViewSetting;
  result: ViewResult;
  onChange(patch: Partial<ViewSetting>): void;
}
