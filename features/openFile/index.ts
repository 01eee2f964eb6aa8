export { OpenedFileWatcher } from './OpenedFileWatcher';
export { OpenFileScreen } from './OpenFileScreen';
export { receiveFile } from './waitingFile';
