/** Multiplies by a power of ten as on paper, so that 0.07 gives 7 and not 7.000000000000001. */
export function shiftPoint(value: number, places: number): number {
  const [digits, exponent = '0'] = String(value).split('e');
  return Number(`${digits}e${Number(exponent) + places}`);
}
