import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { SMTPServer } from 'smtp-server';
import { fileForm, refused } from './support/client.js';
import { act, ADMIN_EMAIL, openMarket, PDF } from './support/market.js';
import { startTestServer } from './support/server.js';
import { preview } from './support/spreadsheets.js';

// It takes sign-in codes and puts off all other mail, which therefore stays queued.
const codes = new Map();
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    const [, code] = /Subject: (\d+) is your/.exec(await text(stream)) ?? [];
    if (!code) return done(new Error('Try later'));
    codes.set(envelope.rcptTo[0].address, code);
    return done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
const server = await startTestServer({ env: { SMTP_URL, ADMIN_EMAIL } });
after(() => server.stop().then(() => smtp.close()));
const codeFrom = (email, ask) => ask().then(() => codes.get(email));
const market = await openMarket({ ...server, codeFrom });
const { admin } = market;
const database = await server.database();

/** The collections in which any of these occurs, as text, as a number or in a file's bytes. */
async function collectionsHolding(details) {
  const readable = (key, value) =>
    key === 'data' && typeof value === 'string' ? atob(value) : value;
  const holding = [];
  for (const collection of await database.collections()) {
    const stored = JSON.stringify(await collection.find().toArray(), readable).toLowerCase();
    if (details.some(detail => stored.includes(detail))) holding.push(collection.collectionName);
  }
  return holding.sort();
}

const owned = (name, { user }) =>
  database
    .collection(name)
    .find()
    .toArray()
    .then(records =>
      records.filter(({ ownerId, userId }) => String(ownerId ?? userId) === user.id),
    );

/**
 * A member with a rejected application, a rejected and a waiting revision, a password and a past
 * suspension. All that they or an admin typed holds `mark`, and `details` has their numbers too.
 */
async function memberWithAPast(type, mark, digit) {
  const phone = `9${digit}7135792${digit}`;
  const place = { lat: Number(`19.059${digit}713`), lng: Number(`72.829${digit}713`) };
  const person = await market.applicant(type, {
    ...{ email: `${mark}@example.com`, name: `${mark} Beauty`, contactName: `Asha ${mark}` },
    ...{ address: `4 ${mark} Lane`, taxId: `27${mark}1234F1ZV`.slice(0, 15), phone, ...place },
  });
  const reason = `Ask ${mark} on ${phone}`;
  const upload = async () => {
    const bytes = Buffer.concat([PDF, Buffer.from(`% Licence of ${mark}\n`)]);
    return (await person.post('/files', fileForm(bytes, { purpose: 'document' }))).key;
  };
  const edit = ({ id, version }, changes) =>
    person.patch(`/businesses/${id}`, { version, ...changes });

  let business = await act(admin, '/businesses', person.business, 'reject', { reason });
  business = await edit(business, { documents: [await upload()] });
  business = await act(person, '/businesses', business, 'submit');
  business = await act(admin, '/businesses', business, 'approve');
  business = await edit(business, { name: `${mark} and Sons` });
  business = await act(admin, '/businesses', business, 'reject', { reason });
  business = await edit(business, { address: `9 ${mark} Road`, documents: [await upload()] });
  await upload();
  await person.put('/me/password', { password: 'a long password' });
  await admin.post(`/users/${person.user.id}/suspend`, { reason });
  await admin.post(`/users/${person.user.id}/reinstate`);
  const details = [mark, phone, ...Object.values(place).map(String)];
  return { ...person, business, reason, details };
}

/** Closed orders with a note, an edit request, a problem and each side's reasons. */
async function trade(salon, wholesaler, offer, reason) {
  const plans = [
    [
      [wholesaler, 'request-edit'],
      [wholesaler, 'reject'],
    ],
    [
      [wholesaler, 'accept'],
      [admin, 'cancel'],
    ],
    [
      ...['accept', 'dispatch', 'deliver'].map(step => [wholesaler, step]),
      [salon, 'report-problem'],
    ],
  ];
  let order;
  for (const plan of plans) {
    order = await market.order(salon, [[offer, 2]], { note: reason });
    for (const [actor, action] of plan)
      order = await act(actor, '/orders', order, action, { reason });
  }
  return order;
}

