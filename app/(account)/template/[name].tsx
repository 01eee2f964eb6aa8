export { TemplatePreviewScreen as default } from '../../../features/templates';
