import { joinTags, labelsIn, nameKey, rulesOf } from '@rowlark/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Chip, ChipRow, ColorDot, Icon } from '../../ui';
import { optionColorOf } from '../../../services/views';
import type { EditorProps } from '../props';
import { ChosenField } from './ChosenField';
import { offerLabels, usedLabels } from './offers';
import { SearchDialog, type Addition } from './SearchDialog';

/** A choice or tags, as chips. A tap on a chosen chip takes it off again. */
export function OptionsField({ property, objects, isOperand, onChosen, field }: EditorProps): ReactNode {
  const { label, value, onChange } = field;
  const { t } = useTranslation();
  const takesSeveral = Boolean(rulesOf(property).partsOf);
  const chosen = labelsIn(property, value);
  // Ranked once, and no chip leaves, so that none moves under the user's thumb.
  const [used] = useState(() => usedLabels(property, objects));
  const [everChosen, setEverChosen] = useState(chosen);
  const { all, chips } = useMemo(() => offerLabels(property, used), [property, used]);
  const [isSearching, setSearching] = useState(false);
  const shown = [...new Set([...chips, ...everChosen, ...chosen])];
  const hasMore = all.length > chips.length;

  function enter(labels: string[]): void {
    setEverChosen([...new Set([...everChosen, ...labels])]);
    onChange(joinTags(labels));
    if (!takesSeveral && labels.length > 0) onChosen?.();
  }

  const choose = (labels: string[]): void => enter(takesSeveral ? [...chosen, ...labels] : labels);
  const toggle = (option: string): void =>
    chosen.includes(option) ? enter(chosen.filter((other) => other !== option)) : choose([option]);

  function additionOf(typed: string): Addition | undefined {
    if (all.some((option) => nameKey(option) === nameKey(typed))) return undefined;
    const labels = labelsIn(property, typed);
    if (labels.length === 0) return undefined;
    return {
      // A comma separates tags, also in "3,5%".
      label:
        labels.length > 1
          ? t('fields.options.addSeveral', { count: labels.length, tags: labels.join('”, “') })
          : t('fields.options.add', { typed }),
      onPress: () => choose(labels),
    };
  }

  function openSearch(): void {
    Keyboard.dismiss();
    setSearching(true);
  }

  return (
    <ChosenField field={field}>
      <ChipRow role="group" aria-label={label} style={styles.chips}>
        {shown.map((option) => (
          <Chip
            key={option}
            role={takesSeveral ? 'checkbox' : 'radio'}
            label={option}
            color={optionColorOf(property, option)}
            isChosen={chosen.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
        {hasMore ? (
          <Chip
            label={t('fields.options.all', { count: all.length })}
            accessibilityLabel={t('fields.options.allOf', { count: all.length, label })}
            leading={<Icon name="search-outline" size={16} />}
            onPress={openSearch}
          />
        ) : null}
        {isOperand && shown.length > 0 ? null : (
          <Chip
            label=""
            accessibilityLabel={t('fields.options.new', { label })}
            leading={<Icon name="add" size={18} />}
            onPress={openSearch}
          />
        )}
      </ChipRow>
      {isSearching ? (
        <SearchDialog
          startsTyping
          title={label}
          items={all}
          textOf={String}
          describe={(option) => ({
            title: option,
            leading: <ColorDot color={optionColorOf(property, option)} />,
          })}
          isChosen={(option) => chosen.includes(option)}
          additionOf={additionOf}
          onPick={takesSeveral ? toggle : (option) => choose([option])}
          onClose={() => setSearching(false)}
        />
      ) : null}
    </ChosenField>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: -4 } });
