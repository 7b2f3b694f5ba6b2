import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { openInbox } from './support/inbox.js';
import { act, ADMIN_EMAIL, openMarket } from './support/market.js';
import { eventually, startTestServer } from './support/server.js';

const inbox = await openInbox();
const server = await startTestServer({
  env: {
    ADMIN_EMAIL,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'desk@example.com',
    JOB_INTERVAL_SECONDS: 0.2,
  },
});
after(() => server.stop().then(inbox.close));
const { admin, stranger, applicant, member, product, offer } = await openMarket({
  ...server,
  codeFrom: inbox.codeFrom,
});

const decisionsTo = ({ email }) =>
  inbox.mailsTo(email).filter(({ subject }) => !/code/.test(subject));

const queued = (await server.database()).collection('queued_mail');
const allSent = () => eventually(async () => (await queued.countDocuments()) === 0);

function startOutage(context) {
  inbox.isDown = true;
  context.after(() => (inbox.isDown = false));
}

test('a sign-in code comes by mail, and is not printed', async () => {
  const email = 'meera@example.com';
  assert.deepEqual(await stranger.post('/auth/code', { email }), { delivery: 'mail', digits: 6 });
  const [{ from, text }] = inbox.mailsTo(email);
  assert.equal(from.text, 'desk@example.com');
  await stranger.post('/auth/login', { email, code: /\d{6}/.exec(text)[0] });
  assert.doesNotMatch(server.output(), /Sign-in code for/);
});

test('a rejection is mailed with its reason, and what was typed stays plain text', async () => {
  const brand = await applicant('brand', { name: 'केसर <b>Naturals</b>\nBcc: other@example.com' });
  await act(admin, '/businesses', brand.business, 'reject', { reason: 'Tax ID unreadable' });
  const { text, html, recipients } = await eventually(() => decisionsTo(brand)[0]);
  assert.match(text, /केसर <b>Naturals<\/b>[^]*Reason: Tax ID unreadable/);
  assert.deepEqual([html, recipients], [false, [brand.email]]);
});

test('an approval is mailed, and so is the approval of a later change', async () => {
  const salon = await member('salon', { name: 'Lotus Salon' });
  assert.match((await eventually(() => decisionsTo(salon)[0])).text, /Lotus Salon is approved/);
  const { id, version } = salon.business;
  await act(
    admin,
    '/businesses',
    await salon.patch(`/businesses/${id}`, { version, name: 'Lotus Spa' }),
    'approve',
  );
  assert.match(
    (await eventually(() => decisionsTo(salon)[1])).text,
    /changes to Lotus Spa are approved/,
  );
});

test('an approved MRP change is mailed once, and only to those who offer the product', async () => {
  const [brand, seller, other] = await Promise.all(
    ['brand', 'wholesaler', 'wholesaler'].map(type => member(type)),
  );
  const [serum, oil] = [
    await product(brand, { name: 'Serum' }),
    await product(brand, { name: 'Oil' }),
  ];
  await Promise.all([offer(seller, serum), offer(seller, oil), offer(other, oil)]);
  const revise = ({ id, version }, values) =>
    brand.patch(`/products/${id}`, { version, ...values });
  const items = [await revise(serum, { mrpPaise: 55_000 }), await revise(oil, { unit: '1 l' })];
  await admin.post('/products/bulk', { action: 'approve', items });

  await allSent();
  const notices = user => decisionsTo(user).filter(({ subject }) => /MRP/.test(subject));
  assert.deepEqual(
    notices(seller).map(({ text }) => text.trim().split('\n\n').at(-1)),
    ['Serum, 250 ml: MRP ₹500.00 is now ₹550.00'],
  );
  assert.deepEqual(notices(other), []);
});

test('a mail outage neither fails nor undoes a decision, whose mail then comes once', async context => {
  const salon = await applicant('salon');
  startOutage(context);
  await act(admin, '/businesses', salon.business, 'approve');
  await eventually(() => inbox.turnedAway >= 2);
  assert.equal((await salon.get('/me')).regStatus, 'approved');
  assert.deepEqual(decisionsTo(salon), []);

  inbox.isDown = false;
  await allSent();
  assert.equal(decisionsTo(salon).length, 1);
});

test('during an outage, asking for a code says that it could not be mailed', async context => {
  startOutage(context);
  const { message } = await refused(
    stranger.post('/auth/code', { email: 'late@example.com' }),
    503,
    'unavailable',
  );
  assert.match(message, /could not be mailed/);
});
