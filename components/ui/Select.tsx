import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS } from '../../theme';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Choice } from './PillTabs';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectChoice<T> extends Choice<T> {
  /** Shown after the label in smaller type, such as a property's type. */
  note?: string;
  /** Shown in the list alone, such as what the choice means. */
  detail?: string;
}

interface Props<T> extends FieldProps {
  choices: readonly SelectChoice<T>[];
  value: T;
  onChange(value: T): void;
  placeholder?: string;
  /** A word is a pill that is only as wide as its label, to stand in a sentence. A chip is a quieter word. */
  look?: 'field' | 'pill' | 'word' | 'chip';
  disabled?: boolean;
}

/** One of many. The choices open in a dialog, which scrolls and stays clear of the keyboard and of sheets. */
export function Select<T>({
  choices,
  value,
  onChange,
  placeholder,
  look = 'field',
  disabled,
  ...field
}: Props<T>): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const shown = chosen?.label ?? placeholder ?? '';
  const name = `${field.label}: ${shown}`;
  const isPill = look !== 'field';
  const noteTone = isPill ? 'onPrimaryTint' : 'muted';

  function open(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  function choose(choice: Choice<T>): void {
    setOpen(false);
    if (choice !== chosen) onChange(choice.value);
  }

  return (
    <Field {...field}>
      {look === 'chip' ? (
        <Chip label={shown} accessibilityLabel={name} trailingIcon="chevron-down" onPress={open} />
      ) : (
        <Touchable
          aria-label={name}
          aria-expanded={isOpen}
          disabled={disabled}
          onPress={open}
          style={[styles.anchor, styles[look]]}
        >
          <Text
            variant={isPill ? 'label' : 'body'}
            tone={chosen && !isPill ? 'text' : noteTone}
            numberOfLines={1}
            style={look === 'word' || (!isPill && chosen?.note) ? styles.fittedLabel : styles.label}
          >
            {shown}
          </Text>
          {chosen?.note ? (
            <Text variant="caption" tone={noteTone} numberOfLines={1} style={!isPill && styles.note}>
              {chosen.note}
            </Text>
          ) : null}
          <Icon name="chevron-down" size={16} tone={noteTone} />
        </Touchable>
      )}
      {isOpen ? (
        <Dialog title={field.label} onDismiss={() => setOpen(false)}>
          <ScrollView
            role="menu"
            aria-label={field.label}
            keyboardShouldPersistTaps="handled"
            style={styles.menu}
          >
            {choices.map((choice, index) => (
              <Touchable
                key={index}
                role="menuitem"
                onPress={() => choose(choice)}
                style={[styles.anchor, styles.item, choice === chosen && styles.chosen]}
              >
                <Text variant={choice === chosen ? 'strong' : 'body'} style={styles.itemLabel}>
                  {choice.label}
                </Text>
                {choice.note || choice.detail ? (
                  <Text variant="caption" tone="secondary">
                    {choice.detail ?? choice.note}
                  </Text>
                ) : null}
              </Touchable>
            ))}
          </ScrollView>
        </Dialog>
      ) : null}
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  anchor: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14 },
  field: {
    minHeight: 48,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNERS.input,
    backgroundColor: palette.card,
  },
  pill: { minHeight: 44, borderRadius: CORNERS.pill, backgroundColor: palette.primaryTint },
  word: {
    minHeight: 44,
    gap: 4,
    paddingRight: 10,
    borderRadius: CORNERS.row,
    backgroundColor: palette.primaryTint,
  },
  label: { flex: 1 },
  fittedLabel: { flexShrink: 1 },
  // It takes the room that the label leaves.
  note: { flex: 1, textAlign: 'right' },
  menu: { marginHorizontal: -14 },
  itemLabel: { flexGrow: 1, flexShrink: 1 },
  item: {
    minHeight: 48,
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    paddingVertical: 8,
    borderRadius: CORNERS.row,
  },
  chosen: { backgroundColor: palette.primaryTint },
}));
