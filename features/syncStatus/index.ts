export { SyncStatusButton } from './SyncStatusButton';
