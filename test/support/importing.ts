import { inspect } from '../../dev/inspect/report';

/** "Title:string,Pages:integer" as properties whose ids are their names. */
export const propertiesOf = (list) =>
  list.split(',').map((entry) => {
    const [name, type] = entry.split(':');
    return { id: name, name, type };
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
