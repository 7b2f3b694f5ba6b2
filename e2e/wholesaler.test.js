import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { act } from '../backend/test/support/market.js';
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
  text,
} from './support/app.js';

const app = await startApp();
afterEach(app.closePages);
after(app.stop);
const { market, server } = app;
const brand = await market.member('brand', { name: 'Kesh Craft' });
const salon = await market.member('salon', { name: 'Glow Studio' });

async function offered(name, terms) {
  const wholesaler = await market.member('wholesaler');
  const product = await market.product(brand, { name });
  const offer = await market.offer(wholesaler, product, terms);
  const sell = async qty =>
    act(wholesaler, '/orders', await market.order(salon, [[offer, qty]]), 'accept');
  return { wholesaler, product, sell, stored: () => wholesaler.get(`/offers/${offer.id}`) };
}

const holds = (input, value) => eventually(async () => (await input.inputValue()) === value);

test('check 4: 12.5% off ₹500 shows ₹437.50 in the Offer Editor', async () => {
  const wholesaler = await market.member('wholesaler');
  await market.product(brand, { name: 'Argan Shampoo', mrpPaise: 50_000 });
  const page = await app.visitAs(wholesaler, 'catalogue');
  await press(page, /Argan Shampoo.*Add to my offers/);
  await field(page, 'Discount').fill('95');
  await press(page, 'Save offer');
  await see(page, 'Enter a discount from 0 to 90');

  await field(page, 'Discount').fill('12.5');
  await see(page, '₹437.50');
  await field(page, 'Stock').fill('6');
  await field(page, 'Minimum order quantity').fill('6');
  await checkAccessibility(page);
  await press(page, 'Save offer');
  await see(page, 'In my offers');
  await openTab(page, 'Inventory');
  await see(button(page, /Argan Shampoo/), '₹437.50');
  await see(page, 'Low stock', { exact: true });
});

test('a whole range is offered at one discount, and what could not be is named', async () => {
  const { wholesaler } = await offered('Crème Colour 1');
  const [, gone] = await Promise.all(
    ['4.25', '5', '6'].map(shade => market.product(brand, { name: `Crème Colour ${shade}` })),
  );
  const page = await app.visitAs(wholesaler, 'catalogue');
  await see(page, 'In my offers');
  await press(page, 'Select');
  await field(page, 'Search name, brand or SKU').fill('4.25 creme');
  await seeNo(page, 'In my offers');
  await page.getByRole('checkbox', { name: /4\.25/ }).click();
  await see(page, 'Offer 1 product');
  await field(page, 'Search name, brand or SKU').fill('creme');
  await see(page, 'In my offers');
  await press(page, 'Select all');
  await see(page, 'Offer 3 products');
  await checkAccessibility(page);

  await press(page, 'Offer 3 products');
  await field(page, 'Discount').fill('20');
  await field(page, 'Stock of each').fill('12');
  await checkAccessibility(page);
  await act(brand, '/products', gone, 'withdraw');
  await press(dialog(page), 'Add to my offers');
  await see(dialog(page), '2 offers added');
  await see(dialog(page), 'Crème Colour 5');
  const { items } = await wholesaler.get('/offers');
  assert.deepEqual(
    items.map(offer => offer.unitPricePaise),
    [45_000, 40_000, 40_000],
  );
});

test('an open editor follows a reservation, and saving a discount keeps it', async () => {
  const { wholesaler, product, sell, stored } = await offered('Keratin Mask', { stock: 10 });
  const page = await app.visitAs(wholesaler, `offer/${product.id}`);
  await field(page, 'Discount').fill('15');
  await sell(8);
  await holds(field(page, 'Stock'), '2');
  await press(page, 'Save offer');
  await see(page, 'Offer saved');
  const { stock, discountPct } = await stored();
  assert.deepEqual([stock, discountPct], [2, 15]);
});

