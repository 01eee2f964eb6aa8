export { ImportPreview } from './ImportPreview';
export { Notices } from './Notices';
export { QuestionCard } from './QuestionCard';
export { SourceCard } from './SourceCard';
export { useImportSession, type ImportSession } from './useImportSession';
