export default {
  catalogue: {
    search: 'Search name, brand or SKU',
    empty: 'No products yet',
    emptyText: 'Products appear here as soon as an admin approves them.',
  },
};
