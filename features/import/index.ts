export { ClassImportScreen, ImportScreen, OpenedFileImport } from './ImportScreen';
export { readForImport } from './useFileOpener';
