import { processColor, StyleSheet } from 'react-native';
import { KEYWORDS, SVG_KEYWORDS } from './keywords';
import { findInLibrary } from './nativeSource';
import { fitsType, specOf } from './specs';

export interface NativeView {
  type: string;
  props: Record<string, any>;
  children: (NativeView | string)[] | null;
}

function svgCasesIn(file: string, switchedOn: string): string {
  const code = findInLibrary(
    `react-native-svg/android/src/main/java/com/horcrux/svg/${file}`,
    `switch \\(${switchedOn}\\)(.*?)default:`,
  );
  return [...code.matchAll(/case ['"](\w+)['"]/g)].map(([, label]) => label).join('|');
}

const NUMBER = '[+-]?[\\d.]+(e[+-]?\\d+)?';
const SVG_LENGTH = new RegExp(`^${NUMBER}(%|${svgCasesIn('SVGLength.java', 'lastTwo')})?$`);
const SVG_PATH_PARTS = new RegExp(`${NUMBER}|[\\s,]|${svgCasesIn('PathParser.java', 'cmd')}`, 'g');
const CSS_LENGTH = /^-?[\d.]+[a-z]+$/;

function isFinite(value: unknown): boolean {
  return Array.isArray(value) ? value.every(isFinite) : typeof value !== 'number' || Number.isFinite(value);
}

function isAccepted(viewName: string, name: string, value: unknown): boolean {
  if (value === undefined || value === null) return true;
  const spec = specOf(viewName);
  const type = spec?.types.get(name);
  if (!isFinite(value) || (type && !fitsType(value, type))) return false;
  if (spec?.lengths.includes(name) && !(name in SVG_KEYWORDS))
    return [value].flat().every((length) => SVG_LENGTH.test(String(length)));
  if (typeof value !== 'string') return true;
  if (name === 'd') return /^(M|$)/i.test(value) && value.replace(SVG_PATH_PARTS, '') === '';
  if (/color$/i.test(name)) return processColor(value) !== undefined;
  const keywords = viewName.startsWith('RNSVG') ? SVG_KEYWORDS : KEYWORDS;
  return keywords[name]?.includes(value) ?? true;
}

function refusalsOf({ type, props, children }: NativeView): string[] {
  const { transform, ...style } = StyleSheet.flatten(props.style) ?? {};
  const groups = [props, style, props.font ?? {}, ...(Array.isArray(transform) ? transform : [])];
  const refused = [
    ...groups.flatMap(Object.entries).filter(([name, value]) => !isAccepted(type, name, value)),
    ...Object.entries(style).filter(([, value]) => typeof value === 'string' && CSS_LENGTH.test(value)),
  ].map(([name, value]) => `${type} ${name}: ${value}`);
  if (/^[a-z]/.test(type)) refused.push(`${type} is an element of browsers`);
  if (type !== 'Text' && children?.some((child) => typeof child === 'string'))
    refused.push(`${type} holds bare text`);
  return refused;
}

/** What a phone would throw on, or log an error for, in these views and those within them. */
export function findRefusals(views: NativeView | NativeView['children']): string[] {
  return [views ?? []]
    .flat()
    .flatMap((view) =>
      typeof view === 'string' ? [] : [...refusalsOf(view), ...findRefusals(view.children)],
    );
}
