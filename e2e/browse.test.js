import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { eventually } from '../backend/test/support/server.js';
import { importFile } from '../backend/test/support/spreadsheets.js';
import { editOffer, newTown, setRadius } from '../backend/test/support/town.js';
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
  SMALL_PHONE,
  startApp,
  text,
} from './support/app.js';

const app = await startApp();
afterEach(app.closePages);
after(app.stop);
const { market } = app;
const [loreal, lotus] = await Promise.all(
  ['L’Oréal', 'Lotus'].map(name => market.member('brand', { name })),
);
const [hair, skin] = [await market.category('Hair'), await market.category('Skin')];
const colour = await market.category('Colour', hair.id);
const [majirel, serum, wax] = await Promise.all([
  market.product(loreal, { name: 'Majirel 4.25', categoryId: colour.id }),
  market.product(lotus, { name: 'Serum', categoryId: skin.id, description: 'For dry skin.' }),
  market.product(lotus, { name: 'Wax', categoryId: skin.id, mrpPaise: 19_900 }),
]);

const choose = (scope, name) => scope.getByRole('radio', { name }).click();

/** Waits for the grid to hold these products, read across and then down. */
const seeGrid = (page, ...names) =>
  eventually(async () => {
    const cards = await button(page, /\d offers?/).evaluateAll(all =>
      all
        .map(card => ({ text: card.innerText, box: card.getBoundingClientRect() }))
        .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
        .map(card => /Majirel|Serum|Wax/.exec(card.text)[0]),
    );
    assert.deepEqual(cards, names);
    return true;
  });

test('check 5: an offer 14 km away is listed once the radius goes from 10 km to 20 km', async () => {
  const { salon, wholesalers } = await newTown(market, { Mehta: 14 });
  await setRadius(wholesalers.Mehta, 10);
  await market.offer(wholesalers.Mehta, serum);
  const page = await app.visitAs(salon, 'browse');
  await see(page, 'No wholesaler delivers here yet');
  await seeGrid(page);
  await checkAccessibility(page);

  const settings = await app.visitAs(wholesalers.Mehta, 'settings');
  await field(settings, 'Delivery radius (km)').fill('20');
  await press(settings, 'Save');
  await see(settings, 'You now deliver within 20 km');

  await press(page, 'Refresh');
  await text(page, 'Serum').click();
  await see(page, '14 km away');
});

test('a salon searches, filters and sorts, then sees who is cheapest and who is nearest', async () => {
  const { salon, wholesalers } = await newTown(market, { Mehta: 2, Khan: 9, Shah: 1 });
  await market.offer(wholesalers.Mehta, majirel, { discountPct: 30 });
  await market.offer(wholesalers.Mehta, wax, { discountPct: 18.5 });
  await market.offer(wholesalers.Mehta, serum);
  await market.offer(wholesalers.Khan, serum, { discountPct: 12.5, minQty: 6 });
  await market.offer(wholesalers.Shah, serum, { discountPct: 50, stock: 0 });

  const page = await app.visitAs(salon, 'browse', { viewport: SMALL_PHONE });
  await seeGrid(page, 'Majirel', 'Serum', 'Wax');
  assert.match(
    await button(page, /Serum/).innerText(),
    /Lotus\sSerum\s250 ml\s₹437\.50\s₹500\.00\s.*\s2 offers\s12\.5% off/u,
  );
  await checkAccessibility(page);

  await press(page, 'Sort by');
  await checkAccessibility(page);
  await choose(dialog(page), 'Lowest price');
  await seeGrid(page, 'Wax', 'Majirel', 'Serum');
  await choose(page, 'Hair');
  await seeGrid(page, 'Majirel');
  await choose(page, /^All$/);
  await field(page, 'Search products or brands').fill('loreal 4.25');
  await seeGrid(page, 'Majirel');
  await press(page, 'Clear search');
  await press(page, 'Brand');
  await choose(dialog(page), /Lotus/);
  await seeGrid(page, 'Wax', 'Serum');

  await text(page, 'Serum').click();
  await see(page, 'For dry skin.');
  await button(page, /Khan 9 km away Cheapest$/).waitFor();
  await button(page, /Mehta 2 km away Nearest$/).scrollIntoViewIfNeeded();
  await see(page, 'Sold out');
  assert.equal(await button(page, 'Add: Shah').count(), 0);
  await press(page, 'Add: Khan');
  assert.equal(await field(page, 'Quantity: Khan').inputValue(), '6');
  await see(page, '₹2,625.00');
  await checkAccessibility(page);
});

