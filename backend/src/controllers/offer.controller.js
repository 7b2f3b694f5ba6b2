import { unitPricePaise } from '#domain/money.js';
import { isLowStock, isOfferActive, isRepriced } from '#domain/offers.js';
import { inventoryCounts, inventoryPage, stockHistory } from '../services/inventory.service.js';
import {
  adjustStock,
  confirmDiscounts,
  createOffer,
  createOffers,
  editOffer,
  findOffer,
  turnOffersBackOn,
} from '../services/offer.service.js';
import { present, presentOutcome, presentPage } from './present.js';

/** What any offer shows of its product. */
export const listingSummary = ({ name, brandName, unit, sku, images, mrpPaise }) => ({
  name,
  brandName,
  unit,
  sku,
  image: images[0] ?? null,
  mrpPaise,
});

function presentOffer({ listing, ...offer }) {
  const active = isOfferActive(offer, listing);
  const isOffByProduct = !active && (offer.active || !listing.visible);
  return {
    ...present(offer, [
      'wholesalerId',
      'productId',
      'discountPct',
      'stock',
      'minQty',
      'version',
      'updatedAt',
    ]),
    ...listingSummary(listing),
    unitPricePaise: unitPricePaise(listing.mrpPaise, offer.discountPct),
    lowStock: isLowStock(offer),
    active,
    inactiveReason: isOffByProduct ? listing.hiddenBecause : null,
    productVisible: listing.visible,
    mrpChange: isRepriced(offer, listing)
      ? { fromPaise: listing.previousMrpPaise, at: listing.mrpChangedAt }
      : null,
  };
}

export const list = async ({ actor, query }) =>
  presentPage(await inventoryPage(actor, query), presentOffer);

export const counts = ({ actor }) => inventoryCounts(actor);

export const show = async ({ actor, params }) => presentOffer(await findOffer(actor, params.id));

export const create = async ({ actor, body }) => presentOffer(await createOffer(actor, body));

export const createMany = async ({ actor, body }) =>
  presentOutcome(await createOffers(actor, body));

export const edit = async ({ actor, params, body }) =>
  presentOffer(await editOffer(actor, params.id, body));

export const adjust = async ({ actor, params, body, headers }) =>
  presentOffer(await adjustStock(actor, params.id, body, headers['idempotency-key']));

export const turnBackOn = async ({ actor }) => ({ done: (await turnOffersBackOn(actor)).length });

export const confirm = async ({ actor }) => ({ done: (await confirmDiscounts(actor)).length });

export const history = async ({ actor, params, query }) =>
  presentPage(await stockHistory(actor, params.id, query), movement =>
    present(movement, ['cause', 'delta', 'stock', 'orderId', 'orderNumber', 'at']),
  );
