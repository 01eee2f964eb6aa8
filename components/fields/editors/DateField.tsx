import { calendarDayAt, PLAIN } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, ChipRow, Field, Icon, IconButton } from '../../ui';
import { CalendarDialog } from '../calendar/CalendarDialog';
import { joinDateDraft, splitDateDraft } from '../drafts';
import type { EditorProps } from '../props';
import { useDrafts } from '../useDrafts';
import { AffixedField } from './AffixedField';

/** The least that holds a whole day or time, at the usual text size. */
const WIDTHS = { day: 168, time: 144 };

/** A day that is typed or picked, with a time beside it for those who want one. */
export function DateField({ field }: EditorProps): ReactNode {
  const { label, hidesLabel, hint, error, style, value, onChange, ref, autoFocus, selection, ...input } =
    field;
  const drafts = useDrafts();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [isPicking, setPicking] = useState(false);
  const { day, time } = splitDateDraft(value);
  const shared = { ...input, hidesLabel: true };
  const storedDay = drafts.read(PLAIN.date, day)?.toString();
  const isTimeWrong = Boolean(storedDay) && drafts.read(PLAIN.date, value) === undefined;

  const writeNow = (): string => drafts.write(PLAIN.date, new Date().toISOString());
  const changeDay = (stored: string): void => onChange(joinDateDraft(drafts.write(PLAIN.date, stored), time));

  function openCalendar(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  function addTime(): void {
    const now = splitDateDraft(writeNow());
    onChange(joinDateDraft(day || now.day, now.time));
  }

  return (
    <Field label={label} hidesLabel={hidesLabel} hint={hint} error={error} style={style}>
      <View style={styles.row}>
        <AffixedField
          {...shared}
          ref={ref}
          autoFocus={autoFocus}
          selection={selection}
          label={label}
          value={day}
          onChangeText={(typed) => onChange(joinDateDraft(typed, time))}
          style={[styles.day, { flexBasis: WIDTHS.day * fontScale }]}
          isInvalid={Boolean(error) && !isTimeWrong}
          trailing={
            <IconButton
              isBare
              icon="calendar-outline"
              label={t('fields.pickDate', { label })}
              onPress={openCalendar}
            />
          }
        />
        {time === undefined ? (
          <Chip
            label={t('fields.addTime')}
            leading={<Icon name="time-outline" size={16} />}
            onPress={addTime}
          />
        ) : (
          <AffixedField
            {...shared}
            selectTextOnFocus
            keyboardType="numbers-and-punctuation"
            label={t('fields.timeOf', { label })}
            value={time}
            onChangeText={(typed) => onChange(joinDateDraft(day, typed))}
            style={[styles.time, { flexBasis: WIDTHS.time * fontScale }]}
            isInvalid={Boolean(error) && isTimeWrong}
            trailing={
              <IconButton
                isBare
                icon="close"
                label={t('fields.removeTime', { label })}
                onPress={() => onChange(day)}
              />
            }
          />
        )}
      </View>
      <ChipRow style={styles.shortcuts}>
        <Chip label={t('fields.now')} onPress={() => onChange(writeNow())} />
        <Chip label={t('fields.today')} onPress={() => changeDay(calendarDayAt(Date.now()))} />
        <Chip label={t('fields.yesterday')} onPress={() => changeDay(calendarDayAt(Date.now(), -1))} />
      </ChipRow>
      {isPicking ? (
        <CalendarDialog title={label} date={storedDay} onPick={changeDay} onClose={() => setPicking(false)} />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  day: { flexGrow: 3, minWidth: 0 },
  time: { flexGrow: 1, minWidth: 0 },
  shortcuts: { marginVertical: -4 },
});