test('a search replaces every card of a long list, and scrolls on to its last result', async () => {
  const { salon, wholesalers } = await newTown(market, { Mehta: 2 });
  const brand = await market.member('brand');
  const rows = ['Ash', 'Gold'].flatMap(tone =>
    Array.from({ length: 45 }, (_, shade) => `${tone} ${shade + 1},${tone}-${shade},300,Skin`),
  );
  await importFile(brand, ['Name,SKU,MRP,Category', ...rows], { submit: true });
  const { items } = await brand.get('/products?limit=100');
  await market.admin.post('/products/bulk', { action: 'approve', items });
  const productIds = items.map(({ id }) => id);
  await wholesalers.Mehta.post('/offers/bulk', { productIds, discountPct: 10, stock: 5 });

  const page = await app.visitAs(salon, 'browse');
  await see(page, 'Ash 6');
  await field(page, 'Search products or brands').fill('gold');
  await see(page, 'Gold 6');
  await seeNo(page, /Ash \d/);
  await text(page, 'Gold 1').hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 600);
    return text(page, 'Gold 45').isVisible();
  });
});

test('a shelf fills one cart, which survives a restart and takes no 51st product', async () => {
  const { salon, wholesalers } = await newTown(market, { Mehta: 2 });
  await Promise.all([majirel, serum, wax].map(one => market.offer(wholesalers.Mehta, one)));
  const page = await app.visitAs(salon, 'browse');
  await press(page, 'Wholesalers');
  await see(page, '2 km away');
  await checkAccessibility(page);
  await press(page, /Mehta/);
  await press(page, 'One more: Majirel 4.25');
  await field(page, 'Quantity: Serum').fill('10000');
  await see(page, 'An order holds at most 9,999 of one product.');
  await field(page, 'Quantity: Serum').fill('101');
  await see(page, 'Only 100 in stock.');
  await checkAccessibility(page);

  await page.reload();
  await see(page, '2 products · Mehta');
  await see(page, '₹45,900.00');

  await page.evaluate(key => {
    const [cart] = JSON.parse(localStorage[key]);
    while (cart.lines.length < 50)
      cart.lines.push({ ...cart.lines[0], offerId: cart.lines.length });
    localStorage[key] = JSON.stringify([cart]);
  }, 'salonsetu\\carts');
  await page.reload();
  await see(page, 'A cart holds at most 50 products.');
  await isDisabled(button(page, 'One more: Wax'));
});

test('Supply shows what is on its way, and buys the last quantity again at the best price', async () => {
  const { salon, wholesalers } = await newTown(market, { Mehta: 2, Khan: 9 });
  const order = await market.order(salon, [[await market.offer(wholesalers.Mehta, serum), 7]]);
  await market.offer(wholesalers.Khan, serum, { discountPct: 20 });
  const page = await app.visitAs(salon, 'supply');
  await see(page, order.number);
  await see(page, 'Last: 7 × ₹450.00 from Mehta');
  await see(page, 'Best today, from Khan');
  await checkAccessibility(page);

  await press(page, 'Buy again: Serum');
  await openTab(page, 'Carts, 1');
  await button(page, /^Khan.*₹2,800\.00 You save ₹700\.00/).waitFor();
  await checkAccessibility(page);
});

test('reordering fills the cart at today’s prices, and lists what is no longer available', async () => {
  const { salon, wholesalers } = await newTown(market, { Mehta: 2 });
  const offers = await Promise.all([serum, wax].map(one => market.offer(wholesalers.Mehta, one)));
  const order = await market.order(
    salon,
    offers.map(offer => [offer, 3]),
  );
  await salon.post(`/orders/${order.id}/cancel`, { version: order.version });
  await editOffer(wholesalers.Mehta, offers[0], { discountPct: 20 });
  await editOffer(wholesalers.Mehta, offers[1], { active: false });

  const page = await app.visitAs(salon, `orders/${order.id}`);
  await press(page, 'Reorder');
  await see(dialog(page), 'Wax');
  await see(dialog(page), 'No longer available');
  await checkAccessibility(page);
  await press(dialog(page), 'View cart');
  await see(page, '₹400.00 each');
  await see(page, '₹1,200.00');
  await seeNo(page, 'Wax');
});
