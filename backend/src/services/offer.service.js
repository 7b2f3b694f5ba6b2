import { changedFields, pick } from '#domain/changes.js';
import { canTurnBackOn, isRepriced, MAX_STOCK } from '#domain/offers.js';
import { byId, newId } from '../lib/database.js';
import { found, invalid, Refusal, requireVersion } from '../lib/errors.js';
import { announceOffersOnCommit } from '../lib/realtime.js';
import { insertOnCommit, inTransactionFor } from '../lib/transaction.js';
import { Listing } from '../models/listing.model.js';
import { Offer, StockMovement } from '../models/offer.model.js';
import { changesPriceList, raisePriceListRevision } from '../repositories/price-list.repository.js';
import { audit } from './audit.service.js';
import { onceForKey } from './idempotency.service.js';

const productUnavailable = details =>
  new Refusal('product_unavailable', 'This product is not available to offer.', { details });

/** Adds each offer's `listing`, read from the database. */
export async function withListings(offers) {
  const ids = { $in: offers.map(offer => offer.productId) };
  const listings = byId(await Listing.find({ _id: ids }, '-description').lean());
  return offers.map(offer => ({ ...offer, listing: listings.get(String(offer.productId)) }));
}

export async function findOffer(actor, id) {
  const offer = await Offer.findOne({ _id: id, wholesalerId: actor.business._id }).lean();
  return (await withListings([found(offer, 'offer')]))[0];
}

export const blankOffer = (wholesalerId, listing) => ({
  _id: newId(),
  wholesalerId,
  productId: listing._id,
  stock: 0,
  minQty: 1,
  active: true,
  run: listing.run,
  version: 0,
  listing,
});

/** What a wholesaler's `values` change on an offer with its `listing`, or null for nothing. */
export function offerChanges(offer, values) {
  if (values.active && !offer.listing.visible) throw productUnavailable([{ offerId: offer._id }]);
  return changedFields(offer, { ...values, ...(values.active && { run: offer.listing.run }) });
}

/**
 * Stores `[{ offer, changes }]` of one wholesaler inside the caller's transaction, in which the
 * offers must have been read. `movement` has the `cause` of any change in stock.
 */
export async function saveOffers(edits, movement) {
  if (edits.length === 0) return [];
  const at = new Date();
  const updates = edits.map(({ offer, changes }) => ({
    ...(offer.version === 0 &&
      pick(offer, ['wholesalerId', 'productId', 'stock', 'minQty', 'active', 'run'])),
    ...changes,
    ...(changes.discountPct !== undefined && { pricedAt: at }),
    version: offer.version + 1,
    updatedAt: at,
  }));
  await Offer.bulkWrite(
    edits.map(({ offer }, index) => ({
      updateOne: { filter: { _id: offer._id }, update: updates[index], upsert: true },
    })),
  );
  const saved = edits.map(({ offer }, index) => ({ ...offer, ...updates[index] }));
  saved.forEach(({ _id: offerId, stock }, index) => {
    const delta = stock - edits[index].offer.stock;
    if (delta !== 0) insertOnCommit(StockMovement, { offerId, delta, stock, at, ...movement });
  });
  if (
    edits.some(({ offer }, index) => changesPriceList(offer.version > 0 && offer, saved[index]))
  ) {
    await raisePriceListRevision(saved[0].wholesalerId);
  }
  announceOffersOnCommit(saved.map(offer => offer._id));
  return saved;
}

/** Offers each product on the same terms, and says why any could not be. */
export const createOffers = (actor, { productIds, ...values }) =>
  inTransactionFor(actor.business._id, async () => {
    const wholesalerId = actor.business._id;
    const ids = { $in: productIds };
    const listings = byId(await Listing.find({ _id: ids, visible: true }, '-description').lean());
    const offered = byId(await Offer.find({ wholesalerId, productId: ids }).lean(), 'productId');
    const edits = [];
    const failures = [];
    for (const id of new Set(productIds)) {
      const listing = listings.get(id);
      if (listing && !offered.has(id)) {
        edits.push({ offer: blankOffer(wholesalerId, listing), changes: values });
      } else {
        const duplicate = listing && new Refusal('duplicate', 'You already offer this product.');
        failures.push({
          id,
          name: listing?.name,
          refusal: duplicate ?? productUnavailable([{ id }]),
        });
      }
    }
    const saved = await saveOffers(edits, { cause: 'created' });
    saved.forEach(offer => audit(actor, 'offer.create', offer._id, values));
    return { saved, failures };
  });

export async function createOffer(actor, { productId, ...values }) {
  const { saved, failures } = await createOffers(actor, { productIds: [productId], ...values });
  if (failures.length > 0) throw failures[0].refusal;
  return saved[0];
}

/** An edit for `saveOffers`, or null where `values` change nothing. */
function auditedEdit(actor, offer, values) {
  const changes = {
    ...offerChanges(offer, values),
    // Sending the same discount after an MRP change confirms it, which clears the notice.
    ...(isRepriced(offer, offer.listing) && pick(values, ['discountPct'])),
  };
  if (Object.keys(changes).length === 0) return null;
  const { run, ...terms } = changes;
  audit(actor, 'offer.edit', offer._id, { ...terms, ...(run !== undefined && { active: true }) });
  return { offer, changes };
}

export const editOffer = (actor, id, { version, ...values }) =>
  inTransactionFor(actor.business._id, async () => {
    const offer = await findOffer(actor, id);
    requireVersion(offer, version, 'offer');
    const edit = auditedEdit(actor, offer, values);
    return edit ? (await saveOffers([edit], { cause: 'edited' }))[0] : offer;
  });

export const adjustStock = (actor, id, { delta }, key) =>
  onceForKey(
    { actor, key, request: ['stock', id, delta], businessId: actor.business._id },
    async () => {
      const offer = await findOffer(actor, id);
      const stock = offer.stock + delta;
      if (delta > 0 && stock > MAX_STOCK) {
        throw invalid({ delta: `Stock can be at most ${MAX_STOCK}.` });
      }
      if (stock < 0) {
        throw new Refusal('insufficient_stock', `Only ${offer.stock} in stock.`, {
          details: [{ offerId: offer._id, stock: offer.stock }],
        });
      }
      audit(actor, 'offer.adjust-stock', offer._id, { delta });
      return (await saveOffers([{ offer, changes: { stock } }], { cause: 'adjusted' }))[0];
    },
    () => findOffer(actor, id),
  );

const editAllWhere = (actor, isWanted, valuesOf) =>
  inTransactionFor(actor.business._id, async () => {
    const offers = await Offer.find({ wholesalerId: actor.business._id }).lean();
    const edits = (await withListings(offers))
      .filter(offer => isWanted(offer, offer.listing))
      .map(offer => auditedEdit(actor, offer, valuesOf(offer)));
    return saveOffers(edits);
  });

/** Turns on every offer that went off only because its product was hidden for a while. */
export const turnOffersBackOn = actor =>
  editAllWhere(actor, canTurnBackOn, () => ({ active: true }));

/** Keeps the discount of every offer that an MRP change repriced. */
export const confirmDiscounts = actor =>
  editAllWhere(actor, isRepriced, offer => pick(offer, ['discountPct']));
