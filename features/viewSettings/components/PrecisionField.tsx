import {
  MAX_PRECISION,
  PERIOD_NAMES,
  periodOf,
  PERIODS,
  rulesOf,
  type DataObject,
  type Slot,
} from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, IconButton, RadioChips, Text } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { exampleAverage, exampleKey, type Column } from '../../../services/views';
import { CORNERS } from '../../../theme';

interface Props {
  column: Column;
  objects: readonly DataObject[];
  onChange(grain: Pick<Slot, 'precision' | 'period'>): void;
}

export function PrecisionField({ column, objects, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  if (rulesOf(column.property).usualPrecision === null) return null;
  const precision = column.grain.precision ?? 0;
  const label = t('viewSettings.precision.title');
  const hint = rulesOf(column.property).isWhole
    ? t('viewSettings.precision.averageExample', { example: exampleAverage(column) })
    : t('viewSettings.precision.example', { example: column.format(exampleKey(column, objects)) });

  if (column.family === 'date') {
    return (
      <Field label={label} hint={hint}>
        <RadioChips
          label={label}
          choices={PERIOD_NAMES.map((value) => ({ value, label: t(`viewSettings.precision.${value}`) }))}
          value={periodOf(column.grain)}
          onChange={(period) => onChange({ period: null, ...PERIODS[period].grain })}
        />
      </Field>
    );
  }
  return (
    <View style={styles.line}>
      <Field label={label} hint={hint} style={styles.texts} />
      <View role="group" aria-label={label} style={[styles.line, styles.stepper]}>
        <IconButton
          isBare
          icon="remove"
          label={t('viewSettings.precision.fewer')}
          disabled={precision === 0}
          onPress={() => onChange({ precision: precision - 1 })}
        />
        <Text variant="strong" aria-live="polite" isNumeric>
          {precision}
        </Text>
        <IconButton
          isBare
          icon="add"
          label={t('viewSettings.precision.more')}
          disabled={precision === MAX_PRECISION}
          onPress={() => onChange({ precision: precision + 1 })}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 0 },
  stepper: { borderWidth: 1, borderColor: palette.outline, borderRadius: CORNERS.pill },
}));
