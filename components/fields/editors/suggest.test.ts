import { createSuggester } from './suggest';

const authors = ['Frank Herbert', 'Émile Zola', null, 'Frank Herbert', 'Anne Frank', 'Franz Kafka'];
const suggest = createSuggester(
  authors.map((author) => ({ values: { author } })),
  { id: 'author' },
);

test('the start of any word matches, the most used value first and then the newest', () => {
  expect(suggest('fra')).toEqual(['Frank Herbert', 'Franz Kafka', 'Anne Frank']);
  expect(suggest('emi')).toEqual(['Émile Zola']);
});

test('an empty field is offered only the values that repeat', () => {
  expect(suggest('')).toEqual(['Frank Herbert']);
});

test('what is already entered is not offered, but its usual spelling is', () => {
  expect(suggest('Franz Kafka')).toEqual([]);
  expect(suggest('franz kafka')).toEqual(['Franz Kafka']);
});
