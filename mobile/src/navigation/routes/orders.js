import { useOrdersBadge } from '../../api/orders';
import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrderEditScreen } from '../../screens/orders/OrderEditScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';

const READERS = ['salon', 'wholesaler', 'admin'];

export default [
  {
    name: 'Orders',
    path: 'orders',
    component: OrdersScreen,
    for: READERS,
    useBadge: useOrdersBadge,
  },
  { name: 'OrderDetail', path: 'orders/:id', component: OrderDetailScreen, for: READERS },
  { name: 'OrderEdit', path: 'orders/:id/edit', component: OrderEditScreen, for: ['salon'] },
];
