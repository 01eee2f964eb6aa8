import { holdsDates, holdsFractions, holdsStrings, LIMITS, PLAIN, type DataObject } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Suggestions, useDrafts, ValueField } from '../../../components/fields';
import { OPERATORS, type Condition } from '../../../services/views';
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
    <>
      <ValueField
        {...INPUT}
        property={PLAIN.string}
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
      {holdsStrings(property) ? (
        <Suggestions objects={objects} propertyId={property.id} typed={filter.operand} onPick={onChange} />
      ) : null}
    </>
  );
}

function NumberOrDateOperand({ label, condition: { column, filter, operand }, onChange }: Props): ReactNode {
  const drafts = useDrafts();
  const { t } = useTranslation();
  const [typed, setTyped] = useState<{ text: string; stored: string }>();
  const kind = column.family === 'date' ? 'date' : 'number';
  const isAdjusted = typeof operand === 'number' && (kind === 'date' || operand !== Number(filter.operand));
  const field = {
    ...INPUT,
    label,
    placeholder: t(`viewSettings.filters.placeholders.${kind}`),
    hint: isAdjusted ? t('viewSettings.filters.comparedAs', { value: column.format(operand) }) : undefined,
    error: operand === undefined ? t(`viewSettings.filters.unreadable.${kind}`) : undefined,
    value: typed?.stored === filter.operand ? typed.text : typedOperand(filter.operand, column, drafts),
    onChange(text: string) {
      const stored = storedOperand(text, column, drafts);
      setTyped({ text, stored });
      onChange(stored);
    },
  };
  return kind === 'date' ? (
    <DateOperandField {...field} />
  ) : (
    <ValueField property={PLAIN.double} {...field} />
  );
}

export function OperandField(props: Props): ReactNode {
  const { column, filter } = props.condition;
  return column.family === 'text' || OPERATORS[filter.op].isTextual ? (
    <TextOperand {...props} />
  ) : (
    <NumberOrDateOperand {...props} />
  );
}
