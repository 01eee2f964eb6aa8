import { memoize } from '@rowlark/core';

// Upper case, because lower case has two forms of the Greek sigma.
export function foldCase(text: string): string {
  return text.toUpperCase();
}

// Unicode gives no plainer form for these. An iPhone types the curly apostrophe by itself.
const PLAIN_FORMS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', '’': "'" };

// One character at a time, because on a phone `normalize` is a call to the operating system.
const foldCharacter = memoize((character: string) => {
  const folded = foldCase(character.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();
  return PLAIN_FORMS[folded] ?? folded;
});

/** Search and `contains` ignore accents as well as case. */
export function foldForSearch(text: string): string {
  return text.replace(/[\u00a0-\uffff]/g, foldCharacter).toLowerCase();
}

export function keywordsOf(search: string): string[] {
  return foldForSearch(search).split(/\s+/).filter(Boolean);
}
