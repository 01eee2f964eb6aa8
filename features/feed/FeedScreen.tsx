import { useTranslation } from 'react-i18next';
import { DeadEnd, withRouteClass } from '../../components/layout';
import { useFeedStatus } from '../../context/feeds';
import { FeedMonitor } from './components/FeedMonitor';
import { FeedSetup } from './components/FeedSetup';

export const FeedScreen = withRouteClass(function Feed({ dataClass }) {
  const { feed } = dataClass;
  const status = useFeedStatus(feed);
  const { t } = useTranslation();
  if (dataClass.newer?.hasFeed) return <DeadEnd title={t('newer.title')} message={t('newer.feed')} />;
  return !feed || status.phase === 'stopped' || status.phase === 'error' ? (
    <FeedSetup dataClass={dataClass} status={status} />
  ) : (
    <FeedMonitor dataClass={dataClass} feed={feed} status={status} />
  );
});
