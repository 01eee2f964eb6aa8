import { FORMULA_FUNCTIONS, signatureOf, type FunctionName } from '@rowlark/core';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SearchDialog } from '../../../components/fields';
import { Chip, ChipRow, Icon } from '../../../components/ui';
import type { Reference, References } from '../../../services/formulas';
import { SIZES } from '../../../theme';
import { deleteBack, insertCall, insertPiece, type Typing } from '../typing';

const SIGNS = ['+', '−', '×', '÷', '(', ')', ',', '=', '<', '>', '&'];
const FUNCTION_NAMES = Object.keys(FORMULA_FUNCTIONS) as FunctionName[];
const MOST_CHIPS = 12;

const labelOf = ({ label }: Reference): string => label;

interface Props {
  references: References;
  onEdit(change: (typing: Typing) => Typing): void;
}

/** All of a formula but its numbers and texts can be tapped. */
export function Keys({ references, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const [openList, setOpenList] = useState<'properties' | 'functions'>();
  const all = useMemo(() => [...references.own, ...references.linked, ...references.linking], [references]);
  const functionText = useCallback((name: FunctionName) => `${name} ${t(`formulas.about.${name}`)}`, [t]);
  const insert = (piece: string): void => onEdit((typing) => insertPiece(typing, piece));
  const close = (): void => setOpenList(undefined);

  const keyFor = ({ label, text }: Pick<Reference, 'label' | 'text'>, at: number): ReactNode => (
    <Chip
      key={at}
      label={label}
      accessibilityLabel={t('formulas.insert', { name: label })}
      isChosen={label !== text}
      onPress={() => insert(text)}
    />
  );

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {all.slice(0, MOST_CHIPS).map(keyFor)}
        {all.length > MOST_CHIPS ? (
          <Chip label={t('formulas.allProperties')} onPress={() => setOpenList('properties')} />
        ) : null}
      </ScrollView>
      <ChipRow>
        {SIGNS.map((sign) => ({ label: sign, text: sign })).map(keyFor)}
        <Chip
          label=""
          leading={<Icon name="backspace-outline" size={18} />}
          accessibilityLabel={t('formulas.backspace')}
          onPress={() => onEdit(deleteBack)}
        />
        <Chip label={t('formulas.functions')} onPress={() => setOpenList('functions')} />
      </ChipRow>
      {openList === 'properties' ? (
        <SearchDialog
          title={t('formulas.allProperties')}
          items={all}
          textOf={labelOf}
          describe={({ label }) => ({ title: label })}
          onPick={({ text }) => insert(text)}
          onClose={close}
        />
      ) : null}
      {openList === 'functions' ? (
        <SearchDialog
          title={t('formulas.functions')}
          items={FUNCTION_NAMES}
          textOf={functionText}
          wraps
          describe={(name) => ({
            title: signatureOf(name),
            note: `${t(`formulas.about.${name}`)}\n${FORMULA_FUNCTIONS[name].example}`,
          })}
          onPick={(name) =>
            onEdit((typing) =>
              insertCall(typing, name, Object.keys(FORMULA_FUNCTIONS[name].takes).length > 0),
            )
          }
          onClose={close}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SIZES.margin },
  chips: { gap: 6, paddingHorizontal: SIZES.margin },
});
