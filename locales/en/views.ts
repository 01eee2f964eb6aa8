export const views = {
  defaultName: 'V{{number}}',
  matching: '{{matchCount, number}} of {{objects}}',
  allGroup: 'All',
  emptyGroup: '(empty)',
  aggregateOf: {
    count: '{{property}} count',
    sum: '{{property}} sum',
    sum_yesNo: '{{property}} ticked',
    min: '{{property}} min',
    max: '{{property}} max',
    average: '{{property}} average',
    average_yesNo: '{{property}} share ticked',
    median: '{{property}} median',
  },
};
