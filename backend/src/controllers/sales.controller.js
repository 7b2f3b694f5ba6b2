import { salesReport } from '../services/sales.service.js';
import { listingSummary } from './offer.controller.js';

export async function show({ actor, query }) {
  const { topProducts, topSalons, ...totals } = await salesReport(actor, Number(query.days));
  return {
    ...totals,
    topProducts: topProducts.map(({ record, count, ...product }) => ({
      ...product,
      ...listingSummary(record),
      qty: count,
    })),
    topSalons: topSalons.map(({ record, count, ...salon }) => ({
      ...salon,
      name: record.name,
      orderCount: count,
    })),
  };
}
