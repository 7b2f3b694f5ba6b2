import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { eventually } from '../backend/test/support/server.js';
import { actOnOrder, openTrade } from '../backend/test/support/trade.js';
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
const brand = await market.member('brand');
const products = await Promise.all(
  ['Argan Oil', 'Clay Mask', 'Toner'].map(name => market.product(brand, { name })),
);
const trade = (terms, details) => openTrade(market, products, terms, details);

const openOrder = (page, { number }) => press(page, new RegExp(number));
const choose = (page, name) => page.getByRole('radio', { name }).click();
const isSaved = (page, wanted) =>
  page.waitForFunction(
    text => Object.values(localStorage).some(saved => saved.includes(text)),
    wanted,
  );

async function confirm(page, name) {
  await press(page, name);
  await press(dialog(page), name);
  await dialog(page).waitFor({ state: 'detached' });
}

test('check 7: accepting 8 of 10 leaves 2, and an order for 5 cannot be accepted', async () => {
  const { wholesaler, place, stocks } = await trade([{ stock: 10 }]);
  const [first, second] = [await place(8), await place(5)];
  const page = await app.visitAs(wholesaler, 'orders');
  await see(page, 'New · 2');
  await checkAccessibility(page);
  await openOrder(page, first);
  await see(page, '10 in stock');
  await press(page, 'Accept');
  await button(page, 'Dispatch').waitFor();

  await press(page, 'Back');
  await see(page, 'Accepted · 1');
  await openOrder(page, second);
  await see(page, 'Only 2 in stock');
  await press(page, 'Accept');
  await see(page, 'Argan Oil: 5 ordered, 2 in stock.');
  await checkAccessibility(page);
  assert.deepEqual(await stocks(), [2]);

  await press(page, 'Reject');
  await press(page, 'Reject order');
  await see(page, 'Give a reason.');
  await checkAccessibility(page);
  await press(dialog(page), 'Out of stock');
  await press(page, 'Reject order');
  await see(page, 'Rejected by the wholesaler');
});

test('check 8: a salon cancels a placed order, and an accepted one has no Cancel', async () => {
  const { salon, place } = await trade();
  const [placed, accepted] = [await place(1), await place(2, 'accept')];
  const page = await app.visitAs(salon, 'orders');
  await see(page, placed.number);
  await checkAccessibility(page);
  await openOrder(page, placed);
  await confirm(page, 'Cancel order');
  await see(page, 'Cancelled', { exact: true });
  await seeNo(page, 'To be accepted');
  assert.equal((await salon.get(`/orders/${placed.id}`)).status, 'cancelled');

  await press(page, 'Back');
  await openOrder(page, accepted);
  await button(page, 'Call the wholesaler').waitFor();
  assert.equal(await button(page, /Cancel order|Edit order/).count(), 0);
  await checkAccessibility(page);
  await press(page, 'Reorder');
  await page.waitForURL(/carts/);
});

test('check 11: offline, saved orders open though never opened before, and Accept is disabled', async () => {
  const { wholesaler, salon, offers, place } = await trade();
  const closed = await place(3, 'accept', 'dispatch', 'deliver');
  const placed = await market.order(salon, [[offers[0], 2]], { note: 'Ring twice' });
  const page = await app.visitAs(wholesaler, 'orders');
  await isSaved(page, 'Ring twice');
  await choose(page, /Closed/);
  await see(page, closed.number);
  await page.context().setOffline(true);

  await openOrder(page, closed);
  await see(page, 'The rest of this order is not saved');
  await see(page, '₹1,350.00');
  await press(page, 'Back');
  await choose(page, /New/);
  await see(page, 'Offline', { exact: true });
  await openOrder(page, placed);
  await see(page, 'Argan Oil');
  await see(page, salon.business.address);
  await isDisabled(button(page, 'Accept'));

  await page.context().setOffline(false);
  await press(page, 'Accept');
  await button(page, 'Dispatch').waitFor();
});

test('a salon and its wholesaler see each other’s changes with no refresh', async () => {
  const { wholesaler, salon, offers, stocks } = await trade([
    { stock: 2, minQty: 6 },
    { stock: 0 },
    {},
  ]);
  const seller = await app.visitAs(wholesaler, 'orders');
  await see(seller, 'No new orders');
  const order = await market.order(
    salon,
    offers.map(offer => [offer, 6]),
  );
  await seller.getByRole('tab', { name: 'Orders, 1' }).waitFor();
  const buyer = await app.visitAs(salon, `orders/${order.id}`);
  await see(buyer, 'To be accepted');

  await openOrder(seller, order);
  await press(seller, 'Ask for an edit');
  assert.equal(await field(seller, 'Quantity: Argan Oil').inputValue(), '2');
  await checkAccessibility(seller);
  await press(seller, 'Send request');
  await see(buyer, '2 instead of 6');
  await checkAccessibility(buyer);
  await press(buyer, 'Edit order');
  assert.equal(await field(buyer, 'Quantity: Argan Oil').inputValue(), '2');
  await press(buyer, 'Back');
  await press(buyer, 'Take the suggestion');
  await seeNo(seller, 'Clay Mask');
  await press(seller, 'Accept');
  await see(seller, 'It is now 2 products for ₹3,600.00.');
  await press(dialog(seller), 'Accept');
  await seeNo(buyer, 'To be accepted');

  await confirm(seller, 'Dispatch');
  await press(buyer, 'Report a problem');
  await field(buyer, 'What went wrong').fill('The box is wet');
  await confirm(seller, 'Mark delivered');
  await seeNo(buyer, 'To be delivered');
  await press(buyer, 'Send report');
  await see(seller, 'The box is wet');
  await confirm(buyer, 'Confirm received');
  await see(seller, 'Received', { exact: true });
  assert.deepEqual(await stocks(), [0, 0, 94]);
});

