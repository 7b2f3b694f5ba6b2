import { changedFields, pick } from '#domain/changes.js';
import { formatRupees, unitPricePaise } from '#domain/money.js';
import { isOfferActive, MAX_DISCOUNT_PCT } from '#domain/offers.js';
import { offerFields } from '#domain/schemas/offer.js';
import { byId, toId } from '../../lib/database.js';
import { Offer } from '../../models/offer.model.js';
import { reservedStock } from '../inventory.service.js';
import { blankOffer, offerChanges } from '../offer.service.js';
import { quoted, RowFault, shown } from './cells.js';
import { listingMatcher } from './match-listings.js';
import { planRows, repeatGuard } from './rows.js';

const TERMS = ['discountPct', 'stock', 'minQty', 'active'];
const offerValues = offerFields.partial();
const ONE_RUPEE = 100;

/** A column of bare numbers below 1 could be percentages or fractions. */
function mayHoldFractions({ columns: { discountPct: column }, rows }) {
  if (!column) return false;
  const discounts = rows.map(({ cells }) => shown(cells[column.index])).filter(parseFloat);
  const isDoubtful = discounts.length > 1 || !column.label.includes('%');
  return isDoubtful && discounts.every(text => Number(text) < 1);
}

function discountFromPrice(row, price, { listing: { mrpPaise }, discountPct: current }) {
  if (current !== undefined && unitPricePaise(mrpPaise, current) === price) return current;
  const discountPct = Math.round(((mrpPaise - price) * 1000) / mrpPaise) / 10;
  if (price > mrpPaise || discountPct > MAX_DISCOUNT_PCT) {
    const how = price > mrpPaise ? 'above' : `over ${MAX_DISCOUNT_PCT}% off`;
    throw new RowFault(`${formatRupees(price)} is ${how} the MRP of ${formatRupees(mrpPaise)}.`);
  }
  const nearest = unitPricePaise(mrpPaise, discountPct);
  if (nearest !== price) {
    row.notes.push(`The nearest price to ${formatRupees(price)} is ${formatRupees(nearest)}.`);
  }
  return discountPct;
}

function readDiscount(row, offer, hasFractions) {
  const [discountPct, price] = [row.read('discountPct'), row.read('unitPricePaise')];
  const { mrpPaise } = offer.listing;
  if (discountPct === undefined) {
    return price === undefined ? undefined : discountFromPrice(row, price, offer);
  }
  if (hasFractions && discountPct > 0) {
    const asFraction = Number((discountPct * 100).toFixed(4));
    throw new RowFault(
      `${quoted(String(discountPct))} could be ${discountPct}% or ${asFraction}%. Write it with a % sign.`,
    );
  }
  const discounted = unitPricePaise(mrpPaise, discountPct);
  // A price equal to the MRP is the price before the discount.
  if (
    price &&
    price !== mrpPaise &&
    Math.abs(price - discounted) > Math.max(ONE_RUPEE, mrpPaise / 1000)
  ) {
    throw new RowFault(
      `${discountPct}% off is ${formatRupees(discounted)}, but the price says ${formatRupees(price)}. Leave one of the two columns unread.`,
    );
  }
  return discountPct;
}

function readOnHand(row, isStockOnly) {
  const onHand = row.read('stock') ?? (isStockOnly ? 0 : undefined);
  if (!(onHand < 0)) return onHand;
  row.notes.push(`A stock of ${onHand} was read as 0.`);
  return 0;
}

function noteOtherMrp(row, { mrpPaise }) {
  let theirs;
  try {
    theirs = row.read('mrpPaise');
  } catch {
    // The file's MRP sets nothing, so a bad one is no reason to refuse its row.
  }
  if (theirs && theirs !== mrpPaise) {
    row.notes.push(`The brand’s MRP is ${formatRupees(mrpPaise)}, not ${formatRupees(theirs)}.`);
  }
}

/** What each row would do to a wholesaler's offers. `edit` is what `saveOffers` takes. */
export async function planOffers(actor, table, choices) {
  const wholesalerId = actor.business._id;
  const offers = byId(await Offer.find({ wholesalerId }).lean(), 'productId');
  const reservedOf = await reservedStock(wholesalerId);
  const match = await listingMatcher(actor.id, listing => offers.has(listing.id));
  const refuseRepeat = repeatGuard();
  const hasFractions = mayHoldFractions(table);
  // Tally leaves the quantity blank when there is none.
  const isStockOnly =
    table.columns.stock &&
    ['discountPct', 'unitPricePaise', 'minQty', 'active'].every(field => !table.columns[field]);

  function readTerms(row, offer) {
    const given = {
      discountPct: readDiscount(row, offer, hasFractions),
      stock: readOnHand(row, isStockOnly),
      minQty: row.read('minQty'),
      active: row.read('active'),
    };
    row.check(offerValues, given);
    noteOtherMrp(row, offer.listing);
    const reserved = reservedOf(offer);
    if (given.stock !== undefined && reserved > 0) {
      row.notes.push(`${given.stock} on hand, and ${reserved} reserved for accepted orders.`);
      given.stock = Math.max(0, given.stock - reserved);
    }
    // An offer that is off because its product was hidden must keep that reason.
    if (given.active === isOfferActive(offer, offer.listing)) delete given.active;
    if (offer.version === 0) given.discountPct ??= choices.discountPct ?? undefined;
    return given;
  }

  function planMatched(row, listing) {
    const stored = offers.get(listing.id);
    const offer = stored
      ? { ...stored, listing }
      : blankOffer(wholesalerId, { ...listing, _id: toId(listing.id) });
    const terms = readTerms(row, offer);
    if (!stored && terms.discountPct === undefined) {
      throw new RowFault('You do not offer this yet, so it needs a discount or a selling price.', {
        needsDiscount: true,
      });
    }
    const changes = offerChanges(offer, terms);
    if (changes && !listing.visible) throw new RowFault('This product is no longer available.');
    const [before, after] = [offer, { ...offer, ...changes }].map(state => ({
      ...pick(state, TERMS),
      active: isOfferActive(state, listing),
    }));
    return {
      action: (!stored && 'create') || (changes ? 'update' : 'unchanged'),
      target: listing.id,
      edit: changes && { offer, changes },
      before: stored && changedFields(after, before),
      values: {
        productId: listing.id,
        ...pick(listing, ['name', 'brandName', 'unit', 'sku', 'mrpPaise']),
        ...after,
        unitPricePaise: unitPricePaise(listing.mrpPaise, after.discountPct),
      },
    };
  }

  return planRows(table, row => {
    const { listing, isPicked } = match(row);
    row.flags = isPicked && { canPick: true, isPicked };
    refuseRepeat(row, listing.id, { canPick: true });
    return planMatched(row, listing);
  });
}
