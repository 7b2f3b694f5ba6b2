import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { eventually, startTestServer } from './support/server.js';
import * as sheets from './support/spreadsheets.js';

const { apply, counts, importFile, preview, readings } = sheets;
const server = await startTestServer();
after(() => server.stop());
const market = await openMarket(server);
const hair = await market.category('Hair');
const colour = await market.category('Colour', hair.id);
const kits = await market.category('Facial Kits');

const productsOf = async brand => (await brand.get('/products')).items;

const RANGE = [
  'SKU,Name,Size,Category,MRP',
  'C-1,Crème Colour,60 g,COLOUR,325',
  ',Gold Kit,Pack of 6,facial kits,2400',
  'W-1,Wax,50 g,Styling,99',
];

test('a preview changes nothing, applying makes drafts, and the same file again changes nothing', async () => {
  const brand = await market.member('brand');
  const shown = await preview(brand, RANGE);
  assert.deepEqual(readings(shown, 'categoryId'), [[colour.id], [kits.id], [null]]);
  assert.match(shown.rows[2].message, /“Styling” is not a category/);
  assert.deepEqual(await productsOf(brand), []);

  const answers = await Promise.all([apply(brand, shown), apply(brand, shown)]);
  answers.forEach(answer => assert.deepEqual(answer.counts, counts({ create: 3 })));
  const products = await productsOf(brand);
  assert.deepEqual(
    products.map(({ status, sku }) => [status, sku]),
    ['C-1', shown.rows[1].values.sku, 'W-1'].map(sku => ['draft', sku]),
  );
  assert.match(products[1].sku, /^SS-\w{8}$/);

  assert.deepEqual((await importFile(brand, RANGE)).counts, counts({ unchanged: 3 }));
  assert.deepEqual(await productsOf(brand), products);
  const { items } = await market.admin.get(`/audit-entries?targetId=${shown.id}`);
  assert.deepEqual(
    items.map(({ action, detail }) => [action, detail.create]),
    [['import.apply', 3]],
  );
});

test('submitting sends what is ready for review, and leaves the rest as drafts', async () => {
  const brand = await market.member('brand');
  assert.equal((await importFile(brand, RANGE, { submit: true })).submitted, 2);
  const statuses = (await productsOf(brand)).map(product => product.status);
  assert.deepEqual(statuses, ['pending', 'pending', 'draft']);
});

test('the default category serves rows with no known one, and moves no product', async () => {
  const brand = await market.member('brand');
  await market.draft(brand, { sku: 'OLD', categoryId: colour.id });
  const shown = await preview(brand, [...RANGE, 'old,,,Styling,'], { categoryId: kits.id });
  const ids = readings(shown, 'categoryId').flat();
  assert.deepEqual(ids, [colour.id, kits.id, kits.id, colour.id]);
  await refused(preview(brand, RANGE, { categoryId: hair.id }), 422, 'invalid');
});

test('a new MRP on an approved product waits for review', async () => {
  const [brand, wholesaler] = [await market.member('brand'), await market.member('wholesaler')];
  const { id } = await market.product(brand, { sku: 'Live-1' });
  const file = ['SKU,New MRP,MRP', ' live-1 ,550,500'];
  const shown = await preview(brand, file);
  assert.deepEqual(shown.rows[0].before, { mrpPaise: 50_000 });
  await apply(brand, shown);
  assert.deepEqual((await brand.get(`/products/${id}`)).pendingRevision, { mrpPaise: 55_000 });
  assert.equal((await wholesaler.get(`/products/${id}`)).mrpPaise, 50_000);
  assert.deepEqual((await preview(brand, file)).counts, counts({ unchanged: 1 }));
});

test('an import never resubmits a product that was withdrawn', async () => {
  const brand = await market.member('brand');
  await act(brand, '/products', await market.product(brand, { sku: 'GONE' }), 'withdraw');
  await importFile(brand, ['SKU,MRP', 'GONE,600'], { submit: true });
  assert.equal((await productsOf(brand))[0].status, 'draft');
});

