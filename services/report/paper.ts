/** All lengths of a report are in points, 72 to the inch. */
export interface Paper {
  name: 'a4' | 'letter';
  width: number;
  height: number;
}

const A4: Paper = { name: 'a4', width: 595, height: 842 };
const LETTER: Paper = { name: 'letter', width: 612, height: 792 };

/** As the Unicode CLDR lists them. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** What both the style sheet and the division into pages go by. */
export const METRICS = {
  margin: 36,
  runningHead: 20,
  title: { size: 20, line: 25 },
  intro: { size: 9, line: 13 },
  cell: { size: 8, line: 11, across: 4, down: 3 },
  picture: 32,
  gap: 12,
} as const;

/** Upright. */
export function paperFor(region: string | null): Paper {
  return region && LETTER_REGIONS.includes(region) ? LETTER : A4;
}

export function turned(paper: Paper): Paper {
  return { ...paper, width: paper.height, height: paper.width };
}

export function widthWithin({ width }: Paper): number {
  return width - 2 * METRICS.margin;
}

export function heightWithin({ height }: Paper): number {
  return height - 2 * METRICS.margin - METRICS.runningHead;
}
