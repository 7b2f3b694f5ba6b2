import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fileForm, refused } from './support/client.js';
import {
  act,
  ADMIN_EMAIL,
  BANDRA,
  businessDetails,
  kmNorthOf,
  openMarket,
  PDF,
} from './support/market.js';
import { eventually, startTestServer } from './support/server.js';

const SECOND_ADMIN = 'second@example.com';
const server = await startTestServer({ env: { ADMIN_EMAIL: `${ADMIN_EMAIL},${SECOND_ADMIN}` } });
after(() => server.stop());
const { admin, signIn, applicant, member } = await openMarket(server);

const NO_PIN = { lat: undefined, lng: undefined };
const REASON = { reason: 'Tax ID unreadable' };

const reviewOf = ({ business }) => admin.get(`/businesses/${business.id}`);
const decide = async (user, action, body) =>
  act(admin, '/businesses', await reviewOf(user), action, body);
const edit = async (user, changes, editor = user) =>
  editor.patch(`/businesses/${user.business.id}`, {
    version: (await reviewOf(user)).version,
    ...changes,
  });
const queue = async query =>
  (await admin.get(`/businesses?regStatus=pending&${query}`)).items.map(({ id }) => id);
const pinOf = ({ lat, lng }) => ({ lat, lng });

test('an application is tidied and pending, and unlocks nothing until it is approved', async () => {
  const salon = await applicant('salon', {
    name: '  Lotus Salon ',
    phone: '091234-56780',
    taxId: '29 aagcb7383j1z4',
    pincode: '400 050',
  });
  const { name, phone, taxId, pincode, regStatus } = salon.business;
  assert.deepEqual(
    [name, phone, taxId, pincode, regStatus],
    ['Lotus Salon', '+919123456780', '29AAGCB7383J1Z4', '400050', 'pending'],
  );
  await refused(salon.get('/browse'), 403, 'not_approved');

  const [own, admins] = await Promise.all([salon.connect(), admin.connect()]);
  const { registrations } = await admin.get('/queues');
  await decide(salon, 'approve');
  await salon.get('/browse');
  await eventually(() => own.events.some(event => event.name === 'account:updated'));
  await eventually(() => admins.events.at(-1).registrations === registrations - 1);
  [own, admins].forEach(socket => socket.close());
});

test('each faulty field is named, and a double tap registers one business', async () => {
  const user = await signIn();
  const faulty = businessDetails('salon', {
    name: ' ',
    phone: '123',
    taxId: 'x',
    pincode: '4',
    documents: [],
  });
  const { fields } = await refused(user.post('/businesses', faulty), 422, 'invalid');
  assert.deepEqual(Object.keys(fields).sort(), ['documents', 'name', 'phone', 'pincode', 'taxId']);

  const { key } = await user.post('/files', fileForm(PDF, { purpose: 'document' }));
  const details = businessDetails('salon', { documents: [key] });
  const answers = await Promise.all([1, 2].map(() => user.call('POST', '/businesses', details)));
  assert.deepEqual(answers.map(({ status, body }) => body.error?.code ?? status).sort(), [
    201,
    'duplicate',
  ]);
});

test('without GPS a business is at its pincode’s centre, and an unknown pincode needs a pin', async () => {
  const salon = await applicant('salon', NO_PIN);
  assert.deepEqual(pinOf(salon.business), await salon.get('/geo/pincode/400050'));
  assert.deepEqual(
    pinOf(await edit(salon, { pincode: '110001' })),
    await salon.get('/geo/pincode/110001'),
  );

  await refused(salon.get('/geo/pincode/999999'), 404, 'not_found');
  const { fields } = await refused(
    applicant('salon', { ...NO_PIN, pincode: '999999' }),
    422,
    'invalid',
  );
  assert.match(fields.pincode, /GPS, a neighbouring pincode or coordinates/);
  assert.deepEqual(pinOf((await applicant('salon', { pincode: '999999' })).business), BANDRA);
  await refused(applicant('salon', { lng: undefined }), 422, 'invalid');
});

