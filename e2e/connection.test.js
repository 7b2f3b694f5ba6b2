import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { ADMIN_EMAIL } from '../backend/test/support/market.js';
import { eventually } from '../backend/test/support/server.js';
import {
  button,
  checkAccessibility,
  dialog,
  field,
  isDisabled,
  openTab,
  press,
  see,
  seeNo,
  startApp,
} from './support/app.js';
import { signIn } from './support/joining.js';

const app = await startApp();
afterEach(app.closePages);
after(app.stop);
const { server, market } = app;

const brand = await market.member('brand');
const wholesaler = await market.member('wholesaler');
const offer = await market.offer(
  wholesaler,
  await market.product(brand, { name: 'Argan Shampoo' }),
);

const stored = page => page.evaluate(() => JSON.stringify({ ...localStorage }));
const isStored = (page, wanted) => eventually(async () => (await stored(page)).includes(wanted));
const isErased = page => eventually(async () => (await stored(page)) === '{}');
const radiusOf = async member => (await member.get('/me')).business.deliveryRadiusKm;
const radiusField = page => page.getByRole('textbox');

async function salonWithOrder(name) {
  const salon = await market.member('salon', { name });
  return { ...salon, order: await market.order(salon, [[offer, 1]]) };
}

async function signOut(page) {
  await openTab(page, 'Profile');
  await press(page, 'Sign out');
  await press(dialog(page), 'Sign out');
  await field(page, 'Email').waitFor();
}

test('a server error keeps what was typed, and Retry sends it', async () => {
  const page = await app.visitAs(wholesaler, 'settings');
  await radiusField(page).fill('22');
  await server.fail('PATCH /businesses/.*', { status: 500 });
  await press(page, /^Save/);
  await button(page, 'Retry').waitFor();
  assert.equal(await radiusField(page).inputValue(), '22');
  await press(page, 'Retry');
  await eventually(async () => (await radiusOf(wholesaler)) === 22);
});

test('a button that is waiting for the server keeps its name, and stays accessible', async () => {
  const page = await app.visitAs(wholesaler, 'settings');
  await radiusField(page).fill('23');
  await page.route('**/businesses/*', () => {});
  await press(page, /^Save/);
  await button(page, /^Save/).locator('[role=progressbar]').waitFor();
  await checkAccessibility(page);

  const orders = await app.visitAs(wholesaler);
  await button(orders, 'Refresh').waitFor();
  await orders.route('**/orders?*', () => {});
  await press(orders, 'Refresh');
  await button(orders, 'Refresh').locator('[role=progressbar]').waitFor();
  await checkAccessibility(orders);
});

test('a write cannot be made offline, and nothing is sent on reconnecting', async () => {
  const page = await app.visitAs(wholesaler, 'settings');
  await radiusField(page).fill('33');
  await page.context().setOffline(true);
  await see(page, 'Offline');
  await isDisabled(button(page, /^Save/));
  await radiusField(page).press('Enter');
  await Promise.all([page.waitForResponse(/\/me$/), page.context().setOffline(false)]);
  assert.notEqual(await radiusOf(wholesaler), 33);
});

test('several requests refused at once share one refresh, and then succeed', async () => {
  const page = await app.visitAs(wholesaler, 'inventory');
  await see(page, 'Argan Shampoo');
  const refreshes = [];
  page.on('request', request => request.url().endsWith('/auth/refresh') && refreshes.push(request));
  await wholesaler.post(`/offers/${offer.id}/stock`, { delta: 11 });
  await server.delay('POST /auth/refresh', 1000);
  await server.fail('GET /offers', { status: 401 });
  await server.fail('GET /offers/counts', { status: 401 });
  await press(page, 'Refresh');
  await see(page, '111 in stock');
  assert.equal(refreshes.length, 1);
});

