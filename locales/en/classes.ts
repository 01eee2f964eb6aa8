export const classes = {
  title: 'Classes',
  empty: {
    title: 'Create your first class',
    message: 'A class is a table of anything you keep track of: books, expenses, readings.',
  },
};
