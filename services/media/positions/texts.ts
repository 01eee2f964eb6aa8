import { latin1fromString } from '@exodus/bytes/single-byte.js';
import type { BytePatch } from '../../files/files';

// Each `text` here is a file with one character for each byte, so an index is an offset.

// Besides Exif's own fields, this takes those of drones, some of which write "Longtitude".
const XMP_POSITION = /(?:Latitude|Longt?itude|Altitude|Coordinates)(?:=["']|>)([^"'<]+)/g;
// The standard pads degrees with zeros, but a tag is free text.
const ISO_6709 = /([+-]\d{1,2}\.\d+[+-]\d{1,3}\.[\d.+-]+\/)/g;

export function offsetsOf(text: string, marker: string): number[] {
  const offsets: number[] = [];
  for (let at = text.indexOf(marker); at >= 0; at = text.indexOf(marker, at + 1)) offsets.push(at);
  return offsets;
}

/** Puts spaces over the group that ends each match. */
function blankMatches(text: string, pattern: RegExp, textOffset: number): BytePatch[] {
  return [...text.matchAll(pattern)].map(({ 0: match, 1: value = '', index }) => ({
    offset: textOffset + index + match.length - value.length,
    bytes: latin1fromString(' '.repeat(value.length)),
  }));
}

export function blankXmpPositions(text: string): BytePatch[] {
  const start = text.indexOf('<rdf:RDF');
  if (start < 0) return [];
  return blankMatches(text.slice(start, text.lastIndexOf('</rdf:RDF>')), XMP_POSITION, start);
}

export function blankCoordinates(text: string): BytePatch[] {
  return blankMatches(text, ISO_6709, 0);
}
