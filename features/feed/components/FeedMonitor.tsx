import type { Feed, Property } from '@rowlark/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/ButtonRow';
import { Screen } from '../../../components/layout';
import { Button, Card, ListRow, SectionTitle } from '../../../components/ui';
import { useFeedPoller } from '../../../context/feeds';
import { useSave } from '../../../context/save';
import { hideSecrets, type FeedStatus } from '../../../services/feeds';
import type { ClassData } from '../../../services/store/snapshot';
import { FeedTopBar } from './FeedTopBar';
import { ScreenOnCard } from './ScreenOnCard';
import { StatusCard } from './StatusCard';

function describeOptions({ mode, options }: Feed, properties: readonly Property[], t: TFunction): string {
  const [key, fetchTime] = [options.keyPropertyId, options.fetchTimePropertyId].map((wanted) =>
    properties.find(({ id }) => id === wanted),
  );
  return [
    mode === 'replace' && t(options.replacesAll ? 'feed.summary.replacesAll' : 'feed.summary.keepsMine'),
    key && t('feed.summary.key', { name: key.name }),
    options.keepNewest && t('feed.summary.keepNewest', { count: options.keepNewest }),
    fetchTime && t('feed.summary.fetchTime', { name: fetchTime.name }),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  dataClass: ClassData;
  feed: Feed;
  status: FeedStatus;
}

/** The screen of a feed that has been started. */
export function FeedMonitor({ dataClass, feed, status }: Props): ReactNode {
  const poller = useFeedPoller();
  const save = useSave();
  const { t } = useTranslation();
  const schedule = t('feed.summary.schedule', {
    format: t(`feed.formats.${feed.format}`),
    time: t('feed.durations.seconds', { count: feed.intervalSec }),
  });

  function stop(): void {
    if (status.phase === 'elsewhere') void save({ feeds: [{ id: feed.id, state: 'stopped' }] });
    else void poller.stop(feed);
  }

  // Stop is not where Start was, so that a double tap does not undo itself.
  const footer = (
    <ButtonRow>
      <Button icon="stop-outline" label={t('feed.stop')} onPress={stop} />
      <Button
        look="tonal"
        label={t('feed.showObjects')}
        onPress={() => router.dismissTo(`/class/${dataClass.id}`)}
      />
    </ButtonRow>
  );

  return (
    <Screen header={<FeedTopBar dataClass={dataClass} />} footer={footer}>
      <StatusCard feed={feed} objects={dataClass.objects} status={status} />
      <SectionTitle title={t('feed.summary.title')} note={t('feed.summary.note')} />
      <Card>
        <ListRow icon="link-outline" title={hideSecrets(feed.url)} note={schedule} />
        <ListRow
          icon={feed.mode === 'append' ? 'add-circle-outline' : 'swap-horizontal-outline'}
          title={t(`feed.modes.${feed.mode}`)}
          note={describeOptions(feed, dataClass.properties, t)}
        />
      </Card>
      <ScreenOnCard />
    </Screen>
  );
}