async function deleteAndSearch(person, alsoHeldIn) {
  const heldIn = await collectionsHolding(person.details);
  const everyone = ['audit_entries', 'businesses', 'files.chunks', 'queued_mail', 'users'];
  assert.deepEqual(heldIn, [...everyone, ...alsoHeldIn].sort());
  const keys = (await owned('uploads', person)).map(upload => upload._id);

  const { id } = await person.post('/deletion-requests');
  await admin.post(`/users/${person.user.id}/suspend`, { reason: person.reason });
  await admin.post(`/deletion-requests/${id}/complete`);

  assert.deepEqual(await collectionsHolding([...person.details, ...keys]), []);
  for (const name of ['uploads', 'sessions', 'queued_mail', 'imports', 'import_matches']) {
    assert.deepEqual(await owned(name, person), [], name);
  }
  const user = await database
    .collection('users')
    .findOne({ deleted: true, role: person.business.type });
  assert.equal(Object.keys(user).sort().join(' '), '_id businessId createdAt deleted role status');
}

const brand = await market.member('brand');
const wholesaler = await market.member('wholesaler', { name: 'Shah Traders' });
const salon = await market.member('salon', { name: 'Glow Studio' });
const product = await market.product(brand);

test('nothing of a deleted salon is left in any collection or file', async () => {
  const person = await memberWithAPast('salon', 'zorvik', 1);
  const order = await trade(
    person,
    wholesaler,
    await market.offer(wholesaler, product),
    person.reason,
  );
  await deleteAndSearch(person, ['orders']);

  const { items } = await admin.get(`/orders?q=shah ${order.number}`);
  assert.deepEqual(
    items.map(item => item.totalPaise),
    [90_000],
  );
  const log = await admin.get(`/audit-entries?actorId=${person.user.id}`);
  assert.deepEqual([...new Set(log.items.map(entry => entry.actorName))], ['Deleted business']);
  await wholesaler.get(`/files/${wholesaler.business.documents[0]}`);
});

test('nothing of a deleted wholesaler is left in any collection or file', async () => {
  const person = await memberWithAPast('wholesaler', 'quelth', 2);
  const theirs = await market.product(brand);
  const order = await trade(salon, person, await market.offer(person, theirs), person.reason);
  const sheet = ['Name,Discount,Stock', 'quelth special,10,5'];
  const { id } = await preview(person, sheet, { fileName: 'quelth.csv' });
  await person.patch(`/imports/${id}`, { match: { line: 2, productId: theirs.id } });
  assert.equal((await owned('import_matches', person)).length, 1);
  await deleteAndSearch(person, ['imports', 'orders']);

  assert.deepEqual((await salon.get(`/products/${theirs.id}/offers`)).items, []);
  assert.equal((await brand.get(`/products/${theirs.id}`)).offerCount, 0);
  const delivered = await salon.get(`/orders/${order.id}`);
  assert.equal(delivered.wholesalerName, 'Deleted business');
  assert.equal((await act(salon, '/orders', delivered, 'receive')).status, 'received');
});

test('nothing of a deleted brand is left in any collection or file', async () => {
  const person = await memberWithAPast('brand', 'wyxmor', 3);
  const { reason } = person;
  const create = { width: 40, height: 40, channels: 3, background: 'orange' };
  const picture = await sharp({ create }).png().toBuffer();
  const { key } = await person.post('/files', fileForm(picture, { purpose: 'image' }));
  const live = await market.product(person, { description: reason, images: [key] });
  await person.patch(`/products/${live.id}`, { version: live.version, name: 'wyxmor Serum' });
  const draft = await market.draft(person, { name: 'wyxmor Oil' });
  await act(admin, '/products', await act(person, '/products', draft, 'submit'), 'reject', {
    reason,
  });
  await person.delete(`/products/${(await market.draft(person, { name: 'wyxmor Gel' })).id}`);
  await preview(person, ['Name,SKU,MRP', 'wyxmor Wax,W1,200'], { fileName: 'wyxmor.csv' });
  const offer = await market.offer(wholesaler, live);
  const rival = await market.offer(wholesaler, await market.product(brand));
  const order = await market.order(salon, [
    [offer, 1],
    [rival, 1],
  ]);
  const newest = async () => (await wholesaler.get('/orders')).items[0];
  assert.deepEqual(await newest(), order);
  await deleteAndSearch(person, ['imports', 'listings', 'orders', 'products']);

  const listed = await newest();
  const { lines } = await act(wholesaler, '/orders', listed, 'accept');
  assert.deepEqual(listed.lines, lines);
  assert.deepEqual(
    lines.map(line => line.brandName),
    ['Deleted business', brand.business.name],
  );
  assert.equal((await wholesaler.get(`/offers/${offer.id}`)).active, false);
  assert.deepEqual((await wholesaler.get('/products?q=wyxmor')).items, []);
  assert.equal((await admin.get('/queues')).products, 0);
  await refused(admin.get(`/files/${key}`), 404, 'not_found');
});
