import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { MAX_FILE_BYTES } from '#domain/files.js';
import { act, BANDRA, kmNorthOf } from '../backend/test/support/market.js';
import { plainPicture } from '../backend/test/support/pictures.js';
import {
  button,
  checkAccessibility,
  dialog,
  field,
  isDisabled,
  press,
  see,
  seeNo,
  SMALL_PHONE,
  startApp,
} from './support/app.js';
import {
  attach,
  attachLicence,
  fill,
  LICENCE,
  signIn,
  startApplication,
} from './support/joining.js';

const app = await startApp();
const { server, market } = app;
afterEach(app.closePages);
after(app.stop);

const gpsAt = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});
const businessOf = async user => (await user.get('/me')).business;
const pinOf = ({ lat, lng }) => ({ lat, lng });
const seeBrowse = page => page.getByRole('tab', { name: 'Browse', selected: true }).waitFor();

async function submit(page) {
  await press(page, 'Submit');
  await see(page, 'Pending', { exact: true });
}

async function newcomer(options) {
  const user = await market.signIn();
  return { user, page: await app.visitAs(user, '', options) };
}

test('check 1: a salon registers with GPS and a document, and approval opens Browse', async () => {
  const page = await app.visit('', gpsAt(BANDRA));
  await signIn(server, page, 'lotus@example.com');
  await see(page, 'What is your business?');
  await checkAccessibility(page);
  await startApplication(page, 'Salon', 'Lotus Salon');
  await press(page, 'Use my location');
  await see(page, 'Location pinned');
  await checkAccessibility(page);
  await attachLicence(page);
  await see(page, '+91 98765 43210');
  await checkAccessibility(page);
  await submit(page);
  await checkAccessibility(page);

  const desk = await app.visitAs(market.admin, 'registrations');
  await press(desk, /Lotus Salon/);
  await see(desk, '19.0596, 72.8295');
  await press(desk, 'Approve');
  await press(dialog(desk), 'Approve');
  await seeBrowse(page);
});

test('check 1: with GPS denied, the pincode places the salon', async () => {
  const { user, page } = await newcomer({ viewport: SMALL_PHONE, permissions: [] });
  await startApplication(page, 'Salon', 'Jasmine Parlour');
  await press(page, 'Use my location');
  await see(page, 'Location permission was denied');
  await see(page, 'centre of pincode 400050');
  await attachLicence(page);
  await submit(page);

  const business = await businessOf(user);
  assert.deepEqual(pinOf(business), await user.get('/geo/pincode/400050'));
  await act(market.admin, '/businesses', business, 'approve');
  await seeBrowse(page);
});

test('check 2: a rejected brand sees the reason, edits, resubmits and is pending again', async () => {
  const brand = await market.applicant('brand', { name: 'Kesar Naturals' });
  const page = await app.visitAs(brand);
  const desk = await app.visitAs(market.admin, `registrations/${brand.business.id}`);
  await press(desk, 'Reject');
  await field(desk, 'Reason').fill('Blurred');
  await press(dialog(desk), 'Reject');
  await see(desk, 'at least 10 characters');
  await press(desk, 'Tax ID unreadable');
  await checkAccessibility(desk);
  await press(dialog(desk), 'Reject');

  await see(page, 'Tax ID unreadable');
  await checkAccessibility(page);
  await press(page, 'Edit and resubmit');
  await field(page, 'GSTIN').fill('22AAAAA0000A1Z5');
  await see(page, 'may have a typing mistake');
  await checkAccessibility(page);
  await press(page, 'Step 4: Check');
  // The edit is saved, and then the network fails, so Retry has only that answer to go by.
  await server.fail('POST /businesses/.*/submit');
  await server.fail('GET /me', { times: 100 });
  await press(page, 'Resubmit');
  await press(page, 'Retry');
  await see(page, 'Pending', { exact: true });
  await server.heal();
  const { regStatus, taxId, ...business } = await businessOf(brand);
  assert.deepEqual([regStatus, taxId, pinOf(business)], ['pending', '22AAAAA0000A1Z5', BANDRA]);

  await desk.goto(`${server.url}/app/registrations/${business.id}`);
  for (const shown of ['Tax ID unreadable', brand.business.taxId, taxId]) await see(desk, shown);
});

