export { BackupScreen } from './BackupScreen';
export { RefusalNotice } from './components/RefusalNotice';
export { RestoreStep } from './components/RestoreStep';
