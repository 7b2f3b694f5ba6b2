import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { MAX_FILE_BYTES } from '#domain/files.js';
import { fileForm, refused } from './support/client.js';
import { act, businessDetails, openMarket, PDF } from './support/market.js';
import { plainPicture, uploadImage } from './support/pictures.js';
import { eventually, startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.stop());
const { admin, stranger, signIn, applicant, member } = await openMarket(server);

const upload = async (user, bytes, name = 'licence.pdf', purpose = 'document') =>
  (await user.post('/files', fileForm(bytes, { purpose }, name))).key;
const scan = (width, height) => plainPicture('ivory', width, height);
const register = (user, documents) =>
  user.post('/businesses', businessDetails('salon', { documents }));
const pdfOfSize = bytes => Buffer.concat([PDF, Buffer.alloc(bytes - PDF.length, ' ')]);

test('a document is judged by its bytes, whatever its name', async () => {
  const user = await signIn();
  for (const format of ['jpeg', 'png', 'webp']) {
    const key = await upload(user, await scan(40, 30).toFormat(format).toBuffer());
    assert.equal(
      (await user.call('GET', `/files/${key}`)).headers.get('content-type'),
      `image/${format}`,
    );
  }
  const { headers, body } = await user.call(
    'GET',
    `/files/${await upload(user, PDF, 'photo.jpg')}`,
  );
  assert.deepEqual(
    [headers.get('content-type'), headers.get('cache-control'), body],
    ['application/pdf', 'no-store', PDF],
  );
});

test('a photo is turned upright, scaled down and stripped of its metadata', async () => {
  const user = await signIn();
  const photo = await scan(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Phone' } })
    .jpeg()
    .toBuffer();
  assert.equal((await sharp(photo).metadata()).orientation, 6);
  const key = await upload(user, photo);
  const { width, height, exif } = await sharp(await user.get(`/files/${key}`)).metadata();
  assert.deepEqual([width, height, exif], [1200, 2400, undefined]);
  assert.equal((await sharp(await user.get(`/files/${key}?size=thumb`)).metadata()).height, 360);
});

test('an empty, damaged, unsupported or oversized file gets a sentence saying which', async () => {
  const user = await signIn();
  const photo = await scan(800, 800).png().toBuffer();
  const faults = [
    [Buffer.alloc(0), /empty/],
    [PDF.subarray(0, 60), /damaged/],
    [photo.subarray(0, photo.length / 2), /damaged/],
    [await scan(8, 8).gif().toBuffer(), /not supported/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), /not supported/],
  ];
  for (const [bytes, sentence] of faults) {
    assert.match((await refused(upload(user, bytes), 422, 'unsupported_file')).message, sentence);
  }
  await upload(user, pdfOfSize(MAX_FILE_BYTES));
  assert.match(
    (await refused(upload(user, pdfOfSize(MAX_FILE_BYTES + 1)), 413, 'too_large')).message,
    /over 5 MB/,
  );
});

test('nobody but its owner and admins can read a document, or get a link to it', async () => {
  const [owner, other] = await Promise.all([applicant('salon'), member('wholesaler')]);
  const path = `/files/${owner.business.documents[0]}`;
  for (const reader of [owner, admin]) assert.deepEqual(await reader.get(path), PDF);
  await refused(stranger.get(path), 401, 'unauthenticated');
  await refused(other.get(path), 404, 'not_found');
  await refused(other.post(`${path}/link`), 404, 'not_found');

  const { search } = new URL((await other.post('/links', { path })).url);
  await refused(stranger.get(path + search), 404, 'not_found');
});

test('a link opens one document for five minutes, and ends with its sign-in', async () => {
  const owner = await signIn();
  const [key, otherKey] = [await upload(owner, PDF), await upload(owner, PDF)];
  const { pathname, search, searchParams } = new URL((await owner.post(`/files/${key}/link`)).url);
  assert.deepEqual(await stranger.get(pathname + search), PDF);
  const { iat, exp } = JSON.parse(Buffer.from(searchParams.get('link').split('.')[1], 'base64url'));
  assert.equal(exp - iat, 5 * 60);
  await refused(stranger.get(`/files/${otherKey}${search}`), 401, 'unauthenticated');
  await owner.post('/auth/logout');
  await refused(stranger.get(pathname + search), 401, 'unauthenticated');
});

