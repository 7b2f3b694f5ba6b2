// A dot or slash between digits stays inside the word, which keeps shades 4.25 and 6/77 whole.
const WORD = /(?:\d[./](?=\d)|[\p{L}\p{M}\p{N}])+/gu;
const SYMBOL = /[\p{P}\p{S}]/gu;
const APOSTROPHES = /['‘’`´ʼ]/g;
// Latin accents only: in Devanagari the marks are vowels.
const ACCENTS = /[\u0300-\u036f]/g;
// Soft hyphens and joiners, which come with pasted text and some keyboards.
const INVISIBLES = /\p{Cf}/gu;
const SIZE = /\b(\d+(?:\.\d+)?) ?(ml|ltr|l|gms|gm|g|kg|pcs)\b/g;

export const fold = text =>
  text
    .replace(APOSTROPHES, '')
    .replace(INVISIBLES, '')
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase();

export const wordsOf = text => fold(text).match(WORD) ?? [];

const symbolsOf = text => fold(text).match(SYMBOL) ?? [];

/** A size is written both as "250 ml" and as "250ml", so each is found by the other. */
const sizeWordsOf = text =>
  (fold(text).match(SIZE) ?? []).flatMap(size => size.replace(SIZE, '$1$2 $1 $2').split(' '));

/** What a record can be found by. */
export function searchWords(...texts) {
  const text = texts.filter(Boolean).join(' ');
  return [...new Set([...wordsOf(text), ...sizeWordsOf(text), ...symbolsOf(text)])];
}

/** Each must start one of a record's search words. Symbols count only when typed alone. */
export function queryWords(query = '') {
  const words = wordsOf(query);
  return [...new Set(words.length > 0 ? words : symbolsOf(query))];
}

/** The search words as one string, which `searchMatcher` scans faster than an array. */
export const searchText = (...texts) => ` ${searchWords(...texts).join(' ')}`;

export function searchMatcher(query) {
  const starts = queryWords(query).map(word => ` ${word}`);
  return text => starts.every(start => text.includes(start));
}

/** Orders names as people expect, with shade 4 before shade 10. */
export const sortName = (...texts) =>
  wordsOf(texts.filter(Boolean).join(' '))
    .join(' ')
    .replace(/(^|[^\d.])(\d+)/g, (_, before, digits) => before + digits.padStart(6, '0'));
