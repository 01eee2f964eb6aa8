import { holdsNumbers, LIMITS, optionsOf, type Key } from '@rowlark/core';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AffixedField, createFinder } from '../../../components/fields';
import { Button, Icon, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { countValues, listValues, objectsPassing, operandOf } from '../checklist';
import { ChecklistRow } from './ChecklistRow';
import type { OperandProps } from './props';

const FIRST_ROWS = 8;
const MORE_ROWS = 30;

/** The values to tick. Each has the number of objects that hold it and pass the other conditions. */
export function ValueChecklist({
  label,
  condition,
  objects,
  others = [],
  onChange,
}: OperandProps): ReactNode {
  const formatter = useFormatter();
  const { t } = useTranslation();
  const { filter, operands: ticked } = condition;
  const { property } = condition.column;
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed).trim();
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  // What was ticked stays in sight, so that no row leaves from under the thumb.
  const [tickedAtFirst] = useState(ticked);
  const [everTicked, setEverTicked] = useState(ticked);

  const { valueCount, hasBlanks, find } = useMemo(() => {
    const held = countValues(property, objects);
    const values = listValues(property, [...held.keys(), ...tickedAtFirst], formatter);
    return {
      valueCount: values.length,
      hasBlanks: held.has(null),
      find: createFinder(values, ({ text }) => text),
    };
  }, [property, objects, tickedAtFirst, formatter]);
  const counts = countValues(property, objectsPassing(others, objects, formatter));
  const countOf = (key: Key | null): number => counts.get(key) ?? 0;
  const keepsOrder = search !== '' || holdsNumbers(property) || optionsOf(property) !== undefined;
  const found = keepsOrder ? find(search) : [...find('')].sort((a, b) => countOf(b.key) - countOf(a.key));
  const kept = new Set(search ? [] : [...everTicked, ...ticked]);
  const shown = found.filter(({ key }, place) => place < rowCount || kept.has(key));
  const showsBlank = kept.has(null) || (hasBlanks && !search);
  const isFull = ticked.length >= LIMITS.valuesPerFilter;

  function toggle(key: Key | null): void {
    const keys = ticked.includes(key) ? ticked.filter((other) => other !== key) : [...ticked, key];
    setEverTicked([...everTicked, key]);
    onChange({ op: filter.op, operand: '', operands: keys.map((one) => operandOf(property, one)) });
  }

  const renderRow = (key: Key | null, text: string): ReactNode => (
    <ChecklistRow
      key={key ?? ''}
      property={property}
      value={key}
      text={text}
      count={countOf(key)}
      isTicked={ticked.includes(key)}
      disabled={isFull && !ticked.includes(key)}
      onToggle={() => toggle(key)}
    />
  );

  return (
    <View role="group" aria-label={label}>
      {valueCount > FIRST_ROWS ? (
        <AffixedField
          hidesLabel
          label={t('filters.checklist.search', { count: valueCount })}
          placeholder={t('filters.checklist.search', { count: valueCount })}
          leading={<Icon name="search-outline" size={18} />}
          value={typed}
          onChangeText={setTyped}
          style={styles.search}
        />
      ) : null}
      {shown.map(({ key, text }) => renderRow(key, text))}
      {showsBlank ? renderRow(null, t('views.emptyGroup')) : null}
      {shown.length === 0 && !showsBlank ? (
        <Text variant="caption" tone="muted" style={styles.note}>
          {t(search ? 'fields.picker.noMatch' : 'filters.checklist.noValues')}
        </Text>
      ) : null}
      {isFull ? (
        <Text variant="caption" tone="warning" style={styles.note}>
          {t('filters.checklist.full', { count: LIMITS.valuesPerFilter })}
        </Text>
      ) : null}
      {shown.length < found.length ? (
        <Button
          look="plain"
          label={t('filters.checklist.more', { count: Math.min(found.length - shown.length, MORE_ROWS) })}
          onPress={() => setRowCount(rowCount + MORE_ROWS)}
          style={styles.more}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: 4 },
  note: { paddingVertical: 8 },
  more: { alignSelf: 'flex-start', marginLeft: -10 },
});
