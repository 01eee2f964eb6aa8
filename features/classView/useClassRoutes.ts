import { router } from 'expo-router';
import { useMemo } from 'react';
import { useSnapshot } from '../../context/account';

export interface ClassRoutes {
  openObject(objectId: string): void;
  addObject(): void;
  importObjects(): void;
  exportView(viewIndex: number, search: string, searchesAllProperties: boolean): void;
  openFeed(): void;
  editClass(): void;
}

export function useClassRoutes(classId: string): ClassRoutes {
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const isFull = useSnapshot(({ usedObjects, cap }) => usedObjects >= cap);
  return useMemo(() => {
    const open = (path: string, params = {}): void =>
      router.navigate({ pathname: `/class/${classId}/${path}`, params });
    // Before the form, so that nobody fills one in that cannot be saved.
    const showPaywall = (): void =>
      router.navigate({ pathname: '/paywall', params: { reason: canWrite ? 'limit' : 'lapsed' } });
    return {
      openObject: (objectId) => open(`object/${objectId}`),
      addObject: () => (canWrite && !isFull ? open('object/new') : showPaywall()),
      importObjects: () => (canWrite ? open('import') : showPaywall()),
      exportView: (view, search, searchesAllProperties) =>
        open('export', { view, search, ...(searchesAllProperties && { searchAll: 1 }) }),
      openFeed: () => open('feed'),
      editClass: () => open('edit'),
    };
  }, [canWrite, classId, isFull]);
}
