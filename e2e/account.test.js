import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { fileForm } from '../backend/test/support/client.js';
import { act, BANDRA, PDF } from '../backend/test/support/market.js';
import { plainPicture } from '../backend/test/support/pictures.js';
import { eventually } from '../backend/test/support/server.js';
import {
  button,
  checkAccessibility,
  DESK,
  dialog,
  field,
  press,
  see,
  seeNo,
  startApp,
} from './support/app.js';
import { fill } from './support/joining.js';

const app = await startApp();
const { server, market } = app;
const { admin } = market;
afterEach(app.closePages);
after(app.stop);

const businessOf = async user => (await user.get('/me')).business;
const seeReviewOf = (page, name) => page.getByRole('heading', { name }).waitFor();

async function approve(page) {
  await press(page, 'Approve');
  await press(dialog(page), 'Approve');
}

test('a wrong code is refused, a new one comes after the countdown, and it can be pasted', async () => {
  const email = 'new@example.com';
  const page = await app.visit('', { prepare: context => context.clock.install() });
  await field(page, 'Email').fill('new@');
  await press(page, 'Send code');
  await see(page, 'Enter an email address');
  await checkAccessibility(page);
  await field(page, 'Email').fill(email);
  await server.codeFrom(email, () => press(page, 'Send code'));
  await see(page, 'printed in the server’s terminal');
  await field(page, 'Code').fill('1');
  await press(page, 'Sign in');
  await see(page, 'This code is wrong');
  await checkAccessibility(page);

  await page.clock.fastForward(30_000);
  const code = await server.codeFrom(email, () => press(page, 'Send a new code'));
  assert.ok(await button(page, /Send a new code in \d+ s/).isDisabled());
  await field(page, 'Code').fill(`Your sign-in code is ${code}. It works once, for 10 minutes.`);
  await field(page, 'Code').press('Enter');
  await see(page, 'What is your business?');
});

test('an old sign-in confirms by a fresh code to set a password, which then signs in', async () => {
  const salon = await market.member('salon');
  const page = await app.visitAs(salon, 'profile/password');
  const sessions = (await server.database()).collection('sessions');
  await sessions.updateMany({}, { $set: { byCodeAt: new Date(0) } });
  await field(page, 'New password').fill('marigold and henna');
  await checkAccessibility(page);
  await field(page, 'Code').fill(
    await server.codeFrom(salon.email, () => press(page, 'Save password')),
  );
  await checkAccessibility(page);
  await press(page, 'Confirm and save');
  await see(page, 'Password saved');
  await page.getByRole('tab', { name: 'Browse' }).waitFor();

  const other = await app.visit();
  await press(other, 'Use a password');
  await fill(other, { Email: salon.email, Password: 'marigold and henna' });
  await checkAccessibility(other);
  await press(other, 'Sign in');
  await other.getByRole('tab', { name: 'Browse' }).waitFor();
});

test('a suspended user sees why, and is let back in without touching anything', async () => {
  const salon = await market.member('salon');
  await admin.post(`/users/${salon.user.id}/suspend`, { reason: 'Membership has lapsed' });
  const page = await app.visitAs(salon);
  await see(page, 'Suspended', { exact: true });
  await see(page, 'Membership has lapsed');
  await page.clock.install();
  await page.reload();
  await see(page, 'Membership has lapsed');
  await checkAccessibility(page);
  await admin.post(`/users/${salon.user.id}/reinstate`, {});
  await eventually(async () => {
    await page.clock.fastForward(15_000);
    return page.getByRole('tab', { name: 'Browse' }).isVisible();
  });
});

test('Home counts live, and each decision opens the next application under the filter', async () => {
  const page = await app.visitAs(admin, '', { viewport: DESK });
  await see(page, 'Categories come first');
  await button(page, /^Registrations.*0$/).waitFor();
  await market.applicant('salon', { name: 'Aster Salon' });
  const skipped = await market.applicant('brand', { name: 'Basil Brand' });
  await market.applicant('salon', { name: 'Clove Salon' });
  await button(page, /^Registrations.*3$/).waitFor();
  await checkAccessibility(page);

  await press(page, /^Registrations/);
  await see(page, 'Basil Brand');
  await page.getByRole('radio', { name: 'Salon' }).click();
  await seeNo(page, 'Basil Brand');
  await press(page, /Aster Salon/);
  await seeReviewOf(page, 'Aster Salon');
  await checkAccessibility(page);
  await approve(page);
  await seeReviewOf(page, 'Clove Salon');
  await approve(page);
  await see(page, 'Choose an application');
  assert.equal((await businessOf(skipped)).regStatus, 'pending');
});

