import memoizeOne from 'memoize-one';

const POLYNOMIAL = 0xedb88320;

const BY_BYTE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++) remainder = (remainder & 1 ? POLYNOMIAL : 0) ^ (remainder >>> 1);
  return remainder;
});

function afterZeroByte(remainder: number): number {
  return (BY_BYTE[remainder & 0xff] as number) ^ (remainder >>> 8);
}

/**
 * "Slicing by four", with its four tables joined into two: the remainders for the lower and the upper 16 bits of a
 * word.
 */
const halfTables = memoizeOne((): [low: Int32Array, high: Int32Array] => {
  const second = BY_BYTE.map(afterZeroByte);
  const third = second.map(afterZeroByte);
  const pair = (earlier: Int32Array, later: Int32Array): Int32Array =>
    new Int32Array(0x10000).map(
      (_, half) => (earlier[half & 0xff] as number) ^ (later[half >>> 8] as number),
    );
  return [pair(third.map(afterZeroByte), third), pair(second, BY_BYTE)];
});

/**
 * Continues a CRC-32 with more bytes. It takes four at a time, since without a JIT the usual loop over single bytes
 * is a quarter of all the work of reading a workbook.
 */
export function crc32(bytes: Uint8Array, soFar = 0): number {
  const [low, high] = halfTables();
  // A copy, since `bytes` may start at any offset. Phones and computers all put the lowest byte first.
  const words = new Int32Array(bytes.length >> 2);
  new Uint8Array(words.buffer).set(bytes.subarray(0, words.byteLength));
  let crc = ~soFar;
  for (let at = 0, { length } = words; at < length; at++) {
    crc ^= words[at] as number;
    crc = (low[crc & 0xffff] as number) ^ (high[crc >>> 16] as number);
  }
  for (const byte of bytes.subarray(words.byteLength)) crc = afterZeroByte(crc ^ byte);
  return ~crc >>> 0;
}
