import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { startTestServer } from './support/server.js';
import * as sheets from './support/spreadsheets.js';

const { apply, counts, exportedRows, formatted, importFile, preview, readings, workbook } = sheets;
const server = await startTestServer();
after(() => server.stop());
const market = await openMarket(server);
const kesh = await market.member('brand', { name: 'Kesh Craft' });
const rupa = await market.member('brand', { name: 'Rupa Skin' });
const salon = await market.member('salon', { name: 'Mirror Mirror' });

const product = (brand, sku, name, unit, rupees) =>
  market.product(brand, { sku, name, unit, mrpPaise: rupees * 100 });
const shade = await product(kesh, 'C-425', 'Crème Colour 4.25', '60 g', 199);
const peroxide = await product(kesh, '00731', 'Peroxide 9%', '1 L', 499);
const wax = await product(kesh, '101', 'Matt Wax', '50 g', 500);
const scrub = await product(rupa, '101', 'Walnut Scrub', '100 g', 300);

const newWholesaler = () => market.member('wholesaler');
const offerNow = (wholesaler, { id }) => wholesaler.get(`/offers/${id}`);

test('rows match by SKU, by SKU and brand, or by folded name and size', async () => {
  const file = [
    'Code,Brand,Item,Discount',
    'c-425,,,5',
    '101,RUPA,,5',
    'own-7,,PEROXIDE 9% 1LTR,5',
    ',,Kesh Craft Matt Wax 50GM,5',
  ];
  const ids = readings(await preview(await newWholesaler(), file), 'productId').flat();
  assert.deepEqual(ids, [shade.id, scrub.id, peroxide.id, wax.id]);
});

test('a doubtful row is never guessed', async () => {
  const draft = await market.draft(kesh);
  const { rows } = await preview(await newWholesaler(), [
    'SKU,Name,Discount',
    '101,,5',
    '00731,Tail Comb,5',
    '101,Honey Wax 1 kg,5',
    '731,,5',
    ',Crème Colour 4.2 60 g,5',
    `${draft.sku},,5`,
  ]);
  assert.deepEqual(
    rows.map(row => [row.action, row.candidates.map(({ id }) => id)]),
    [[wax.id, scrub.id], [peroxide.id], [wax.id, scrub.id], [peroxide.id], [], []].map(ids => [
      'error',
      ids,
    ]),
  );
});

test('a hidden product’s SKU never falls to another brand that shares it', async () => {
  const wholesaler = await newWholesaler();
  const theirs = await product(kesh, 'TWIN', 'Hair Spray', '', 100);
  await product(rupa, 'TWIN', 'Face Mist', '', 100);
  await market.offer(wholesaler, theirs);
  await act(kesh, '/products', theirs, 'withdraw');
  assert.equal((await preview(wholesaler, ['SKU,Discount', 'TWIN,5'])).counts.error, 1);
});

test('a picked product is remembered for that wholesaler alone, until it is forgotten', async () => {
  const [wholesaler, other] = [await newWholesaler(), await newWholesaler()];
  const file = ['Particulars,Discount', 'KC BROWN TUBE,5'];
  const { id } = await preview(wholesaler, file);
  const pick = productId => wholesaler.patch(`/imports/${id}`, { match: { line: 2, productId } });
  await refused(pick((await market.draft(kesh)).id), 404, 'not_found');
  assert.deepEqual((await pick(shade.id)).counts, counts({ create: 1 }));
  assert.deepEqual(readings(await preview(wholesaler, file), 'productId'), [[shade.id]]);
  assert.equal((await preview(other, file)).counts.error, 1);
  assert.equal((await pick(null)).counts.error, 1);
});

