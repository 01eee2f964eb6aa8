export const report = {
  total: 'Total',
  continued: '{{name}}, continued',
  page: 'Page {{page, number}} of {{count, number}}',
  column: 'Column {{to}} of {{count}}',
  columns: 'Columns {{from}} to {{to}} of {{count}}',
  chart: 'Chart',
  media: 'Picture',
  media_movie: 'Movie',
  noPicture: 'Missing',
  pictures: 'Pictures',
  picturesNote: 'A thumbnail of each',
  pages_one: '{{count, number}} page, {{paper}}',
  pages_other: '{{count, number}} pages, {{paper}}',
  papers: { a4: 'A4', letter: 'US Letter' },
  bands:
    'Too wide for one page, so the columns are printed in {{count}} parts. Hide some in the table to fit more.',
  shortened: 'A text that would fill a page ends in “…”.',
  firstPage: 'The report’s first page',
  print: 'Print or save as PDF',
  picturesMissing: {
    title_one: '{{count, number}} picture is missing',
    title_other: '{{count, number}} pictures are missing',
    message:
      'A picture that is not on this device needs a connection, and one that failed needs another try.',
    goOn: 'Go on without',
  },
  chartFailed: 'The chart could not be drawn, so the report has only the table.',
  tooLarge: {
    title: 'Too large for a report',
    reportCells:
      'A report holds up to {{reportCells, number}} cells. Filter the view, or hide columns in its table.',
    reportPictures:
      'A report holds up to {{reportPictures, number}} pictures. Filter the view, or turn Pictures off.',
  },
  nothing: { title: 'No properties', message: 'Add a property to this class, and the report gets a column.' },
};
