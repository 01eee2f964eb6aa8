export { SyncStatusButton } from './SyncStatusButton';
export { SyncScreen } from './SyncScreen';
