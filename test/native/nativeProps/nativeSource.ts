import { readFileSync } from 'node:fs';

export function readLibraryFile(path: string): string {
  return readFileSync(`node_modules/${path}`, 'utf8');
}

/** Throws when an update of the library has moved what the pattern looks for. */
export function findInLibrary(path: string, pattern: string): string {
  const found = new RegExp(pattern, 's').exec(readLibraryFile(path))?.[1];
  if (found === undefined) throw new Error(`${path} holds nothing like ${pattern}`);
  return found;
}

function quotedIn(code: string): string[] {
  return [...code.matchAll(/"([\w-]+)"/g)].map(([, word]) => word!);
}

/** The strings that React Native's renderer converts to a C++ type. */
export function cppValues(header: string, type: string): string[] {
  const path = `react-native/ReactCommon/react/renderer/${header}`;
  return quotedIn(findInLibrary(path, `void\\sfromRawValue\\([^)]* ${type} &result\\)(.*?)\\n}`));
}

/** The constants of a Java or Kotlin enum: the string that each is given, or else its name. */
export function enumValues(path: string, name: string): string[] {
  const body = findInLibrary(path, `enum (?:class )?${name} {(.*)`).replace(
    /\/\*.*?\*\/|\/\/[^\n]*|@\S+/gs,
    '',
  );
  const constants = body.slice(0, body.search(/[;}]/)).split(',');
  return constants.map((constant) => quotedIn(constant)[0] ?? constant.trim()).filter(Boolean);
}
