import { rulesOf } from '@rowlark/core';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Notice, Select, Text } from '../../../components/ui';
import { operatorLabel, OPERATORS, type OperandKind } from '../../../services/views';
import { correctionOf } from '../corrections';
import { withOperator } from '../offers';
import { OperandField } from './OperandField';
import type { OperandProps } from './props';
import { SpanField } from './SpanField';
import { ValueChecklist } from './ValueChecklist';

interface Props extends Omit<OperandProps, 'label'> {
  /** Names its controls for screen readers, with its number. */
  kind: 'filter' | 'highlight';
  number: number;
  /** Shows the property's name, for a sheet with conditions on several properties. */
  namesProperty?: boolean;
  onRemove(): void;
}

const OPERAND_EDITORS: Record<OperandKind, ComponentType<OperandProps> | null> = {
  text: OperandField,
  value: OperandField,
  list: ValueChecklist,
  span: SpanField,
  none: null,
};

/** A filter or a highlight: its operator and its operand. Its children go below. */
export function ConditionEditor({
  kind,
  number,
  namesProperty,
  onRemove,
  children,
  ...operand
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const { condition, objects, onChange } = operand;
  const { op } = condition.filter;
  const { property } = condition.column;
  const OperandEditor = OPERAND_EDITORS[OPERATORS[op].takes];
  // The API may have set an operator that is not offered. It is listed too, in place of any with the same label.
  const operators = new Map(
    [...rulesOf(property).operators, op].map((one) => [operatorLabel(one, property, t), one]),
  );
  const correction = correctionOf(condition, objects);
  return (
    <View style={styles.editor}>
      <View style={styles.line}>
        <View style={[styles.fill, namesProperty && styles.sentence]}>
          {namesProperty ? (
            <Text role="heading" variant="headline" style={styles.name}>
              {property.name}
            </Text>
          ) : null}
          <Select
            hidesLabel
            look={namesProperty ? 'chip' : 'field'}
            label={t(`filters.names.${kind}.operator`, { number })}
            choices={[...operators].map(([label, value]) => ({ value, label }))}
            value={op}
            onChange={(chosen) => onChange(withOperator(condition, chosen))}
          />
        </View>
        <IconButton
          isBare
          icon="close"
          label={t(`filters.names.${kind}.remove`, { number })}
          onPress={onRemove}
        />
      </View>
      {OperandEditor ? (
        <OperandEditor
          key={property.id}
          label={t(`filters.names.${kind}.operand`, { number })}
          {...operand}
        />
      ) : null}
      {correction ? (
        <Notice
          kind="warning"
          icon="bulb-outline"
          message={t(`filters.corrections.${correction.kind}.hint`, { value: correction.value })}
        >
          <Button
            look="tonal"
            label={t(`filters.corrections.${correction.kind}.fix`, { value: correction.value })}
            onPress={() => onChange(correction.filter)}
          />
        </Notice>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -8 },
  fill: { flex: 1 },
  sentence: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  name: { flexShrink: 1 },
});
