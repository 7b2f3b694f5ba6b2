import { detailScreen } from '../../components/ListBesideDetail';
import { ProductQueueScreen } from '../../screens/admin/ProductQueueScreen';
import { ProductReview } from '../../screens/admin/ProductReview';
import { BrandHomeScreen } from '../../screens/brand/BrandHomeScreen';
import { ProductEditorScreen } from '../../screens/brand/ProductEditorScreen';

export default [
  { name: 'BrandHome', path: 'products', component: BrandHomeScreen, for: ['brand'] },
  { name: 'ProductEditor', path: 'products/:id', component: ProductEditorScreen, for: ['brand'] },
  { name: 'ProductQueue', path: 'product-reviews', component: ProductQueueScreen, for: ['admin'] },
  {
    name: 'ProductReview',
    path: 'product-reviews/:id',
    component: detailScreen(ProductReview),
    for: ['admin'],
  },
];
