import { CatalogueScreen } from '../../screens/wholesaler/CatalogueScreen';
import { InventoryScreen } from '../../screens/wholesaler/InventoryScreen';
import { OfferEditorScreen } from '../../screens/wholesaler/OfferEditorScreen';
import { SalesScreen } from '../../screens/wholesaler/SalesScreen';
import { StockHistoryScreen } from '../../screens/wholesaler/StockHistoryScreen';

export default [
  { name: 'Catalogue', path: 'catalogue', component: CatalogueScreen },
  { name: 'Inventory', path: 'inventory', component: InventoryScreen },
  { name: 'Sales', path: 'sales', component: SalesScreen },
  { name: 'OfferEditor', path: 'offer/:productId', component: OfferEditorScreen },
  { name: 'StockHistory', path: 'inventory/:id/history', component: StockHistoryScreen },
].map(route => ({ ...route, for: ['wholesaler'] }));
