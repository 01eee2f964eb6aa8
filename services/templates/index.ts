export { planTemplate } from './planTemplate';
export { propertiesOf, TEMPLATE_NAMES, TEMPLATES, type TemplateName } from './templates';
