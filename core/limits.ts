const MEGABYTE = 1024 * 1024;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LIMITS = {
  classesPerAccount: 200,
  propertiesPerClass: 200,
  classNameLength: 60,
  propertyNameLength: 40,
  viewNameLength: 40,
  rulerLabelLength: 20,
  rulersPerView: 2,
  filtersPerSlot: 20,
  // The filters in a view's slots do not count toward this.
  filtersPerView: 100,
  valuesPerFilter: 500,
  highlightsPerSlot: 5,
  optionsPerProperty: 500,
  unitLength: 20,
  formulaLength: 2_000,
  // A formula is stored with ids in place of names, which can make it much longer.
  storedFormulaLength: 50_000,
  formulaDepth: 64,
  // The text that one formula may read, added up over all of its functions and all objects.
  formulaCharactersRead: 100_000_000,
  stringLength: 2_000,
  textLength: 100_000,
  urlLength: 2_000,
  importBytes: 25 * MEGABYTE,
  importColumns: 1_000,
  // Unpacked. A million rows that hold nothing but formatting take up to 250 MB.
  workbookBytes: 300 * MEGABYTE,
  filledCellsPerSheet: 5_000_000,
  feedReplyBytes: 10 * MEGABYTE,
  // Of an account's live objects, and again of its deleted ones.
  valueBytesPerAccount: 100 * MEGABYTE,
  jsonDepth: 32,
  pictureBytes: 10 * MEGABYTE,
  pictureMegapixels: 100,
  movieBytes: 200 * MEGABYTE,
  // Unless the server's settings say otherwise.
  mediaBytesPerAccount: 5 * 1024 * MEGABYTE,
  mediaRedirects: 5,
  thumbnailsFetchedAhead: 10_000,
  // Room for the largest import as JSON, in which every value carries its property's id.
  objectRequestBytes: 100 * MEGABYTE,
  recordRequestBytes: 10 * MEGABYTE,
  // One request of a push. Devices keep far below it, unless a single object is very large.
  pushPartBytes: 25 * MEGABYTE,
  pushBytes: 400 * MEGABYTE,
  editsPerRequest: 100_000,
  // Over twice the values in the largest valid record. Validating millions would take seconds and fill the heap.
  jsonValuesPerRecord: 120_000,
  recordRequestsPerMinute: 3_000,
  // A backup asks for every file as fast as it can.
  mediaRequestsPerMinute: 20_000,
  backupBytes: 20_000 * MEGABYTE,
  // Unlike pictures and movies, the objects of a backup are held in memory while it is restored.
  backupDataBytes: 250 * MEGABYTE,
  // A report is one page of HTML in a web view's memory, with its pictures inside.
  reportCells: 200_000,
  reportPictures: 2_000,
  recentlyDeletedDays: 30,
  recentlyDeletedObjects: 50_000,
  // Of classes in an account, and of properties in a class.
  recentlyDeletedRecords: 1_000,
  // How long the server remembers that a record was erased. The limits on deleted records cap their number too.
  tombstoneDays: 365,
  // How far a device's stamp may be ahead of the server's clock.
  clockLeadMs: 60_000,
  // No longer than Recently deleted, since Undo needs what the server keeps for that long.
  historyDays: 30,
  historyBytes: 100 * MEGABYTE,
} as const;

export function toMegabytes(bytes: number): number {
  return Math.round(bytes / MEGABYTE);
}

/** What was deleted before this time is gone for good. */
export function recentlyDeletedCutoff(now: number): Date {
  return new Date(now - LIMITS.recentlyDeletedDays * DAY_MS);
}

/** The limits, for a message that names one. */
export const LIMIT_FIGURES = { ...LIMITS, valueMegabytes: toMegabytes(LIMITS.valueBytesPerAccount) };
