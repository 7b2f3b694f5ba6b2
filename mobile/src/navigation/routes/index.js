import account from './account';
import admin from './admin';
import orders from './orders';
import products from './products';
import shop from './shop';
import spreadsheets from './spreadsheets';
import stock from './stock';

/**
 * A route is `{ name, path, component, for: [audience, …] }`, and a tab may add `useBadge`, a hook
 * that gives its count. An audience without tabs starts on its route that has `home`.
 */
const ROUTES = [account, admin, orders, products, shop, spreadsheets, stock].flat();

const TABS = {
  brand: ['BrandHome', 'Profile'],
  wholesaler: ['Orders', 'Catalogue', 'Inventory', 'Sales', 'Profile'],
  salon: ['Browse', 'Carts', 'Orders', 'Supply', 'Profile'],
  admin: ['AdminHome', 'Orders', 'Categories', 'Users', 'Profile'],
};

/** signedOut, newcomer (no business yet), applicant (pending or rejected), suspended, or a role. */
export function audienceOf({ user, regStatus }) {
  if (user.status === 'suspended') return 'suspended';
  if (user.role === 'admin' || regStatus === 'approved') return user.role;
  return regStatus ? 'applicant' : 'newcomer';
}

/** The tab that a screen's address falls under, such as Orders for `orders/:id`, else the first. */
export function tabAbove(screenName, tabs) {
  const section = ROUTES.find(route => route.name === screenName)?.path.split('/')[0];
  return tabs.find(tab => tab.path === section) ?? tabs[0];
}

export function routesFor(audience) {
  const routes = ROUTES.filter(route => route.for.includes(audience));
  const tabNames = TABS[audience] ?? [];
  return {
    tabs: tabNames.flatMap(name => routes.filter(route => route.name === name)),
    pushed: routes.filter(route => !tabNames.includes(route.name)),
    home: TABS[audience] ? 'Tabs' : routes.find(route => route.home)?.name,
  };
}
