import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { distanceKm } from '#domain/distance.js';
import { act, BANDRA, kmNorthOf, openMarket } from './support/market.js';
import { startTestServer } from './support/server.js';
import { setRadius } from './support/town.js';

const SEED = 20_260_105;
const STEPS = 120;
// Plain words, so that this test can search and sort them without the server's own rules.
const NAMES = ['argan oil', 'argan serum', 'keratin mask', 'keratin oil', 'olive wax', 'rose mask'];
const REASON = { reason: 'A reason of some length' };

const server = await startTestServer();
after(server.stop);
const market = await openMarket(server);
const database = await server.database();
const { admin } = market;

const atKm = (type, km, details) => market.member(type, { ...kmNorthOf(BANDRA, km), ...details });
const brands = await Promise.all(['Zora', 'Olivia'].map(name => atKm('brand', 0, { name })));
const wholesalers = await Promise.all([2, 6, 12, 24].map(km => atKm('wholesaler', km)));
const salons = await Promise.all([0, 20].map(km => atKm('salon', km)));
const hair = await market.category('Hair');
const leaves = [
  await market.category('Oils', hair.id),
  await market.category('Masks', hair.id),
  await market.category('Skin'),
];

const among = (list, n) => list[n % list.length];
const mrpOf = n => among([19_900, 49_900, 50_000, 120_000], n);
const discountOf = n => among([0, 10, 12.5, 18.5, 42.5, 90], n);
const [products, offers] = [[], []];

async function addProduct(a, b) {
  const brand = among(brands, a);
  const fields = { name: among(NAMES, b), mrpPaise: mrpOf(a), categoryId: among(leaves, a).id };
  products.push({ brand, id: (await market.product(brand, fields)).id });
}

async function addOffer(wholesaler, product, n) {
  const { id } = await market.offer(wholesaler, product, { discountPct: discountOf(n), stock: 5 });
  offers.push({ wholesaler, id });
}

async function changeOffer(n, changesOf) {
  const { wholesaler, id } = among(offers, n);
  const offer = await wholesaler.get(`/offers/${id}`);
  return wholesaler.patch(`/offers/${id}`, { version: offer.version, ...changesOf(offer) });
}

async function revise(n, changes) {
  const { brand, id } = among(products, n);
  const { version } = await brand.get(`/products/${id}`);
  const revised = await brand.patch(`/products/${id}`, { version, ...changes });
  return act(admin, '/products', revised, 'approve');
}

/** Each takes two random numbers, and calls `check` in any state that it does not leave behind. */
const CHANGES = {
  addProduct,
  addOffer: (a, b) => addOffer(among(wholesalers, a), products.at(-1 - (b % 4)), a + b),
  discount: (a, b) => changeOffer(a, () => ({ discountPct: discountOf(b) })),
  stock: a => changeOffer(a, ({ stock }) => ({ stock: stock > 0 ? 0 : 5 })),
  toggle: a => changeOffer(a, ({ active }) => ({ active: !active })),
  mrp: (a, b) => revise(a, { mrpPaise: mrpOf(b) }),
  rename: (a, b) => revise(a, { name: among(NAMES, b), categoryId: among(leaves, b).id }),
  turnBackOn: a => among(wholesalers, a).post('/offers/turn-back-on', {}),
  radius: (a, b) => setRadius(among(wholesalers, a), among([5, 10, 15, 30], b)),
  async sellOut(a, b) {
    const { wholesaler, id } = among(offers, a);
    const offer = await wholesaler.get(`/offers/${id}`);
    const order = await market.order(among(salons, b), [[offer, offer.stock]]);
    await act(wholesaler, '/orders', order, 'accept');
  },
  async takeDown(a, b, check) {
    const { brand, id } = among(products, a);
    const live = await admin.get(`/products/${id}`);
    const rejected = await act(admin, '/products', live, 'take-down', REASON);
    await check();
    await act(admin, '/products', await act(brand, '/products', rejected, 'submit'), 'approve');
  },
  async suspend(a, b, check) {
    const { user } = among([...wholesalers, ...brands], a);
    await admin.post(`/users/${user.id}/suspend`, REASON);
    await check();
    await admin.post(`/users/${user.id}/reinstate`, {});
    // Or each suspended brand would leave less and less on sale to compare.
    await check();
    for (const wholesaler of wholesalers) await wholesaler.post('/offers/turn-back-on', {});
  },
};

async function sellersTo(salon, wholesalerId) {
  const trading = { type: 'wholesaler', regStatus: 'approved', suspended: { $ne: true } };
  return (await database.collection('businesses').find(trading).toArray())
    .filter(seller => distanceKm(seller, salon.business) <= seller.deliveryRadiusKm)
    .filter(seller => !wholesalerId || String(seller._id) === wholesalerId)
    .map(seller => seller._id);
}

