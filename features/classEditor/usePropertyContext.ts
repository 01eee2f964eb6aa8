import type { Property } from '@rowlark/core';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useSnapshot } from '../../context/account';
import { useFormatter } from '../../hooks/useFormatter';
import { useNotation } from '../../hooks/useNotation';
import { everyObjectOf } from '../../services/classes';
import type { PropertyContext } from './chooseKind';
import { rankCurrencies } from '../../services/i18n/currencies';

export function usePropertyContext(
  name: string,
  saved: Property | undefined,
  classId: string,
  className: string,
): PropertyContext {
  const classes = useSnapshot((snapshot) => snapshot.classes);
  const notation = useNotation();
  const { compareText } = useFormatter();
  const [{ regionCode }] = useLocales();
  return useMemo(() => {
    const own = classes.find(({ id }) => id === classId);
    const usedCurrencies = classes
      .flatMap(({ properties }) => properties)
      .flatMap(({ format }) => (format && 'currency' in format ? format.currency : []));
    return {
      name,
      saved,
      objects: own ? everyObjectOf(own) : [],
      notation,
      compareText,
      currencies: rankCurrencies(usedCurrencies, regionCode),
      classes: [...classes.filter((other) => other !== own), { id: classId, name: className }],
    };
  }, [classId, className, classes, compareText, name, notation, regionCode, saved]);
}