test('faulty rows stop everything unless they are skipped', async () => {
  const brand = await market.member('brand');
  await market.draft(brand, { sku: '00731', name: 'Peroxide', unit: '' });
  await market.draft(brand, { name: 'Twin', unit: '' });
  await market.draft(brand, { name: 'Twin', unit: '' });
  const file = ['SKU,Name,MRP', 'A,Wax,99', 'a,Gel,99', '731,Peroxide,99', ',Twin,99', 'Z,,99'];
  const shown = await preview(brand, file);
  [/Line 2 is the same/, /dropped its zeros/, /2 of your products/, /Add a name/].forEach(
    (cause, index) => assert.match(shown.rows[index + 1].message, cause),
  );
  const { details } = await refused(apply(brand, shown), 422, 'invalid');
  assert.deepEqual(
    details.map(({ line }) => line),
    [3, 4, 5, 6],
  );
  assert.equal((await productsOf(brand)).length, 3);
  const answer = await apply(brand, shown, { skipErrors: true });
  assert.deepEqual(answer.counts, counts({ create: 1, error: 4 }));
});

test('two previews of one file make each product once', async () => {
  const brand = await market.member('brand');
  const previews = [await preview(brand, RANGE), await preview(brand, RANGE)];
  await Promise.all(previews.map(shown => apply(brand, shown)));
  assert.equal((await productsOf(brand)).length, 3);
});

test('a long import reports its progress', async t => {
  const brand = await market.member('brand');
  const socket = await brand.connect();
  t.after(() => socket.close());
  await importFile(brand, ['Name', ...Array.from({ length: 600 }, (_, n) => `Shade ${n}`)]);
  await eventually(() => socket.events.some(({ done, total }) => done > 0 && total === 600));
});

test('an export keeps text as text, and imports back unchanged', async () => {
  const brand = await market.member('brand');
  const live = await market.product(brand, { name: '=1+1', sku: '007', categoryId: colour.id });
  await brand.patch(`/products/${live.id}`, { version: live.version, mrpPaise: 34_950 });
  const awkward = [
    { name: 'Two  spaces _x0041_ <b>&amp;', unit: '6/77', description: '- one\r\n- two' },
    { name: 'Twin' },
    { name: 'Twin' },
    { name: 'Total' },
    { name: '@home', sku: '1E+5', unit: '-' },
    { name: 'Dash', sku: '-' },
  ];
  for (const values of awkward) await brand.post('/products', values);

  const file = await brand.get('/exports/products.xlsx');
  const cells = Object.values(sheets.firstSheet(file));
  assert.equal(cells.filter(cell => cell.f).length, 0);
  const row = sheets.exportedRows(file).find(({ SKU }) => SKU === '007');
  assert.deepEqual([row.Name, row.Category, row.MRP], ['=1+1', 'Hair > Colour', 349.5]);
  const { rows } = await preview(brand, file);
  assert.deepEqual(
    rows.map(({ action, message }) => message ?? action),
    Array(7).fill('unchanged'),
  );
});

test('imports and exports belong to their owner and role', async () => {
  const [brand, other] = [await market.member('brand'), await market.member('brand')];
  const salon = await market.member('salon');
  const shown = await preview(brand, RANGE);
  await refused(apply(other, shown), 404, 'not_found');
  await refused(other.patch(`/imports/${shown.id}`, {}), 404, 'not_found');
  await refused(preview(salon, RANGE), 403, 'forbidden');
  await refused(salon.get('/exports/products.xlsx'), 403, 'forbidden');
  await refused(brand.get('/exports/users.xlsx'), 404, 'not_found');
  await apply(brand, shown);
  assert.deepEqual(sheets.exportedRows(await other.get('/exports/products.xlsx')), []);
});
