import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { refused } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { plainPicture, uploadImage } from './support/pictures.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.stop());
const market = await openMarket(server);
const { admin } = market;
const [brand, rival] = [await market.member('brand'), await market.member('brand')];

const edit = ({ id, version }, values, user = brand) =>
  user.patch(`/products/${id}`, { version, ...values });
const decide = (product, action) =>
  act(admin, '/products', product, action, { reason: 'Label is unreadable' });
const faultyFields = async request =>
  Object.keys((await refused(request, 422, 'invalid')).fields).sort();

test('a draft needs only a name, and submitting names everything else that is missing', async () => {
  const draft = await brand.post('/products', { name: '  Argan Oil ', status: 'approved' });
  assert.deepEqual([draft.name, draft.status, draft.mrpPaise], ['Argan Oil', 'draft', null]);
  const missing = ['categoryId', 'mrpPaise', 'sku'];
  assert.deepEqual(await faultyFields(act(brand, '/products', draft, 'submit')), missing);
  assert.deepEqual(await faultyFields(edit(draft, { name: 'Renamed', submit: true })), missing);
  assert.equal((await brand.get(`/products/${draft.id}`)).name, 'Argan Oil');
});

test('each field is accepted at its limit and refused just past it', async () => {
  const sized = extra => ({
    name: 'n'.repeat(200 + extra),
    unit: 'u'.repeat(80 + extra),
    sku: 's'.repeat(64 + extra),
    description: 'ह'.repeat(10_000 + extra),
    mrpPaise: 10_000_000 + extra,
  });
  await brand.post('/products', sized(0));
  assert.deepEqual(
    await faultyFields(brand.post('/products', sized(1))),
    Object.keys(sized(1)).sort(),
  );
  for (const mrpPaise of [0, -1, 10.5, '500']) {
    assert.deepEqual(await faultyFields(market.draft(brand, { mrpPaise })), ['mrpPaise']);
  }
});

test('a product goes only in a leaf category', async () => {
  const parent = await market.category();
  const child = await market.category('Masks', parent.id);
  assert.deepEqual(await faultyFields(market.draft(brand, { categoryId: parent.id })), [
    'categoryId',
  ]);
  const { id } = await market.draft(brand, { categoryId: child.id });
  const { items } = await brand.get(`/products?categoryId=${parent.id}`);
  assert.deepEqual(
    items.map(item => item.id),
    [id],
  );
});

test('a retried save makes one product, submitted once', async () => {
  const values = { name: 'Retried', sku: 'RETRY', mrpPaise: 100, submit: true };
  values.categoryId = (await market.category()).id;
  const save = () => brand.post('/products', values, { 'idempotency-key': 'one-save-only' });
  const [first, second] = [await save(), await save()];
  assert.deepEqual([second.id, second.status], [first.id, 'pending']);
  const { items } = await admin.get(`/audit-entries?targetId=${first.id}`);
  assert.deepEqual(items.map(entry => entry.action).sort(), ['product.create', 'product.submit']);
});

test('a SKU is unique within a brand, whatever its case and outer spaces', async () => {
  await market.draft(brand, { name: 'First', sku: 'Kc-1' });
  const { fields } = await refused(market.draft(brand, { sku: ' kC-1 ' }), 409, 'duplicate');
  assert.match(fields.sku, /First/);
  await refused(edit(await market.draft(brand), { sku: 'KC-1' }), 409, 'duplicate');
  await market.draft(rival, { sku: 'Kc-1' });
  await market.draft(brand, { name: 'First', sku: '' });
  await market.draft(brand, { name: 'First', sku: '' });
  const race = await Promise.allSettled([1, 2, 3].map(() => market.draft(brand, { sku: 'RACE' })));
  assert.deepEqual(race.map(({ reason }) => reason?.status ?? 201).sort(), [201, 409, 409]);
});

