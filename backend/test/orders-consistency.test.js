import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { openMarket } from './support/market.js';
import { startTestServer } from './support/server.js';
import { actOnOrder, auditOf, openTrade } from './support/trade.js';

const server = await startTestServer();
after(() => server.stop());
const market = await openMarket(server);
const { admin } = market;
const brand = await market.member('brand');
const products = await Promise.all(
  [19_900, 49_900].map(mrpPaise => market.product(brand, { mrpPaise })),
);
const reason = 'A reason of some length';
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

test('200 simultaneous accepts against a stock of 10 sell exactly 10', async () => {
  const { wholesaler, place, stocks } = await openTrade(market, products, [{ stock: 10 }]);
  const orders = await Promise.all(Array.from({ length: 200 }, () => place(1)));
  assert.equal(new Set(orders.map(order => order.number)).size, 200);
  const outcomes = await Promise.all(
    orders.map(order =>
      actOnOrder(wholesaler, order, 'accept').then(
        accepted => accepted.status,
        error => error.refusal.code,
      ),
    ),
  );
  const count = wanted => outcomes.filter(outcome => outcome === wanted).length;
  assert.deepEqual([count('accepted'), count('insufficient_stock')], [10, 190]);
  assert.deepEqual(await stocks(), [0]);
  assert.equal((await wholesaler.get('/orders/counts')).accepted, 10);
});

// Written out again from the specification, so that a slip in ORDER_ACTIONS shows.
const MOVES = {
  placed: [
    'wholesaler accept',
    'wholesaler reject',
    'wholesaler request-edit',
    'salon edit',
    'salon cancel',
    'admin cancel',
  ],
  accepted: ['wholesaler dispatch', 'admin cancel'],
  dispatched: ['wholesaler deliver', 'admin deliver', 'admin cancel', 'salon report-problem'],
  delivered: ['salon receive', 'salon report-problem'],
};
const STATUS_AFTER = {
  ...{ place: 'placed', accept: 'accepted', reject: 'rejected', cancel: 'cancelled' },
  ...{ dispatch: 'dispatched', deliver: 'delivered', receive: 'received' },
};
const ALL_MOVES = [...new Set(Object.values(MOVES).flat())];
const STOCK = 14;

const quantities = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 2 });
const choice = fc.noBias(fc.nat(999));
const move = fc.record({
  kind: fc.noBias(fc.constantFrom('onward', 'onward', 'onward', 'allowed', 'allowed', 'any')),
  pick: choice,
  quantities,
});
const step = fc.oneof(
  { weight: 2, arbitrary: fc.record({ place: quantities }) },
  { weight: 1, arbitrary: fc.record({ discountPct: fc.constantFrom(0, 18.5, 42.5) }) },
  { weight: 1, arbitrary: fc.record({ delta: fc.constantFrom(-3, 4) }) },
  // Two moves on one order are sent at once, as a race.
  {
    weight: 9,
    arbitrary: fc.record({ on: choice, moves: fc.array(move, { minLength: 1, maxLength: 2 }) }),
  },
);

async function play(steps, seen) {
  const trade = await openTrade(market, products, [{ stock: STOCK }, { stock: STOCK }]);
  const { wholesaler, salon, offers } = trade;
  const users = { wholesaler, salon, admin };
  const played = [];
  const added = [0, 0];
  const linesOf = wanted => wanted.map((qty, index) => [offers[index], qty]);

  async function attempt(entry, order, { kind, pick, quantities: wanted }) {
    const allowed = MOVES[order.status] ?? [];
    const options = { onward: allowed.slice(0, 1), allowed, any: ALL_MOVES }[kind];
    const chosen = options[pick % options.length] ?? ALL_MOVES[pick % ALL_MOVES.length];
    const [role, action] = chosen.split(' ');
    const lines = linesOf(wanted).map(([{ id, unitPricePaise }, qty]) => ({
      offerId: id,
      qty,
      unitPricePaise,
    }));
    try {
      entry.order = await (action === 'edit'
        ? salon.patch(`/orders/${order.id}`, {
            version: order.version,
            lines,
            note: `${order.version}`,
          })
        : actOnOrder(users[role], order, action, { reason }));
    } catch (error) {
      const expected = allowed.includes(chosen) ? 'insufficient_stock' : 'invalid_transition';
      assert.ok([expected, 'version_conflict'].includes(error.refusal?.code), error.message);
      seen.add(error.refusal.code);
      return;
    }
    assert.ok(allowed.includes(chosen), `${chosen} worked on a ${order.status} order`);
    entry.actions.push(action);
    seen.add(`${order.status}: ${chosen}`);
  }

  for (const { place, discountPct, delta, on, moves } of [{ place: [5, 5] }, ...steps]) {
    if (place) {
      played.push({ order: await market.order(salon, linesOf(place)), actions: ['place'] });
    } else if (moves) {
      const open = played.filter(({ order }) => MOVES[order.status]);
      const entry = open[on % open.length] ?? played[on % played.length];
      await Promise.all(moves.map(each => attempt(entry, entry.order, each)));
    } else if (delta) {
      const { status } = await wholesaler.call('POST', `/offers/${offers[0].id}/stock`, { delta });
      if (status === 200) added[0] += delta;
    } else {
      offers[0] = await trade.changeOffer(0, { discountPct });
    }
  }
  return { ...trade, played, added };
}

async function assertConsistent({ salon, offers, played, added, stocks }) {
  const { items: orders } = await salon.get('/orders?limit=100');
  assert.equal(orders.length, played.length);
  for (const [index, order] of orders.reverse().entries()) {
    const { actions } = played[index];
    const statuses = actions.flatMap(action => STATUS_AFTER[action] ?? []);
    assert.deepEqual(
      order.history.map(entry => entry.status),
      statuses,
    );
    assert.deepEqual([order.status, order.version], [statuses.at(-1), actions.length]);
    assert.deepEqual(
      (await auditOf(admin, order)).map(entry => entry.action),
      actions.map(action => `order.${action}`),
    );
    assert.equal(
      order.totalPaise,
      sum(order.lines, line => line.qty * line.unitPricePaise),
    );
    assert.equal(
      order.mrpTotalPaise,
      sum(order.lines, line => line.qty * line.mrpPaise),
    );
  }
  const sold = orders
    .filter(
      ({ status, history }) =>
        status === 'accepted' || history.some(entry => entry.status === 'dispatched'),
    )
    .flatMap(order => order.lines);
  const expected = offers.map(
    ({ id }, index) =>
      STOCK + added[index] - sum(sold, line => (line.offerId === id ? line.qty : 0)),
  );
  assert.deepEqual(await stocks(), expected);
  assert.ok(expected.every(stock => stock >= 0));
}

test('random actions by all roles keep stock, totals, history and audit consistent', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 50, maxLength: 60 }), async steps =>
      assertConsistent(await play(steps, seen)),
    ),
    { seed: 20_270_106, numRuns: 8, endOnFailure: true },
  );
  const wanted = [
    'accepted: admin cancel',
    'delivered: salon receive',
    'placed: salon edit',
    'insufficient_stock',
    'invalid_transition',
    'version_conflict',
  ];
  assert.deepEqual(
    wanted.filter(outcome => !seen.has(outcome)),
    [],
  );
});
