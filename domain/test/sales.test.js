import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indianDateOf, indianDayBounds, lastIndianDates } from '../sales.js';

test('the day turns at midnight in India', () => {
  assert.equal(indianDateOf(new Date('2026-12-31T18:29:59.999Z')), '2026-12-31');
  assert.equal(indianDateOf(new Date('2026-12-31T18:30:00.000Z')), '2027-01-01');
  assert.deepEqual(indianDayBounds('2027-01-01'), {
    start: new Date('2026-12-31T18:30:00Z'),
    end: new Date('2027-01-01T18:30:00Z'),
  });
});

test('a period ends with the Indian today, even while it is yesterday in UTC', () => {
  const dates = lastIndianDates(3, Date.parse('2028-02-29T19:00:00Z'));
  assert.deepEqual(dates, ['2028-02-28', '2028-02-29', '2028-03-01']);
});
