export { ConflictNotice } from './components/ConflictNotice';
export { HistoryScreen } from './HistoryScreen';
export { openHistory } from './openHistory';