test('a stale editor cannot overwrite reserved stock, and loses nothing typed', async () => {
  const { wholesaler, product, sell, stored } = await offered('Hair Spa Cream', { stock: 10 });
  const page = await app.visitAs(wholesaler, 'inventory');
  // With no socket, the editor learns of the order only when its save is refused.
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.goto(`${server.url}/app/offer/${product.id}`);
  await field(page, 'Discount').fill('15');
  await field(page, 'Stock').fill('12');
  await sell(8);
  await press(page, 'Save offer');
  await see(page, 'It was 10 and is now 2');
  await isDisabled(button(page, 'Save offer'));
  assert.equal((await stored()).stock, 2);
  await checkAccessibility(page);

  await field(page, 'Stock').fill('4');
  await press(page, 'Keep mine');
  await press(page, 'Save offer');
  await see(page, 'Offer saved');
  const { stock, discountPct } = await stored();
  assert.deepEqual([stock, discountPct], [4, 15]);
});

test('an adjustment whose reply was lost counts once, even after a restart', async () => {
  const { wholesaler, stored } = await offered('Bleach Powder', { stock: 10 });
  const page = await app.visitAs(wholesaler, 'inventory');
  const open = () => press(page, 'Adjust stock: Bleach Powder');
  await open();
  await field(page, 'Quantity').fill('5');
  await see(page, 'Stock will be 15.');
  await checkAccessibility(page);
  await server.loseReply('POST /offers/.*/stock');
  await press(page, 'Add to stock');
  await see(page, 'Your change of +5 was not confirmed');

  await page.reload();
  await see(page, 'Not confirmed');
  await open();
  await press(dialog(page), 'Retry');
  await see(page, 'Stock is now 15');

  await open();
  await page.getByRole('radio', { name: 'Remove' }).click();
  await field(page, 'Quantity').fill('16');
  await press(page, 'Remove from stock');
  await see(dialog(page), 'Only 15 in stock.');
  await field(page, 'Quantity').fill('3');
  await press(page, 'Remove from stock');
  await see(page, 'Stock is now 12');
  assert.equal((await stored()).stock, 12);

  await press(page, 'Stock history: Bleach Powder');
  await see(page, 'Opening stock');
  assert.equal(await page.getByText('Adjusted', { exact: true }).count(), 2);
  await checkAccessibility(page);
});

test('inventory says why an offer is off, turns it back on, and shows a new MRP', async () => {
  const { wholesaler, product, stored } = await offered('Nail Primer');
  const { id, version } = await act(brand, '/products', product, 'withdraw');
  const page = await app.visitAs(wholesaler, 'inventory');
  await text(page, 'The brand withdrew this product.').click();
  await isDisabled(field(page, 'Active'));
  await press(page, 'Back');

  const dearer = await brand.patch(`/products/${id}`, { version, mrpPaise: 60_000 });
  await act(market.admin, '/products', await act(brand, '/products', dearer, 'submit'), 'approve');
  await press(page, 'Refresh');
  await see(page, 'MRP changed from ₹500.00 to ₹600.00');
  await see(page, '₹540.00');
  await see(page, '1 offer can go back on');
  await checkAccessibility(page);
  await press(page, 'Turn back on');
  await seeNo(page, 'The brand withdrew');
  assert.equal((await stored()).active, true);

  await page.getByRole('radio', { name: 'MRP changed · 1' }).click();
  await press(page, 'Keep my discounts');
  await see(page, 'No MRP changes to check');
});

test('Sales starts empty, then shows totals, top products and top salons', async () => {
  const { wholesaler, sell } = await offered('Wax Strips');
  const page = await app.visitAs(wholesaler, 'sales');
  await see(page, 'No sales in these 7 days');
  await sell(3);
  await see(page, '₹1,350.00');
  await page.getByRole('radio', { name: '90 days' }).click();
  await page.getByRole('img', { name: /The best was .*₹1,350\.00/ }).waitFor();
  await see(page, 'Kesh Craft · 250 ml · 3 units');
  await see(page, 'Glow Studio');
  await checkAccessibility(page);
});
