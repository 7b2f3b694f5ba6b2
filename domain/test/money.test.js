import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatRupees, parseRupees, unitPricePaise } from '../money.js';
import { offerFields } from '../schemas/offer.js';

const SEEDED = { seed: 4, numRuns: 20_000 };
const mrps = fc.integer({ min: 1, max: 10_000_000 });
const tenthsOff = fc.integer({ min: 0, max: 900 });
const amounts = fc.integer({ min: 0, max: 5_000_000_000_000 });

const typed = tenths => Number(`${Math.floor(tenths / 10)}.${tenths % 10}`);

function exactPrice(mrpPaise, tenths) {
  const thousandths = BigInt(mrpPaise) * BigInt(1000 - tenths);
  return Number(thousandths / 1000n + (thousandths % 1000n >= 500n ? 1n : 0n));
}

test('prices that floating point gets wrong are right', () => {
  assert.equal(unitPricePaise(50_000, 12.5), 43_750);
  assert.equal(unitPricePaise(19_900, 18.5), 16_219);
  assert.equal(unitPricePaise(49_900, 42.5), 28_693);
});

test('any price agrees with exact arithmetic, rounded half up', () => {
  const agrees = (mrp, tenths) => unitPricePaise(mrp, typed(tenths)) === exactPrice(mrp, tenths);
  fc.assert(fc.property(mrps, tenthsOff, agrees), SEEDED);
});

test('every whole-rupee MRP up to ₹1,000 is exact at every discount', () => {
  for (let mrp = 100; mrp <= 100_000; mrp += 100) {
    for (let tenths = 0; tenths <= 900; tenths++) {
      assert.equal(unitPricePaise(mrp, tenths / 10), exactPrice(mrp, tenths));
    }
  }
});

test('every discount with one decimal is accepted, and no other', () => {
  const isAccepted = pct => offerFields.shape.discountPct.safeParse(pct).success;
  for (let tenths = 0; tenths <= 900; tenths++) assert.ok(isAccepted(typed(tenths)), `${tenths}`);
  assert.deepEqual([-0.1, 90.1, 12.55, NaN, '10', null].filter(isAccepted), []);
});

test('amounts are grouped in lakhs and crores', () => {
  assert.deepEqual([0, 5, 99_999, 12_345_650, 1_234_567_800, -150].map(formatRupees), [
    ...['₹0.00', '₹0.05', '₹999.99'],
    ...['₹1,23,456.50', '₹1,23,45,678.00', '-₹1.50'],
  ]);
  const indian = new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' });
  const agrees = paise => formatRupees(paise) === indian.format(paise / 100);
  fc.assert(fc.property(amounts, agrees), SEEDED);
});

test('a shown amount reads back as itself', () => {
  fc.assert(
    fc.property(amounts, paise => parseRupees(formatRupees(paise)) === paise),
    SEEDED,
  );
});

test('amounts are read as people type them', () => {
  const readings = {
    499: 49_900,
    ' ₹ 499.5 ': 49_950,
    'Rs. 1,250.50/-': 125_050,
    'INR 1,00,000': 10_000_000,
    '100,000': 10_000_000,
    19.99: 1999,
    '12.': 1200,
  };
  for (const [text, paise] of Object.entries(readings))
    assert.equal(parseRupees(text), paise, text);
});

test('a doubtful amount is not guessed at', () => {
  for (const text of ['', 'free', '12,50', '1.250,00', '1.999', '-5', '1e3', '4 99', '$5']) {
    assert.equal(parseRupees(text), NaN, text);
  }
});
