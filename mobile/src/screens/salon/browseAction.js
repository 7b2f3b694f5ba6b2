import { goToTab } from '../../navigation/goToTab';

/** The next step from a salon's empty screens. */
export const browseAction = (t, navigation) => ({
  label: t('shop.browseProducts'),
  onPress: () => goToTab(navigation, 'Browse'),
});
