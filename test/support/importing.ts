import { FORMAT_TYPES, formatSchema } from '@rowlark/core';
import { inspect } from '../../dev/inspect/report';

/** "Title:string,Price:money EUR" as properties whose ids are their names. */
export const propertiesOf = (list) =>
  list.split(',').map((entry) => {
    const [name, holds] = entry.split(':');
    const [kind, setting] = holds.split(' ');
    if (!FORMAT_TYPES[kind]) return { id: name, name, type: kind };
    const format = formatSchema.parse({ kind, currency: setting, unit: setting, classId: setting });
    return { id: name, name, type: FORMAT_TYPES[kind][0], format };
  });

/** What Import makes of a text, with its properties in the form that `propertiesOf` takes. */
export function readText(text, { into = '', locale = 'en-US' } = {}) {
  const report = inspect(text, { locale, properties: into ? propertiesOf(into) : [] });
  return {
    ...report,
    types: report.properties?.map(({ name, type }) => `${name}:${type}`).join(),
    said: report.messages.join('\n'),
  };
}
