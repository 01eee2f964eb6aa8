export { systemFeedClock, type FeedClock } from './feedClock';
export { FeedPoller } from './feedPoller';
export { fetchReply, type Reply } from './fetchReply';
export { forecastCap, type Forecast } from './forecast';
export { FAILURES_UNTIL_ERROR } from './outcome';
export { changeToKeepMine, replacesOwnObjects, splitByOwner } from './ownership';
export { feedsPolledHere, statusOf, type FeedPhase, type FeedStatus } from './status';
export { describeFailure, hideSecrets } from './wording';