test('a selling price sets the discount, and a reorder level is not the minimum order', async () => {
  const file = workbook({
    Items: [
      [
        'Item name*',
        'Sale price',
        'Purchase price',
        'Current stock quantity',
        'Minimum stock quantity',
      ],
      ['Crème Colour 4.25 60 g', 162.19, 100, 48, 12],
      ['Peroxide 9% 1 L', 'Rs. 286.93/-', 200, '1,200 Nos', 12],
      ['Matt Wax 50 g', 501, 200, 1, 12],
      ['Walnut Scrub 100 g', 250, 200, '2 Doz', 12],
    ],
  });
  const rows = readings(
    await preview(await newWholesaler(), file),
    'discountPct',
    'stock',
    'minQty',
  );
  assert.deepEqual(rows.slice(0, 2), [
    [18.5, 48, 1],
    [42.5, 1200, 1],
  ]);
  assert.match(rows[2], /above the MRP/);
  assert.match(rows[3], /not a count of pieces/);
});

test('percentages are read in any form, and a fraction or a contradiction is a fault', async () => {
  const wholesaler = await newWholesaler();
  const read = async (...rows) =>
    readings(await preview(wholesaler, workbook({ rows })), 'discountPct').flat();
  const header = ['SKU', 'Discount', 'Selling price'];
  const forms = await read(header, ['C-425', formatted(0.185, '0%')], ['00731', '12.5 %']);
  assert.deepEqual(forms, [18.5, 12.5]);
  assert.match((await read(header, ['C-425', 0.2]))[0], /could be 0.2% or 20%/);
  assert.match((await read(header, ['C-425', 10, 150]))[0], /but the price says ₹150.00/);
  assert.match((await read(header, ['C-425', 91]))[0], /from 0 to 90/);
});

test('a stock summary sets closing stock, leaves discounts alone and ignores its total', async () => {
  const wholesaler = await newWholesaler();
  for (const offered of [shade, peroxide, wax]) await market.offer(wholesaler, offered);
  const nos = quantity => formatted(quantity, '0" Nos"');
  const file = workbook({
    Summary: [
      ['Shree Traders'],
      ['Particulars', '1-Apr-2026 to 5-Jan-2027'],
      [],
      [null, 'Opening Balance', null, null, 'Closing Balance'],
      [null, 'Quantity', 'Rate', 'Value', 'Quantity', 'Rate', 'Value'],
      ['CREME COLOUR 4.25 60 G', nos(9), 90, 810, nos(48), 90, 4320],
      ['PEROXIDE 9% 1 L', nos(9), 90, 810],
      ['MATT WAX 50 G', nos(9), 90, 810, '(-)3 Nos', 90, -270],
      ['WALNUT SCRUB 100 G', nos(9), 90, 810, nos(7), 90, 630],
      ['Grand Total', nos(36), null, 3240, nos(52)],
    ],
  });
  assert.match((await preview(wholesaler, file)).rows[3].message, /needs a discount/);
  const shown = await preview(wholesaler, file, { discountPct: '15' });
  assert.deepEqual(readings(shown, 'stock', 'discountPct'), [
    [48, 10],
    [0, 10],
    [0, 10],
    [7, 15],
  ]);
  assert.match(shown.rows[2].message, /-3 was read as 0/);
});

test('a blank cell leaves its field alone, and salons see the new terms', async () => {
  const wholesaler = await newWholesaler();
  const offer = await market.offer(wholesaler, shade, { minQty: 6 });
  await importFile(wholesaler, ['SKU,Discount %,Stock,MOQ', 'C-425,18.5,,']);
  const { items } = await salon.get(`/products/${shade.id}/offers`);
  const seen = items.find(({ id }) => id === offer.id);
  assert.deepEqual([seen.unitPricePaise, seen.stock, seen.minQty], [16_219, 100, 6]);
});

