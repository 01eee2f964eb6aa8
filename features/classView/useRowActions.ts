import type { DataObject, Key } from '@rowlark/core';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useListHandover } from '../../context/openingList';
import { isRepetitive } from '../../services/entry';
import type { ClassData } from '../../services/store/snapshot';
import type { Row, ViewResult } from '../../services/views';
import { useAdding } from '../objectEditor';
import { listAround } from './listModel';
import type { ResultRoutes } from './useClassRoutes';
import { useValueChange, type ChangeValue } from './useValueChange';

export interface RowActions {
  open(row: Row, groupKey: Key | null): void;
  changeValue: ChangeValue;
  /** Only in a log whose entries come again and again. */
  repeat: ((entry: DataObject) => void) | undefined;
  refuseChange?: ResultRoutes['refuseChange'];
}

/** It keeps its identity when the result changes, so that rows which did not change are not rendered again. */
export function useRowActions(
  { properties }: ClassData,
  result: ViewResult,
  { openObject, refuseChange }: ResultRoutes,
  holdRow: (objectId: string) => void,
): RowActions {
  const handOver = useListHandover();
  const changeValue = useValueChange();
  const add = useAdding();
  const offersRepeat = !refuseChange && isRepetitive(properties);
  const shown = useRef(result);
  useLayoutEffect(() => {
    shown.current = result;
  }, [result]);
  return useMemo(
    () => ({
      open(row, groupKey) {
        handOver(listAround(shown.current, groupKey, row));
        openObject(row.object.id);
      },
      changeValue(object, property, next) {
        if (refuseChange) return refuseChange();
        holdRow(object.id);
        changeValue(object, property, next);
      },
      repeat: offersRepeat ? ({ classId, id }) => add(classId, { repeatOf: id }) : undefined,
      refuseChange,
    }),
    [add, changeValue, handOver, holdRow, offersRepeat, openObject, refuseChange],
  );
}
