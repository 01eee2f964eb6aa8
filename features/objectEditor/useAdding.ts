import { router } from 'expo-router';
import { useCallback } from 'react';
import { useSnapshotReader } from '../../context/account';
import { openPaywall } from '../../context/paywall';
import { addingPath, type AddingParams } from './addingPath';

type OpenForm = (classId: string, params?: AddingParams) => void;

/** Opens the form of a new object, or else the paywall: before the typing and not after it. */
export function useAdding(): OpenForm {
  const readSnapshot = useSnapshotReader();
  return useCallback(
    (classId, params) => {
      const { canWrite, usedObjects, cap } = readSnapshot();
      if (canWrite && usedObjects < cap) router.navigate(addingPath(classId, params));
      else openPaywall({ reason: canWrite ? 'limit' : 'lapsed' });
    },
    [readSnapshot],
  );
}
