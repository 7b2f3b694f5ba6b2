export default {
  fields: {
    name: 'Name',
    categoryId: 'Category',
    description: 'Description',
    unit: 'Size or unit',
    sku: 'SKU',
    mrpPaise: 'MRP',
    images: 'Images',
  },
  images: {
    numbered: 'Image {{number}}',
  },
};
