import { quotePage } from '../services/compare.service.js';
import { present, presentPage } from './present.js';

const LINE = ['productId', 'qty', 'mrpPaise', 'unitPricePaise', 'discountPct', 'stock', 'minQty'];

export const quotes = async ({ actor, params, query }) =>
  presentPage(await quotePage(actor.business, params.id, query), quote => ({
    ...quote,
    lines: quote.lines.map(line => present(line, LINE)),
  }));
