import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inflateSync } from 'node:zlib';
import { readAccess } from '../src/lib/data-folder.js';
import { localUri } from '../src/lib/local-database.js';
import { apiClient } from './support/client.js';
import { openInbox } from './support/inbox.js';
import { ADMIN_EMAIL, openMarket } from './support/market.js';
import { eventually, startTestServer } from './support/server.js';
import { actOnOrder, auditOf, openTrade } from './support/trade.js';

// Its jobs run only when a test says so.
const server = await startTestServer({ env: { JOB_INTERVAL_SECONDS: 3600 } });
after(() => server.stop());
const market = await openMarket(server);
const brand = await market.member('brand');
const products = [await market.product(brand, { name: 'आँवला Hair Oil' })];
const stored = (await server.database()).collection('orders');

async function startSecondServer(context, env) {
  const MONGODB_URI = localUri(await readAccess(server.dataDir));
  const second = await startTestServer({ env: { MONGODB_URI, ADMIN_EMAIL, ...env } });
  context.after(() => second.stop());
  return second;
}

async function deliveredHoursAgo({ place }, hours) {
  const order = await place(1, 'accept', 'dispatch', 'deliver');
  const earlier = { $subtract: ['$deliveredAt', hours * 3_600_000] };
  await stored.updateOne({ number: order.number }, [{ $set: { deliveredAt: earlier } }]);
  return order;
}

async function assertReceivedOnce({ id }) {
  const { status, history } = await market.admin.get(`/orders/${id}`);
  assert.deepEqual([status, history.length, history.at(-1).by], ['received', 5, 'system']);
  const receipts = (await auditOf(market.admin, { id })).filter(
    entry => entry.action === 'order.receive',
  );
  assert.deepEqual(
    receipts.map(entry => entry.actorId),
    ['system'],
  );
}

test('check 9: an order delivered 72 hours ago is received by the system, problem or not', async () => {
  const trade = await openTrade(market, products);
  const [due, reported, early] = await Promise.all(
    [72, 72, 71.9].map(hours => deliveredHoursAgo(trade, hours)),
  );
  await actOnOrder(trade.salon, reported, 'report-problem', { reason: 'One bottle leaked' });
  await server.runJobs();
  await assertReceivedOnce(due);
  await assertReceivedOnce(reported);
  assert.equal((await trade.salon.get(`/orders/${early.id}`)).status, 'delivered');
});

test('a list that was read before shows each later change, from another server too', async context => {
  const { salon, wholesaler, place } = await openTrade(market, products);
  const elsewhere = apiClient(await startSecondServer(context), salon.token);
  const untouched = await place(1);
  let order = await place(2);
  for (const change of [
    () => salon.patch(`/orders/${order.id}`, { version: order.version, note: '"Gate" 2\n]}' }),
    () => actOnOrder(wholesaler, order, 'accept'),
    () => actOnOrder(wholesaler, order, 'dispatch'),
    () => actOnOrder(salon, order, 'report-problem', { reason: 'One bottle leaked' }),
  ]) {
    order = await change();
    assert.deepEqual(await elsewhere.get('/orders'), {
      items: [order, untouched],
      nextCursor: null,
    });
  }
  const { nextCursor } = await elsewhere.get('/orders?limit=1');
  assert.deepEqual((await elsewhere.get(`/orders?cursor=${nextCursor}`)).items, [untouched]);
});

test('orders that fell due in downtime are received once, at start or by racing servers', async context => {
  const trade = await openTrade(market, products);
  const overdue = count =>
    Promise.all(Array.from({ length: count }, () => deliveredHoursAgo(trade, 200)));
  const [missed] = await overdue(1);
  const second = await startSecondServer(context, { JOB_INTERVAL_SECONDS: 3600 });
  await eventually(
    async () => (await trade.salon.get(`/orders/${missed.id}`)).status === 'received',
  );

  const contested = await overdue(10);
  await Promise.all([server, second, server, second].map(each => each.runJobs()));
  await Promise.all([missed, ...contested].map(assertReceivedOnce));
});

test('a new order is mailed to its wholesaler once, however often it is sent', async context => {
  const inbox = await openInbox();
  context.after(inbox.close);
  const mailing = await startSecondServer(context, {
    SMTP_URL: inbox.url,
    MAIL_FROM: 'orders@example.com',
  });
  const { wholesaler, salon, offers } = await openTrade(market, products, [{}], {
    salon: { name: 'Glow <b>Studio</b>' },
  });
  const place = key => market.order(apiClient(mailing, salon.token), [[offers[0], 3]], { key });
  const orders = [
    await place('first-order'),
    await place('first-order'),
    await place('second-order'),
  ];

  const mails = () => inbox.mailsTo(wholesaler.email);
  await eventually(() => mails().some(mail => mail.subject.includes(orders[2].number)));
  assert.deepEqual(
    mails().map(mail => [mail.subject, mail.html]),
    orders.slice(1).map(({ number }) => [`New order ${number} from Glow <b>Studio</b>`, false]),
  );
  assert.match(mails()[0].text, /₹1,350\.00[^]*3 × आँवला Hair Oil, 250 ml/);
});

/** What a PDF's embedded fonts say that they have glyphs for: 20b9 is ₹. */
const glyphMapsOf = pdf =>
  [...pdf.matchAll(/>>\nstream\n([^]*?)\nendstream/g)]
    .map(([, bytes]) => inflateSync(Buffer.from(bytes, 'latin1')).toString('latin1'))
    .filter(stream => stream.includes('beginbfrange'))
    .join();

test('the packing slip draws ₹ and Devanagari conjuncts, and takes 50 long lines over pages', async () => {
  const { wholesaler, place } = await openTrade(market, products, [{}], {
    salon: { name: 'Salon-लक्ष्मी' },
  });
  const order = await place(2);
  const path = `/orders/${order.id}/slip.pdf`;
  const pagesOf = pdf => Number(/\/Count (\d+)/.exec(pdf)[1]);

  const { url } = await wholesaler.post('/links', { path });
  const answer = await fetch(url);
  assert.equal(answer.headers.get('content-type'), 'application/pdf');
  const slip = Buffer.from(await answer.arrayBuffer()).toString('latin1');
  assert.equal(pagesOf(slip), 1);
  assert.match(glyphMapsOf(slip), /<20b9>/);
  // क, the halant and ष as the one glyph क्ष.
  assert.match(glyphMapsOf(slip), /<0915094d0937/);

  const lines = Array(50).fill({ ...order.lines[0], name: 'Crème constructor श्री '.repeat(9) });
  await stored.updateOne({ number: order.number }, { $set: { lines } });
  assert.equal(pagesOf((await wholesaler.get(path)).toString('latin1')), 7);
});
