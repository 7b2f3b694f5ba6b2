import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { after, afterEach, test } from 'node:test';
import { act, PDF } from '../backend/test/support/market.js';
import { exportedRows, workbook } from '../backend/test/support/spreadsheets.js';
import {
  button,
  checkAccessibility,
  chooseFile,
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
const { market } = app;
const styling = await market.category('Styling');
const maker = await market.member('brand', { name: 'Kesh Craft' });
const wax = await market.product(maker, { name: 'Matt Wax', unit: '50 g', sku: 'W-1' });
const gel = await market.product(maker, { name: 'Wet Gel', unit: '100 g', sku: 'G-1' });

const upload = (page, name, contents) =>
  chooseFile(page, button(page, 'Choose a file'), {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });

const choose = (scope, name) => scope.getByRole('radio', { name }).click();
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

async function downloaded(page, name) {
  const arrival = new Promise(resolve => {
    page.on('download', resolve);
    page.context().on('page', tab => tab.on('download', resolve));
  });
  await press(page, name);
  return exportedRows(await buffer(await (await arrival).createReadStream()));
}

test('a brand corrects a column, sets a category, skips a faulty row and submits the rest', async () => {
  const brand = await market.member('brand');
  const page = await app.visitAs(brand, 'spreadsheets');
  await see(page, 'Import products');
  await checkAccessibility(page);
  await upload(page, 'range.csv', 'SKU,Name,Daam\n007,Hair Clay,"Rs. 1,250/-"\n008,Pomade,ask');
  await see(page, 'No column was read as the MRP.');

  await press(page, 'Change columns');
  await checkAccessibility(page);
  await press(dialog(page), 'MRP: Not read');
  await checkAccessibility(page);
  await choose(dialog(page), /Daam/);
  await press(dialog(page), 'Save');
  await see(page, 'Daam: “ask” is not an amount');
  await see(page, '₹1,250.00');

  await press(page, /Choose a category/);
  await choose(dialog(page), 'Styling');
  await tick(page, 'Submit 1 product for review');
  await isDisabled(button(page, 'Apply 1 row'));
  await tick(page, 'Skip the faulty row');
  await checkAccessibility(page);
  await press(page, 'Apply 1 row');
  await see(page, 'Import applied');
  await checkAccessibility(page);

  const { items } = await brand.get('/products');
  assert.deepEqual(
    items.map(({ sku, mrpPaise, categoryId, status }) => [sku, mrpPaise, categoryId, status]),
    [['007', 125_000, styling.id, 'pending']],
  );
  await page.reload();
  await see(page, 'This file has been applied already.');
  await press(page, 'Import another file');
  assert.equal((await downloaded(page, 'Download products'))[0].SKU, '007');
});

test('a wholesaler picks an unmatched product once, and the same file then changes nothing', async () => {
  const wholesaler = await market.member('wholesaler');
  await market.offer(wholesaler, wax);
  const rows = [
    ['Particulars', 'Closing Stock'],
    ['MATT WAX 50 G', 48],
    ['KC JELLY BIG', 12],
  ];
  const page = await app.visitAs(wholesaler, 'spreadsheets');
  await upload(page, 'stock.xlsx', workbook({ rows }));
  await see(page, '100 → 48');

  await press(page, 'Pick the product for line 3');
  await field(dialog(page), 'Search the catalogue').fill('gel');
  await see(dialog(page), 'Wet Gel');
  await checkAccessibility(page);
  await press(dialog(page), /Wet Gel/);
  await press(page, /Set a discount/);
  await field(dialog(page), 'Discount').fill('12.5');
  await press(dialog(page), 'Save');
  await see(page, '₹437.50');

  await page.reload();
  await press(page, 'Apply 2 rows');
  await see(page, 'Import applied');
  const { items } = await wholesaler.get('/offers');
  assert.deepEqual(
    items.map(({ productId, stock, discountPct }) => [productId, stock, discountPct]),
    [
      [wax.id, 48, 10],
      [gel.id, 12, 12.5],
    ],
  );

  await press(page, 'Import another file');
  await upload(page, 'stock.xlsx', workbook({ rows }));
  await see(page, 'Unchanged · 2');
  await isDisabled(button(page, 'Nothing to change'));
});

test('a refused file, a row gone bad and a failed save each say what happened', async () => {
  const wholesaler = await market.member('wholesaler');
  const brief = await market.product(maker);
  const page = await app.visitAs(wholesaler, 'spreadsheets');
  await upload(page, 'list.xlsx', PDF);
  await see(page, 'This is a PDF file');
  await upload(page, 'offers.csv', `SKU,Discount\nW-1,5\n${brief.sku},5`);
  await see(page, 'New · 2');

  await act(maker, '/products', brief, 'withdraw');
  await press(page, 'Apply 2 rows');
  await see(page, '1 row has a fault, so nothing was changed');
  await tick(page, 'Skip the faulty row');
  await app.server.fail('POST /imports/.*/apply');
  await press(page, 'Apply 1 row');
  await press(page, 'Retry');
  await see(page, 'Import applied');
  assert.equal((await wholesaler.get('/offers')).items.length, 1);
});

test('a salon sees only the order export, and downloads the days that it chooses', async () => {
  const [wholesaler, salon] = [await market.member('wholesaler'), await market.member('salon')];
  await market.order(salon, [[await market.offer(wholesaler, wax), 2]]);
  const page = await app.visitAs(salon, 'spreadsheets');
  await choose(page, 'Choose dates');
  await seeNo(page, 'Choose a file');
  await field(page, 'First day').fill('31-02-2025');
  await field(page, 'Last day').fill('31/12/2099');
  await press(page, 'Download order lines');
  await see(page, 'Write a date as');
  await checkAccessibility(page);

  await field(page, 'First day').fill('1.4.25');
  const [line] = await downloaded(page, 'Download order lines');
  assert.deepEqual([line.Name, line.Quantity, line['Line total']], ['Matt Wax', 2, 900]);
});
