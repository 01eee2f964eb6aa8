export { ColumnQuestions } from './ColumnQuestions';
export { ImportPreview } from './ImportPreview';
export { Notices } from './Notices';
export { SourceCard } from './SourceCard';
export { useImportSession, type ImportSession } from './useImportSession';
