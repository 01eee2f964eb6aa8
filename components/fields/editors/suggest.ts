import { readerOf, type Property, type Valued } from '@rowlark/core';
import { foldForSearch } from '../../../services/views';

const MOST_SUGGESTIONS = 8;

/** Makes the function that completes typed text from a property's values, the most used first, then the newest. */
export function createSuggester(
  objects: readonly Valued[],
  property: Pick<Property, 'id' | 'calculation'>,
): (typed: string) => string[] {
  const counts = new Map<string, number>();
  for (const value of objects.map(readerOf(property)).reverse()) {
    if (typeof value === 'string') counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  const ranked = [...counts]
    .map(([value, count]) => ({ value, count, words: ` ${foldForSearch(value)}` }))
    .sort((a, b) => b.count - a.count);

  return (typed) => {
    const entered = typed.trim();
    const wordStart = ` ${foldForSearch(entered)}`;
    // Before anything is typed, a value that was used only once is no likely choice.
    return ranked
      .filter(({ value, count, words }) =>
        entered ? words.includes(wordStart) && value !== entered : count > 1,
      )
      .slice(0, MOST_SUGGESTIONS)
      .map(({ value }) => value);
  };
}
