import { rulesOf, storedProperties, type Property } from '@rowlark/core';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon } from '../../components/ui';
import { themedStyles } from '../../hooks/themedStyles';
import { useFormatter } from '../../hooks/useFormatter';
import { mistakeText, reasonText, resultText, type FormulaObject } from '../../services/formulas';
import type { ClassData } from '../../services/store/snapshot';
import { ResultLine, type ResultLineProps } from './components/ResultLine';

interface Props {
  dataClass: ClassData;
  /** As the form has it. */
  object: FormulaObject;
}

/** A form may still hold a value of a type that its property no longer has. */
function asSaved({ id, values }: FormulaObject, properties: readonly Property[]): FormulaObject {
  const checked = storedProperties(properties).map((one) => [
    one.id,
    rulesOf(one).check(values[one.id]) ?? null,
  ]);
  return { id, values: Object.fromEntries(checked) };
}

/** What an object's calculated properties would be if it were saved now. */
export function LiveResults({ dataClass, object }: Props): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { t } = useTranslation();
  const typed = useDeferredValue(object);
  const lines = useMemo(() => {
    const tried = asSaved(typed, dataClass.properties);
    return dataClass.properties.flatMap((property): ResultLineProps | [] => {
      const { name: title, calculation } = property;
      if (!calculation) return [];
      const mistake = calculation.mistake();
      if (mistake) return { title, text: mistakeText(mistake, t), tone: 'error' };
      const { value, reason } = calculation.tryOut(tried);
      if (value !== null) return { title, text: resultText(property, value, formatter) };
      return { title, text: reason ? reasonText(reason, t) : '', tone: 'secondary' };
    });
  }, [dataClass, typed, formatter, t]);

  return (
    <Card role="list" aria-label={t('formulas.calculated')} style={styles.card}>
      {lines.map((line) => (
        <ResultLine
          key={line.title}
          {...line}
          leading={<Icon name="calculator-outline" size={18} tone="primary" />}
        />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: `${palette.primaryTint}66`, borderColor: palette.primaryTint },
}));
