import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { searchMatcher, searchText, sortName, wordsOf } from '../search.js';

const finds = (query, ...texts) => searchMatcher(query)(searchText(...texts));

const CASES = {
  'case, accents and apostrophes are ignored': [
    ['loreal', 'L’Oréal Paris', true],
    ["L'ORÉAL", 'Loreal', true],
    ['creme', 'Cre\u0300me', true],
    ['ponds', 'Pond`s', true],
    ['keratin', 'Kera\u00adtin', true],
  ],
  'words match by their start, in any order': [
    ['sham arg', 'Argan Oil Shampoo', true],
    ['poo', 'Argan Oil Shampoo', false],
    ['argan mask', 'Argan Oil Shampoo', false],
    ['dandruff', 'Anti-Dandruff', true],
  ],
  'shade codes stay whole': [
    ['4.25', 'Colour 4.25', true],
    ['4.2', 'Colour 4.25', true],
    ['4.', 'Colour 4.25', true],
    ['25', 'Colour 4.25', false],
    ['4.25', 'Colour 4, 25 g', false],
    ['6/77', 'Koleston 6/77', true],
    ['77', 'Koleston 6/77', false],
  ],
  'a size is found with or without its space': [
    ['250ml', 'Serum 250 ml', true],
    ['250 ml', 'Serum 250ML', true],
    ['1.5l', 'Developer 1.5 L', true],
    ['50ml', 'Serum 250 ml', false],
    ['250g', 'Serum 250 ml', false],
  ],
  'symbols are text, never patterns': [
    ['.*', 'Argan Oil', false],
    ['a.gan', 'Argan Oil', false],
    ['(', 'Wax (Hot)', true],
    ['[', 'Wax (Hot)', false],
    ['spf 50+', 'Sunscreen SPF 50+', true],
  ],
  'Hindi keeps its vowel marks': [
    ['मेह', 'हर्बल मेहंदी', true],
    ['मोह', 'हर्बल मेहंदी', false],
  ],
};

for (const [name, cases] of Object.entries(CASES)) {
  test(name, () => {
    for (const [query, text, expected] of cases) {
      assert.equal(finds(query, text), expected, `“${query}” in “${text}”`);
    }
  });
}

test('one search spans name, brand, size and SKU, and a blank one finds everything', () => {
  const product = ['Crème Colour', 'Kesh Craft', '60 g', 'KC-425'];
  assert.ok(finds('kc-425 60g kesh creme', ...product));
  assert.ok(finds('  ', ...product));
});

test('any name is found by pasting it, and by its words backwards', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), name => {
    assert.ok(finds(name, name));
    assert.ok(finds(wordsOf(name).reverse().join(' '), name));
  });
  fc.assert(property, { seed: 4, numRuns: 2000 });
});

test('names sort as people expect, with shade 4 before shade 10', () => {
  const names = ['argan oil', 'Colour 4', 'Colour 4.25', 'Colour 4.3', 'Colour 10', 'Éclat', 'Wax'];
  const keys = names.map(name => sortName(name));
  assert.deepEqual(keys.toSorted(), keys);
});
