export const backup = {
  title: 'Backup and restore',
  backUp: 'Back up',
  scope: 'What to back up',
  allClasses: 'All classes',
  noClasses: 'There is nothing to back up yet.',
  contents: '{{classes}}, {{objects}}',
  contentsNote: 'One ZIP file with every value, view and feed, and a CSV of each class for people to read',
  withMedia: 'Pictures and movies',
  mediaNote_one: '{{count, number}} file, about {{megabytes, number}} MB',
  mediaNote_other: '{{count, number}} files, about {{megabytes, number}} MB',
  create: 'Create backup',
  creating: 'Creating the backup',
  fileTitle: '{{name}} backup {{day}}',
  created: 'Backup created',
  createdNote: 'Check that the file arrived, and keep it safe: it is not encrypted.',
  offered: 'Check that your backup was saved',
  offeredNote:
    'If you closed the share sheet without choosing a place, there is no backup. Keep the file safe: it is not encrypted.',
  unfetched_one:
    '{{count, number}} picture or movie is not in it, because its download failed or it has not arrived yet.',
  unfetched_other:
    '{{count, number}} pictures or movies are not in it, because their download failed or they have not arrived yet.',
  failed: 'The backup was not made',
  failedNote:
    'Pictures and movies need a connection, and the file needs free space on this device. Check both and try again.',
  tooMuchData:
    'A backup can hold at most {{megabytes, number}} MB of objects, besides pictures and movies. Back up one class at a time.',
  percent: '{{percent}}%',
  restore: {
    title: 'Restore',
    pick: 'Choose a backup',
    pickNote: 'Its classes are added to yours. Nothing is overwritten.',
    opening: 'Reading the backup',
    madeAt: 'Made {{date}}',
    classes: 'Classes to add',
    looseLinks_one: '{{names}} links to a class that is left out, so it comes back as a string of titles.',
    looseLinks_other: '{{names}} link to classes that are left out, so they come back as strings of titles.',
    withoutMedia_one:
      '{{count, number}} picture or movie is not in this backup. If it came from an address, it is downloaded again.',
    withoutMedia_other:
      '{{count, number}} pictures or movies are not in this backup. Those that came from an address are downloaded again.',
    misfitTitle: 'This will not fit',
    misfits: {
      lapsed: '$t(common.refusals.lapsed)',
      tooManyClasses: '$t(common.refusals.tooManyClasses) Choose fewer, or delete some of yours.',
      limit_zero: 'It holds {{objects}}, and your plan has no room left.',
      limit: 'It holds {{objects}}, and your plan has room for {{count, number}} more.',
    },
    action_zero: 'Restore',
    action_one: 'Restore {{count, number}} class',
    action_other: 'Restore {{count, number}} classes',
    working: 'Restoring',
    done_one: '{{count, number}} class restored',
    done_other: '{{count, number}} classes restored',
    refused: 'Nothing was restored',
    problems: {
      notZip: 'This is not a ZIP file. To bring in a CSV or JSON file, use Import.',
      foreign: 'This archive is not a Rowlark backup.',
      newer: 'This backup was made by a newer version of Rowlark. Update the app to restore it.',
      incomplete: 'The archive is cut short or damaged. Copy or download it again.',
      damaged: 'The backup is damaged: {{path}} is missing or cannot be read.',
      unsupported:
        'The archive has a password, or an unusual compression. Pack it again as a plain ZIP file.',
      tooLarge: 'A backup can be at most {{backupMegabytes, number}} MB.',
      tooMuchData:
        'A backup can hold at most {{dataMegabytes, number}} MB of objects, besides pictures and movies.',
      mediaTooLarge:
        '{{path}} is too large. The limit is {{pictureMegabytes}} MB for a picture and {{movieMegabytes}} MB for a movie.',
      overblown: 'The archive unpacks to far more than a backup of its size can hold.',
      unreadable: 'The file could not be read, or this device has no space for its pictures and movies.',
    },
  },
};