test('a waiting revision holds both SKUs, and its decision frees the one not kept', async () => {
  for (const [action, kept, freed] of [
    ['approve', 'new', 'old'],
    ['reject', 'old', 'new'],
  ]) {
    const take = which => market.draft(brand, { sku: `${action}-${which}` });
    const live = await market.product(brand, { sku: `${action}-old` });
    const revised = await edit(live, { sku: `${action}-new` });
    await refused(take('old'), 409, 'duplicate');
    await refused(take('new'), 409, 'duplicate');
    await decide(revised, action);
    await refused(take(kept), 409, 'duplicate');
    await take(freed);
  }
});

test('further edits amend the one revision, and undoing them leaves nothing to review', async () => {
  let product = await edit(await market.product(brand), { mrpPaise: 60_000 });
  product = await edit(product, { name: 'Bond Builder' });
  assert.deepEqual(product.pendingRevision, { mrpPaise: 60_000, name: 'Bond Builder' });
  assert.deepEqual([product.status, product.mrpPaise], ['approved', 50_000]);
  const waiting = async () => (await admin.get('/products?status=pending&q=bond')).items.length;
  assert.equal(await waiting(), 1);
  assert.deepEqual(await faultyFields(edit(product, { sku: '' })), ['sku']);
  product = await edit(product, { mrpPaise: 50_000, name: product.name });
  assert.deepEqual([product.pendingRevision, product.waitingSince], [null, null]);
});

test('a rejected revision is kept for its brand, to correct or discard', async () => {
  const owner = await market.member('brand');
  const revised = await edit(await market.product(owner), { unit: '1 l' }, owner);
  const rejected = await decide(revised, 'reject');
  assert.deepEqual(
    [rejected.status, rejected.rejectedRevision, rejected.rejectionReason],
    ['approved', { unit: '1 l' }, 'Label is unreadable'],
  );
  const counts = { draft: 0, pending: 0, approved: 1, rejected: 0, revision_rejected: 1 };
  assert.deepEqual(await owner.get('/products/counts'), counts);
  const kept = await act(owner, '/products', rejected, 'discard-revision');
  assert.deepEqual(
    [kept.unit, kept.rejectedRevision, kept.rejectionReason],
    ['250 ml', null, null],
  );
  assert.deepEqual(await owner.get('/products/counts'), { ...counts, revision_rejected: 0 });
});

test('an edit or a decision on a version that has since changed is refused', async () => {
  const seen = await act(brand, '/products', await market.draft(brand), 'submit');
  const edited = await edit(seen, { mrpPaise: 99_900 });
  await refused(edit(seen, { name: 'Stale' }), 409, 'version_conflict');
  await refused(decide(seen, 'approve'), 409, 'version_conflict');
  assert.equal((await edit(edited, { mrpPaise: 99_900 })).version, edited.version);
  const approved = await decide(edited, 'approve');
  await refused(decide(approved, 'approve'), 409, 'invalid_transition');
});

test('only a draft that was never approved can be deleted, which frees its SKU', async () => {
  const draft = await market.draft(brand);
  await refused(rival.delete(`/products/${draft.id}`), 404, 'not_found');
  await brand.delete(`/products/${draft.id}`);
  await refused(brand.get(`/products/${draft.id}`), 404, 'not_found');
  const live = await market.product(brand, { sku: draft.sku });
  await act(brand, '/products', live, 'withdraw');
  await refused(brand.delete(`/products/${live.id}`), 409, 'invalid_transition');
});

test('one brand cannot see, list, edit or submit another’s products', async () => {
  const draft = await market.draft(brand, { name: 'Unlaunched' });
  await refused(rival.get(`/products/${draft.id}`), 404, 'not_found');
  await refused(edit(draft, { name: 'Mine' }, rival), 404, 'not_found');
  await refused(act(rival, '/products', draft, 'submit'), 404, 'not_found');
  for (const path of ['/products', '/products/selection']) {
    assert.deepEqual((await rival.get(`${path}?brandId=${draft.brandId}&q=unlaunched`)).items, []);
  }
});

