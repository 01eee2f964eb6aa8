import {
  holdsDates,
  holdsFractions,
  holdsStrings,
  LIMITS,
  PLAIN,
  rulesOf,
  withFractions,
  type DataObject,
} from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldKindOf, useDrafts, ValueField } from '../../../components/fields';
import { OPERATORS, wordedFor, type Condition } from '../../../services/views';
import { exampleKey } from '../examples';
import { storedOperand, typedOperand } from '../operands';
import { DateOperandField } from './DateOperandField';

interface Props {
  label: string;
  condition: Condition;
  objects: readonly DataObject[];
  onChange(operand: string): void;
}

const INPUT = {
  hidesLabel: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: LIMITS.stringLength,
} as const;

function TextOperand({ label, condition: { column, filter }, objects, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { property } = column;
  const isShownOtherwise = holdsDates(property) || holdsFractions(property);
  return (
    <ValueField
      {...INPUT}
      property={{ ...PLAIN.string, id: property.id }}
      objects={holdsStrings(property) ? objects : undefined}
      label={label}
      placeholder={t('viewSettings.filters.placeholders.text')}
      hint={
        isShownOtherwise
          ? t('viewSettings.filters.plainForm', { example: column.plain(exampleKey(column, objects)) })
          : undefined
      }
      value={filter.operand}
      onChange={onChange}
    />
  );
}

function NumberOrDateOperand({
  label,
  condition: {
    column,
    filter,
    status,
    operands: [operand],
  },
  onChange,
}: Props): ReactNode {
  const drafts = useDrafts();
  const { t } = useTranslation();
  const [typed, setTyped] = useState<{ text: string; stored: string }>();
  const kind = column.family === 'date' ? 'date' : 'number';
  const operandType = withFractions(column.property);
  const value = typed?.stored === filter.operand ? typed.text : typedOperand(filter.operand, column, drafts);
  const isAdjusted =
    typeof operand === 'number' && (kind === 'date' || operand !== drafts.read(operandType, value));
  const field = {
    ...INPUT,
    label,
    placeholder: t(`viewSettings.filters.placeholders.${kind}`),
    hint: isAdjusted ? t('viewSettings.filters.comparedAs', { value: column.format(operand) }) : undefined,
    error:
      status === 'unreadable'
        ? t(`viewSettings.filters.unreadable.${kind}`, { ...wordedFor(operandType) })
        : undefined,
    value,
    onChange(text: string) {
      const stored = storedOperand(text, column, drafts);
      setTyped({ text, stored });
      onChange(stored);
    },
  };
  return kind === 'date' ? <DateOperandField {...field} /> : <ValueField property={operandType} {...field} />;
}

export function OperandField(props: Props): ReactNode {
  const { label, condition, objects, onChange } = props;
  const { property, family } = condition.column;
  const { op, operand } = condition.filter;
  // Tags are matched whole, whatever the operator.
  if (OPERATORS[op].takes === 'text' && !rulesOf(property).partsOf) return <TextOperand {...props} />;
  if (fieldKindOf(property).entry !== 'typed')
    return (
      <ValueField
        hidesLabel
        isOperand
        property={property}
        objects={objects}
        label={label}
        value={operand}
        onChange={onChange}
      />
    );
  return family === 'text' ? <TextOperand {...props} /> : <NumberOrDateOperand {...props} />;
}
