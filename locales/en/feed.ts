export const feed = {
  marks: {
    running: 'Live',
    offline: 'Offline',
    elsewhere: 'Live elsewhere',
    error: 'Feed error',
  },
  report: {
    unchanged: 'No changes',
    added: '{{count, number}} added',
    updated: '{{count, number}} updated',
    removed: '{{count, number}} removed',
    limit: '{{count, number}} skipped (limit)',
    lapsed: '{{count, number}} skipped (no subscription)',
    brokenRows: '{{count, number}} skipped (too many cells)',
    unreadableCells_one: '{{count, number}} unreadable cell left blank',
    unreadableCells_other: '{{count, number}} unreadable cells left blank',
  },
  failures: {
    http: 'The site answered with an error (HTTP {{status}}).',
    timeout: 'The request timed out: the reply did not arrive within {{seconds}} seconds.',
    tooLarge: 'The reply is larger than the {{megabytes}} MB that a feed can take.',
    unreachable: 'The site could not be reached. Check the URL and your network.',
    blocked:
      'The site could not be reached, or it may not allow requests from browsers. The phone app is not limited in this way.',
    empty: 'The reply is empty.',
    nothingMapped:
      'No column of the reply is mapped to a property. Check the format, or map the columns with Test.',
    needsEncoding: 'The reply is not UTF-8 text. Choose its encoding with Test.',
    keyMissing: 'The reply has no column for the key property.',
    notStored: 'This device could not store the rows. Free some space.',
  },
};
