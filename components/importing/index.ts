export { ImportPreview } from './ImportPreview';
export { useImportSession, type ImportSession } from './useImportSession';
export { WarningList } from './WarningList';