test('a review zooms a photo, opens a PDF, and corrects a flagged location', async () => {
  const salon = await market.applicant('salon', { lat: 28.6, lng: 77.2 });
  const { id, version, documents } = salon.business;
  const photo = await plainPicture('ivory').jpeg().toBuffer();
  const { key } = await salon.post('/files', fileForm(photo, { purpose: 'document' }));
  await salon.patch(`/businesses/${id}`, { version, documents: [...documents, key] });
  const page = await app.visitAs(admin, `registrations/${id}`);

  const picture = page.getByRole('img', { name: 'Document 2' });
  await picture.waitFor();
  const { width } = await picture.boundingBox();
  await press(page, 'Zoom in on document 2');
  await eventually(async () => (await picture.boundingBox()).width === width * 2);
  await checkAccessibility(page);

  await see(page, 'over 25 km from its pincode');
  await press(page, 'Correct location');
  await press(page, 'Use the centre of 400050');
  await press(page, 'Save');
  await seeNo(page, 'over 25 km from its pincode');
  const { lat, lng } = await businessOf(salon);
  assert.deepEqual({ lat, lng }, await admin.get('/geo/pincode/400050'));
  await button(page, 'Approve').waitFor();

  const opened = page
    .context()
    .waitForEvent('request', request => request.url().includes(`${documents[0]}?link=`));
  await press(page, /Open the PDF/);
  assert.deepEqual(await market.stranger.get((await opened).url().slice(server.url.length)), PDF);
});

test('an application that changes under an admin is not decided unseen', async () => {
  const salon = await market.applicant('salon');
  const { id, version } = salon.business;
  const page = await app.visitAs(admin, `registrations/${id}`);
  await press(page, 'Approve');
  const swapped = await salon.patch(`/businesses/${id}`, { version, name: 'Swapped Name' });
  await press(dialog(page), 'Approve');
  await see(page, 'This changed after you opened it');
  await seeReviewOf(page, 'Swapped Name');
  assert.equal((await businessOf(salon)).regStatus, 'pending');

  await press(page, 'I have checked it');
  await act(admin, '/businesses', swapped, 'approve');
  await see(page, 'it has been decided');
});

test('a change rejected while its form is open keeps what is typed, and can be sent again', async () => {
  const salon = await market.member('salon');
  const { id, version, name } = salon.business;
  const revised = await salon.patch(`/businesses/${id}`, { version, name: 'Saffron Spa' });
  const page = await app.visitAs(salon, 'profile/business');
  await field(page, 'Contact person').fill('Asha Rao');
  await act(admin, '/businesses', revised, 'reject', { reason: 'Name differs from the document' });
  await see(page, 'Name differs from the document');
  await eventually(async () => (await field(page, 'Business name').inputValue()) === name);

  await press(page, 'Edit that change');
  await press(page, 'Save changes');
  await see(page, 'Sent for review');
  const { contactName, pendingRevision } = await businessOf(salon);
  assert.deepEqual([contactName, pendingRevision], ['Asha Rao', { name: 'Saffron Spa' }]);
});

test('an approved business’s move waits as a diff, and does not take its old pin along', async () => {
  const salon = await market.member('salon');
  const page = await app.visitAs(salon, 'profile/business');
  await fill(page, { 'Contact person': 'Asha Rao', Pincode: '400 058' });
  await see(page, 'centre of pincode 400058');
  await checkAccessibility(page);
  await press(page, 'Save changes');
  await see(page, 'Sent for review');
  const { contactName, lat, pendingRevision } = await businessOf(salon);
  assert.deepEqual([contactName, lat], ['Asha Rao', BANDRA.lat]);
  assert.deepEqual(pendingRevision, {
    pincode: '400058',
    ...(await salon.get('/geo/pincode/400058')),
  });

  const desk = await app.visitAs(admin, `registrations/${salon.business.id}`);
  for (const shown of ['Changes asked for', '400050', '400058']) await see(desk, shown);

  await page.goto(`${server.url}/app/profile/business`);
  await press(page, 'Undo this change');
  await press(page, 'Save changes');
  await see(desk, 'decided or withdrawn');
});
