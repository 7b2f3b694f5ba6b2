import { goToTab } from '../../navigation/goToTab';

/** The next step for a wholesaler with no offers. */
export const catalogueAction = (t, navigation) => ({
  label: t('stock.inventory.openCatalogue'),
  onPress: () => goToTab(navigation, 'Catalogue'),
});
