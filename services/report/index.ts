export { reportHtml, type Thumbnails } from './html';
export { METRICS, paperFor, type Paper } from './paper';
export { buildReport, pictureKeysOf, type Picture, type Report } from './report';
export type { Page, PlacedLine } from './pages';
export { gatherThumbnails } from './thumbnails';
