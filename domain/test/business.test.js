import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasGstinCheckCharacter } from '../gstin.js';
import { code, email } from '../schemas/account.js';
import { businessFields } from '../schemas/business.js';

const { phone, pincode, taxId } = businessFields.shape;

function assertTidies(schema, typed, stored) {
  for (const text of typed) assert.equal(schema.safeParse(text).data, stored, JSON.stringify(text));
}

test('a phone is stored as +91 however it is typed or pasted', () => {
  const typed = [
    '9876543210',
    '+91 98765 43210',
    '098765-43210',
    '919876543210',
    '(+91) 9876543210',
  ];
  const pasted = ['\u202a+91 98765\u201143210\u202c', '98765\u00a043210'];
  assertTidies(phone, [...typed, ...pasted], '+919876543210');
  assertTidies(phone, ['022 2640 1234'], '+912226401234');
});

test('a short, long, foreign or wordy phone is refused', () => {
  assertTidies(
    phone,
    ['', '98765', '98765432101234', '+44 20 7946 0958', 'call 9876543210'],
    undefined,
  );
});

test('a pincode is six digits, with or without its gap', () => {
  assertTidies(pincode, ['400050', '400 050', ' 400-050 '], '400050');
  assertTidies(pincode, ['40005', '4000500', '40005O'], undefined);
});

test('any 15 letters and digits make a tax ID, which is stored in capitals', () => {
  assertTidies(
    taxId,
    ['27aapfu0939f1zv', '27 AAPFU 0939F 1ZV', '\u200e27AAPFU0939F1ZV\n'],
    '27AAPFU0939F1ZV',
  );
  assertTidies(taxId, ['ABCDEFGHIJKLMNO'], 'ABCDEFGHIJKLMNO');
  assertTidies(
    taxId,
    ['27AAPFU0939F1Z', '27AAPFU0939F1ZVV', '27AAPFU0939F1Z*', '27AAPFU0939F1ß'],
    undefined,
  );
});

test('an email is trimmed and case-blind, and a code may have gaps', () => {
  assertTidies(email, [' Meera@Example.COM '], 'meera@example.com');
  assertTidies(code, ['123 456', '123-456'], '123456');
});

const CHARACTERS = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

test('the check character catches every single mistyped character of a GSTIN', () => {
  const right = '27AAPFU0939F1ZV';
  assert.equal(hasGstinCheckCharacter('22AAAAA0000A1Z5'), false);
  [...right].forEach((_, position) => {
    const passing = CHARACTERS.map(other => [...right].with(position, other).join('')).filter(
      hasGstinCheckCharacter,
    );
    assert.deepEqual(passing, [right]);
  });
});

test('state codes 38 and 97 have a check character like any other', () => {
  for (const state of ['38', '97']) {
    const passing = CHARACTERS.filter(last =>
      hasGstinCheckCharacter(`${state}AAPFU0939F1Z${last}`),
    );
    assert.equal(passing.length, 1);
  }
});