const isOneOf = (field, ids) => ({ $expr: { $in: [{ $toString: field }, ids] } });
const hasWordStarting = word => ({
  $or: ['l.name', 'l.brandName'].map(field => ({ [field]: new RegExp(`\\b${word}`, 'i') })),
});
const SORTS = { name: {}, price: { lowestPricePaise: 1 }, discount: { bestDiscountPct: -1 } };

/** Browse the slow and obvious way, from the stored offers alone. */
async function plainAggregation(salon, { q, categoryId, brandId, wholesalerId, sort }) {
  const categoryIds = categoryId === hair.id ? [leaves[0].id, leaves[1].id] : [categoryId];
  const filters = [
    { 'l.visible': true, $expr: { $eq: ['$run', '$l.run'] } },
    brandId && isOneOf('$l.brandId', [brandId]),
    categoryId && isOneOf('$l.categoryId', categoryIds),
    ...(q?.split(' ').map(hasWordStarting) ?? []),
  ];
  const paidPct = { $subtract: [100, { $toDecimal: '$discountPct' }] };
  const price = {
    $floor: { $add: [{ $multiply: ['$l.mrpPaise', paidPct, { $toDecimal: '0.01' }] }, 0.5] },
  };
  const sellers = await sellersTo(salon, wholesalerId);
  const pipeline = [
    { $match: { wholesalerId: { $in: sellers }, active: true, stock: { $gt: 0 } } },
    { $lookup: { from: 'listings', localField: 'productId', foreignField: '_id', as: 'l' } },
    { $unwind: '$l' },
    { $match: { $and: filters.filter(Boolean) } },
    {
      $group: {
        _id: { $toString: '$productId' },
        name: { $first: '$l.name' },
        brandName: { $first: '$l.brandName' },
        unit: { $first: '$l.unit' },
        mrpPaise: { $first: '$l.mrpPaise' },
        lowestPricePaise: { $min: { $toInt: price } },
        bestDiscountPct: { $max: '$discountPct' },
        offerCount: { $sum: 1 },
      },
    },
    { $sort: { ...SORTS[sort], name: 1, _id: 1 } },
    { $set: { id: '$_id', image: null } },
    { $unset: '_id' },
  ];
  return database.collection('offers').aggregate(pipeline).toArray();
}

async function everyPage(salon, query) {
  const items = [];
  let cursor;
  do {
    const given = Object.entries({ ...query, cursor }).filter(([, value]) => value);
    const page = await salon.get(`/browse?${new URLSearchParams(given)}`);
    assert.ok(page.items.length === query.limit || !page.nextCursor, 'Only the last page is short');
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

const sometimes = values => fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });
const businessIds = members => members.map(member => member.business.id);

const step = fc.record({
  change: fc.constantFrom(...Object.keys(CHANGES)),
  numbers: fc.tuple(fc.nat(9999), fc.nat(9999)),
  salon: fc.nat(salons.length - 1),
  paging: fc.record({
    sort: fc.constantFrom(...Object.keys(SORTS)),
    limit: fc.constantFrom(2, 5, 100),
  }),
  filters: fc.record({
    q: sometimes(['ar', 'OIL', 'ol', 'mask ker', 'zora o']),
    categoryId: sometimes([hair, ...leaves].map(category => category.id)),
    brandId: sometimes(businessIds(brands)),
    wholesalerId: sometimes(businessIds(wholesalers)),
  }),
});

test('Browse matches the plain aggregation on every page, whatever changes', async () => {
  for (let n = 0; n < 12; n++) await addProduct(n, n * 5 + (n >> 2));
  for (const [w, wholesaler] of wholesalers.entries()) {
    const theirs = products.filter((_, p) => (p + w) % 3 > 0);
    for (const [n, product] of theirs.entries()) await addOffer(wholesaler, product, n + w);
  }

  const made = new Set();
  const rowsSeen = [0, 0];
  const steps = fc.sample(fc.noBias(step), { seed: SEED, numRuns: STEPS });
  for (const [index, { change, numbers, salon, paging, filters }] of steps.entries()) {
    async function check() {
      for (const [kind, query] of [paging, { ...paging, ...filters }].entries()) {
        const expected = await plainAggregation(salons[salon], query);
        const where = `Step ${index}, after ${change}: ${JSON.stringify(query)}`;
        assert.deepEqual(await everyPage(salons[salon], query), expected, where);
        rowsSeen[kind] += expected.length;
      }
    }
    try {
      await CHANGES[change](...numbers, check);
      made.add(change);
    } catch (error) {
      // A random change may be one that the rules refuse, which must then leave Browse as it was.
      if (![409, 422].includes(error.status)) throw error;
    }
    await check();
  }
  assert.deepEqual([...made].sort(), Object.keys(CHANGES).sort());
  assert.ok(Math.min(...rowsSeen) > STEPS, `Too few rows were compared: ${rowsSeen}`);
});
