import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { act, openMarket } from './market.js';
import { eventually } from './server.js';

const STOCK = 100_000;
const TRADERS = 4;

export async function allPages(user, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.get(`${path}?limit=100&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** A wholesaler with two offers, and a salon in range. They follow `server.url` if it changes. */
export async function openShop(server) {
  const market = await openMarket(server);
  const brand = await market.member('brand');
  const wholesaler = await market.member('wholesaler');
  const salon = await market.member('salon');
  const offer = async () => market.offer(wholesaler, await market.product(brand), { stock: STOCK });
  return { server, market, brand, wholesaler, salon, offers: [await offer(), await offer()] };
}

/** Places and accepts orders until stopped, noting each answer, and retrying as the app does. */
export function startTrading({ market, wholesaler, salon, offers }) {
  const seen = { placed: [], accepted: [], unexpected: [] };
  const lines = offers.map((offer, index) => [offer, index + 2]);
  let stopping = false;

  const throughOutages = async request => {
    const answered = () =>
      request().catch(error => {
        if (!error.status || error.status === 503) throw error;
        // An accept whose answer was lost has already raised the version.
        if (error.refusal.code !== 'version_conflict') seen.unexpected.push(error.message);
        return {};
      });
    return eventually(answered, 120_000);
  };

  async function trade() {
    while (!stopping) {
      const key = randomUUID();
      const order = await throughOutages(() => market.order(salon, lines, { key }));
      seen.placed.push(order.id);
      await throughOutages(() => act(wholesaler, '/orders', order, 'accept'));
      seen.accepted.push(order.id);
    }
  }

  const traders = Promise.all(Array.from({ length: TRADERS }, trade));
  return {
    seen,
    async someMore(count = 10) {
      const target = seen.accepted.length + count;
      await eventually(() => seen.accepted.length >= target, 90_000);
    },
    async stop() {
      stopping = true;
      await traders;
      assert.deepEqual(seen.unexpected, []);
    },
  };
}

/** Asserts that stock and the audit log agree with the orders, and gives the orders. */
export async function assertBooksBalance({ server, wholesaler, offers }) {
  const orders = await allPages(wholesaler, '/orders');
  const accepted = orders.filter(order => order.status === 'accepted');
  for (const { id } of offers) {
    const lines = accepted.flatMap(order => order.lines).filter(line => line.offerId === id);
    const reserved = lines.reduce((sum, line) => sum + line.qty, 0);
    assert.equal((await wholesaler.get(`/offers/${id}`)).stock, STOCK - reserved);
  }
  const entries = (await server.database()).collection('audit_entries');
  for (const [action, expected] of [
    ['order.place', orders],
    ['order.accept', accepted],
  ]) {
    const targets = await entries
      .find({ action })
      .map(entry => String(entry.targetId))
      .toArray();
    assert.deepEqual(targets.sort(), expected.map(order => order.id).sort());
  }
  return orders;
}

/** Trades before, during and after `fault`, then asserts that each order is there exactly once. */
export async function tradeThrough(shop, fault) {
  const earlier = (await allPages(shop.wholesaler, '/orders')).map(order => order.id);
  const trading = startTrading(shop);
  try {
    await trading.someMore();
    await fault();
    await trading.someMore();
  } finally {
    await trading.stop();
  }
  const added = (await assertBooksBalance(shop)).filter(order => !earlier.includes(order.id));
  assert.deepEqual(
    added.map(order => `${order.id} ${order.status}`).sort(),
    trading.seen.placed.map(id => `${id} accepted`).sort(),
  );
}
