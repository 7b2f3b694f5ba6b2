import { MAX_BULK_ITEMS } from '#domain/products.js';
import { api } from './client';
import { useList, useRecord, useWrite } from './hooks';

export const useCatalogue = filters => useList('/products', filters);

export const useCatalogueProduct = id => useRecord(`/products/${id}`);

async function unofferedProducts(filters) {
  const products = [];
  let cursor;
  do {
    const page = await api.get('/products', { ...filters, cursor, limit: 100 });
    products.push(...page.items.filter(product => !product.offerId));
    cursor = page.nextCursor;
  } while (cursor && products.length < MAX_BULK_ITEMS);
  return products;
}

/** Takes the catalogue's filters, and gives the matching products that are not offered yet. */
export const useFindUnoffered = () => useWrite(unofferedProducts, { refreshes: false });
