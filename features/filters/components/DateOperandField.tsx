import { PLAIN, type Period } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CalendarDialog, useDrafts, ValueField, type DraftFieldProps } from '../../../components/fields';
import { Chip, ChipRow, Icon } from '../../../components/ui';

/** A date that is typed, picked or relative. The offers suit the `period` that is compared. */
export function DateOperandField({ period, ...field }: DraftFieldProps & { period: Period }): ReactNode {
  const drafts = useDrafts();
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const { value, onChange } = field;

  function openCalendar(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <>
      <ValueField property={PLAIN.string} {...field} />
      <ChipRow>
        <Chip
          label={t('filters.pickDate')}
          leading={<Icon name="calendar-outline" size={16} />}
          onPress={openCalendar}
        />
        {Object.entries(t(`filters.relativeDates.${period}`, { returnObjects: true })).map(
          ([relative, label]) => (
            <Chip
              key={relative}
              label={label}
              isChosen={relative === value}
              onPress={() => onChange(relative)}
            />
          ),
        )}
      </ChipRow>
      {isPicking ? (
        <CalendarDialog
          title={t('filters.pickDate')}
          date={drafts.read(PLAIN.date, value)?.toString()}
          onPick={(day) => onChange(drafts.write(PLAIN.date, day))}
          onClose={() => setPicking(false)}
        />
      ) : null}
    </>
  );
}