test('stock reserved by the moment of applying is never resold, and exports add it back', async () => {
  const wholesaler = await newWholesaler();
  const offer = await market.offer(wholesaler, shade);
  const accept = async qty =>
    act(wholesaler, '/orders', await market.order(salon, [[offer, qty]]), 'accept');
  await act(wholesaler, '/orders', await accept(7), 'dispatch');
  await market.order(salon, [[offer, 3]]);
  const shown = await preview(wholesaler, ['SKU,Stock', 'C-425,50']);
  await accept(10);
  await apply(wholesaler, shown);
  assert.equal((await offerNow(wholesaler, offer)).stock, 40);
  const [movement] = (await wholesaler.get(`/offers/${offer.id}/stock`)).items;
  assert.equal(movement.cause, 'imported');

  const file = await wholesaler.get('/exports/offers.xlsx');
  assert.equal(exportedRows(file)[0]['Stock on hand'], 50);
  assert.deepEqual((await preview(wholesaler, file)).counts, counts({ unchanged: 1 }));

  await importFile(wholesaler, ['SKU,Stock', 'C-425,4']);
  assert.equal((await offerNow(wholesaler, offer)).stock, 0);
  await apply(wholesaler, shown);
  assert.equal((await offerNow(wholesaler, offer)).stock, 0);
});

test('an order accepted during an import is reserved exactly once', async () => {
  const wholesaler = await newWholesaler();
  const offer = await market.offer(wholesaler, shade);
  const order = await market.order(salon, [[offer, 10]]);
  const shown = await preview(wholesaler, ['SKU,Stock', 'C-425,50']);
  await Promise.all([apply(wholesaler, shown), act(wholesaler, '/orders', order, 'accept')]);
  assert.equal((await offerNow(wholesaler, offer)).stock, 40);
});

test('a product withdrawn since the preview stops the import', async () => {
  const wholesaler = await newWholesaler();
  const brief = await market.product(kesh);
  const shown = await preview(wholesaler, ['SKU,Discount', 'C-425,5', `${brief.sku},5`]);
  await act(kesh, '/products', brief, 'withdraw');
  await refused(apply(wholesaler, shown), 422, 'invalid');
  assert.deepEqual((await wholesaler.get('/offers')).items, []);
  const answer = await apply(wholesaler, shown, { skipErrors: true });
  assert.deepEqual(answer.counts, counts({ create: 1, error: 1 }));
});

test('an export of shared SKUs, tiny discounts and hidden products imports back unchanged', async () => {
  const wholesaler = await newWholesaler();
  const brief = await market.product(kesh);
  await market.offer(wholesaler, brief, { discountPct: 0.5 });
  await market.offer(wholesaler, wax, { discountPct: 0.2, active: false });
  await market.offer(wholesaler, scrub, { discountPct: 0, stock: 0 });
  await act(kesh, '/products', brief, 'withdraw');
  const shown = await preview(wholesaler, await wholesaler.get('/exports/offers.xlsx'));
  assert.deepEqual(shown.counts, counts({ unchanged: 3 }));
});

test('order lines export for a range of Indian days, to their parties alone', async () => {
  const wholesaler = await newWholesaler();
  const offer = await market.offer(wholesaler, shade, { discountPct: 18.5 });
  const { number } = await market.order(salon, [[offer, 3]]);
  const orders = (await server.database()).collection('orders');
  await orders.updateOne({ number }, { $set: { createdAt: new Date('2025-03-31T18:45:00Z') } });
  const on = async (user, day) =>
    exportedRows(await user.get(`/exports/orders.xlsx?from=${day}&to=${day}`));

  const [line] = await on(wholesaler, '2025-04-01');
  assert.deepEqual(
    [line.Order, line.Salon, line.Quantity, line['Unit price'], line['Line total']],
    [number, 'Mirror Mirror', 3, 162.19, 486.57],
  );
  assert.equal((await on(salon, '2025-04-01'))[0].Wholesaler, wholesaler.business.name);
  assert.deepEqual(await on(wholesaler, '2025-03-31'), []);
  assert.deepEqual(await on(await newWholesaler(), '2025-04-01'), []);
  await refused(salon.get('/exports/orders.xlsx?from=2025-04-02&to=2025-04-01'), 422, 'invalid');
});
