export const MAX_DISCOUNT_PCT = 90;
export const MAX_STOCK = 10_000_000;
export const BROWSE_SORTS = ['name', 'price', 'discount'];

export const isLowStock = offer => offer.stock <= offer.minQty;

/**
 * A listing's `run` rises each time it is hidden, and an offer remembers the run in which it was
 * turned on. Hiding a product therefore turns off all its offers without writing to any of them.
 */
export const isOfferActive = (offer, listing) =>
  offer.active && listing.visible && offer.run === listing.run;

/** Turned off by its product being hidden, and free to go back on. */
export const canTurnBackOn = (offer, listing) =>
  offer.active && listing.visible && offer.run !== listing.run;

/** The MRP has changed since the wholesaler last set or confirmed the discount. */
export const isRepriced = (offer, listing) => listing.mrpChangedAt > offer.pricedAt;
