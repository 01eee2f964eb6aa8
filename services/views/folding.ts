import { memoize } from '@rowlark/core';

// Upper case, because lower case has two forms of the Greek sigma.
export function foldCase(text: string): string {
  return text.toUpperCase();
}

// Unicode gives no plainer form for these. An iPhone types the curly apostrophe by itself.
const PLAIN_FORMS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', '’': "'" };

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;

/** A Japanese keyboard types hiragana first, and names are written in either script. */
function toHiragana(text: string): string {
  return text.replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

// One character at a time, because on a phone `normalize` is a call to the operating system.
const foldCharacter = memoize((character: string) => {
  const folded = foldCase(character.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();
  return PLAIN_FORMS[folded] ?? toHiragana(folded);
});

/** Search and `contains` ignore accents as well as case. */
export function foldForSearch(text: string): string {
  return text.replace(/[\u00a0-\uffff]/g, foldCharacter).toLowerCase();
}

export function keywordsOf(search: string): string[] {
  return foldForSearch(search).split(/\s+/).filter(Boolean);
}
