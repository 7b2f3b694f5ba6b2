import { batched } from '../lib/batched.js';
import { toId } from '../lib/database.js';
import { Listing } from '../models/listing.model.js';
import { Offer } from '../models/offer.model.js';
import { joinOne } from './join.js';

const TERMS = {
  wholesalerId: 1,
  productId: 1,
  discountPct: 1,
  stock: 1,
  minQty: 1,
  active: 1,
  run: 1,
};

const idsOf = wholesalers => ({ $in: wholesalers.map(({ _id }) => _id) });

/** Switched-on offers of these wholesalers, which `filter` may narrow or replace. */
export const offersFrom = (wholesalers, filter) =>
  Offer.find({ wholesalerId: idsOf(wholesalers), active: true, ...filter }, TERMS).lean();

/**
 * Takes `{ productId, wholesalers }`. Requests that wait together share the query, so the answer
 * may also hold offers of other requests' wholesalers.
 */
export const offersOfProduct = batched(async requests => {
  const wholesalers = new Set([...new Set(requests.map(request => request.wholesalers))].flat());
  const offers = await Offer.aggregate(
    [
      {
        $match: {
          productId: { $in: requests.map(({ productId }) => toId(productId)) },
          active: true,
          wholesalerId: idsOf([...wholesalers]),
        },
      },
      {
        $project: {
          ...TERMS,
          _id: { $toString: '$_id' },
          productId: { $toString: '$productId' },
          wholesalerId: { $toString: '$wholesalerId' },
        },
      },
    ],
    { hint: { productId: 1, active: 1, run: 1, wholesalerId: 1 }, batchSize: 10_000 },
  );
  return requests.map(({ productId }) => offers.filter(offer => offer.productId === productId));
});

/** Each with its `listing`, in one round trip. */
export const offersWithListings = offerIds =>
  Offer.aggregate([
    { $match: { _id: { $in: offerIds.map(toId) } } },
    ...joinOne(Listing, 'productId', 'listing'),
    { $unset: 'listing.description' },
  ]);