test('a bulk action does what it can, and names each product that it left out', async () => {
  const [ready, stale] = [await market.draft(brand), await market.draft(brand)];
  const bare = await brand.post('/products', { name: 'Bare' });
  const foreign = await market.draft(rival);
  await edit(stale, { unit: '1 l' });
  const items = [ready, ready, stale, bare, foreign].map(({ id, version }) => ({ id, version }));
  const { done, failed } = await brand.post('/products/bulk', { action: 'submit', items });
  assert.equal(done, 1);
  assert.deepEqual(
    failed.map(({ id, name, code }) => [id, name, code]),
    [
      [stale.id, stale.name, 'version_conflict'],
      [bare.id, 'Bare', 'invalid'],
      [foreign.id, undefined, 'not_found'],
    ],
  );
  const bulk = (user, body) => user.post('/products/bulk', { items, ...body });
  await refused(bulk(brand, { action: 'approve' }), 403, 'forbidden');
  assert.deepEqual(await faultyFields(bulk(admin, { action: 'reject' })), ['reason']);
  const tooMany = { action: 'approve', items: Array(501).fill(items[0]) };
  assert.deepEqual(await faultyFields(bulk(admin, tooMany)), ['items']);
});

test('a range longer than a page is selected, submitted and approved whole', async () => {
  const owner = await market.member('brand');
  const size = 105;
  for (let shade = 1; shade <= size; shade++) await market.draft(owner);
  for (const [user, status, action] of [
    [owner, 'draft', 'submit'],
    [admin, 'pending', 'approve'],
  ]) {
    const { items } = await user.get(
      `/products/selection?status=${status}&brandId=${owner.business.id}`,
    );
    assert.deepEqual(await user.post('/products/bulk', { action, items }), {
      done: size,
      failed: [],
    });
  }
  const wholesaler = await market.member('wholesaler');
  const { items } = await wholesaler.get(`/brands?q=${owner.business.name}`);
  assert.equal(items.find(({ id }) => id === owner.business.id).productCount, size);
});

test('a sideways phone photo is stored upright, without its metadata, and with a thumbnail', async () => {
  const redCorner = {
    input: await plainPicture('red', 400, 400).png().toBuffer(),
    top: 0,
    left: 0,
  };
  const photo = plainPicture('blue', 2400, 1600)
    .composite([redCorner])
    .withExif({ IFD0: { Make: 'Handset' }, IFD3: { GPSLatitude: '19/1 3/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg();
  assert.ok((await photo.toBuffer()).includes('Handset'));
  const key = await uploadImage(brand, photo);
  for (const [size, sides] of [
    ['full', [800, 1200]],
    ['thumb', [240, 360]],
  ]) {
    const stored = sharp(await market.stranger.get(`/files/${key}?size=${size}`));
    const { format, width, height, exif, xmp, orientation } = await stored.metadata();
    assert.deepEqual([format, width, height], ['webp', ...sides]);
    assert.deepEqual([exif, xmp, orientation], [undefined, undefined, undefined]);
    const topRight = { left: width - 10, top: 10, width: 1, height: 1 };
    const [red, , blue] = await stored.extract(topRight).raw().toBuffer();
    assert.ok(red > 200 && blue < 50, 'A quarter turn brings the red corner to the top right');
  }
});

test('a product takes up to five of its own brand’s images, in the order given', async () => {
  const images = await Promise.all([1, 2, 3, 4, 5, 6].map(() => uploadImage(brand)));
  const five = images.slice(1).reverse();
  assert.deepEqual((await market.draft(brand, { images: five })).images, five);
  for (const wrong of [images, [await uploadImage(rival)], brand.business.documents]) {
    assert.deepEqual(await faultyFields(market.draft(brand, { images: wrong })), ['images']);
  }
});
