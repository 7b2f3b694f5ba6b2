// Who may call each route, written apart from the routes themselves so that one checks the other.
// An entry is `[who, example]`. The example, given the cast, makes a request that is valid for the
// first of `who`: `{ params, query, body, headers, file }`, with `afresh` if it works only once.
// The access test sends it as everyone, and the bad-input test spoils it.
import { randomUUID } from 'node:crypto';
import { REASON as reason, ROLES } from './cast.js';
import { fileForm } from './client.js';
import { act, businessDetails, PDF } from './market.js';

const each = (standing, roles = ROLES) => roles.map(role => `${standing} ${role}`);

/** Any approved member with one of these roles, or any admin. */
const any = (...roles) => [
  ...roles,
  ...each(
    'other',
    ROLES.filter(role => roles.includes(role)),
  ),
];
const hidden = (who, hiddenFrom) => Object.assign(who, { hiddenFrom });
/** The record's owners get through, and their rivals are told that it does not exist. */
const own = (...roles) => hidden(roles, any(...roles));

const butAdmins = who => who.filter(name => name !== 'admin');

const ADMIN = any('admin');
const SIGNED_IN = [...any('salon', 'wholesaler', 'brand', 'admin'), 'newcomer', ...each('pending')];
const EVEN_SUSPENDED = [...SIGNED_IN, ...each('suspended')];
const ANYONE = [...EVEN_SUSPENDED, 'stranger'];
/** Like `own`, on a route that asks only for a sign-in. */
const only = (...names) => hidden(names, SIGNED_IN);

const sending = body => () => ({ body });
const at = make => async cast => ({ params: [(await make(cast)).id] });
const on = (make, body) => async cast => {
  const { id, version } = await make(cast);
  return {
    params: [id],
    body: { version, ...(typeof body === 'function' ? await body(cast) : body) },
  };
};

const ownBusiness = cast => cast.business(cast.salon);
const application = async cast => (await cast.market.applicant('salon')).business;
const rejected = async cast => {
  const business = await cast.business(cast.users['pending salon']);
  return act(cast.admin, '/businesses', business, 'reject', { reason });
};
const category = cast => cast.market.category();
const draft = cast => cast.draft();
const submitted = cast => cast.submitted();
const product = cast => cast.product();
const revised = async cast => {
  const { id, version } = await cast.product();
  return cast.brand.patch(`/products/${id}`, { version, mrpPaise: 100 });
};
const offered = cast => ({ id: cast.liveOffer.productId });
const offer = cast => cast.offer();
const order =
  (...actions) =>
  cast =>
    cast.order(...actions);
const someUser = async cast => (await cast.market.signIn()).user;
const document = async cast => ({ params: [await cast.document(cast.salon)] });

const suspendedUser = async cast =>
  cast.admin.post(`/users/${(await someUser(cast)).id}/suspend`, { reason });
const othersDeletion = async cast => (await cast.market.signIn()).post('/deletion-requests');
const ownDeletion = async ({ salon }) =>
  (await salon.get('/me')).deletionRequest ?? salon.post('/deletion-requests');
const sheet = () => Buffer.from(`Name,SKU,MRP\nHair oil,${randomUUID()},250\n`);
const preview = ({ brand }) => brand.post('/imports', fileForm(sheet()));
const bulk = ({ id, version }) => ({ body: { action: 'submit', items: [{ id, version }] } });

const terms = { discountPct: 10, stock: 5, minQty: 1, active: true };
const once = () => ({ 'idempotency-key': randomUUID() });
const lines = ({ liveOffer: { id, unitPricePaise } }) => [{ offerId: id, qty: 2, unitPricePaise }];

