/** Shows a tab from anywhere, closing the screens above it. */
export const goToTab = (navigation, screen, params) =>
  navigation.navigate('Tabs', { screen, params }, { pop: true });
