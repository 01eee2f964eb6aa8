import { calendarDayAt, toWallTime } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/ui';
import { useServices } from '../../../context/services';
import { useFormatter } from '../../../hooks/useFormatter';

export function DayTitle({ day }: { day: string }): ReactNode {
  const { clock } = useServices();
  const [now] = useState(() => clock.now());
  const formatter = useFormatter();
  const { t } = useTranslation();
  const names = {
    [calendarDayAt(now)]: t('history.today'),
    [calendarDayAt(now, -1)]: t('history.yesterday'),
  };
  return <SectionTitle title={names[day] ?? formatter.date(toWallTime(day), 'day')} />;
}