test('nobody can approve or promote themselves, or touch another’s business', async () => {
  const wishes = {
    regStatus: 'approved',
    role: 'admin',
    ownerId: admin.user.id,
    pendingRevision: { name: 'X' },
  };
  const salon = await applicant('salon', wishes);
  await edit(salon, wishes);
  await refused(edit(salon, { type: 'admin' }), 422, 'invalid');
  await refused(act(salon, '/businesses', salon.business, 'approve'), 403, 'forbidden');
  await refused(act(salon, '/businesses', salon.business, 'submit'), 409, 'invalid_transition');
  const { user, business } = await salon.get('/me');
  assert.deepEqual(
    [user.role, business.regStatus, business.pendingRevision],
    ['salon', 'pending', null],
  );

  const other = await member('salon');
  await refused(other.get(`/businesses/${business.id}`), 404, 'not_found');
  await refused(edit(salon, { name: 'Taken' }, other), 404, 'not_found');
  await refused(
    admin.post('/businesses', businessDetails('salon', { documents: business.documents })),
    403,
    'forbidden',
  );
});

test('a rejected application is corrected and resubmitted, and the admin sees its past', async () => {
  const brand = await applicant('brand');
  await refused(decide(brand, 'reject', { reason: ' Too short  ' }), 422, 'invalid');
  await decide(brand, 'reject', REASON);
  assert.equal((await brand.get('/me')).business.rejectionReason, REASON.reason);
  await refused(decide(brand, 'approve'), 409, 'invalid_transition');

  const edited = await edit(brand, { type: 'wholesaler', taxId: '33AAACH7409R1Z8' });
  assert.deepEqual([edited.regStatus, edited.deliveryRadiusKm], ['rejected', 15]);
  const resubmitted = await act(brand, '/businesses', edited, 'submit');
  assert.deepEqual([resubmitted.regStatus, resubmitted.rejectionReason], ['pending', null]);
  const { rejections, rejectedValues } = await reviewOf(brand);
  assert.deepEqual(
    [rejections[0].reason, rejectedValues.taxId],
    [REASON.reason, brand.business.taxId],
  );

  await decide(brand, 'approve');
  assert.equal((await brand.get('/me')).user.role, 'wholesaler');
  await refused(edit(brand, { type: 'salon' }), 422, 'invalid');
});

test('the queue is oldest first, and is filtered by type and searched', async () => {
  const first = await applicant('salon', { name: 'Zinnia Café Salon', phone: '9000012345' });
  const second = await applicant('brand', { name: 'Zinnia Herbals' });
  const ids = [first.business.id, second.business.id];
  await edit(first, { contactName: 'Edited Later' });
  assert.deepEqual(await queue('q=zinn'), ids);
  assert.deepEqual(await queue('q=zinn&type=brand'), [ids[1]]);
  for (const q of ['cafe', '090000 12345', '%2B919000012345', first.business.taxId]) {
    assert.deepEqual(await queue(`q=${q}`), [ids[0]], q);
  }
});

test('flags tell the admin, and only the admin, what to look at, and block nothing', async () => {
  const shared = { taxId: '27AAPFU0939F1ZV', phone: '9111122222' };
  const centre = await admin.get('/geo/pincode/400050');
  const first = await applicant('salon', { ...shared, ...kmNorthOf(centre, 24.9) });
  assert.deepEqual((await reviewOf(first)).flags, []);

  const branch = await applicant('salon', { ...shared, ...kmNorthOf(centre, 25.1) });
  assert.deepEqual((await reviewOf(branch)).flags, [
    'duplicate_tax_id',
    'duplicate_phone',
    'far_from_pincode',
  ]);
  assert.equal((await branch.get(`/businesses/${branch.business.id}`)).flags, undefined);
  assert.equal((await decide(branch, 'approve')).regStatus, 'approved');

  await edit(branch, { taxId: '22AAAAA0000A1Z5', phone: '9111133333', ...centre });
  assert.deepEqual((await reviewOf(branch)).flags, ['tax_id_checksum']);
});

