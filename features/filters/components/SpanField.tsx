import { DAY_MS, readCountedDays, withLatinDigits, type CountedDays } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Field, PillTabs, Text, TextField } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import type { OperandProps } from './props';

const USUAL_SPANS = ['today', 'this week', 'this month', 'last month', 'last 30 days'] as const;
const OTHER_SPANS = [
  'next 7 days',
  'next 30 days',
  'last week',
  'this quarter',
  'last quarter',
  'this year',
  'last year',
] as const;
const SIDES = ['last', 'next'] as const;

function CountedDaysField({
  operand,
  onChange,
}: {
  operand: string;
  onChange(operand: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const counted = readCountedDays(operand);
  const [chosenSide, setChosenSide] = useState<CountedDays['side']>('last');
  const side = counted?.side ?? chosenSide;

  function enter(newSide: CountedDays['side'], count = 0): void {
    setChosenSide(newSide);
    if (count > 0) onChange(`${newSide} ${count} ${count === 1 ? 'day' : 'days'}`);
    else if (counted) onChange('');
  }

  return (
    <View style={styles.line}>
      <PillTabs
        label={t('filters.span.side')}
        choices={SIDES.map((value) => ({ value, label: t(`filters.span.${value}`) }))}
        value={side}
        onChange={(newSide) => enter(newSide, counted?.count)}
        style={styles.sides}
      />
      <TextField
        hidesLabel
        label={t('filters.span.count')}
        inputMode="numeric"
        maxLength={4}
        value={String(counted?.count ?? '')}
        onChangeText={(text) => enter(side, Number(withLatinDigits(text).replace(/\D/g, '')))}
        style={styles.count}
      />
      <Text>{t('filters.span.days', { count: counted?.count ?? 0 })}</Text>
    </View>
  );
}

/** The days that "is within" means, in words that move on with the calendar. */
export function SpanField({
  label,
  condition: { filter, status, operands },
  onChange,
}: OperandProps): ReactNode {
  const formatter = useFormatter();
  const { t } = useTranslation();
  const { op, operand } = filter;
  const [showsAll, setShowsAll] = useState(operand !== '' && !USUAL_SPANS.some((span) => span === operand));
  const enter = (span: string): void => onChange({ op, operand: span });

  function describeRange([start, end]: readonly [number, number]): string {
    const [first, last] = [start, end - DAY_MS].map((day) => formatter.date(day, 'day'));
    return first === last ? `${first}` : t('filters.span.range', { first, last });
  }

  return (
    <Field
      hidesLabel
      label={label}
      hint={status === 'applied' ? describeRange(operands as [number, number]) : undefined}
      error={status === 'unreadable' ? t('filters.unreadable.span') : undefined}
    >
      <ChipRow role="group" aria-label={label}>
        {[...USUAL_SPANS, ...(showsAll ? OTHER_SPANS : [])].map((span) => (
          <Chip
            key={span}
            role="radio"
            label={t(`filters.spans.${span}`)}
            isChosen={span === operand}
            onPress={() => enter(span)}
          />
        ))}
        {showsAll ? null : <Chip label={t('filters.span.other')} onPress={() => setShowsAll(true)} />}
      </ChipRow>
      {showsAll ? <CountedDaysField operand={operand} onChange={enter} /> : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  sides: { minWidth: 136 },
  count: { width: 68 },
});
