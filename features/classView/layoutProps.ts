import type { DataObject, ViewSetting } from '@rowlark/core';
import type { ReactNode } from 'react';
import type { ClassData } from '../../services/store/snapshot';
import type { ViewResult } from '../../services/views';
import type { ChangeView } from './useEditableView';
import type { Folds } from './useFolds';
import type { RowActions } from './useRowActions';
import type { Scrolling } from './useScrolling';
import type { Selection } from './useSelection';

/** What every layout is given. It shows these objects, and reads none from the store. */
export interface LayoutProps {
  dataClass: ClassData;
  view: ViewSetting;
  changeView: ChangeView;
  /** Never empty. After `actions.changeValue` it is held back for a moment, so that the row stays under the thumb. */
  result: ViewResult;
  /** A row's object as it is now, also while `result` is held back. */
  latestOf(object: DataObject): DataObject;
  folds: Folds;
  selection: Selection;
  actions: RowActions;
  scrolling: Scrolling;
  /** They go above the first group. */
  notices: ReactNode;
}
