/** A pill's text is estimated, since measuring would draw every cell twice. */
const LETTER_WIDTH = 6.8;
const MOST_PILLS = 4;

export const PILL_PADDING = 9;
export const PILL_GAP = 4;

/** How many labels get a pill on a line of `width` points, which also holds the count of the rest. At least one does. */
export function pillsThatFit(labels: readonly string[], width = Infinity, fontScale = 1): number {
  const widthOf = (text: string): number => text.length * LETTER_WIDTH * fontScale;
  const fits = (count: number): boolean =>
    widthOf(labels.slice(0, count).join('') + restOf(labels, count)) +
      count * (2 * PILL_PADDING + PILL_GAP) <=
    width;
  let count = Math.min(labels.length, MOST_PILLS);
  while (count > 1 && !fits(count)) count--;
  return count;
}

/** What stands for the labels after the first `count`, such as "+2". */
export function restOf(labels: readonly string[], count: number): string {
  return labels.length > count ? `+${labels.length - count}` : '';
}