test('what was typed survives going back, closing the app, no network and a server error', async () => {
  const { user, page } = await newcomer();
  await press(page, /^Wholesaler/);
  await press(page, 'Continue');
  await see(page, 'Enter the business name.');
  await press(page, 'Back');
  await startApplication(page, 'Wholesaler', 'Ganesh Traders');
  await attachLicence(page);
  await see(page, 'Step 4 of 4');

  await page.goto(`${server.url}/app/`);
  await press(page, 'Continue registration');
  await see(page, '12 Hill Road');
  await page.context().setOffline(true);
  await isDisabled(button(page, 'Submit'));
  await page.context().setOffline(false);
  await server.fail('POST /businesses');
  await press(page, 'Submit');
  await press(page, 'Retry');
  await see(page, 'Pending', { exact: true });
  const { name, type, documents } = await businessOf(user);
  assert.deepEqual([name, type, documents.length], ['Ganesh Traders', 'wholesaler', 1]);
});

test('each GPS failure has its sentence, and an unknown pincode has ways out', async () => {
  const { user, page } = await newcomer();
  await startApplication(page, 'Salon', 'New Town Salon', '999999');
  for (const [code, label, sentence] of [
    [2, 'Use my location', 'switched off'],
    [3, 'Try GPS again', 'took too long'],
  ]) {
    await page.evaluate(
      error => {
        navigator.geolocation.getCurrentPosition = (found, fail) => fail(error);
      },
      { code },
    );
    await press(page, label);
    await see(page, sentence);
  }
  await see(page, 'not in our table');
  await press(page, 'Continue');
  await see(page, 'set a location pin');

  await press(page, 'Nearby pincode');
  await field(page, 'Neighbouring pincode').fill('400050');
  await press(page, 'Set the pin');
  await see(page, 'Location pinned');
  await press(page, 'Type coordinates');
  await fill(page, { Latitude: '19.5', Longitude: '200' });
  await press(page, 'Set the pin');
  await see(page, 'Enter a longitude');
  await checkAccessibility(page);
  await field(page, 'Longitude').fill('73');
  await press(page, 'Set the pin');
  await attachLicence(page);
  await submit(page);
  const { pincode, lat, lng } = await businessOf(user);
  assert.deepEqual([pincode, lat, lng], ['999999', 19.5, 73]);
});

test('a far pin is warned of, a bad file is named, and the other documents stay', async () => {
  const far = kmNorthOf(await market.admin.get('/geo/pincode/400050'), 40);
  const { user, page } = await newcomer(gpsAt(far));
  await startApplication(page, 'Salon', 'Tulsi Salon');
  await press(page, 'Use my location');
  await see(page, 'The pin is 40 km from this pincode');
  await press(page, 'Continue');
  await see(page, 'Step 3 of 4');
  await press(page, 'Continue');
  await see(page, 'Attach at least one document.');

  await server.fail('POST /files');
  await attach(page, LICENCE);
  await press(page, 'Retry');
  await see(page, 'PDF uploaded');
  const faults = {
    'is empty': Buffer.alloc(0),
    'over 5 MB': Buffer.alloc(MAX_FILE_BYTES + 1),
    'is damaged': LICENCE.buffer.subarray(0, 60),
    'not supported': Buffer.from('Just some notes'),
  };
  for (const [sentence, buffer] of Object.entries(faults)) {
    await attach(page, { ...LICENCE, name: 'bad.pdf', buffer });
    await see(page, sentence);
    await press(page, 'Discard bad.pdf');
  }
  await attach(page, { ...LICENCE, name: 'spare.pdf' });
  await see(page, '2 of 5');
  await checkAccessibility(page);
  await press(page, 'Remove document 2');

  // Padded past the limit, as a camera's photos are, so that it goes only if it is scaled down.
  const photo = await plainPicture('ivory', 3000, 2000).jpeg().toBuffer();
  const buffer = Buffer.concat([photo, Buffer.alloc(MAX_FILE_BYTES)]);
  await press(page, 'Replace document 1');
  await attach(page, { name: 'licence.jpg', mimeType: 'image/jpeg', buffer }, dialog(page));
  await see(page, 'Photo uploaded');
  await seeNo(page, 'PDF uploaded');
  await press(page, 'Continue');
  await submit(page);
  const { documents } = await businessOf(user);
  assert.equal(documents.length, 1);
  assert.equal(
    (await user.call('GET', `/files/${documents[0]}`)).headers.get('content-type'),
    'image/jpeg',
  );
});
