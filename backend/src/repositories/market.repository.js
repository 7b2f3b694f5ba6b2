import { LRUCache } from 'lru-cache';
import { isTrading } from '#domain/businesses.js';
import { deliversTo } from '#domain/distance.js';
import { searchText, sortName } from '#domain/search.js';
import { batched } from '../lib/batched.js';
import { Business } from '../models/business.model.js';
import { Listing } from '../models/listing.model.js';
import { nextInSequence, readMeta } from '../models/meta.model.js';

// This process's copy of the listings and wholesalers. They change only by an admin's decision or
// a setting, so one revision number covers both, and every reader checks it first.
let loadedRevision = 0;
let newestSeenRevision = 0;
const slots = new Map();
const listings = [];
const wholesalers = new Map();
let byName = [];
const reachingByPlace = new LRUCache({ max: 5000 });

/**
 * Stamp a changed listing or wholesaler with this, inside its transaction. Transactions that take
 * a number conflict with each other, so numbers commit in order and no reader skips one.
 */
export const nextMarketRevision = () => nextInSequence('marketRevision');

/** A product's fixed place in this process's arrays, given even before its listing has loaded. */
export function slotOf(productId) {
  if (!slots.has(productId)) slots.set(productId, listings.push(undefined) - 1);
  return slots.get(productId);
}

export const slotCount = () => listings.length;

export const listingOf = productId => listings[slots.get(String(productId))];

function rememberListing({ _id, ...listing }) {
  const id = String(_id);
  const slot = slotOf(id);
  listings[slot] = {
    id,
    slot,
    brandId: String(listing.brandId),
    brandName: listing.brandName,
    categoryId: String(listing.categoryId),
    name: listing.name,
    unit: listing.unit,
    sku: listing.sku,
    mrpPaise: listing.mrpPaise,
    images: listing.images,
    visible: listing.visible,
    hiddenBecause: listing.hiddenBecause,
    run: listing.run,
    previousMrpPaise: listing.previousMrpPaise,
    mrpChangedAt: listing.mrpChangedAt,
    sortKey: `${sortName(listing.name, listing.unit)}\t${id}`,
    searchText: searchText(listing.name, listing.brandName, listing.unit, listing.sku),
  };
}

function rememberWholesaler(business) {
  const { _id, name, lat, lng, deliveryRadiusKm } = business;
  const id = String(_id);
  if (isTrading(business)) wholesalers.set(id, { _id, id, name, lat, lng, deliveryRadiusKm });
  else wholesalers.delete(id);
}

/** Brings the copy up to date with every commit made before this call. */
export const refreshMarket = batched(async () => {
  const revision = await readMeta('marketRevision');
  if (revision === loadedRevision) return;
  const changed = { marketRevision: { $gt: loadedRevision } };
  const [changedListings, changedWholesalers] = await Promise.all([
    Listing.find(changed, '-description').lean(),
    Business.find(changed, 'name lat lng deliveryRadiusKm regStatus suspended deleted').lean(),
  ]);
  changedWholesalers.forEach(rememberWholesaler);
  if (changedWholesalers.length > 0) reachingByPlace.clear();
  changedListings.forEach(rememberListing);
  if (changedListings.length > 0) {
    // Starting from the old order leaves the sort little to do.
    const known = new Set(byName.map(listing => listing.slot));
    byName = [
      ...byName.map(listing => listings[listing.slot]),
      ...listings.filter(listing => listing && !known.has(listing.slot)),
    ].sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
  }
  loadedRevision = revision;
});

export function noteMarketRevision(revision) {
  newestSeenRevision = Math.max(newestSeenRevision, revision);
}

/** Brings it up to date with every commit made before this request's sign-in check. Mostly free. */
export async function catchUpWithMarket() {
  if (loadedRevision < newestSeenRevision) await refreshMarket();
}

/** Every listing, hidden ones too, in name order. It is a new array whenever one has changed. */
export const listingsByName = () => byName;

export const allWholesalers = () => [...wholesalers.values()];

/** Shared between callers, so copy it before sorting. */
export function wholesalersReaching(salon) {
  const place = `${salon.lat} ${salon.lng}`;
  if (!reachingByPlace.has(place)) {
    const reaching = [...wholesalers.values()].filter(wholesaler => deliversTo(wholesaler, salon));
    reachingByPlace.set(place, Object.freeze(reaching));
  }
  return reachingByPlace.get(place);
}
