import { withRouteClass } from '../../components/layout';
import { useFeedStatus } from '../../context/feeds';
import { FeedMonitor } from './components/FeedMonitor';
import { FeedSetup } from './components/FeedSetup';

export const FeedScreen = withRouteClass(function Feed({ dataClass }) {
  const { feed } = dataClass;
  const status = useFeedStatus(feed);
  return !feed || status.phase === 'stopped' || status.phase === 'error' ? (
    <FeedSetup dataClass={dataClass} status={status} />
  ) : (
    <FeedMonitor dataClass={dataClass} feed={feed} status={status} />
  );
});
