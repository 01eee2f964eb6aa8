export { exampleObjectsOf, previewTemplate } from './examples';
export { planTemplate } from './planTemplate';
export { propertyEntriesOf, type ClassKey, type ExampleRow, type TemplateName } from './template';
export { TEMPLATE_NAMES, TEMPLATES } from './templates';
