import { LRUCache } from 'lru-cache';
import { batched } from '../lib/batched.js';
import { byId } from '../lib/database.js';
import { Offer, PriceList } from '../models/offer.model.js';
import { allWholesalers, refreshMarket, slotOf } from './market.repository.js';

const MAX_OFFERS_IN_MEMORY = 5_000_000;

// This process's copy of what each wholesaler has on sale. Orders are never priced from it.
const lists = new LRUCache({
  maxSize: MAX_OFFERS_IN_MEMORY,
  sizeCalculation: list => list.slots.length + 1,
});

let listsLoaded = 0;

const isOnSale = offer => offer.active && offer.stock > 0;

/** Routine stock changes leave a price list as it is. */
export const changesPriceList = (before, after) =>
  !before ||
  isOnSale(before) !== isOnSale(after) ||
  before.discountPct !== after.discountPct ||
  before.run !== after.run;

export const raisePriceListRevision = wholesalerId =>
  PriceList.updateOne({ _id: wholesalerId }, { $inc: { revision: 1 } }, { upsert: true });

async function loadList(wholesalerId, revision) {
  const [{ productIds = [], discounts = [], runs = [] } = {}] = await Offer.aggregate([
    { $match: { wholesalerId, active: true, stock: { $gt: 0 } } },
    {
      $group: {
        _id: null,
        productIds: { $push: { $toString: '$productId' } },
        discounts: { $push: '$discountPct' },
        runs: { $push: '$run' },
      },
    },
  ]);
  return {
    revision,
    serial: ++listsLoaded,
    slots: Uint32Array.from(productIds, slotOf),
    discountTenths: Uint16Array.from(discounts, pct => Math.round(pct * 10)),
    runs: Uint16Array.from(runs),
  };
}

async function freshLists(wholesalers) {
  const held = new Map(wholesalers.map(({ id }) => [id, lists.get(id)]));
  const theirs = { _id: { $in: wholesalers.map(({ _id }) => _id) } };
  const [{ total = 0 } = {}] = await PriceList.aggregate([
    { $match: theirs },
    { $group: { _id: null, total: { $sum: '$revision' } } },
  ]);
  // Revisions only rise, so equal sums mean that no list has moved.
  if ([...held.values()].reduce((sum, list) => sum + list?.revision, 0) === total) return held;

  const stored = byId(await PriceList.find(theirs).lean());
  await Promise.all(
    wholesalers.map(async ({ _id, id }) => {
      const revision = stored.get(id)?.revision ?? 0;
      if (held.get(id)?.revision === revision) return;
      held.set(id, await loadList(_id, revision));
      lists.set(id, held.get(id));
    }),
  );
  return held;
}

/** The price lists of these wholesalers, with every commit made before this call. */
export const priceListsOf = batched(async groups => {
  const wanted = new Set();
  groups.forEach(wholesalers => wholesalers.forEach(wholesaler => wanted.add(wholesaler)));
  const fresh = await freshLists([...wanted]);
  return groups.map(wholesalers => wholesalers.map(({ id }) => fresh.get(id)));
});

const PRELOAD_STEP = 5;

/** Spares the first salon in each city a slow load, in steps small enough not to hold up requests. */
export async function preloadPriceLists() {
  await refreshMarket();
  const waiting = allWholesalers().filter(({ id }) => !lists.has(id));
  const hasRoom = () => lists.calculatedSize < MAX_OFFERS_IN_MEMORY / 2;
  while (waiting.length > 0 && hasRoom()) {
    await priceListsOf(waiting.splice(0, PRELOAD_STEP));
  }
}
