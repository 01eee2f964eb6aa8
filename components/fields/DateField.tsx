import { calendarDayAt, PLAIN } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Field, Icon, TextField } from '../ui';
import { CalendarDialog } from './calendar/CalendarDialog';
import { joinDateDraft, splitDateDraft } from './drafts';
import { fieldButton } from './fieldButton';
import type { DraftFieldProps } from './props';
import { useDrafts } from './useDrafts';

const SHORTCUTS = {
  now: () => new Date().toISOString(),
  today: () => calendarDayAt(Date.now()),
  yesterday: () => calendarDayAt(Date.now(), -1),
};

/** A day that is typed or picked, with a time beside it for those who want one. */
export function DateField(props: DraftFieldProps): ReactNode {
  const { label, hidesLabel, hint, error, style, value, onChange, ref, autoFocus, ...input } = props;
  const drafts = useDrafts();
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const { day, time } = splitDateDraft(value);
  const shared = { ...input, hidesLabel: true, autoComplete: 'off', autoCorrect: false } as const;

  function openCalendar(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  function addTime(): void {
    const now = splitDateDraft(drafts.write(PLAIN.date, SHORTCUTS.now()));
    onChange(joinDateDraft(day || now.day, now.time));
  }

  return (
    <Field label={label} hidesLabel={hidesLabel} hint={hint} error={error} style={style}>
      <View style={styles.row}>
        <TextField
          {...shared}
          ref={ref}
          autoFocus={autoFocus}
          label={label}
          value={day}
          onChangeText={(typed) => onChange(joinDateDraft(typed, time))}
          style={styles.day}
          right={fieldButton({
            accessibilityLabel: t('fields.pickDate', { label }),
            icon: () => <Icon name="calendar-outline" />,
            onPress: openCalendar,
          })}
        />
        {time === undefined ? (
          <Chip
            label={t('fields.addTime')}
            leading={<Icon name="time-outline" size={16} />}
            onPress={addTime}
          />
        ) : (
          <TextField
            {...shared}
            selectTextOnFocus
            keyboardType="numbers-and-punctuation"
            label={t('fields.timeOf', { label })}
            value={time}
            onChangeText={(typed) => onChange(joinDateDraft(day, typed))}
            style={styles.time}
            right={fieldButton({
              accessibilityLabel: t('fields.removeTime', { label }),
              icon: () => <Icon name="close" />,
              onPress: () => onChange(day),
            })}
          />
        )}
      </View>
      <ChipRow style={styles.shortcuts}>
        {(['now', 'today', 'yesterday'] as const).map((name) => (
          <Chip
            key={name}
            label={t(`fields.${name}`)}
            onPress={() => onChange(drafts.write(PLAIN.date, SHORTCUTS[name]()))}
          />
        ))}
      </ChipRow>
      {isPicking ? (
        <CalendarDialog
          title={label}
          date={drafts.read(PLAIN.date, day)?.toString()}
          onPick={(picked) => onChange(joinDateDraft(drafts.write(PLAIN.date, picked), time))}
          onClose={() => setPicking(false)}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  day: { flexGrow: 3, flexBasis: 168, minWidth: 0 },
  time: { flexGrow: 1, flexBasis: 144, minWidth: 0 },
  shortcuts: { marginVertical: -4 },
});
