import { gregorianDateFormat, toWallTime, type DataObject, type Feed } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconBadge, Notice, Text } from '../../../components/ui';
import { usePalette } from '../../../context/appearance';
import { useFeedPoller } from '../../../context/feeds';
import { useLocale } from '../../../context/locale';
import { themedStyles } from '../../../hooks/themedStyles';
import { useFormatter } from '../../../hooks/useFormatter';
import { FAILURES_UNTIL_ERROR, splitByOwner, type FeedStatus } from '../../../services/feeds';
import { lastWriteBy } from '../../../services/store/feedRows';
import { PHASE_LOOKS } from '../phaseLooks';

const TO_THE_SECOND = {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  second: '2-digit',
} as const;

function noteOf({ phase, failures }: FeedStatus, t: TFunction): string | undefined {
  const counts = { failures, limit: FAILURES_UNTIL_ERROR };
  if (phase === 'running') return failures > 0 ? t('feed.status.failuresNote', counts) : undefined;
  return phase === 'stopped' ? undefined : t(`feed.status.${phase}Note`, counts);
}

function Figure({ label, count }: { label: string; count: number | undefined }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" tone="muted" style={styles.centred}>
        {label}
      </Text>
      <Text variant="title" isNumeric>
        {count === undefined ? '–' : formatter.number(count)}
      </Text>
    </View>
  );
}

interface Props {
  feed: Feed;
  objects: readonly DataObject[];
  status: FeedStatus;
}

export function StatusCard({ feed, objects, status }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const poller = useFeedPoller();
  const locale = useLocale();
  const { t } = useTranslation();
  const formatTime = useMemo(() => gregorianDateFormat(locale, TO_THE_SECOND), [locale]);
  const { phase, last } = status;
  const { icon, ink } = PHASE_LOOKS[phase];
  const note = noteOf(status, t);
  const { owned } = splitByOwner(objects, feed.id);

  /** A device that did not poll has only the objects to go by, until the one that did reports. */
  function describeLastRun(): string | undefined {
    if (last) return t('feed.status.lastRun', { time: formatTime(toWallTime(last.at)) });
    const storedAt = lastWriteBy(feed.id, owned);
    if (storedAt) return t('feed.status.lastStored', { time: formatTime(toWallTime(storedAt)) });
    return phase === 'elsewhere' ? undefined : t('feed.status.noRun');
  }

  const lastRun = describeLastRun();

  return (
    <Card role="group" aria-label={t('feed.status.label')}>
      <View style={styles.head}>
        <IconBadge icon={icon} color={palette[ink]} />
        <View style={styles.titles}>
          <Text aria-live="polite" variant="headline">
            {t(`feed.status.${phase}`)}
          </Text>
          {lastRun ? (
            <Text variant="caption" tone="muted" isNumeric>
              {lastRun}
            </Text>
          ) : null}
        </View>
      </View>
      {last && !last.isTrouble ? <Text tone="secondary">{last.message}</Text> : null}
      {last?.isTrouble ? (
        <Notice kind={phase === 'error' ? 'error' : 'warning'} message={last.message} />
      ) : null}
      {note ? (
        <View style={styles.head}>
          <Text variant="caption" tone="muted" style={styles.titles}>
            {note}
          </Text>
          {phase === 'error' ? (
            <Button look="plain" label={t('feed.status.dismiss')} onPress={() => void poller.stop(feed)} />
          ) : null}
        </View>
      ) : null}
      <View style={styles.figures}>
        <Figure label={t('feed.status.rowCount')} count={last?.rowCount} />
        <View style={styles.rule} />
        <Figure label={t('feed.status.objectCount')} count={owned.length} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  figures: { flexDirection: 'row', paddingTop: 12, borderTopWidth: 1, borderTopColor: palette.hairline },
  figure: { flex: 1, alignItems: 'center', justifyContent: 'space-between', gap: 2, paddingHorizontal: 4 },
  centred: { textAlign: 'center' },
  rule: { width: 1, backgroundColor: palette.hairline },
}));
