import { LRUCache } from 'lru-cache';
import { unitPricePaise } from '#domain/money.js';
import { derivedFrom } from '../lib/derived.js';
import { listingFilter, searchCandidates } from './listing-search.repository.js';
import {
  listingsByName,
  catchUpWithMarket,
  slotCount,
  wholesalersReaching,
} from './market.repository.js';
import { mapPage, pageInOrder } from './paging.js';
import { priceListsOf } from './price-list.repository.js';

// Neighbours share their wholesalers, and so the work of merging those price lists.
const merges = new LRUCache({
  maxSize: 2_000_000,
  sizeCalculation: merge => merge.allListings.length + 100,
});

// Merging reads these for every offer in a city, and flat arrays stay in the processor's cache.
const columnsOf = derivedFrom(listings => {
  const visibleRuns = new Int32Array(slotCount()).fill(-1);
  for (const { slot, visible, run } of listings) {
    if (visible) visibleRuns[slot] = run;
  }
  return { visibleRuns, slotsByName: Uint32Array.from(listings, ({ slot }) => slot) };
});

function mergePriceLists(priceLists) {
  const allListings = listingsByName();
  const { visibleRuns, slotsByName } = columnsOf(allListings);
  const offerCounts = new Uint16Array(slotCount());
  const bestTenths = new Uint16Array(slotCount());
  for (const { slots, discountTenths, runs } of priceLists) {
    for (let index = 0; index < slots.length; index++) {
      const slot = slots[index];
      if (visibleRuns[slot] !== runs[index]) continue;
      offerCounts[slot]++;
      bestTenths[slot] = Math.max(bestTenths[slot], discountTenths[index]);
    }
  }
  const bestDiscountPct = ({ slot }) => bestTenths[slot] / 10;
  return {
    allListings,
    bySort: {},
    listings: allListings.filter((_, place) => offerCounts[slotsByName[place]] > 0),
    offerCount: listing => offerCounts[listing.slot] ?? 0,
    bestDiscountPct,
    lowestPricePaise: listing => unitPricePaise(listing.mrpPaise, bestDiscountPct(listing)),
  };
}

/** What this salon can buy now, from all wholesalers in range or from one. */
export async function onSaleFor(salon, wholesalerId) {
  await catchUpWithMarket();
  const inRange = wholesalersReaching(salon);
  const wholesalers = wholesalerId ? inRange.filter(({ id }) => id === wholesalerId) : inRange;
  const priceLists = await priceListsOf(wholesalers);
  // A list that has been reloaded has a new serial, and so never finds an old merge.
  const key = priceLists.map(list => list.serial).join();
  let merge = merges.get(key);
  if (merge?.allListings !== listingsByName())
    merges.set(key, (merge = mergePriceLists(priceLists)));
  return { wholesalers, ...merge };
}

const RANK_BY = {
  price: (onSale, listing) => onSale.lowestPricePaise(listing),
  discount: (onSale, listing) => 1000 - Math.round(onSale.bestDiscountPct(listing) * 10),
};

/** Packs each whole-number rank with its place, because a typed array sorts many times faster. */
function sortByRank(listings, rankOf) {
  const packed = new Float64Array(listings.length);
  listings.forEach((listing, place) => (packed[place] = rankOf(listing) * listings.length + place));
  packed.sort();
  return listings.map((_, place) => listings[packed[place] % listings.length]);
}

function sortedPage(onSale, isWanted, query) {
  const { q, sort } = query;
  const rankOf = listing => RANK_BY[sort]?.(onSale, listing) ?? 0;
  const inOrder = listings => (RANK_BY[sort] ? sortByRank(listings, rankOf) : listings);
  const listings = q
    ? inOrder(searchCandidates(q).filter(onSale.offerCount))
    : (onSale.bySort[sort] ??= inOrder(onSale.listings));
  return pageInOrder(listings, isWanted, listing => [rankOf(listing), listing.sortKey], query);
}

export async function browsePage(salon, query) {
  const isWanted = await listingFilter(query);
  const onSale = await onSaleFor(salon, query.wholesalerId);
  return mapPage(sortedPage(onSale, isWanted, query), listing => ({
    id: listing.id,
    name: listing.name,
    brandName: listing.brandName,
    unit: listing.unit,
    image: listing.images[0] ?? null,
    mrpPaise: listing.mrpPaise,
    lowestPricePaise: onSale.lowestPricePaise(listing),
    bestDiscountPct: onSale.bestDiscountPct(listing),
    offerCount: onSale.offerCount(listing),
  }));
}
