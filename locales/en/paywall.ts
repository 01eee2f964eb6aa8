export const paywall = {
  title: 'Choose a plan',
  seePlans: 'See plans',
  headline: 'Room for everything you keep track of',
  objectMeaning: 'An object is one row of a table: one book, one expense, one weigh-in.',
  benefits: [
    'Lists and charts that work offline',
    'CSV, JSON and live feeds',
    'Always yours to read and export',
  ],
  seeExamples: 'See examples first',
  plans: 'Plans',
  current: 'Your plan',
  tooSmall: 'Fewer than the {{used, number}} you have',
  downgrade:
    'All your objects stay, and you can edit and delete them. You cannot add any until you are under {{cap, number}}.',
  period: { month: 'a month', year: 'a year' },
  renewal: {
    month:
      'Renews each month at {{price}} until you cancel in your store account, at least a day before it is due.',
    year: 'Renews each year at {{price}} until you cancel in your store account, at least a day before it is due.',
  },
  subscribe: 'Subscribe',
  checkAgain: 'Check my purchase again',
  restore: 'Restore purchases',
  stores: { appStore: 'the App Store', googlePlay: 'Google Play', other: 'another store' },
  otherStore: 'Your plan is billed by {{store}}. Change it there, so that you do not pay twice.',
  noBilling: {
    title: 'Plans cannot be bought in this build',
    message:
      'Subscribe in the Rowlark app from your phone’s store, or ask whoever runs this server. Your plan then works here too.',
  },
  noOffers: 'The store’s prices could not be loaded. Check your connection.',
  limit: {
    title: 'Your plan is full',
    tight: 'Too little room at {{used, number}} of {{cap, number}}',
    summary: '{{added}} added, {{skipped}} skipped (limit)',
    upgrade:
      'Your plan holds {{cap, number}} objects. Choose a larger one, or delete objects that you no longer need.',
    largest: 'The largest plan holds {{cap, number}} objects. Export and delete some to make room.',
  },
  misfit: {
    title_one: '{{count, number}} object does not fit',
    title_other: '{{count, number}} objects do not fit',
    upgrade:
      'You use {{used, number}} of {{cap, number}}. Make room for {{excess, number}} more, or choose a larger plan.',
    largest:
      'You use {{used, number}} of {{cap, number}}. Export and delete some to make room for {{excess, number}} more.',
  },
  lapse: {
    none: {
      title: 'No plan yet',
      message: 'Design a class, preview a file or look at a template. Saving needs a plan.',
    },
    lapsed: {
      title: 'Your plan ended on {{date}}',
      message: 'Nothing was deleted. Your data is read-only, and you can still export it.',
    },
    endingSoon: {
      title: 'Your plan ends on {{date}}',
      message: 'Export your data before then. Afterwards it is read-only.',
    },
    export: 'Export my data',
  },
  atSave: {
    none: 'Saving needs a plan. You choose one next, and your work stays here.',
    lapsed: 'Your plan has ended. Saving offers the plans, and your work stays here.',
    unconfirmed: 'You can save once your purchase is confirmed. Your work stays here.',
  },
  subscribed: 'Your plan now holds {{cap, number}} objects.',
  changesLater: 'Your plan changes to {{cap, number}} objects when the current one ends.',
  outcomes: {
    failed: 'The store could not complete this. Your plan is unchanged.',
    pending: 'The store is waiting for approval or payment. Your plan starts as soon as it goes through.',
    nothingToRestore: 'This store account has no Rowlark subscription to restore.',
    unconfirmed:
      'The store has your purchase, but Rowlark could not confirm it yet. It keeps trying, so do not buy again.',
    purchaseEnded: 'That subscription has expired. Choose a plan to start a new one.',
    otherAccount: 'That subscription belongs to another Rowlark account. Sign in to that account to use it.',
    invalidReceipt: 'The store did not confirm that purchase. Your plan is unchanged.',
  },
};
