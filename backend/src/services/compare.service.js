import { quoteFor } from '#domain/quotes.js';
import { pageInMemory } from '../repositories/paging.js';
import { offersSeenBy } from './shopping.service.js';

function offersByWholesaler(offers) {
  const wholesalers = new Map();
  for (const offer of offers) {
    const id = String(offer.wholesalerId);
    if (!wholesalers.has(id)) {
      const { wholesalerName: name, distanceKm } = offer;
      wholesalers.set(id, { id, name, distanceKm, offers: new Map() });
    }
    wholesalers
      .get(id)
      .offers.set(offer.listing.id, { ...offer, mrpPaise: offer.listing.mrpPaise });
  }
  return wholesalers;
}

/** What a cart would cost from each other wholesaler: the most complete first, then the cheapest. */
export async function quotePage(salon, wholesalerId, { lines, ...paging }) {
  const productId = { $in: lines.map(line => line.productId) };
  const wholesalers = offersByWholesaler(await offersSeenBy(salon, { productId }));
  const presentOffers = wholesalers.get(wholesalerId)?.offers;
  wholesalers.delete(wholesalerId);

  const wanted = lines.map(line => {
    const offer = presentOffers?.get(line.productId);
    return { ...line, paysNowPaise: offer && offer.unitPricePaise * line.qty };
  });
  const quotes = [...wholesalers.values()]
    .map(({ offers, ...wholesaler }) => ({ ...wholesaler, ...quoteFor(wanted, offers) }))
    .filter(quote => quote.lines.length > 0);
  return pageInMemory(
    quotes,
    quote => [quote.lacks.length, -quote.savingPaise, quote.totalPaise, quote.distanceKm, quote.id],
    paging,
  );
}
