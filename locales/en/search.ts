export const search = {
  title: 'Search all classes',
  start: { title: 'Find anything', message: 'Type a word, a number or a date from any of your objects.' },
  nothing: {
    title: 'No matches',
    message: 'An object has to hold every word. Try fewer, or only a part of one.',
  },
  matches_one: '{{count, number}} match',
  matches_other: '{{count, number}} matches',
  onlyName: 'class',
  showAll: 'Show all {{count, number}}',
  excerpt: '{{name}}: {{text}}',
};
