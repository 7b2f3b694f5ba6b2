import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import mongoose from 'mongoose';
import sharp from 'sharp';
import { act } from '../backend/test/support/market.js';
import { plainPicture } from '../backend/test/support/pictures.js';
import { eventually } from '../backend/test/support/server.js';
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
  text,
} from './support/app.js';

const app = await startApp();
afterEach(app.closePages);
after(app.stop);
const { market, server } = app;
const hair = await market.category('Hair');
const colour = await market.category('Colour', hair.id);

const edit = (brand, { id, version }, values) =>
  brand.patch(`/products/${id}`, { version, ...values });
const confirm = (page, name) => press(dialog(page), name);
const holds = (page, label, value) =>
  eventually(async () => (await field(page, label).inputValue()) === value);
const chooseTab = (page, name) => page.getByRole('radio', { name }).click();
const picture = async (name, width) => ({
  name: `${name}.png`,
  mimeType: 'image/png',
  buffer: await plainPicture(name, width).png().toBuffer(),
});

test('a brand lists a product with ordered images, then duplicates it for the next shade', async () => {
  const brand = await market.member('brand');
  const page = await app.visitAs(brand, 'products');
  await see(page, 'List your first product');
  await checkAccessibility(page);
  await press(page, 'Add product');
  await press(page, 'Submit');
  await see(page, 'Check: Name, Category, SKU, MRP');
  await field(page, 'Name').fill('Crème Colour 4.25');
  await press(page, 'Submit');
  await see(page, 'Check: Category, SKU, MRP');
  await press(page, /^Category/);
  await dialog(page).getByRole('radio', { name: 'Colour' }).waitFor();
  await checkAccessibility(page);
  assert.equal(await dialog(page).getByRole('radio', { name: 'Hair', exact: true }).count(), 0);
  await dialog(page).getByRole('radio', { name: 'Colour' }).click();
  await field(page, 'SKU').fill('KC-425');
  await field(page, 'MRP').fill('1,250.50');

  const uploaded = [];
  for (const name of ['red', 'green', 'blue']) {
    if (name === 'blue') await server.fail('POST /files');
    const stored = page.waitForResponse(reply => reply.url().endsWith('/files') && reply.ok());
    await chooseFile(page, button(page, 'Add images'), await picture(name));
    if (name === 'blue') {
      await see(page, 'An image did not upload');
      await isDisabled(button(page, 'Submit'));
      await checkAccessibility(page);
      await press(page, 'Retry');
    }
    uploaded.push((await (await stored).json()).key);
  }
  await press(page, 'Move image 3 up');
  await press(page, 'Remove image 1');
  await server.loseReply('POST /products');
  await press(page, 'Submit');
  // Chromium may itself resend a request whose connection was cut.
  await button(page, 'Retry').or(text(page, 'Pending · 1')).first().waitFor();
  if (await button(page, 'Retry').isVisible()) await press(page, 'Retry');

  await text(page, 'KC-425').click();
  await press(page, 'Duplicate');
  await holds(page, 'SKU', '');
  await field(page, 'Name').fill('Crème Colour 5.25');
  await field(page, 'SKU').fill('kc-425');
  await press(page, 'Save draft');
  await see(page, '“Crème Colour 4.25” already has this SKU.');
  await field(page, 'SKU').fill('KC-525');
  await press(page, 'Save draft');
  await see(page, 'Draft · 1');
  const { items } = await brand.get('/products');
  const shared = [colour.id, 125_050, [uploaded[2], uploaded[1]]];
  assert.deepEqual(
    items.map(item => [item.status, item.sku, item.categoryId, item.mrpPaise, item.images]),
    [
      ['pending', 'KC-425', ...shared],
      ['draft', 'KC-525', ...shared],
    ],
  );
});

test('images that are picked together keep their order, though the first is slowest', async () => {
  const brand = await market.member('brand');
  const { id } = await market.draft(brand);
  const page = await app.visitAs(brand, `products/${id}`);
  const widths = [10, 20, 30];
  const files = await Promise.all(widths.map(width => picture('teal', width)));
  await server.delay('POST /files', 500);
  await chooseFile(page, button(page, 'Add images'), files);
  await see(page, '3 of 5');
  await press(page, 'Save draft');
  await see(page, 'Draft · 1');

  const { images } = await brand.get(`/products/${id}`);
  const widthOf = async key => (await sharp(await brand.get(`/files/${key}`)).metadata()).width;
  assert.deepEqual(await Promise.all(images.map(widthOf)), widths);
});

test('the rupee sign stays clear of the first digit of an MRP', async () => {
  const page = await app.visitAs(await market.member('brand'), 'products/new');
  const sign = await text(page, '₹', { exact: true }).boundingBox();
  const digitsStart = await field(page, 'MRP').evaluate(
    input =>
      input.getBoundingClientRect().x + parseFloat(window.getComputedStyle(input).paddingLeft),
  );
  assert.ok(digitsStart > sign.x + sign.width);
});

