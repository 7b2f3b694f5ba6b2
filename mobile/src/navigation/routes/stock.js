import { CatalogueScreen } from '../../screens/wholesaler/CatalogueScreen';

export default [
  { name: 'Catalogue', path: 'catalogue', component: CatalogueScreen, for: ['wholesaler'] },
];