test('a new phone applies at once, while a new name waits and trading goes on', async () => {
  const salon = await member('salon', { name: 'Old Name' });
  const edited = await edit(salon, { name: 'Quince Studio', phone: '9222233333' });
  assert.deepEqual(
    [edited.name, edited.phone, edited.pendingRevision],
    ['Old Name', '+919222233333', { name: 'Quince Studio' }],
  );
  await salon.get('/browse');
  assert.deepEqual(await queue('q=quince'), [salon.business.id]);

  await edit(salon, { address: '3 Pali Hill' });
  const approved = await decide(salon, 'approve');
  assert.deepEqual(
    [approved.name, approved.address, approved.pendingRevision],
    ['Quince Studio', '3 Pali Hill', null],
  );
  assert.deepEqual(await queue('q=quince'), []);
});

test('a change that is undone or rejected leaves the queue, and the business as it was', async () => {
  const salon = await member('salon', { name: 'Yarrow Salon' });
  await edit(salon, { name: 'Yarrow Spa' });
  assert.equal((await edit(salon, { name: 'Yarrow Salon' })).pendingRevision, null);
  assert.deepEqual(await queue('q=yarrow'), []);

  await edit(salon, { name: 'Yarrow Spa' });
  await decide(salon, 'reject', REASON);
  const { name, regStatus, rejectionReason, rejectedRevision } = (await salon.get('/me')).business;
  assert.deepEqual(
    [name, regStatus, rejectionReason, rejectedRevision],
    ['Yarrow Salon', 'approved', REASON.reason, { name: 'Yarrow Spa' }],
  );
  await salon.get('/browse');
});

test('an admin corrects only the location, and during a move it is the new one', async () => {
  const salon = await member('salon');
  const [corrected, moved] = [kmNorthOf(BANDRA, 1), kmNorthOf(BANDRA, 2)];
  const live = await edit(salon, { ...corrected, name: 'Renamed' }, admin);
  assert.deepEqual(
    [pinOf(live), live.name, live.pendingRevision],
    [corrected, salon.business.name, null],
  );

  await edit(salon, { address: '9 Linking Road' });
  assert.deepEqual(pinOf(await edit(salon, moved, admin)), corrected);
  assert.deepEqual(pinOf(await decide(salon, 'approve')), moved);
});

test('an admin cannot approve a version that the applicant has since changed', async () => {
  const salon = await applicant('salon');
  await edit(salon, { name: 'Swapped' });
  await refused(act(admin, '/businesses', salon.business, 'approve'), 409, 'version_conflict');
  assert.equal((await reviewOf(salon)).regStatus, 'pending');
});

test('two admins deciding at once produce one decision', async () => {
  const second = await signIn(SECOND_ADMIN);
  for (let round = 0; round < 4; round++) {
    const { business } = await applicant('wholesaler');
    const outcomes = await Promise.allSettled([
      act(admin, '/businesses', business, 'approve'),
      act(second, '/businesses', business, 'reject', REASON),
    ]);
    const [won, lost] = outcomes.sort((a, b) => a.status.localeCompare(b.status));
    assert.equal(lost.reason.refusal.code, 'version_conflict');
    assert.equal((await reviewOf({ business })).regStatus, won.value.regStatus);
    const { items } = await admin.get(`/audit-entries?targetId=${business.id}`);
    assert.equal(items.filter(({ action }) => action !== 'business.register').length, 1);
  }
});

test('a salon’s record can be sent back whole, with one field changed', async () => {
  const salon = await member('salon');
  const { business } = await salon.get('/me');
  const saved = await salon.patch(`/businesses/${business.id}`, {
    ...business,
    contactName: 'Asha',
  });
  assert.deepEqual([saved.contactName, saved.pendingRevision], ['Asha', null]);
});
