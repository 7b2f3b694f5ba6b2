import { BrowseScreen } from '../../screens/salon/BrowseScreen';
import { CartScreen } from '../../screens/salon/CartScreen';
import { CartsScreen } from '../../screens/salon/CartsScreen';
import { CompareScreen } from '../../screens/salon/CompareScreen';
import { ProductOffersScreen } from '../../screens/salon/ProductOffersScreen';
import { ShelfScreen } from '../../screens/salon/ShelfScreen';
import { SupplyScreen } from '../../screens/salon/SupplyScreen';
import { WholesalersScreen } from '../../screens/salon/WholesalersScreen';
import { useCartCount } from '../../storage/carts';

export default [
  { name: 'Browse', path: 'browse', component: BrowseScreen },
  { name: 'ProductOffers', path: 'browse/:id', component: ProductOffersScreen },
  { name: 'Wholesalers', path: 'wholesalers', component: WholesalersScreen },
  { name: 'Shelf', path: 'wholesalers/:id', component: ShelfScreen },
  { name: 'Carts', path: 'carts', component: CartsScreen, useBadge: useCartCount },
  { name: 'Cart', path: 'carts/:wholesalerId', component: CartScreen },
  { name: 'Compare', path: 'carts/:wholesalerId/compare', component: CompareScreen },
  { name: 'Supply', path: 'supply', component: SupplyScreen },
].map(route => ({ ...route, for: ['salon'] }));
