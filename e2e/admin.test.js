import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { act } from '../backend/test/support/market.js';
import { eventually } from '../backend/test/support/server.js';
import {
  button,
  checkAccessibility,
  DESK,
  dialog,
  field,
  isDisabled,
  openTab,
  press,
  see,
  seeNo,
  startApp,
} from './support/app.js';

const app = await startApp();
afterEach(app.closePages);
after(app.stop);
const { market, server } = app;
const { admin } = market;

const brand = await market.member('brand', { name: 'Kesh Veda' });
const wholesaler = await market.member('wholesaler', { name: 'Shah Traders' });
const offer = await market.offer(wholesaler, await market.product(brand));

const choose = (page, name) => dialog(page).getByRole('radio', { name }).click();
const categoryNames = async () => (await admin.get('/categories')).items.map(({ name }) => name);

async function changeCategory(page, name, choice) {
  await press(page, `Change ${name}`);
  await press(dialog(page), new RegExp(choice));
}

test('check 10: a category that holds a product is archived only after it has moved', async () => {
  const [oils, serums] = [await market.category('Oils'), await market.category('Serums')];
  const product = await market.product(brand, { categoryId: oils.id });
  const page = await app.visitAs(admin, 'categories');
  await button(page, 'Change Oils').waitFor();
  await checkAccessibility(page);

  await changeCategory(page, 'Oils', 'Archive');
  await see(page, 'Oils holds 1 product, so it cannot be archived.');
  assert.equal(await button(dialog(page), 'Archive').count(), 0);
  await press(dialog(page), 'Move products');
  await checkAccessibility(page);
  await press(page, 'Move to: Choose a category');
  await choose(page, 'Serums');
  await press(dialog(page), 'Move');
  await press(dialog(page), 'Archive');

  await button(page, 'Change Oils').waitFor({ state: 'detached' });
  assert.equal((await brand.get(`/products/${product.id}`)).categoryId, serums.id);
  assert.equal((await categoryNames()).includes('Oils'), false);
});

test('an admin adds, renames and reorders categories, and is warned before products move', async () => {
  const page = await app.visitAs(admin, 'categories');
  await press(page, 'Add category');
  await field(page, 'Name').fill('hair care');
  await press(dialog(page), 'Add');
  await see(page, 'There is already a category of this name here.');
  await checkAccessibility(page);
  await field(page, 'Name').fill('Nails');
  await press(dialog(page), 'Add');

  await changeCategory(page, 'Nails', 'Rename');
  await field(page, 'Name').fill('Nail care');
  await press(dialog(page), 'Save');
  await press(page, 'Move Nail care up');
  await eventually(async () => (await categoryNames()).at(-2) === 'Nail care');

  await changeCategory(page, 'Hair care', 'Add subcategory');
  await see(page, 'The 1 product in Hair care will move into this');
  await field(page, 'Name').fill('Shampoo');
  await press(dialog(page), 'Add and move');
  await button(page, 'Change Shampoo').waitFor();
});

test('the browser’s Back does not leave a dialog over another screen', async () => {
  const page = await app.visitAs(admin, 'home');
  await openTab(page, 'Categories');
  await press(page, 'Add category');
  await field(page, 'Name').waitFor();
  await page.goBack();
  await dialog(page).waitFor({ state: 'detached' });
  await press(page, /^Registrations/);
  await see(page, 'No registrations are waiting');
  await checkAccessibility(page);
});

test('check 12: a suspended user who signs in sees Suspended, and no role feature', async () => {
  const { email, user } = await market.member('salon');
  await admin.post(`/users/${user.id}/suspend`, { reason: 'Membership has lapsed' });
  const page = await app.visit('browse');
  await field(page, 'Email').fill(email);
  const code = await server.codeFrom(email, () => press(page, 'Send code'));
  await field(page, 'Code').fill(code);
  await press(page, 'Sign in');

  await see(page, /^Suspended$/);
  await see(page, 'Membership has lapsed');
  for (const path of ['browse', 'orders', 'profile']) {
    await page.goto(`${server.url}/app/${path}`);
    await see(page, /^Suspended$/);
    assert.equal(await page.getByRole('tab').count(), 0);
  }
  await button(page, 'Sign out').waitFor();
  await press(page, 'Request data deletion');
  await see(page, 'What is erased');
});

