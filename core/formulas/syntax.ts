// People write `[Unit price]`. What is stored in its place is `{id:encoding}`, which no rename can break, and which
// tells when the property has come to hold another kind of value.

/** Between straight quotes, or those that a phone puts in their place. A doubled quote stands for itself. */
export const TEXT = /"(?:[^"]|"")*"|["“”„«»](?:[^"“”«»]|["“”«»]{2})*["“”«»]/y;
/** A name may hold pairs of brackets. Any other bracket takes a backslash. */
export const NAME = /\[(?:\\[\s\S]|\[[^[\]\\]*\]|[^[\]\\])*\]/y;
export const BINDING = /\{([\w-]+):(\w+)\}/y;

const ANY_OF_THEM = new RegExp([TEXT, NAME, BINDING].map(({ source }) => source).join('|'), 'g');

/** Stands where a property's encoding would. */
export const CLASS_ENCODING = 'class';

export interface Binding {
  id: string;
  encoding: string;
}

export function readText(token: string): string {
  const inner = token.slice(1, -1);
  return inner.replace(token.startsWith('"') ? /""/g : /["“”«»]{2}/g, '"');
}

export function readName(token: string): string {
  return token.slice(1, -1).replace(/\\([[\]\\])/g, '$1');
}

/** How a formula refers to a property, or to one at the end of some links. */
export function writeReference(...names: string[]): string {
  const escaped = (name: string): string =>
    /^(?:\[[^[\]\\]*\]|[^[\]\\])*$/.test(name) ? name : name.replace(/[[\]\\]/g, '\\$&');
  return names.map((name) => `[${escaped(name)}]`).join('.');
}

export function writeBinding({ id, encoding }: Binding): string {
  return `{${id}:${encoding}}`;
}

export function replaceBindings(formula: string, replace: (binding: Binding) => string): string {
  return formula.replace(ANY_OF_THEM, (token, id: string | undefined, encoding: string) =>
    id ? replace({ id, encoding }) : token,
  );
}

/** A stored formula for copies of its classes and properties. */
export function mapFormulaIds(
  formula: string,
  map: { classId(id: string): string; propertyId(id: string): string },
): string {
  return replaceBindings(formula, ({ id, encoding }) =>
    writeBinding({ id: encoding === CLASS_ENCODING ? map.classId(id) : map.propertyId(id), encoding }),
  );
}
