import type { TFunction } from 'i18next';
import { escapeMarkup } from '../files/markup';
import type { Steps } from '../async/steps';
import type { Page, PlacedCell, PlacedLine } from './pages';
import type { Report } from './report';
import { styleSheet } from './styleSheet';

/** Even if some text got past `escapeMarkup`, the page could load and run nothing. */
const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'";

/** `data:` addresses, by media key. */
export type Thumbnails = ReadonlyMap<string, string>;

/** Keeps a right-to-left part from reordering those beside it. */
function partsHtml(parts: readonly string[]): string {
  return parts.map((part) => `<bdi>${escapeMarkup(part)}</bdi>`).join(' · ');
}

function introHtml({ title, facts, filters, chart }: Report, t: TFunction): string {
  const filtersHtml = filters && `<p class="filters">${escapeMarkup(filters)}</p>`;
  const chartHtml = chart
    ? `<img class="chart" alt="${escapeMarkup(t('report.chart'))}" src="${escapeMarkup(chart.uri)}" ` +
      `style="width:${chart.width}pt;height:${chart.height}pt">`
    : '';
  return `<div class="intro"><h1>${partsHtml([title])}</h1><p>${partsHtml(facts)}</p>${filtersHtml}</div>${chartHtml}`;
}

function tableHtml({ band, lines }: Page, thumbnails: Thumbnails): string {
  function cellHtml(
    { text, note, color, isNumeric, isHighlighted, pictureKey, span }: PlacedCell,
    kind: PlacedLine['kind'],
  ): string {
    const thumbnail = pictureKey && thumbnails.get(pictureKey);
    if (thumbnail) return `<td><img alt="" src="${escapeMarkup(thumbnail)}"></td>`;
    const attributes =
      (isNumeric ? ' class="number"' : '') +
      (span > 1 ? ` colspan="${span}"` : '') +
      (color ? ` style="color:${escapeMarkup(color)}${isHighlighted ? ';font-weight:bold' : ''}"` : '');
    const tag = kind === 'header' ? 'th' : 'td';
    return `<${tag}${attributes}>${escapeMarkup(text)}${note ? `<small>${escapeMarkup(note)}</small>` : ''}</${tag}>`;
  }
  const [header, ...rows] = lines.map(
    ({ kind, cells, height, number }) =>
      `<tr class="${kind}" style="height:${height}pt${number ? `;--number:'${number}'` : ''}">${cells.map((cell) => cellHtml(cell, kind)).join('')}</tr>`,
  );
  const columns = band.map(({ width }) => `<col style="width:${width.toFixed(1)}pt">`).join('');
  return header
    ? `<table><colgroup>${columns}</colgroup><thead>${header}</thead><tbody>${rows.join('')}</tbody></table>`
    : '';
}

function runningHeadHtml({ title, facts, table, pages }: Report, at: number, t: TFunction): string {
  const { band } = pages[at] as Page;
  const count = table.columns.length;
  const [from, to] = [band[1], band.at(-1)].map((column) => (column?.index ?? 0) + 1) as [number, number];
  const range = { from: from === 2 ? 1 : from, to, count };
  const columns =
    band.length < count ? [t(range.from === to ? 'report.column' : 'report.columns', range)] : [];
  const place = [...columns, t('report.page', { page: at + 1, count: pages.length })];
  return `<header><span>${at > 0 ? partsHtml([title, ...facts]) : ''}</span><span>${partsHtml(place)}</span></header>`;
}

/** The whole report as one document that needs nothing else. */
export function* reportHtml(report: Report, thumbnails: Thumbnails, t: TFunction): Steps<string> {
  const { title, paper, pages } = report;
  const parts = [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">`,
    // An iPhone would make links of numbers that look like phone numbers.
    '<meta name="format-detection" content="telephone=no">',
    `<title>${escapeMarkup(title)}</title><style>${styleSheet(paper)}</style></head><body>`,
  ];
  for (const [at, page] of pages.entries()) {
    const intro = at === 0 ? introHtml(report, t) : '';
    parts.push(`<section>${runningHeadHtml(report, at, t)}${intro}${tableHtml(page, thumbnails)}</section>`);
    yield at / pages.length;
  }
  return `${parts.join('')}</body></html>`;
}
