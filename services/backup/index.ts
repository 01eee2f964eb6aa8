export { BackupError, type BackedUpClass } from './format';
export { usedMedia } from './mediaFiles';
export { openBackup, type Backup } from './openBackup';
export { findLooseLinks, findMisfit, restoreBackup } from './restoreBackup';
export { writeBackup } from './writeBackup';
