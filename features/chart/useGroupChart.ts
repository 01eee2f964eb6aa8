import { useMemo } from 'react';
import { buildGroupChart, type GroupChart } from '../../services/charts';
import type { ChartProps } from './props';

export function useGroupChart({ view: { sectorMode, sectorSlot }, result }: ChartProps): GroupChart {
  return useMemo(() => buildGroupChart({ sectorMode, sectorSlot }, result), [sectorMode, sectorSlot, result]);
}