// prettier-ignore
export const ROUTE_TABLE = {
  'GET /health': [ANYONE],
  'GET /queues': [ADMIN],

  'POST /auth/code': [ANYONE, () => ({ body: { email: `${randomUUID()}@example.com` }, afresh: true })],
  'POST /auth/login': [ANYONE, async cast => ({ body: await cast.credentials(), afresh: true })],
  'POST /auth/refresh': [ANYONE, cast => ({ body: { refreshToken: cast.newcomer.refreshToken } })],
  'GET /me': [EVEN_SUSPENDED],
  'PUT /me/password': [SIGNED_IN, sending({ password: 'a long enough password' })],

  'POST /files': [SIGNED_IN, () => ({ file: PDF, body: { purpose: 'document' } })],
  'GET /files/:key': [only('salon', 'admin'), document],
  'POST /files/:key/link': [only('salon', 'admin'), document],
  'POST /links': [SIGNED_IN, sending({ path: '/exports/orders.xlsx' })],

  'GET /geo/pincode/:pin': [SIGNED_IN, () => ({ params: ['400050'] })],
  'GET /businesses': [ADMIN],
  'GET /businesses/:id': [only('salon', 'admin'), at(ownBusiness)],
  'PATCH /businesses/:id': [only('salon', 'admin'), on(ownBusiness, { lat: 19.0596, lng: 72.8295 })],
  'POST /businesses/:id/submit': [hidden(['pending salon'], butAdmins(SIGNED_IN)), on(rejected)],
  'POST /businesses/:id/approve': [ADMIN, on(application)],
  'POST /businesses/:id/reject': [ADMIN, on(application, { reason })],

  'GET /categories': [SIGNED_IN],
  'POST /categories': [ADMIN, () => ({ body: { name: randomUUID() } })],
  'PATCH /categories/:id': [ADMIN, on(category, { sortOrder: 3 })],
  'POST /categories/:id/archive': [ADMIN, at(category)],
  'POST /categories/:id/move-products': [ADMIN, on(category, async cast => ({ toCategoryId: (await category(cast)).id }))],

  'GET /products': [any('wholesaler', 'brand', 'admin')],
  'GET /products/counts': [any('brand')],
  'GET /products/:id': [hidden(['brand', 'admin'], any(...ROLES)), at(draft)],
  'GET /products/selection': [any('brand', 'admin')],
  'GET /brands': [any('wholesaler', 'salon', 'admin')],
  'POST /products': [any('brand'), sending({ name: 'Argan oil' })],
  'POST /products/bulk': [any('brand'), async cast => bulk(await draft(cast))],
  'PATCH /products/:id': [own('brand'), on(product, { mrpPaise: 100 })],
  'DELETE /products/:id': [own('brand'), at(draft)],
  'POST /products/:id/submit': [own('brand'), on(draft)],
  'POST /products/:id/withdraw': [own('brand'), on(product)],
  'POST /products/:id/discard-revision': [own('brand'), on(revised)],
  'POST /products/:id/approve': [ADMIN, on(submitted)],
  'POST /products/:id/reject': [ADMIN, on(submitted, { reason })],
  'POST /products/:id/take-down': [ADMIN, on(product, { reason })],

  'GET /offers': [any('wholesaler')],
  'GET /offers/counts': [any('wholesaler')],
  'GET /offers/:id': [own('wholesaler'), at(offer)],
  'GET /offers/:id/stock': [own('wholesaler'), at(offer)],
  'POST /offers': [any('wholesaler'), async cast => ({ body: { ...terms, productId: (await product(cast)).id } })],
  'POST /offers/bulk': [any('wholesaler'), async cast => ({ body: { ...terms, productIds: [(await product(cast)).id] } })],
  'POST /offers/turn-back-on': [any('wholesaler')],
  'POST /offers/confirm-discounts': [any('wholesaler')],
  'PATCH /offers/:id': [own('wholesaler'), on(offer, terms)],
  'POST /offers/:id/stock': [own('wholesaler'), on(offer, { delta: 1 })],
  'GET /sales': [any('wholesaler')],

  'GET /browse': [any('salon')],
  'GET /browse/summary': [any('salon')],
  'GET /browse/offers': [any('salon'), cast => ({ query: { ids: cast.liveOffer.id } })],
  'GET /products/:id/offers': [any('salon'), at(offered)],
  'GET /wholesalers': [any('salon')],
  'GET /wholesalers/:id/shelf': [any('salon'), at(cast => cast.wholesaler.business)],
  'GET /wholesalers/:id/compare': [any('salon'), ({ liveOffer }) => ({ params: [liveOffer.wholesalerId], query: { lines: `${liveOffer.productId}:2` } })],
  'GET /supply': [any('salon')],

  'GET /orders': [any('salon', 'wholesaler', 'admin')],
  'GET /orders/counts': [any('salon', 'wholesaler', 'admin')],
  'GET /orders/:id': [own('salon', 'wholesaler', 'admin'), at(order())],
  'GET /orders/:id/slip.pdf': [own('wholesaler', 'salon'), at(order('accept'))],
  'POST /orders': [any('salon'), cast => ({ headers: once(), body: { wholesalerId: cast.liveOffer.wholesalerId, lines: lines(cast) } })],
  'PATCH /orders/:id': [own('salon'), on(order(), cast => ({ lines: lines(cast) }))],
  'POST /orders/:id/accept': [own('wholesaler'), on(order())],
  'POST /orders/:id/reject': [own('wholesaler'), on(order(), { reason })],
  'POST /orders/:id/request-edit': [own('wholesaler'), on(order(), cast => ({ reason, lines: [{ offerId: cast.liveOffer.id, qty: 0 }] }))],
  'POST /orders/:id/dispatch': [own('wholesaler'), on(order('accept'))],
  'POST /orders/:id/deliver': [own('wholesaler', 'admin'), on(order('accept', 'dispatch'))],
  'POST /orders/:id/receive': [own('salon'), on(order('accept', 'dispatch', 'deliver'))],
  'POST /orders/:id/report-problem': [own('salon'), on(order('accept', 'dispatch'), { reason })],
  'POST /orders/:id/cancel': [own('salon', 'admin'), on(order(), { reason })],

  'GET /users': [ADMIN],
  'POST /users/:id/suspend': [ADMIN, on(someUser, { reason })],
  'POST /users/:id/reinstate': [ADMIN, at(suspendedUser)],
  'GET /users/:id': [ADMIN, at(someUser)],
  'GET /audit-entries': [ADMIN],

  'POST /deletion-requests': [butAdmins(EVEN_SUSPENDED)],
  'POST /deletion-requests/:id/withdraw': [hidden(['salon'], EVEN_SUSPENDED), at(ownDeletion)],
  'GET /deletion-requests': [ADMIN],
  'POST /deletion-requests/:id/complete': [ADMIN, at(othersDeletion)],

  'POST /imports': [any('brand', 'wholesaler'), () => ({ file: sheet() })],
  'PATCH /imports/:id': [hidden(['brand'], any('brand', 'wholesaler')), on(preview, { columns: { name: 'Name' } })],
  'POST /imports/:id/apply': [hidden(['brand'], any('brand', 'wholesaler')), on(preview, { skipErrors: true })],
  'GET /exports/:kind.xlsx': [any('wholesaler', 'salon'), () => ({ params: ['orders'] })],

  // Last, since these change the standing of whoever calls them.
  'POST /businesses': [['newcomer', ...butAdmins(SIGNED_IN)], async cast => ({ body: { ...businessDetails('salon'), documents: [await cast.document(cast.newcomer)] } })],
  'POST /auth/logout': [EVEN_SUSPENDED],
};
