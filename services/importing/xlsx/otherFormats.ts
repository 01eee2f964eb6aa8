import { MANIFEST_PATH } from '../../backup/format';
import { startsWithMark } from '../decode';
import type { ImportProblem } from '../messages';
import type { Archive } from './parts';

const ZIP_START = 'PK\x03\x04';
/** Microsoft's older container. It holds .xls files, and any workbook that has a password. */
const COMPOUND_START = '\xd0\xcf\x11\xe0';
const COMPOUND_ENTRY_BYTES = 128;

const TELLING_PATHS = [
  [/^xl\/workbook\.bin$/, 'xlsb'],
  [/^xl\//, 'damagedWorkbook'],
  [/^content\.xml$/, 'ods'],
  [/(?:^|\/)index(?:\/document\.iwa|\.zip)$/, 'numbers'],
  [new RegExp(`^${MANIFEST_PATH}$`), 'backup'],
] as const;

/** Also true for its relatives, so that each is refused by its name. */
export function startsAsWorkbook(bytes: Uint8Array): boolean {
  return startsWithMark(bytes, [ZIP_START, COMPOUND_START]);
}

/** Each entry of the container's directory starts with its name, in UTF-16. */
function hasStream(bytes: Uint8Array, name: string): boolean {
  const codes = Array.from(`${name}\0`, (letter) => letter.charCodeAt(0));
  for (let at = 0; at < bytes.length; at += COMPOUND_ENTRY_BYTES)
    if (bytes[at] === codes[0] && codes.every((code, index) => bytes[at + index * 2] === code)) return true;
  return false;
}

export function problemOfCompoundFile(bytes: Uint8Array): ImportProblem | undefined {
  if (!startsWithMark(bytes, [COMPOUND_START])) return undefined;
  return { code: hasStream(bytes, 'EncryptedPackage') ? 'password' : 'xls' };
}

/** For an archive in which no workbook was found. */
export function problemOfArchive({ entries }: Archive): ImportProblem {
  const paths = [...entries.keys()];
  const telling = TELLING_PATHS.find(([pattern]) => paths.some((path) => pattern.test(path)));
  return { code: telling?.[1] ?? 'archive' };
}
