import { fold } from '#domain/search.js';

const ITEM = '(item|product|material|article|stock item)';
const QUANTITY = '(qty|quantity)';

// For each field, the headers that mean it, the surest first. Spaces are optional in them.
const SHARED = {
  sku: [
    `${ITEM}? (variant )?sku (code|id|no|number)?`,
    `${ITEM} code|part (no|number)|${ITEM} (no|number)|code`,
    `${ITEM}? id`,
  ],
  name: [
    `${ITEM} (name|title)|name of (the )?${ITEM}|particulars?`,
    `${ITEM}s?|name|title|${ITEM} details`,
    `description of goods|${ITEM}? description`,
  ],
  unit: [
    `(pack|packing|unit|${ITEM})? size|pack|packing|net (content|weight|wt|${QUANTITY})`,
    'volume|weight|unit',
  ],
  mrpPaise: [`(default|unit|new|revised|${ITEM})? mrp|max(imum)? retail price`],
  productId: ['salonsetu id'],
};

const HEADERS = {
  products: {
    ...SHARED,
    unit: [...SHARED.unit, QUANTITY],
    mrpPaise: ['(new|revised) mrp', ...SHARED.mrpPaise, 'retail price|list price', 'price'],
    categoryId: [
      `${ITEM}? sub category (name)?`,
      `${ITEM}? category (name)?`,
      `(stock|${ITEM})? group|${ITEM} type|under`,
    ],
    description: [`${ITEM}? description|details`],
  },
  offers: {
    ...SHARED,
    brandName: ['brand (name)?', 'company (name)?|manufacturer'],
    stock: [
      `closing (balance|stock)? ${QUANTITY}|closing stock|(stock|${QUANTITY}) (on|in) hand|current stock ${QUANTITY}?`,
      `(in|total)? stock ${QUANTITY}?|closing balance|available (stock|${QUANTITY})|${QUANTITY} (available|in stock)`,
      `(balance)? ${QUANTITY}|on hand|inventory`,
    ],
    discountPct: ['(trade|salon)? (discount|disc|dis) (pct|percent|percentage)? (o(n|ff) mrp)?'],
    unitPricePaise: [
      '(selling|sales?|offer|salon|net|trade) (price|rate)',
      'unit price|price|sp',
      'rate',
    ],
    minQty: [`min(imum)? (order)? ${QUANTITY}|min(imum)? order|moq`],
    active: ['(is)? active|on sale', 'status'],
  },
};

// Words that say how a column is measured, and not what it holds.
const MEASURES = /\b(in )?(rs|inr|rupees|nos|pcs)\b|\bincl\w* (of )?(all )?(gst|tax(es)?)\b/g;
// "Quantity" under one of these is not today's stock, nor "Rate" a selling price.
const OTHER_GROUPS =
  /opening|closing|inward|outward|purchase|cost|\bmin|\bmax|reorder|tax|gst|old|previous|sold/i;

const bare = header =>
  fold(header)
    .replace(MEASURES, '')
    .replace(/[^a-z0-9]/g, '');

const compile = pattern => new RegExp(`^(${pattern.replaceAll(' ', '')})$`);

const PATTERNS = Object.fromEntries(
  Object.entries(HEADERS).map(([kind, fields]) => [
    kind,
    Object.entries(fields).flatMap(([field, patterns]) =>
      patterns.map((pattern, rank) => ({ field, rank, pattern: compile(pattern) })),
    ),
  ]),
);

/** Each `{ field, rank }` that a header could mean. `parts` are its cells, from top to bottom. */
export function meaningsOf(kind, parts) {
  const whole = parts.join(' ');
  if (whole.length > 100) return [];
  const readings = [whole];
  // Whatever stands above the header proper, such as a stock group's name, can be left off.
  for (let top = 1; top < parts.length && !OTHER_GROUPS.test(parts[top - 1]); top++) {
    readings.push(parts.slice(top).join(' '));
  }
  if (!OTHER_GROUPS.test(whole)) readings.push(whole.replace(/\(.*?\)/g, ''));
  for (const reading of readings.map(bare)) {
    const meanings = PATTERNS[kind].filter(({ pattern }) => pattern.test(reading));
    // "Discount (Rs)" is an amount, and would be misread as a percentage.
    const fits = ({ field }) => field !== 'discountPct' || !/₹|\b(rs|inr)\b/i.test(whole);
    if (meanings.length > 0) return meanings.filter(fits);
  }
  return [];
}
