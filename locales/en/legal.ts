export const legal = {
  contact: 'Contact the operator',
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'The service',
        text: 'Rowlark keeps your tables on your devices and on a server. These terms are between you and the operator of that server, and apply when you sign in.',
      },
      {
        heading: 'Your data',
        text: 'What you enter, import or upload stays yours. The operator stores and processes it only to provide Rowlark to you. You can export it at any time, with or without a plan.',
      },
      {
        heading: 'Plans',
        text: 'Adding and changing data takes a plan, which sets how many objects your account holds. Your app store charges the price shown when you subscribe, and again for each period until you cancel there, at least a day before the next is due. Refunds follow that store’s rules. Deleting the app or your account does not cancel a plan.',
      },
      {
        heading: 'When a plan ends',
        text: 'Nothing is deleted. Your data becomes read-only until you subscribe again.',
      },
      {
        heading: 'Fair use',
        text: 'Store only what you have the right to store, and fetch only feeds and files that you are allowed to fetch. The operator may close an account that breaks the law or harms the service.',
      },
      {
        heading: 'No guarantee',
        text: 'Rowlark can be unavailable or make mistakes, so keep backups of what matters to you. As far as the law allows, it is provided as it is. Your rights as a consumer are not affected.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'What is stored',
        text: 'The server holds your e-mail address, your classes, objects, views, feed settings, pictures and movies, and the store’s record of your plan. If you sign in with Apple or Google, it also holds the identifier that they give it. It never sees your payment details.',
      },
      {
        heading: 'Where a picture or movie was taken',
        text: 'When you take or choose a picture or movie, Rowlark removes its GPS position on your device, before it is uploaded. Your original is not changed. The file may still say when and with which camera it was made, and a route that an action camera or dashcam records along with a movie stays in it. Files from a web address or a backup, and those added with Rowlark’s first release, are stored as they came.',
      },
      {
        heading: 'What it is used for',
        text: 'Only to sign you in, keep your devices in step and check your plan. Rowlark has no advertising, analytics or tracking, and no other user can see your data. The server logs each request’s time, network address and account, to find faults and limit abuse.',
      },
      {
        heading: 'Who else is involved',
        text: 'A mail server delivers your sign-in codes. Apple or Google hear from Rowlark when you sign in or pay through them. A feed’s host is contacted by your device, and the host of an imported picture or movie by the server.',
      },
      {
        heading: 'On your device',
        text: 'A copy of your data is kept so that Rowlark works offline. Signing out removes it, unless it holds changes or a purchase that the server does not have yet. The camera is used only when you take a picture, and of your photo library Rowlark sees only what you choose.',
      },
      {
        heading: 'Taking it away',
        text: 'Backup and restore, in Settings, gives you all your data. Delete account, in Settings in the app or in a browser, removes it from the server at once, and from each of your devices when that is next online. For this the server keeps a few codes that name no one. Copies in the operator’s backups go when those are replaced.',
      },
    ],
  },
};
