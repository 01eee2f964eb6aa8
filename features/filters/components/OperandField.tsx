import {
  holdsDates,
  holdsFractions,
  holdsStrings,
  LIMITS,
  periodOf,
  PLAIN,
  readRelativeDate,
  rulesOf,
  withFractions,
} from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldKindOf, useDrafts, ValueField } from '../../../components/fields';
import { exampleKey, isKeyed, OPERATORS, wordedFor } from '../../../services/views';
import { storedOperand, typedOperand } from '../operands';
import { DateOperandField } from './DateOperandField';
import type { OperandProps } from './props';

type Props = Omit<OperandProps, 'onChange'> & { onChange(operand: string): void };

const INPUT = {
  hidesLabel: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: LIMITS.stringLength,
} as const;

function TextOperand({ label, condition: { column, filter }, objects, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { property } = column;
  // These are shown for the locale, but "contains" looks at a form that is the same everywhere.
  const hasPlainForm = holdsDates(property) || holdsFractions(property);
  return (
    <ValueField
      {...INPUT}
      property={{ ...PLAIN.string, id: property.id }}
      objects={holdsStrings(property) ? objects : undefined}
      label={label}
      placeholder={t('filters.placeholders.text')}
      hint={
        hasPlainForm
          ? t('filters.plainForm', { example: column.plain(exampleKey(column, objects)) })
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
  const isRounded = isKeyed(column) || 'precision' in filter;
  // Whether the value that is compared may differ from what was typed.
  const isAdjusted =
    typeof operand === 'number' &&
    (kind === 'date'
      ? isRounded || readRelativeDate(filter.operand)
      : operand !== drafts.read(operandType, value));
  const field = {
    ...INPUT,
    label,
    placeholder: t(`filters.placeholders.${kind}`),
    hint: isAdjusted
      ? t(isRounded ? 'filters.roundedTo' : 'filters.resolvedTo', { value: column.format(operand) })
      : undefined,
    error:
      status === 'unreadable' ? t(`filters.unreadable.${kind}`, { ...wordedFor(operandType) }) : undefined,
    value,
    onChange(text: string) {
      const stored = storedOperand(text, column, drafts);
      setTyped({ text, stored });
      onChange(stored);
    },
  };
  return kind === 'date' ? (
    <DateOperandField {...field} period={isRounded ? periodOf(column.grain) : 'day'} />
  ) : (
    <ValueField property={operandType} {...field} />
  );
}

/** One value, typed or chosen. */
export function OperandField(given: OperandProps): ReactNode {
  const { label, condition, objects } = given;
  const { property, family } = condition.column;
  const { op, operand } = condition.filter;
  const onChange = (changed: string): void => given.onChange({ op, operand: changed });
  const props = { ...given, onChange };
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
