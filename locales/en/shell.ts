export const shell = {
  reload: 'Reload',
  release: {
    title: 'A new Rowlark is ready',
    message: 'Updating takes a moment. Your data and unsent changes stay.',
    update: 'Update now',
  },
  firstPull: {
    loading_zero: 'Fetching your classes',
    loading_one: 'Fetching your classes: {{count, number}} object so far',
    loading_other: 'Fetching your classes: {{count, number}} objects so far',
    title: 'Cannot reach Rowlark',
    message: 'This device needs a connection once to fetch your classes. After that it works offline.',
    leave: 'Back to Sign-in',
  },
  opening: 'Opening your classes: {{percent, number}}%',
  cannotOpen: {
    title: 'Your data could not be opened',
    message: 'If Rowlark is open in another tab or window, close that one and reload.',
    newer: 'It was saved by a newer version of Rowlark. Update the app to open it.',
  },
  notFound: { title: 'There is no such page', message: 'The link may be old or mistyped.' },
  crash: {
    title: 'Something went wrong',
    message: 'Everything that you saved is still there.',
    restart: 'Restart Rowlark',
  },
};
