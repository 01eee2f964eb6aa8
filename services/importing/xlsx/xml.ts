import { Parser } from 'saxen';
import { ImportError } from '../messages';

const DEEPEST_NESTING = 100;
const MOST_ELEMENTS = 1_000_000;
/** saxen reads an unfinished tag or text again with each chunk. A cell holds 32,767 characters at most. */
const LONGEST_TOKEN = 1_000_000;

const ENTITY = /&(?:#(\d{1,7})|#x([\da-fA-F]{1,6})|(amp|lt|gt|quot|apos));/g;
const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const LAST_CODE_POINT = 0x10ffff;

/** Names are without their prefixes, which writers choose freely. */
export interface XmlElement {
  name: string;
  parent: string | undefined;
  attributes: Partial<Record<string, string>>;
  text: string;
}

export function refuseAsDamaged(): never {
  throw new ImportError({ code: 'damagedWorkbook' });
}

/** saxen's own decoder garbles emoji, and leaves line ends as they are. */
export function decodeXml(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(ENTITY, (entity, decimal?: string, hex?: string, name = '') => {
    const code = hex ? parseInt(hex, 16) : Number(decimal);
    return NAMED_ENTITIES[name] ?? (code <= LAST_CODE_POINT ? String.fromCodePoint(code) : entity);
  });
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

export function isTrue(value: string | undefined): boolean {
  return value === '1' || value === 'true';
}

interface Collector {
  write(xml: string): void;
  end(): XmlElement[];
}

/** Collects the elements with the wanted names from XML that comes in chunks. */
export function collectElements(wanted: readonly string[]): Collector {
  const elements: XmlElement[] = [];
  const path: { name: string; element: XmlElement | undefined }[] = [];
  let sinceLastTag = 0;

  function open(tag: string, readAttributes: () => Record<string, string>): void {
    const name = localName(tag);
    let element: XmlElement | undefined;
    if (wanted.includes(name)) {
      const attributes = Object.entries(readAttributes()).map(([key, value]) => [
        localName(key),
        decodeXml(value),
      ]);
      element = { name, parent: path.at(-1)?.name, attributes: Object.fromEntries(attributes), text: '' };
      elements.push(element);
    }
    path.push({ name, element });
    sinceLastTag = 0;
    if (path.length > DEEPEST_NESTING || elements.length > MOST_ELEMENTS) refuseAsDamaged();
  }

  function addText(text: string): void {
    const element = path.at(-1)?.element;
    if (element) element.text += text;
  }

  const parser = new Parser()
    .on('openTag', open)
    .on('closeTag', () => path.pop())
    .on('text', (text) => addText(decodeXml(text)))
    .on('cdata', addText)
    .on('error', refuseAsDamaged);
  return {
    write(xml) {
      if (sinceLastTag > LONGEST_TOKEN) refuseAsDamaged();
      sinceLastTag += xml.length;
      parser.write(xml);
    },
    end() {
      parser.end();
      return elements;
    },
  };
}

export function elementsIn(xml: string, wanted: readonly string[]): XmlElement[] {
  const collector = collectElements(wanted);
  collector.write(xml);
  return collector.end();
}

export function named(elements: readonly XmlElement[], name: string, parent?: string): XmlElement[] {
  return elements.filter((element) => element.name === name && (!parent || element.parent === parent));
}
