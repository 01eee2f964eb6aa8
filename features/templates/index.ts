export { TemplatesScreen } from './TemplatesScreen';
export { TemplatePreviewScreen } from './TemplatePreviewScreen';
