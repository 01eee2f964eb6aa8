import type { ViewSetting } from '@rowlark/core';
import type { ReactNode } from 'react';
import type { ViewQuery } from '../../services/views';

/** What is exported. It keeps its identity for as long as nothing in it changes. */
export interface ExportSource {
  classId: string;
  className: string;
  query: ViewQuery & { view: ViewSetting };
  /** The query has no filters or search then. */
  isEverything: boolean;
}

/** What a format puts on the Export screen. */
export interface ExportParts {
  choices?: ReactNode;
  /** Below "All objects". */
  switches?: ReactNode;
  /** Whether "All objects" also turns rounding off. */
  rounds?: boolean;
  preview: ReactNode;
  actions: ReactNode;
}
