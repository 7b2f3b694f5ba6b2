export const MAX_IMPORT_ROWS = 10_000;

export const IMPORT_ACTIONS = ['create', 'update', 'unchanged', 'error'];

export const IMPORT_KIND_OF_ROLE = { brand: 'products', wholesaler: 'offers' };

export const EXPORT_ROLES = {
  products: ['brand'],
  offers: ['wholesaler'],
  orders: ['wholesaler', 'salon'],
};

/** What a column can be read as. `productId` only tells apart rows that would otherwise tie. */
export const IMPORT_FIELDS = {
  products: ['name', 'sku', 'unit', 'categoryId', 'mrpPaise', 'description', 'productId'],
  offers: [
    ...['name', 'sku', 'unit', 'brandName', 'stock', 'discountPct', 'unitPricePaise'],
    ...['minQty', 'active', 'mrpPaise', 'productId'],
  ],
};
