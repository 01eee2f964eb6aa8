import { PALETTES } from '../../theme';
import { METRICS, widthWithin, type Paper } from './paper';

/**
 * Always light. The margins are padding, since iOS ignores those of `@page`, and without any a browser adds no
 * address and date of its own. A page is as wide as its paper, which makes WebKit print a point as a point.
 */
export function styleSheet(paper: Paper): string {
  const { text, secondary, muted, primary, tonal, ground, outline, card } = PALETTES.light;
  const { margin, runningHead, title, intro, cell, picture, gap } = METRICS;
  return `
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0 }
* { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html { color-scheme: only light; -webkit-text-size-adjust: none }
body {
  width: ${paper.width}pt; color: ${text}; background: ${card}; overflow-wrap: break-word;
  font: ${cell.size}pt/${cell.line}pt Helvetica, Arial, sans-serif;
}
section { padding: ${margin}pt ${margin}pt 0 }
section + section { page-break-before: always }
header { display: flex; gap: ${gap}pt; height: ${runningHead}pt; color: ${muted}; white-space: nowrap }
header span:first-child { flex: 1; overflow: hidden; text-overflow: ellipsis }
h1 { font-size: ${title.size}pt; line-height: ${title.line}pt }
p { font-size: ${intro.size}pt; line-height: ${intro.line}pt; color: ${secondary} }
.intro, .chart { margin-bottom: ${gap}pt }
.filters { color: ${primary} }
img { display: block }
table { width: ${widthWithin(paper)}pt; table-layout: fixed; border-spacing: 0 }
tr { page-break-inside: avoid }
th, td {
  padding: ${cell.down}pt ${cell.across}pt; border-bottom: 0.5pt solid ${outline};
  text-align: left; vertical-align: top; white-space: pre-line; unicode-bidi: plaintext;
}
th { background: ${tonal}; vertical-align: bottom }
td img { width: ${picture}pt; height: ${picture}pt; object-fit: cover; border-radius: 3pt }
small { display: block; font-size: 7pt; font-weight: normal; color: ${secondary} }
.number { text-align: right; unicode-bidi: normal }
.object td:first-child::before {
  content: var(--number, none); float: left; width: 20pt; margin-left: -${20 + cell.across}pt;
  font-size: 6pt; font-weight: normal; color: ${muted}; text-align: right; white-space: nowrap;
}
.group td { background: ${ground}; font-weight: bold }
.total td { background: ${tonal}; font-weight: bold; border-bottom-color: ${text} }
`;
}
