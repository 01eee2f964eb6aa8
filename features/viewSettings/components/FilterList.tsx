import { LIMITS, rulesOf, type DataObject, type Filter } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Field, IconButton, Select, Text, type SelectChoice } from '../../../components/ui';
import { OPERATORS, wordedFor, type Column, type Condition } from '../../../services/views';
import { OperandField } from './OperandField';

interface Props {
  column: Column;
  conditions: readonly Condition[];
  objects: readonly DataObject[];
  onChange(filters: Filter[]): void;
}

export function FilterList({ column, conditions, objects, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const filters = conditions.map(({ filter }) => filter);
  const { operators, usualOperator, isCoded } = rulesOf(column.property);
  // The API may have set an operator that is not offered.
  const choicesWith = (chosen: Filter['op']): SelectChoice<Filter['op']>[] =>
    [...new Set([...operators, chosen])].map((value) => ({
      value,
      label: t(`viewSettings.filters.operators.${value}`, { ...wordedFor(column.property) }),
    }));
  // An object's id is no part of a title, and the other way round.
  const keepsOperand = (from: Filter['op'], to: Filter['op']): boolean =>
    !isCoded || OPERATORS[from].takes === OPERATORS[to].takes;
  return (
    <Field label={t('viewSettings.filters.title')}>
      {conditions.map((condition, position) => {
        const number = position + 1;
        const change = (patch: Partial<Filter>): void =>
          onChange(filters.map((filter, other) => (other === position ? { ...filter, ...patch } : filter)));
        return (
          <View key={position} style={styles.condition}>
            {position > 0 ? (
              <Text variant="label" tone="muted">
                {t('viewSettings.filters.and')}
              </Text>
            ) : null}
            <View style={styles.line}>
              <Select
                hidesLabel
                label={t('viewSettings.filters.operator', { number })}
                choices={choicesWith(condition.filter.op)}
                value={condition.filter.op}
                onChange={(op) =>
                  change(keepsOperand(condition.filter.op, op) ? { op } : { op, operand: '' })
                }
                style={styles.fill}
              />
              <IconButton
                isBare
                icon="close"
                label={t('viewSettings.filters.remove', { number })}
                onPress={() => onChange(filters.filter((_, other) => other !== position))}
              />
            </View>
            <OperandField
              label={t('viewSettings.filters.operand', { number })}
              condition={condition}
              objects={objects}
              onChange={(operand) => change({ operand })}
            />
          </View>
        );
      })}
      {filters.length < LIMITS.filtersPerSlot ? (
        <Button
          look="plain"
          icon="add"
          label={t('viewSettings.filters.add')}
          onPress={() => onChange([...filters, { op: usualOperator, operand: '' }])}
          style={styles.add}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  condition: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  fill: { flex: 1 },
  add: { alignSelf: 'flex-start', marginLeft: -10 },
});
