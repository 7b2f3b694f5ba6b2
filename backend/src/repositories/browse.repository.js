import { unitPricePaise } from '#domain/money.js';
import {
  listingAt,
  listingFilter,
  listingsByName,
  refreshMarket,
  slotCount,
  wholesalersReaching,
} from './market.repository.js';
import { mapPage, pageInMemory } from './paging.js';
import { priceListsOf } from './price-list.repository.js';

/** What this salon can buy now, from all wholesalers in range or from one. */
export async function onSaleFor(salon, wholesalerId) {
  await refreshMarket();
  const wholesalers = wholesalersReaching(salon).filter(
    ({ id }) => !wholesalerId || id === wholesalerId,
  );
  const priceLists = await priceListsOf(wholesalers);

  const offerCounts = new Uint16Array(slotCount());
  const bestTenths = new Uint16Array(slotCount());
  for (const { slots, discountTenths, runs } of priceLists) {
    for (let index = 0; index < slots.length; index++) {
      const slot = slots[index];
      const listing = listingAt(slot);
      if (!listing?.visible || listing.run !== runs[index]) continue;
      offerCounts[slot]++;
      bestTenths[slot] = Math.max(bestTenths[slot], discountTenths[index]);
    }
  }
  const bestDiscountPct = listing => bestTenths[listing.slot] / 10;
  return {
    wholesalers,
    listings: listingsByName().filter(listing => offerCounts[listing.slot] > 0),
    offerCount: listing => offerCounts[listing.slot] ?? 0,
    bestDiscountPct,
    lowestPricePaise: listing => unitPricePaise(listing.mrpPaise, bestDiscountPct(listing)),
  };
}

const POSITION_BY = {
  name: () => listing => [listing.sortKey],
  price: onSale => listing => [onSale.lowestPricePaise(listing), listing.sortKey],
  discount: onSale => listing => [-onSale.bestDiscountPct(listing), listing.sortKey],
};

export async function browsePage(salon, query) {
  const isWanted = await listingFilter(query);
  const onSale = await onSaleFor(salon, query.wholesalerId);
  const page = pageInMemory(
    onSale.listings.filter(isWanted),
    POSITION_BY[query.sort](onSale),
    query,
  );
  return mapPage(page, listing => ({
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
