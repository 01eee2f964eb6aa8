export { SyncScreen as default } from '../../features/syncStatus';