test('a suspension reaches an open app at once, and reads as a sentence in Activity', async () => {
  const salon = await market.member('salon', { name: 'Glow Studio', phone: '9123456780' });
  const order = await market.order(salon, [[offer, 2]]);
  const theirs = await app.visitAs(salon, 'profile');
  await see(theirs, 'Glow Studio');
  const page = await app.visitAs(admin, 'users', { viewport: DESK });
  await page.getByRole('searchbox').fill('91234 56780');
  await seeNo(page, 'Kesh Veda');
  await press(page, /Glow Studio/);
  await see(page, order.number);
  await checkAccessibility(page);

  await press(page, 'Suspend');
  await see(page, '1 open order stays open');
  await field(page, 'Reason, which they will see').fill('Licence has expired');
  await checkAccessibility(page);
  await press(dialog(page), 'Suspend');
  await see(theirs, 'Licence has expired');
  await press(page, 'Reinstate');
  await press(dialog(page), 'Reinstate');
  await see(page, 'Glow Studio is reinstated');

  await press(page, 'Activity');
  await see(page, `Glow Studio placed order ${order.number}.`);
  await checkAccessibility(page);
  await press(page, /Action/);
  await choose(page, 'User suspended');
  await seeNo(page, 'placed order');
  await see(page, 'admin@example.com suspended Glow Studio.');
  await see(page, 'Reason: Licence has expired');
  await press(page, /^User\W*$/);
  await choose(page, /Kesh Veda/);
  await see(page, 'No such activity');
});

test('a wholesaler sets the delivery radius, and signing out erases the device', async () => {
  const page = await app.visitAs(wholesaler, 'profile');
  await see(page, '15 km');
  await checkAccessibility(page);
  await press(page, /Delivery radius/);
  await field(page, 'Delivery radius (km)').fill('101');
  await press(page, 'Save');
  await see(page, 'Enter a distance from 1 to 100 km.');
  await checkAccessibility(page);
  await field(page, 'Delivery radius (km)').fill('20');
  await server.fail('PATCH /businesses/.*');
  await press(page, 'Save');
  await press(page, 'Retry');
  await see(page, '20 km', { exact: true });

  await press(page, 'Sign out');
  await see(page, 'are erased from this device');
  await press(dialog(page), 'Sign out');
  await field(page, 'Email').waitFor();
  assert.deepEqual(await page.evaluate(() => Object.keys(localStorage)), []);
});

test('a deletion is asked for at its web address, and completing it erases the device', async () => {
  const salon = await market.member('salon', { name: 'Lotus Parlour' });
  const order = await market.order(salon, [[offer, 2]]);
  const theirs = await app.visitAs(salon, 'delete-my-data');
  async function ask() {
    await press(theirs, 'Request data deletion');
    await press(theirs, 'Send request');
    await see(theirs, 'An admin will complete it.');
  }
  await ask();
  await checkAccessibility(theirs);
  await press(theirs, 'Withdraw request');
  await ask();
  await theirs.goto(`${server.url}/app/browse/${offer.productId}`);
  await press(theirs, /^Add/);
  const stored = () => theirs.evaluate(() => Object.keys(localStorage));
  await eventually(async () => (await stored()).some(key => key.includes('carts')));

  const page = await app.visitAs(admin, 'deletions');
  await see(page, 'Lotus Parlour');
  await checkAccessibility(page);
  await press(page, /Lotus Parlour/);
  await see(page, 'Close their open order first.');
  await checkAccessibility(page);
  await isDisabled(button(page, 'Complete deletion'));
  await act(admin, '/orders', order, 'cancel', { reason: 'The salon is closing' });
  await press(page, 'Refresh');
  await press(page, 'Complete deletion');
  await press(page, 'Erase for good');
  await see(page, 'This user’s data has been erased.');

  await field(theirs, 'Email').waitFor();
  assert.deepEqual(await stored(), []);
  await press(page, 'Back');
  await see(page, 'No requests are waiting');
});