test('a list that failed to refresh still opens offline, after a cold start', async () => {
  const page = await app.visitAs(wholesaler, 'catalogue');
  await isStored(page, 'Argan Shampoo');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.fail('GET /products', { times: 99 });
  await press(page, 'Refresh');
  await see(page, 'This could not be refreshed');

  await page.context().setOffline(true);
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto(`${server.url}/app/catalogue`);
  await see(reopened, 'Offline');
  await see(reopened, 'Argan Shampoo');
});

test('a list with no saved copy says that it failed, and loads on Retry', async () => {
  await server.fail('GET /offers', { times: 99 });
  const page = await app.visitAs(wholesaler, 'inventory');
  await see(page, 'This could not be loaded');
  await server.heal();
  await press(page, 'Retry');
  await see(page, 'Argan Shampoo');
});

test('a dropped socket comes back, and fetches what it missed', async () => {
  const page = await app.visitAs(wholesaler, 'orders');
  const salon = await market.member('salon', { name: 'Missed Salon' });
  await see(page, 'New');
  await server.dropSockets();
  await market.order(salon, [[offer, 1]]);
  await see(page, 'Missed Salon');
});

test('an ended sign-in returns to Sign in, and keeps the carts for the same account', async () => {
  const salon = await market.member('salon');
  const page = await app.visitAs(salon, `browse/${offer.productId}`);
  await press(page, /^Add/);
  await isStored(page, offer.id);
  await (await server.database()).collection('sessions').deleteMany({
    userId: { $exists: true },
    byCodeAt: { $gt: new Date(salon.business.updatedAt) },
  });
  await page.goto(`${server.url}/app/carts`);
  await signIn(server, page, salon.email);
  await see(page, wholesaler.business.name);
});

test('signing out erases the device, and the next account sees nothing of the last', async () => {
  const [first, second] = [
    await salonWithOrder('First Salon'),
    await salonWithOrder('Second Salon'),
  ];
  const page = await app.visitAs(first, 'orders');
  await isStored(page, first.order.number);
  const otherTab = await page.context().newPage();
  await otherTab.goto(`${server.url}/app/orders`);
  await see(otherTab, first.order.number);

  await signOut(page);
  await field(otherTab, 'Email').waitFor();
  await isErased(page);
  assert.deepEqual(await page.context().cookies(), []);

  await signIn(server, page, second.email);
  await openTab(page, 'Orders');
  await isStored(page, second.order.number);
  await seeNo(page, first.order.number);
  assert.doesNotMatch(await stored(page), new RegExp(`First Salon|${first.order.number}`));
});

test('a tab that hears of a sign-out late leaves nothing behind either', async () => {
  const salon = await salonWithOrder('Late Salon');
  const page = await app.visitAs(salon, 'orders');
  const lateTab = await page.context().newPage();
  await lateTab.addInitScript(() =>
    window.addEventListener('storage', event => event.stopImmediatePropagation()),
  );
  await lateTab.goto(`${server.url}/app/orders`);
  await see(lateTab, salon.order.number);
  const heldRefreshes = [];
  await lateTab.route('**/auth/refresh', route => heldRefreshes.push(route));

  await signOut(page);
  await isErased(page);
  await press(lateTab, 'Refresh');
  await eventually(() => heldRefreshes.length > 0);
  await heldRefreshes[0].continue();
  await field(lateTab, 'Email').waitFor();
  assert.equal(await stored(lateTab), '{}');

  await lateTab.evaluate(() => localStorage.setItem('salonsetu\\cache', 'saved too late'));
  await isErased(lateTab);
});

test('a browser holds no token where a script can read it, and no admin data', async () => {
  const page = await app.visit('users');
  await signIn(server, page, ADMIN_EMAIL);
  await see(page, wholesaler.business.name);
  await page.clock.install();
  await press(page, 'Refresh');
  await page.clock.runFor(5000);

  assert.deepEqual(Object.keys(JSON.parse(await stored(page))).sort(), [
    'salonsetu\\owner',
    'salonsetu\\signed-in',
  ]);
  assert.equal(await page.evaluate(() => document.cookie), '');
  const [cookie] = await page.context().cookies();
  assert.deepEqual([cookie.httpOnly, cookie.sameSite], [true, 'Strict']);
});
