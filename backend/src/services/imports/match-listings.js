import { createHash } from 'node:crypto';
import { skuKey } from '#domain/products.js';
import { ImportMatch } from '../../models/import.model.js';
import { listingOf, listingsByName } from '../../repositories/market.repository.js';
import { PIECES, quoted, RowFault } from './cells.js';
import { indexBy, mapInTurns, nameKey, narrow, withoutZeros } from './rows.js';

const MAX_CANDIDATES = 5;

// A changed listing is a new object, so what is kept here is never stale.
const keysOfListing = new WeakMap();

function keysOf(listing) {
  if (!keysOfListing.has(listing)) {
    const [name, brand] = [nameKey(listing.name, listing.unit), nameKey(listing.brandName)];
    keysOfListing.set(listing, { name, brand, names: [name, `${brand} ${name}`] });
  }
  return keysOfListing.get(listing);
}

/** How a row names its product, with a `key` under which the user's pick for it is remembered. */
export function identityOf(row) {
  const [sku = '', name = '', unit = '', brand = ''] = ['sku', 'name', 'unit', 'brandName'].map(
    field => row.read(field),
  );
  if (!sku && !name) throw new RowFault('This row has no name or SKU.');
  const [bare, size] = [nameKey(name), nameKey(unit)];
  const names = [`${bare} ${size}`.trim()];
  // The size may be in the name already, with "Nos" or the same size again in its own column.
  if (size && (PIECES.test(unit) || bare.endsWith(` ${size}`))) names.push(bare);
  const identity = { sku: skuKey(sku), names: name ? names : [], brand: nameKey(brand) };
  const key = () => createHash('sha256').update(JSON.stringify(identity)).digest('base64url');
  return { ...identity, key };
}

// Stock books cut words short, so only their first three letters are compared.
const stemsOf = key => new Set(key.match(/(?<=^| )[^\d ]{3}/g));

/** How much of the shorter of two names is in the other, from 0 to 1. */
function likeness(a, b) {
  if (a === b) return 1;
  const [fewer, more] = [a, b].map(stemsOf).sort((x, y) => x.size - y.size);
  return [...fewer].filter(stem => more.has(stem)).length / (fewer.size || 1);
}

const pickOne = (message, candidates = []) =>
  new RowFault(message, {
    canPick: true,
    candidates: [...new Set(candidates)]
      .filter(listing => listing.visible)
      .slice(0, MAX_CANDIDATES)
      .map(({ id, name, brandName, unit, sku, mrpPaise }) => ({
        id,
        name,
        brandName,
        unit,
        sku,
        mrpPaise,
      })),
  });

/**
 * A function from a row to `{ listing, isPicked }`, which faults the row rather than guess. Hidden
 * products count only where the wholesaler has an offer on them, as their exports do.
 */
export async function listingMatcher(ownerId, isOffered) {
  const isInReach = listing => listing.visible || isOffered(listing);
  const listings = listingsByName().filter(isInReach);
  await mapInTurns(listings, keysOf);
  const withSku = await indexBy(listings, ({ sku }) => [skuKey(sku)]);
  const withBareSku = await indexBy(listings, ({ sku }) => [withoutZeros(skuKey(sku))]);
  const withName = await indexBy(listings, listing => keysOf(listing).names);
  const remembered = await ImportMatch.find({ ownerId }, '-_id rowKey productId').lean();
  const picks = new Map(remembered.map(({ rowKey, productId }) => [rowKey, productId]));

  return row => {
    const { sku, names, brand, key } = identityOf(row);
    const picked = picks.size > 0 && listingOf(picks.get(key()));
    if (picked && isInReach(picked)) return { listing: picked, isPicked: true };

    const coded = withSku(sku);
    const named = [...new Set(names.flatMap(withName))];
    const isSameBrand = listing => !brand || likeness(brand, keysOf(listing).brand) > 0;
    // A wholesaler's own item code can be another product's SKU by chance, a short number above all.
    const isNamedAlike = listing =>
      !names[0] || likeness(names[0], keysOf(listing).name) > (/^\d{1,5}$/.test(sku) ? 0.5 : 0);
    const agreeing = coded.filter(listing =>
      named.length > 0 ? named.includes(listing) : isSameBrand(listing) && isNamedAlike(listing),
    );
    if (agreeing.length === 0 && named.length > 0 && coded.some(isNamedAlike)) {
      throw pickOne('Its SKU and its name belong to different products.', [...coded, ...named]);
    }
    const exportedId = row.read('productId');
    const matches = narrow(
      agreeing.length > 0 ? agreeing : named.filter(isSameBrand),
      listing => listing.id === exportedId,
      listing => keysOf(listing).brand === brand,
      isSameBrand,
    );
    if (matches.length === 1) return { listing: matches[0] };
    if (matches.length > 1) throw pickOne(`${matches.length} products match this row.`, matches);

    const [other] = coded.filter(listing => listing.visible);
    throw pickOne(
      other
        ? `Its SKU belongs to ${quoted(other.name)} by ${other.brandName}, which looks like another product.`
        : 'No product in the catalogue matches this row.',
      [...coded, ...named, ...withBareSku(sku)],
    );
  };
}
