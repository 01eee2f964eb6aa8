import { labelsIn, LIMITS, optionsOf, parseValue } from '@rowlark/core';
import { useImperativeHandle, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Notice, SectionTitle, Text, TextField } from '../../../../components/ui';
import { useFormatter } from '../../../../hooks/useFormatter';
import {
  addOptions,
  countLabels,
  createRelabeller,
  findCaseVariants,
  relabelOption,
} from '../../../../services/classes';
import { valuesIn } from '../../chooseKind';
import { listExamples, quote } from '../../lossTexts';
import { OptionList } from './OptionList';
import type { SettingsProps } from './props';

/** The list of a choice or of tags. */
export function OptionSettings({ settings, context, onChange, ref }: SettingsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [typed, setTyped] = useState('');
  const counts = useMemo(() => {
    const relabel = createRelabeller(settings, settings.relabels ?? []);
    return countLabels(settings, valuesIn(context, settings).map(relabel));
  }, [context, settings]);

  const options = optionsOf(settings) ?? [];
  const listed = new Set(options.map(({ label }) => label));
  const unlisted = [...counts.keys()].filter((label) => !listed.has(label));
  const variants = findCaseVariants(options, counts);
  const hasRoom = options.length < LIMITS.optionsPerProperty;
  const show = (label: string | null): string => quote({ type: settings, value: label ?? '' }, formatter);

  function addTyped(): true {
    const value = parseValue(settings, typed, context.notation);
    if (value) onChange(addOptions(settings, labelsIn(settings, value)));
    setTyped('');
    return true;
  }
  useImperativeHandle(ref, () => ({ settle: addTyped }));

  return (
    <>
      <SectionTitle title={t('classEditor.options.title')} note={t('classEditor.options.hint')} />
      {variants.length > 0 ? (
        <Notice
          message={t('classEditor.options.variants', {
            count: variants.length,
            examples: listExamples(variants, (pair) => pair.map(show).join(' → ')),
          })}
        >
          <Button
            label={t('classEditor.options.mergeVariants')}
            onPress={() => onChange(variants.reduce(relabelOption, settings))}
          />
        </Notice>
      ) : null}
      {options.length > 0 ? <OptionList settings={settings} counts={counts} onChange={onChange} /> : null}
      {hasRoom ? (
        <View style={styles.adding}>
          <TextField
            hidesLabel
            label={t('classEditor.options.new')}
            placeholder={t('classEditor.options.new')}
            value={typed}
            onChangeText={setTyped}
            maxLength={LIMITS.stringLength}
            autoComplete="off"
            enterKeyHint="next"
            submitBehavior="submit"
            // A browser knows no submitBehavior.
            blurOnSubmit={false}
            onSubmitEditing={addTyped}
            style={styles.field}
          />
          <IconButton icon="add" label={t('classEditor.options.add')} onPress={addTyped} />
        </View>
      ) : (
        <Text variant="caption" tone="muted">
          {t('classEditor.options.full', LIMITS)}
        </Text>
      )}
      {unlisted.length > 0 ? (
        <Notice
          message={t('classEditor.options.unlisted', {
            count: unlisted.length,
            examples: listExamples(unlisted, show),
          })}
        >
          {hasRoom ? (
            <Button
              label={t('classEditor.options.addUnlisted')}
              onPress={() => onChange(addOptions(settings, unlisted))}
            />
          ) : null}
        </Notice>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  adding: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1, minWidth: 0 },
});
