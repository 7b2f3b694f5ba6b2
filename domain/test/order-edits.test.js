import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editedLine, suggestedLines } from '../order-edits.js';
import { isWaitingTooLong } from '../orders.js';

const placed = { offerId: 'a', qty: 8, minQty: 6, unitPricePaise: 100 };
const other = { offerId: 'b', qty: 1, minQty: 1, unitPricePaise: 50 };
const offer = { id: 'a', minQty: 10, unitPricePaise: 120 };
const suggesting = (...lines) => ({ lines: [placed, other], editRequest: { lines } });

test('an edited line shows the price and the fault that the server would give', () => {
  const outcome = (qty, today, order = {}) => {
    const { unitPricePaise, fault } = editedLine(order, { placed, offer: today, qty });
    return [unitPricePaise, fault];
  };
  assert.deepEqual(outcome(8), [100, null]);
  assert.deepEqual(outcome(0, offer), [100, null]);
  assert.deepEqual(outcome(5, offer), [100, 'belowMinimum']);
  assert.deepEqual(outcome(5, offer, suggesting({ offerId: 'a', qty: 2 })), [100, null]);
  assert.deepEqual(outcome(9), [100, 'unavailable']);
  assert.deepEqual(outcome(9, offer), [120, 'belowMinimum']);
  assert.deepEqual(outcome(10, offer), [120, null]);
  assert.deepEqual(outcome(10_000, offer), [120, 'aboveMaximum']);
});

test('a suggestion can be taken only if it changes something and leaves something', () => {
  const [noA, noB] = ['a', 'b'].map(offerId => ({ offerId, qty: 0 }));
  assert.deepEqual(suggestedLines(suggesting({ offerId: 'a', qty: 2 }, noB)), [
    { ...placed, qty: 2 },
  ]);
  assert.equal(suggestedLines(suggesting()), null);
  assert.equal(suggestedLines(suggesting(noA, noB)), null);
});

test('a new order has waited too long after a day, and a closed one never', () => {
  const late = (status, hours) => isWaitingTooLong({ status, statusAt: 0 }, hours * 3_600_000);
  assert.deepEqual(
    [late('placed', 23.9), late('placed', 24), late('received', 999)],
    [false, true, false],
  );
});
