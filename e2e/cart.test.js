import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { editOffer, newTown } from '../backend/test/support/town.js';
import {
  button,
  checkAccessibility,
  dialog,
  field,
  isDisabled,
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
const products = await Promise.all(['Serum', 'Wax'].map(name => market.product(brand, { name })));

/** A salon looking at its cart with Mehta, which holds two each of Serum and Wax at ₹450. */
async function openCart({ terms, beforeOpening } = {}) {
  const { salon, wholesalers } = await newTown(market, { Mehta: 2, Khan: 9 });
  const { Mehta } = wholesalers;
  const [serum, wax] = await Promise.all(products.map(one => market.offer(Mehta, one, terms)));
  const page = await app.visitAs(salon, `wholesalers/${Mehta.business.id}`);
  for (const { name } of products) await field(page, `Quantity: ${name}`).fill('2');
  const scene = { page, ...wholesalers, serum, wax };
  await beforeOpening?.(scene);
  await press(page, 'View cart');
  await see(page, 'Summary');
  return { ...scene, orders: async () => (await salon.get('/orders')).items };
}

const cannotPlace = page => isDisabled(button(page, 'Place order'));

const reachesOrder = page => page.waitForURL(/\/orders\/\w{24}$/);

async function place(page) {
  await press(page, 'Place order');
  await reachesOrder(page);
}

async function placeWithLostReply(page) {
  await server.loseReply('POST /orders');
  await press(page, 'Place order');
  await button(page, 'Retry').waitFor();
}

const quantities = orders => orders.map(order => order.lines.map(line => line.qty));

test('check 6: a quantity of 4 cannot be ordered when the minimum is 6', async () => {
  const { page, orders } = await openCart({ terms: { minQty: 6 } });
  await press(page, 'Remove: Wax');
  await field(page, 'Quantity: Serum').fill('4');
  await see(page.getByRole('alert'), 'The minimum quantity is 6.');
  await cannotPlace(page);
  await checkAccessibility(page);

  await press(page, 'One more: Serum');
  await field(page, 'Delivery note').fill('Closed on Tuesdays');
  await see(page, '₹300.00');
  await place(page);
  const [order] = await orders();
  assert.deepEqual([order.totalPaise, order.note], [270_000, 'Closed on Tuesdays']);
  await page.goto(`${server.url}/app/carts`);
  await see(page, 'Your carts are empty');
});

test('a live change shows a notice that must be seen, after a reconnect too', async () => {
  const { page, Mehta, serum, wax, orders } = await openCart();
  await editOffer(Mehta, serum, { discountPct: 5 });
  await see(page, 'The price is now ₹475.00, was ₹450.00.');
  await cannotPlace(page);
  await checkAccessibility(page);
  await press(page, 'Got it');

  await server.dropSockets();
  await editOffer(Mehta, wax, { stock: 1 });
  await see(page, 'Stock is now 1, was 100.');
  await editOffer(Mehta, serum, { discountPct: 0 });
  await press(page, 'Review changes');
  await see(dialog(page), 'The price is now ₹500.00, was ₹475.00.');
  await checkAccessibility(page);
  await press(dialog(page), 'Got it');

  await see(page, 'Only 1 in stock.');
  await place(page);
  assert.equal((await orders())[0].totalPaise, 190_000);
});

test('without a socket, changes are caught on opening the cart and on placing it', async () => {
  const { page, Mehta, serum, orders } = await openCart({
    async beforeOpening(scene) {
      await scene.page.routeWebSocket(/socket\.io/, socket => socket.close());
      await scene.page.reload();
      await editOffer(scene.Mehta, scene.wax, { active: false });
    },
  });
  await see(page, 'No longer available from this wholesaler.');
  await cannotPlace(page);
  const rechecked = page.waitForResponse(new RegExp(`ids=${serum.id}$`));
  await press(page, 'Remove: Wax');
  await rechecked;

  await editOffer(Mehta, serum, { discountPct: 5 });
  await press(page, 'Place order');
  await see(page, 'The price is now ₹475.00, was ₹450.00.');
  await seeNo(page, 'not confirmed');
  assert.deepEqual(await orders(), []);
  await press(page, 'Got it');
  await place(page);
  assert.equal((await orders())[0].totalPaise, 95_000);
});

test('a retry after a lost reply gives one order, across a restart too', async () => {
  const { page, orders } = await openCart();
  await placeWithLostReply(page);
  await page.reload();
  await see(page, 'Your order was not confirmed');
  await placeWithLostReply(page);
  await press(page, 'Retry');
  await reachesOrder(page);
  assert.deepEqual(quantities(await orders()), [[2, 2]]);
});

test('an edit after a lost reply makes no second order, and what was added stays', async () => {
  const { page, orders } = await openCart();
  await placeWithLostReply(page);
  await press(page, 'Compare this cart');
  await see(page, 'before you buy elsewhere');
  await press(page, 'Back');

  await field(page, 'Quantity: Serum').fill('5');
  await press(page, 'Place order');
  await see(dialog(page), 'no second order was made');
  await checkAccessibility(page);
  assert.deepEqual(quantities(await orders()), [[2, 2]]);

  await press(dialog(page), 'Close');
  await place(page);
  assert.deepEqual(quantities(await orders()), [[3], [2, 2]]);
});

test('an edit after a failure that made no order is placed as edited, and never offline', async () => {
  const { page, orders } = await openCart();
  await server.fail('POST /orders');
  await press(page, 'Place order');
  await button(page, 'Retry').waitFor();

  await page.context().setOffline(true);
  await field(page, 'Quantity: Serum').fill('5');
  await cannotPlace(page);
  await page.context().setOffline(false);
  await place(page);
  assert.deepEqual(quantities(await orders()), [[5, 2]]);
});

test('comparing names what a wholesaler lacks, and one tap moves the rest there', async () => {
  const { page, Khan, Mehta, orders } = await openCart();
  await market.offer(Khan, products[0], { discountPct: 50, minQty: 3 });
  await press(page, 'Compare this cart');
  await see(page, 'Wax: not offered');
  await see(page, 'Serum: raised to the minimum of 3');
  await see(page, '₹150.00 less for this product');
  await checkAccessibility(page);

  await press(page, 'Move 1 here: Khan');
  await see(page, '₹250.00 each');
  await place(page);
  const [order] = await orders();
  assert.deepEqual([order.wholesalerName, order.totalPaise], ['Khan', 75_000]);

  await page.goto(`${server.url}/app/carts/${Mehta.business.id}`);
  await see(page, 'Wax');
  await seeNo(page, 'Serum');
  await press(page, 'Empty this cart');
  await press(dialog(page), 'Empty this cart');
  await see(page, 'This cart is empty');
});
