import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../context/account';
import { useFormatter } from '../../hooks/useFormatter';
import type { Wording } from './naming';

export function useWording(): Wording {
  const snapshot = useSnapshot((whole) => whole);
  const formatter = useFormatter();
  const { t } = useTranslation();
  return useMemo(() => ({ snapshot, formatter, t }), [snapshot, formatter, t]);
}