test('a 409 shows both values, keeps what was typed, and does not undo the other edit', async () => {
  const brand = await market.member('brand');
  const draft = await market.draft(brand);
  const page = await app.visitAs(brand, `products/${draft.id}`);
  await field(page, 'MRP').fill('650');
  // The other edit lands while this save is on its way, so that nothing else can reveal it first.
  await page.route(
    request => request.pathname === `/products/${draft.id}`,
    async route => {
      const isSave = route.request().method() === 'PATCH';
      if (isSave && route.request().postDataJSON().version === draft.version) {
        await edit(brand, draft, { mrpPaise: 55_000, unit: '1 litre' });
      }
      await route.continue();
    },
  );
  await press(page, 'Save draft');
  await see(dialog(page), '₹550.00');
  await see(dialog(page), '₹650.00');
  await checkAccessibility(page);
  await confirm(page, 'Keep mine');
  await holds(page, 'MRP', '650');
  await holds(page, 'Size or unit', '1 litre');
  await press(page, 'Save draft');
  await see(page, 'MRP ₹650.00');
  const saved = await brand.get(`/products/${draft.id}`);
  assert.deepEqual([saved.mrpPaise, saved.unit], [65_000, '1 litre']);
});

test('leaving with unsaved changes asks first, and a draft can be deleted', async () => {
  const brand = await market.member('brand');
  await market.draft(brand, { name: 'Argan Oil' });
  const page = await app.visitAs(brand, 'products');
  await text(page, 'Argan Oil').click();
  await field(page, 'Name').fill('Argan Elixir');
  await press(page, 'Back');
  await see(page, 'Leave without saving?');
  await checkAccessibility(page);
  await confirm(page, 'Keep editing');
  await holds(page, 'Name', 'Argan Elixir');
  await press(page, 'Back');
  await confirm(page, 'Discard changes');

  await text(page, 'Argan Oil').click();
  await holds(page, 'Name', 'Argan Oil');
  await press(page, 'Delete draft');
  await confirm(page, 'Delete');
  await see(page, 'List your first product');
});

test('what was typed survives a restart and an expired sign-in', async () => {
  const brand = await market.member('brand');
  const page = await app.visitAs(brand, 'products/new');
  page.on('dialog', question => question.accept());
  await field(page, 'Name').fill('Half-typed Serum');
  await page.reload();
  await see(page, 'what you had typed');
  await holds(page, 'Name', 'Half-typed Serum');

  await (
    await server.database()
  )
    .collection('sessions')
    .deleteMany({ userId: new mongoose.Types.ObjectId(brand.user.id) });
  // Any request finds the sign-in gone, and one in the background may have done so already.
  await button(page, 'Save draft').evaluateAll(([save]) => save?.click());
  await seeNo(page, 'New product');
  const kept = await page.evaluate(() => Object.values(localStorage).join());
  assert.match(kept, /Half-typed Serum/);
});

test('a rejected revision is resumed beside the live version, then withdrawn', async () => {
  const brand = await market.member('brand');
  const live = await market.product(brand, { name: 'Repair Mask' });
  await market.offer(await market.member('wholesaler'), live);
  const revised = await edit(brand, live, { mrpPaise: 99_900, description: 'With keratin.' });
  await act(market.admin, '/products', revised, 'reject', { reason: 'MRP differs from the pack' });

  const page = await app.visitAs(brand, 'products');
  await see(page, 'Offered by 1 wholesaler');
  await see(page, '1 rejected revision to correct');
  await checkAccessibility(page);
  await text(page, 'MRP differs from the pack').click();
  await holds(page, 'MRP', '999');
  await see(page, 'Live now');
  await checkAccessibility(page);
  await field(page, 'MRP').fill('550');
  await press(page, 'Submit changes');
  await see(page, 'Pending · 1');
  const { pendingRevision } = await brand.get(`/products/${live.id}`);
  assert.deepEqual(pendingRevision, { description: 'With keratin.', mrpPaise: 55_000 });

  await text(page, 'Revision waiting').click();
  await press(page, 'Discard revision');
  await confirm(page, 'Discard');
  await holds(page, 'MRP', '500');
  await field(page, 'Name').fill('Repair Masque');
  await press(page, 'Withdraw to draft');
  await confirm(page, 'Withdraw');
  await press(page, 'Save draft');
  await see(page, 'Draft · 1');
  await see(page, 'Repair Masque');
});

test('all drafts are submitted together, and an incomplete one is named', async () => {
  const brand = await market.member('brand');
  await Promise.all([1, 2, 3].map(() => market.draft(brand)));
  await brand.post('/products', { name: 'Unfinished Serum' });
  const page = await app.visitAs(brand, 'products');
  await chooseTab(page, 'Draft · 4');
  await press(page, 'Select all');
  await press(page, 'Submit 4 for review');
  await see(dialog(page), 'Unfinished Serum');
  await see(dialog(page), 'Enter the SKU.');
  await checkAccessibility(page);
  await confirm(page, 'Done');
  await chooseTab(page, 'Pending · 3');
  await seeNo(page, 'Unfinished Serum');
});
