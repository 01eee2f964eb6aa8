export { exampleObjectsOf, previewTemplate, type ExampleSetting } from './examples';
export { planTemplate, type TemplatePlan, type TemplateSetting } from './planTemplate';
export { propertyEntriesOf, type ClassKey, type ExampleRow, type TemplateName } from './template';
export { TEMPLATE_NAMES, TEMPLATES } from './templates';
