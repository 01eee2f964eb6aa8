export { lacksOrder } from './ages';
export { systemFeedClock, type FeedClock } from './feedClock';
export { FeedPoller } from './feedPoller';
export { fetchReply, type Reply } from './fetchReply';
export { forecastCap, type Forecast } from './forecast';
export { FAILURES_UNTIL_ERROR } from './outcome';
export { changeToKeepMine, isReplacingAll, splitByOwner } from './ownership';
export {
  feedsPolledHere,
  lastRunFields,
  statusOf,
  type FeedPhase,
  type FeedStatus,
  type LocalRuns,
} from './status';
export { describeFeedFailure, hideSecrets } from './wording';
