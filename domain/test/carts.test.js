import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as carts from '../carts.js';

const offer = (id, terms) => ({
  id,
  productId: `product ${id}`,
  wholesalerName: 'Mehta',
  mrpPaise: 50_000,
  unitPricePaise: 45_000,
  stock: 100,
  minQty: 1,
  ...terms,
});

const cartOf = (...lines) =>
  lines.reduce((cart, [one, qty]) => carts.withOffer(cart, one, qty), carts.newCart('w'));

const fullCart = () => cartOf(...Array.from({ length: 50 }, (_, n) => [offer(`shade ${n}`), 1]));

const quantities = cart => Object.fromEntries(cart.lines.map(line => [line.offerId, line.qty]));

test('a quantity must be from the minimum to 9,999, but may exceed the stock', () => {
  const faultAt = qty => carts.faultOf(cartOf([offer('a', { minQty: 6 }), qty]).lines[0]);
  assert.deepEqual([5, 6, 9999, 10_000].map(faultAt), ['belowMinimum', null, null, 'overLimit']);
});

test('a cart of 50 products takes no 51st, but its own quantities still change', () => {
  const full = fullCart();
  assert.equal(carts.withOffer(full, offer('one more'), 1), full);
  assert.equal(carts.qtyIn(carts.withOffer(full, offer('shade 7'), 9), 'shade 7'), 9);
});

test('a new price holds back the order until it is seen, even when the quantity changes', () => {
  const dearer = [offer('a', { unitPricePaise: 46_000 })];
  const cart = carts.withQty(carts.withTodaysTerms(cartOf([offer('a'), 2]), ['a'], dearer), 'a', 3);
  assert.deepEqual(carts.unseenChanges(cart.lines[0]), [
    { field: 'unitPricePaise', from: 45_000, to: 46_000 },
  ]);
  assert.equal(carts.canPlace(cart), false);
  assert.equal(carts.canPlace(carts.withChangesSeen(cart)), true);
  assert.equal(carts.canPlace(carts.withTodaysTerms(cart, ['a'], [offer('a')])), true);
});

test('a line added while the cart was being checked is not taken for unavailable', () => {
  const cart = carts.withTodaysTerms(cartOf([offer('a'), 1], [offer('b'), 1]), ['a'], []);
  assert.deepEqual(cart.lines.map(carts.faultOf), ['unavailable', null]);
});

test('a cart keeps one key through edits and refusals, until it has become an order', () => {
  const first = carts.withAttempt(cartOf([offer('a'), 2]), 'first');
  const edited = carts.withQty(carts.withAttemptRefused(first), 'a', 5);
  const second = carts.withAttempt(carts.withAttempt(edited, 'second'), 'third');
  assert.equal(second.attempt.key, 'first');
  assert.deepEqual(
    second.attempt.sent.map(order => order.lines[0].qty),
    [5, 2],
  );

  const rest = carts.afterOrdering(second, second.attempt.sent[1]);
  assert.deepEqual(quantities(rest), { a: 3 });
  assert.equal(carts.withAttempt(rest, 'fresh').attempt.key, 'fresh');
});

test('an unconfirmed cart outlives its last line', () => {
  const cart = cartOf([offer('a'), 2]);
  assert.equal(carts.isWorthKeeping(carts.withQty(cart, 'a', 0)), false);
  assert.equal(carts.isWorthKeeping(carts.withQty(carts.withAttempt(cart, 'key'), 'a', 0)), true);
});

test('reordering names what it left out or raised, and twice does not double the cart', () => {
  const lines = ['kept', 'raised', 'sold out', 'gone'].map(offerId => ({ offerId, qty: 4 }));
  const offers = [offer('kept'), offer('raised', { minQty: 6 }), offer('sold out', { stock: 0 })];
  const { cart, notes } = carts.refill(carts.newCart('w'), lines, offers);
  assert.deepEqual(
    notes.map(note => note.reason),
    ['raised', 'soldOut', 'notOffered'],
  );
  assert.deepEqual(quantities(carts.refill(cart, lines, offers).cart), { kept: 4, raised: 6 });
  assert.equal(carts.refill(fullCart(), lines, offers).notes[0].reason, 'cartFull');
});

test('moving a cart leaves behind what the other wholesaler lacks or has no room for', () => {
  const source = cartOf([offer('a'), 2], [offer('b'), 3], [offer('c'), 4]);
  const quote = {
    name: 'Khan',
    lines: [
      offer('shade 1', { productId: 'product a', qty: 2 }),
      offer('new', { productId: 'product b', qty: 3 }),
    ],
  };
  const { from, to } = carts.moveLines(source, fullCart(), quote);
  assert.deepEqual(quantities(from), { b: 3, c: 4 });
  assert.equal(carts.qtyIn(to, 'shade 1'), 3);
});
