import type { ComponentSchema, PropTypeAnnotation } from '@react-native/codegen/lib/CodegenSchema';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { readLibraryFile } from './nativeSource';

interface Spec {
  types: Map<string, PropTypeAnnotation>;
  /** The props that react-native-svg takes as a number or a string, and then parses. */
  lengths: string[];
}

function specFilesOf(library: string): string[] {
  const folder = JSON.parse(readLibraryFile(`${library}/package.json`)).codegenConfig?.jsSrcsDir;
  if (!folder) return [];
  return readdirSync(`node_modules/${library}/${folder}`, { recursive: true, encoding: 'utf8' })
    .filter((file) => /Native.*\.ts$/.test(file))
    .map((file) => `${library}/${folder}/${file}`);
}

const sources = Object.keys(dependencies).flatMap(specFilesOf).map(readLibraryFile);
const specs = new Map<string, Spec | undefined>();

function parseSpec(viewName: string): Spec | undefined {
  const declaration = new RegExp(`codegenNativeComponent<\\w+>\\(\\s*['"]${viewName}['"]`);
  const source = sources.find((code) => declaration.test(code));
  if (!source) return undefined;
  const { components } = new TypeScriptParser().parseString(source, viewName).modules[
    viewName
  ] as ComponentSchema;
  return {
    types: new Map(components[viewName]!.props.map(({ name, typeAnnotation }) => [name, typeAnnotation])),
    lengths: [...source.matchAll(/(\w+)\?: UnsafeMixed<.*Number(?:Prop|Array)/g)].map(([, name]) => name!),
  };
}

/** The spec from which a library's native view is generated. React Native's own views have none. */
export function specOf(viewName: string): Spec | undefined {
  if (!specs.has(viewName)) specs.set(viewName, parseSpec(viewName));
  return specs.get(viewName);
}

export function fitsType(value: unknown, annotation: PropTypeAnnotation): boolean {
  if (value === undefined || value === null) return true;
  switch (annotation.type) {
    case 'BooleanTypeAnnotation':
      return typeof value === 'boolean';
    case 'StringTypeAnnotation':
      return typeof value === 'string';
    case 'DoubleTypeAnnotation':
    case 'FloatTypeAnnotation':
      return typeof value === 'number';
    case 'Int32TypeAnnotation':
      return Number.isInteger(value);
    case 'StringEnumTypeAnnotation':
    case 'Int32EnumTypeAnnotation':
      return annotation.options.some((option) => option === value);
    case 'ArrayTypeAnnotation':
      return (
        Array.isArray(value) &&
        value.every((item) => fitsType(item, annotation.elementType as PropTypeAnnotation))
      );
    case 'ObjectTypeAnnotation':
      return (
        typeof value === 'object' &&
        annotation.properties.every(({ name, typeAnnotation }) =>
          fitsType(Reflect.get(value, name), typeAnnotation),
        )
      );
    default:
      return true;
  }
}
