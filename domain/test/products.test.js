import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changedStretch, mrpChangePct } from '../products.js';

test('an MRP change shows to a tenth of a percent', () => {
  assert.equal(mrpChangePct(50_000, 56_250), 12.5);
  assert.equal(mrpChangePct(50_000, 45_000), -10);
  assert.equal(mrpChangePct(19_900, 21_900), 10.1);
  assert.equal(mrpChangePct(40_000, 39_900), -0.3);
});

test('a changed description is marked from its first changed word to its last', () => {
  const [before, after] = ['Calms dry hair fast.', 'Calms and cures dry scalp fast.'];
  assert.deepEqual(changedStretch(before, after), ['Calms ', 'dry hair', ' fast.']);
  assert.deepEqual(changedStretch(after, before), ['Calms ', 'and cures dry scalp', ' fast.']);
  assert.deepEqual(changedStretch('very very mild', 'very mild'), ['very ', 'very ', 'mild']);
  assert.deepEqual(changedStretch('New', ''), ['', 'New', '']);
});
