export const classes = {
  title: 'Classes',
  settings: 'Settings',
  empty: {
    title: 'Create your first class',
    message: 'A class is a table of anything you keep track of: books, expenses, readings.',
  },
  newClass: 'New class',
  fromFile: 'Start from a file',
  fromTemplate: 'Start from a template',
  addTo: 'Add to {{name}}',
  actionsFor: 'Actions for {{name}}',
  rename: 'Rename',
  renameTitle: 'Rename class',
  edit: 'Edit class',
  backUp: 'Back up',
  name: 'Name',
  nameErrors: {
    blank: 'Enter a name.',
    tooLong: 'Use at most {{maxLength}} characters.',
    taken: 'Another property has this name.',
  },
  deletion: {
    title: 'Delete “{{name}}”?',
    message_zero: 'It has no objects. You can restore it from Recently deleted for {{days}} days.',
    message_one: 'Its object goes with it. You can restore both from Recently deleted for {{days}} days.',
    message_other:
      'Its {{count, number}} objects go with it. You can restore them from Recently deleted for {{days}} days.',
    done: 'Deleted “{{name}}”',
  },
};
