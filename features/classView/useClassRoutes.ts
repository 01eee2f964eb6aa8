import { router } from 'expo-router';
import { useCallback } from 'react';
import { useWhenSubscribed } from '../../hooks/useWhenSubscribed';
import { useAdding } from '../objectEditor';
import type { Search } from './useSearch';

export interface ClassRoutes {
  openObject(objectId: string): void;
  addObject(): void;
  importObjects(): void;
  exportView(viewIndex: number, search: Search): void;
  openFeed(): void;
  editClass(): void;
}

/** Those that a view's result leads to. */
export interface ResultRoutes extends Pick<ClassRoutes, 'openObject' | 'addObject' | 'importObjects'> {
  /** For objects that are not stored: takes the place of every change to one. */
  refuseChange?(): void;
}

function open(classId: string, path: string, params = {}): void {
  router.navigate({ pathname: `/class/${classId}/${path}`, params });
}

export function useClassRoutes(classId: string): ClassRoutes {
  const whenSubscribed = useWhenSubscribed();
  const add = useAdding();
  return {
    openObject: useCallback((objectId) => open(classId, `object/${objectId}`), [classId]),
    addObject: () => add(classId),
    importObjects: whenSubscribed(() => open(classId, 'import')),
    exportView: (view, { text, scope }) =>
      open(classId, 'export', {
        view,
        search: text,
        ...(scope !== 'slots' && { searchAll: 1 }),
        ...(scope === 'class' && { unfiltered: 1 }),
      }),
    openFeed: () => open(classId, 'feed'),
    editClass: () => open(classId, 'edit'),
  };
}
