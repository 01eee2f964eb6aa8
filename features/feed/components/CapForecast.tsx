import { feedIdOf } from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { forecastCap, splitByOwner, type Forecast } from '../../../services/feeds';
import type { ClassData } from '../../../services/store/snapshot';
import { describeRoughly } from '../durations';
import { feedFormSchema, type FeedControl } from '../feedForm';

const SOON_SEC = 86_400;

const paceSchema = feedFormSchema.pick({ mode: true, intervalSec: true, keepNewest: true });

function describeForecast(forecast: Forecast, t: TFunction): string {
  if (forecast.kind === 'firstRun') return t('feed.forecast.firstRun');
  const time = forecast.kind === 'fills' ? describeRoughly(forecast.seconds, t) : '';
  return t(`feed.forecast.${forecast.kind}`, { count: forecast.count, time });
}

interface Props {
  control: FeedControl;
  dataClass: ClassData;
  rowsPerReply: number | undefined;
}

export function CapForecast({ control, dataClass, rowsPerReply }: Props): ReactNode {
  const draft = useWatch({ control });
  const room = useSnapshot(({ cap, usedObjects }) => cap - usedObjects);
  const { t } = useTranslation();
  const { data: pace } = paceSchema.safeParse(draft);
  if (!pace) return null;

  const owned = splitByOwner(dataClass.objects, feedIdOf(dataClass.id)).owned.length;
  const forecast = forecastCap({ ...pace, hasKey: draft.keyPropertyId !== null, rowsPerReply, room, owned });
  const isSoon = forecast.kind === 'firstRun' || (forecast.kind === 'fills' && forecast.seconds < SOON_SEC);
  return (
    <Text variant="caption" tone={isSoon ? 'warning' : 'muted'} style={styles.line}>
      {describeForecast(forecast, t)}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'center', marginBottom: 2 } });