test('an edit explains minimums and new prices, adds from the shelf, and survives a failure', async () => {
  const { salon, offers, changeOffer } = await trade([{ minQty: 4 }, {}, { minQty: 3 }]);
  const order = await market.order(salon, [
    [offers[0], 5],
    [offers[1], 5],
  ]);
  await changeOffer(1, { discountPct: 0 });
  const page = await app.visitAs(salon, `orders/${order.id}`);
  await press(page, 'Edit order');
  await field(page, 'Quantity: Argan Oil').fill('2');
  await see(page, 'The minimum quantity is 4.');
  await isDisabled(button(page, 'Save changes'));
  await field(page, 'Quantity: Argan Oil').fill('4');
  await press(page, 'One more: Clay Mask');
  await see(page, 'today’s price of ₹500.00. It was ₹450.00.');
  await checkAccessibility(page);

  await press(page, 'Add products');
  await press(dialog(page), 'One more: Toner');
  await checkAccessibility(page);
  await press(page, 'Done');
  await field(page, 'Delivery note').fill('After 4 pm');
  await server.fail('PATCH /orders/.*');
  await press(page, 'Save changes');
  await button(page, 'Retry').waitFor();

  await changeOffer(2, { discountPct: 20 });
  await press(page, 'Retry');
  await see(page, 'Toner now costs ₹400.00.');
  await see(page, '₹6,000.00');
  await press(page, 'Save changes');
  await button(page, 'Cancel order').waitFor();
  const saved = await salon.get(`/orders/${order.id}`);
  assert.deepEqual([saved.totalPaise, saved.note], [600_000, 'After 4 pm']);
});

test('a wholesaler with no offers is led from Orders to the catalogue', async () => {
  const page = await app.visitAs(await market.member('wholesaler'), 'orders');
  await press(page, 'Open the catalogue');
  await see(page, 'Argan Oil');
  await checkAccessibility(page);
});

test('an accept whose reply is lost shows as accepted, and the slip opens', async () => {
  const { wholesaler, place, stocks } = await trade();
  const order = await place(4);
  const page = await app.visitAs(wholesaler, `orders/${order.id}`);
  await server.loseReply('POST /orders/.*/accept');
  await press(page, 'Accept');
  await button(page, 'Dispatch').waitFor();
  await seeNo(page, 'could not be reached');
  assert.deepEqual(await stocks(), [96]);

  const answer = page
    .context()
    .waitForEvent('response', response => response.url().includes('/slip.pdf?'));
  await press(page, 'Packing slip');
  assert.equal((await answer).headers()['content-type'], 'application/pdf');
});

test('an admin sees problems first, finds any order, and cancels it with a reason', async () => {
  const { salon, place, stocks } = await trade([{ stock: 10 }], {
    salon: { name: 'Mirror Mirror' },
  });
  const reported = await actOnOrder(salon, await place(1, 'accept', 'dispatch'), 'report-problem', {
    reason: 'It never came',
  });
  const accepted = await place(4, 'accept');
  const page = await app.visitAs(market.admin, 'orders', { viewport: DESK });
  await openTab(page, 'Orders, 1');
  await openOrder(page, reported);
  await see(page, 'It never came');
  await seeNo(page, accepted.number);
  await checkAccessibility(page);

  await field(page, 'Search by number or name').fill('mirror');
  await openOrder(page, accepted);
  await press(page, 'Cancel order');
  await see(page, 'The reserved stock goes back.');
  await field(page, 'Reason').fill('Asked');
  await press(dialog(page), 'Cancel order');
  await see(page, 'Give a reason of at least 10 characters.');
  await field(page, 'Reason').fill('The salon has closed');
  await press(dialog(page), 'Cancel order');
  await see(page, 'Cancelled by an admin');
  await eventually(async () => (await stocks())[0] === 9);
});

test('an admin opens stuck orders by address and closes them, and no stock comes back', async () => {
  const { place, stocks } = await trade([{ stock: 10 }]);
  const arrived = await place(1, 'accept', 'dispatch');
  const lost = await place(2, 'accept', 'dispatch');
  const page = await app.visitAs(market.admin, `orders/${arrived.id}`, { viewport: DESK });
  await page.getByRole('tab', { name: /^Orders/, selected: true }).waitFor();
  await confirm(page, 'Mark delivered');
  await see(page, 'by an admin');

  await page.goto(`${server.url}/app/orders/${lost.id}`);
  await press(page, 'Cancel order');
  await see(page, 'The goods have left, so no stock goes back.');
  await field(page, 'Reason').fill('Lost by the courier');
  await press(dialog(page), 'Cancel order');
  await see(page, 'Cancelled by an admin');
  const statusOf = async ({ id }) => (await market.admin.get(`/orders/${id}`)).status;
  assert.deepEqual(
    [await statusOf(arrived), await statusOf(lost), await stocks()],
    ['delivered', 'cancelled', [7]],
  );
});
