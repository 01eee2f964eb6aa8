export const notSaved = {
  title: 'Not saved',
  subtitle: 'Only on this device',
  notice: '{{what}} not saved',
  empty: {
    title: 'Nothing is held back',
    message: 'A change that your account cannot take waits here, so it is never lost.',
  },
  unnamedClass: 'Deleted class',
  reasons: {
    limit:
      'Your plan has too little room: you use {{used, number}} of {{cap, number}} objects. This is saved as soon as it fits.',
    lapsed: 'Your subscription has ended. This is saved as soon as you renew it.',
    classDeleted: '$t(common.refusals.classDeleted) This is saved if the class is restored.',
    classGone: 'The class was deleted for good, and cannot be restored.',
    classNotSaved: 'The class itself has not been saved. This follows once it is.',
    unknownProperty: '$t(common.refusals.unknownProperty) This follows once the property is saved.',
    tooManyClasses: '$t(common.refusals.tooManyClasses) This is saved once you delete one.',
    tooManyProperties: '$t(common.refusals.tooManyProperties) This is saved once you delete one.',
    storageFull: '$t(common.refusals.storageFull) This is then saved.',
    deletedFull: '$t(common.refusals.deletedFull) This is then saved.',
    erasedElsewhere:
      'This was deleted for good on another device while this one was away. Retry adds it again.',
    invalid: 'The server refused this. {{detail}}',
    needsUpdate: 'This needs a newer Rowlark. Update the app, and then retry.',
    setAside: 'You set this aside because it kept failing.',
    propertyChanged:
      '{{detail}} was deleted or given another type on another device. The rest was saved, and an export holds the values that no longer fit.',
  },
  newClass: { action: 'Save as a new class', done: '{{className}} was added to your classes' },
  inFile: {
    include: 'Include what is in Not saved',
    included: 'Only on this device: {{what}}',
    leftOut: 'Not in this file: {{what}}',
    leftOutNote:
      'A class or property was deleted or changed first. Not saved has the values, and exports them.',
    open: 'Open Not saved',
  },
  more: 'and {{count, number}} more',
  export: 'Export',
  fileTitle: '{{className}} not saved',
  retried: { saved: 'Saved', refused: 'Still not saved', waiting: 'It will be sent with the next sync' },
  discard: {
    action: 'Discard',
    title: 'Discard {{what}}?',
    message: 'This is stored nowhere else, and cannot be brought back.',
  },
};
