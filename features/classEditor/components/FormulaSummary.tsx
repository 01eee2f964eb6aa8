import { createCatalog, createProgram, isMistake, showFormula } from '@rowlark/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Notice, Text } from '../../../components/ui';
import { mistakeText } from '../../../services/formulas';
import { shortened } from '../../../services/views';
import type { ClassForm } from '../classForm';
import { useDraftClasses } from '../useDraftClasses';
import { Tile } from './Tile';

interface Props {
  control: Control<ClassForm>;
  classId: string;
  id: string;
}

/** A property's formula with the names that the form has now, and what the form's changes break in it. */
function useFormulaTexts({ control, classId, id }: Props): { formula?: string; mistake?: string } {
  const { t } = useTranslation();
  const { draft, others } = useDraftClasses(control, classId);
  const property = draft.properties.find((one) => one.id === id);
  if (!property?.formula) return {};
  const catalog = createCatalog([draft, ...others]);
  const plan = createProgram(catalog)(property);
  return {
    formula: shortened(showFormula(property.formula, catalog)),
    mistake: isMistake(plan) ? mistakeText(plan, t) : undefined,
  };
}

/** Under a calculated property's row. */
export function FormulaSummary(props: Props): ReactNode {
  const { formula, mistake } = useFormulaTexts(props);
  return (
    <View style={styles.summary}>
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {formula}
      </Text>
      {mistake ? (
        <Text role="alert" variant="caption" tone="error">
          {mistake}
        </Text>
      ) : null}
    </View>
  );
}

/** On a property's own screen. It leads to the formula editor. */
export function FormulaTile({ onPress, ...props }: Props & { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formula, mistake } = useFormulaTexts(props);
  return (
    <>
      <Tile
        icon="calculator-outline"
        title={t('formulas.calculated')}
        note={formula ?? t('formulas.fromOthers')}
        isChosen={formula !== undefined}
        onPress={onPress}
      >
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Tile>
      {mistake ? <Notice kind="warning" message={mistake} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: 4, marginHorizontal: 12, gap: 2 } });
