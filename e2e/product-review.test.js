import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { act } from '../backend/test/support/market.js';
import { uploadImage } from '../backend/test/support/pictures.js';
import {
  checkAccessibility,
  DESK,
  dialog,
  field,
  press,
  see,
  seeNo,
  startApp,
  text,
} from './support/app.js';

const app = await startApp();
afterEach(app.closePages);
after(app.stop);
const { market } = app;
const { admin } = market;

const submitted = (brand, fields) => market.draft(brand, { ...fields, submit: true });
const statusOf = async ({ id }) => (await admin.get(`/products/${id}`)).status;
const queueOf = (brand, options) =>
  app.visitAs(admin, `product-reviews?brandId=${brand.business.id}`, options);

test('check 3: a submitted product is absent from the catalogue until an admin approves it', async () => {
  const brand = await market.member('brand');
  await market.product(brand, { name: 'Everyday Conditioner', mrpPaise: 30_000 });
  await market.draft(brand, { name: 'Argan Shampoo', mrpPaise: 50_000 });
  const brandPage = await app.visitAs(brand, 'products');
  await text(brandPage, 'Argan Shampoo').click();
  await press(brandPage, 'Submit');
  await see(brandPage, 'Pending · 1');

  const catalogue = await app.visitAs(await market.member('wholesaler'), 'catalogue');
  await see(catalogue, 'Everyday Conditioner');
  assert.equal(await catalogue.getByText('Argan Shampoo').count(), 0);

  const review = await app.visitAs(admin, 'product-reviews');
  await text(review, 'Argan Shampoo').click();
  await press(review, 'Approve');
  await see(review, 'No products are waiting');

  await press(catalogue, 'Refresh');
  await see(catalogue, 'Argan Shampoo');
  await see(catalogue, '₹500.00');
});

test('each decision opens the next product, and a revision shows its MRP change in percent', async () => {
  const brand = await market.member('brand');
  const skipped = await submitted(brand, { description: 'Passed over' });
  const images = [await uploadImage(brand), await uploadImage(brand)];
  const fresh = await submitted(brand, { name: 'Bond Builder', images });
  const live = await market.product(brand);
  await brand.patch(`/products/${live.id}`, { version: live.version, mrpPaise: 56_250 });

  const page = await queueOf(brand, { viewport: DESK });
  await text(page, 'Bond Builder').click();
  await page.getByRole('radio', { name: 'Image 2' }).click();
  await checkAccessibility(page);
  await press(page, 'Approve');
  await see(page, 'What changes');
  await see(page, '₹562.50');
  await see(page, 'MRP +12.5%');
  await checkAccessibility(page);
  await press(page, 'Reject');
  await field(page, 'Reason').fill('Too high');
  await press(dialog(page), 'Reject');
  await see(page, 'at least 10 characters');
  await checkAccessibility(page);
  await press(dialog(page), 'MRP differs from the pack');
  await press(dialog(page), 'Reject');
  await see(page, 'Passed over');

  assert.deepEqual([await statusOf(fresh), await statusOf(skipped)], ['approved', 'pending']);
  const kept = await brand.get(`/products/${live.id}`);
  assert.deepEqual([kept.mrpPaise, kept.rejectionReason], [50_000, 'MRP differs from the pack']);

  await brand.patch(`/products/${skipped.id}`, { version: skipped.version, description: 'Edited' });
  await see(page, 'This changed while you had it open');
  await see(page, 'Edited');
});

test('a brand’s whole range is approved in a few taps, apart from what is unticked', async () => {
  const brand = await market.member('brand', { name: 'Kesh Craft' });
  const other = await submitted(await market.member('brand'), { name: 'Rival Wax' });
  const doubtful = await submitted(brand, { name: 'Miracle Cure' });
  await Promise.all(Array.from({ length: 24 }, () => submitted(brand)));

  const page = await app.visitAs(admin, 'product-reviews');
  await see(page, 'Rival Wax');
  await press(page, 'Brand');
  await dialog(page)
    .getByRole('radio', { name: /Kesh Craft/ })
    .click();
  await seeNo(page, 'Rival Wax');
  await press(page, 'Select all');
  await see(page, '25 selected');
  await field(page, 'Select Miracle Cure').click();
  await checkAccessibility(page);
  await press(page, 'Approve 24');
  await press(dialog(page), 'Approve');
  await see(page, '24 products approved.');

  await field(page, 'Select Miracle Cure').click();
  await press(page, 'Reject 1');
  await press(dialog(page), 'Claims need proof');
  await press(dialog(page), 'Reject');
  await see(page, 'Nothing from this brand is waiting');
  assert.deepEqual([await statusOf(doubtful), await statusOf(other)], ['rejected', 'pending']);
  assert.equal((await brand.get('/products/counts')).approved, 24);
});

test('an admin finds a live product and takes it down with a reason', async () => {
  const brand = await market.member('brand');
  const product = await act(
    admin,
    '/products',
    await submitted(brand, { name: 'Crème Bleach' }),
    'approve',
  );
  const page = await app.visitAs(admin, 'product-reviews');
  await page.getByRole('radio', { name: 'Live' }).click();
  await page.getByRole('searchbox').fill('creme ble');
  await text(page, 'Crème Bleach').click();
  await press(page, 'Take down');
  await field(page, 'Reason').fill('Recalled by the maker');
  await press(dialog(page), 'Take down');
  await see(page, 'Taken down: Crème Bleach');
  const { status, rejectionReason } = await brand.get(`/products/${product.id}`);
  assert.deepEqual([status, rejectionReason], ['rejected', 'Recalled by the maker']);
});
