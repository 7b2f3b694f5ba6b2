import { qtyToBuy } from './carts.js';
import { orderTotals } from './orders.js';

/**
 * What one wholesaler would charge for `wanted`, a list of `{ productId, qty, paysNowPaise }`.
 * `offers` maps a product's id to their offer. A line rises to its minimum, and one that they
 * cannot supply whole is among the `lacks`. The saving is over the lines that both can price.
 */
export function quoteFor(wanted, offers) {
  const [lines, lacks] = [[], []];
  let savingPaise = 0;
  for (const { productId, qty: wantedQty, paysNowPaise } of wanted) {
    const offer = offers.get(productId);
    const qty = offer && qtyToBuy(offer, wantedQty);
    if (!offer || offer.stock < qty) {
      lacks.push({ productId, stock: offer?.stock ?? null });
      continue;
    }
    lines.push({ ...offer, qty });
    if (paysNowPaise !== undefined) savingPaise += paysNowPaise - offer.unitPricePaise * qty;
  }
  return { lines, lacks, savingPaise, totalPaise: orderTotals(lines).totalPaise };
}
