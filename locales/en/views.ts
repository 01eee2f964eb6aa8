export const views = {
  defaultName: 'V{{number}}',
  matching: '{{matchCount, number}} of {{objects}}',
  allGroup: 'All',
  emptyGroup: '(empty)',
  aggregateOf: {
    count: '{{property}} count',
    sum: '{{property}} sum',
    min: '{{property}} min',
    max: '{{property}} max',
    average: '{{property}} average',
    median: '{{property}} median',
  },
};
