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

const longWords = key => key.split(' ').filter(word => /^\D{3}/.test(word));

const overlaps = (a, b) =>
  a === b ||
  longWords(a).some(word => longWords(b).some(other => other.slice(0, 3) === word.slice(0, 3)));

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
  const listings = listingsByName().filter(listing => listing.visible || isOffered(listing));
  await mapInTurns(listings, keysOf);
  const withSku = await indexBy(listings, ({ sku }) => [skuKey(sku)]);
  const withBareSku = await indexBy(listings, ({ sku }) => [withoutZeros(skuKey(sku))]);
  const withName = await indexBy(listings, listing => keysOf(listing).names);
  const remembered = await ImportMatch.find({ ownerId }, '-_id rowKey productId').lean();
  const picks = new Map(remembered.map(({ rowKey, productId }) => [rowKey, productId]));

  return row => {
    const { sku, names, brand, key } = identityOf(row);
    const picked = picks.size > 0 && listingOf(picks.get(key()));
    if (picked?.visible) return { listing: picked, isPicked: true };

    const coded = withSku(sku);
    const named = [...new Set(names.flatMap(withName))];
    const isSameBrand = listing => !brand || overlaps(brand, keysOf(listing).brand);
    // A wholesaler's own item code can be some other product's SKU by chance.
    const agrees = listing =>
      named.length > 0
        ? named.includes(listing)
        : isSameBrand(listing) && (!names[0] || overlaps(names[0], keysOf(listing).name));
    const agreeing = coded.filter(agrees);
    const rival = coded.find(listing => names[0] && overlaps(names[0], keysOf(listing).name));
    if (agreeing.length === 0 && rival && named.length > 0) {
      throw pickOne('Its SKU and its name belong to different products.', [...coded, ...named]);
    }
    const matches = narrow(
      agreeing.length > 0 ? agreeing : named.filter(isSameBrand),
      listing => listing.id === row.read('productId'),
      listing => keysOf(listing).brand === brand,
      isSameBrand,
      listing => listing.visible,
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