test('a business takes 1 to 5 documents, and only its owner’s', async () => {
  const [user, brand] = await Promise.all([signIn(), member('brand')]);
  const keys = [];
  while (keys.length < 6) keys.push(await upload(user, PDF));
  for (const documents of [[], keys, [keys[0], keys[0]], [keys[0], ...brand.business.documents]]) {
    assert.ok((await refused(register(user, documents), 422, 'invalid')).fields.documents);
  }
  assert.deepEqual((await register(user, keys.slice(1))).documents, keys.slice(1));

  const { id, version } = brand.business;
  const publicImage = await upload(brand, await scan(8, 8).png().toBuffer(), 'pack.png', 'image');
  for (const key of [keys[0], publicImage]) {
    await refused(brand.patch(`/businesses/${id}`, { version, documents: [key] }), 422, 'invalid');
  }
});

test('an upload that was never attached goes after 24 hours, bytes and all', async () => {
  const user = await signIn();
  const [attached, forgotten, recent] = await Promise.all([1, 2, 3].map(() => upload(user, PDF)));
  await register(user, [attached]);
  const database = await server.database();
  const uploads = database.collection('uploads');
  for (const [_id, hours] of [
    [attached, 25],
    [forgotten, 25],
    [recent, 23],
  ]) {
    await uploads.updateOne(
      { _id },
      { $set: { createdAt: new Date(Date.now() - hours * 3_600_000) } },
    );
  }
  const bytesOf = key =>
    database.collection('files.files').countDocuments({ filename: `${key}/full` });
  await server.runJobs();
  await eventually(async () => !(await uploads.findOne({ _id: forgotten })));
  assert.deepEqual(await Promise.all([attached, forgotten, recent].map(bytesOf)), [1, 0, 1]);
  await refused(user.get(`/files/${forgotten}`), 404, 'not_found');
});

test('a replaced document goes once neither the business nor its review names it', async () => {
  const owner = await applicant('salon');
  let { business } = owner;
  const keys = [...business.documents];
  const uploads = (await server.database()).collection('uploads');
  async function replace() {
    keys.push(await upload(owner, PDF));
    const edit = { version: business.version, documents: keys.slice(-1) };
    business = await owner.patch(`/businesses/${business.id}`, edit);
  }
  async function decide(user, action) {
    business = await act(user, '/businesses', business, action, { reason: 'Licence has lapsed' });
  }
  async function keptNextDay() {
    await uploads.updateMany({ _id: { $in: keys } }, { $set: { createdAt: new Date(0) } });
    await server.runJobs();
    const answers = await Promise.all(keys.map(key => admin.call('GET', `/files/${key}`)));
    return answers.flatMap(({ status }, index) => (status === 404 ? [] : index));
  }

  await decide(admin, 'reject');
  await replace();
  await decide(owner, 'submit');
  assert.deepEqual(await keptNextDay(), [0, 1]);
  await decide(admin, 'approve');
  await replace();
  assert.deepEqual(await keptNextDay(), [1, 2]);
  await decide(admin, 'reject');
  assert.deepEqual(await keptNextDay(), [1, 2]);
  await replace();
  assert.deepEqual(await keptNextDay(), [1, 3]);
  await decide(admin, 'approve');
  assert.deepEqual(await keptNextDay(), [3]);
  assert.equal(await uploads.countDocuments({ _id: { $in: keys } }), 1);
});

test('anyone sees an image and is told when there is none, but only its owner gets a link', async () => {
  const [brand, other] = await Promise.all([member('brand'), signIn()]);
  const path = `/files/${await uploadImage(brand)}`;
  await stranger.get(path);
  await refused(stranger.get(`/files/${'0'.repeat(40)}`), 404, 'not_found');
  await brand.post(`${path}/link`);
  await refused(other.post(`${path}/link`), 404, 'not_found');
});
