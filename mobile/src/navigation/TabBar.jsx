import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '../components/Card';
import { Icon } from '../components/Icon';
import { CountBadge } from '../components/Pill';
import { Text } from '../components/Text';
import { colors, corners, space, widths } from '../theme';
import { goToTab } from './goToTab';

// The outline, then the filled icon of the current tab.
const ICONS = {
  BrandHome: ['tag-multiple-outline', 'tag-multiple'],
  Orders: ['clipboard-text-outline', 'clipboard-text'],
  Catalogue: ['view-grid-outline', 'view-grid'],
  Inventory: ['archive-outline', 'archive'],
  Sales: ['chart-box-outline', 'chart-box'],
  Browse: ['storefront-outline', 'storefront'],
  Carts: ['cart-outline', 'cart'],
  Supply: ['truck-outline', 'truck'],
  AdminHome: ['home-outline', 'home'],
  Categories: ['shape-outline', 'shape'],
  Users: ['account-group-outline', 'account-group'],
  Profile: ['account-circle-outline', 'account-circle'],
};

const useNoBadge = () => 0;

function Tab({ tab: { name, useBadge = useNoBadge }, isCurrent, inSidebar, navigation }) {
  const { t } = useTranslation();
  const count = useBadge();
  const title = t(`tabs.${name}`);
  return (
    <Tappable
      role="tab"
      aria-selected={isCurrent}
      label={count ? t('common.waitingCount', { name: title, count }) : title}
      onPress={() => goToTab(navigation, name)}
      style={inSidebar ? [styles.sideTab, isCurrent && styles.currentSideTab] : styles.tab}
    >
      {isCurrent && !inSidebar && <View style={styles.marker} />}
      <Icon
        name={ICONS[name][Number(isCurrent)]}
        size={24}
        color={isCurrent ? colors.accent : colors.body}
      />
      <Text
        variant={inSidebar ? 'strong' : 'label'}
        tone={isCurrent ? 'accent' : undefined}
        grow={inSidebar}
        lines={1}
        // Five labels share 320 px, and the icon still says which is which.
        maxFontSizeMultiplier={inSidebar ? undefined : 1}
        style={!inSidebar && styles.tabLabel}
      >
        {title}
      </Text>
      <CountBadge count={count} style={!inSidebar && styles.badge} />
    </Tappable>
  );
}

/** Along the foot of a phone, or `inSidebar` on a wide window. */
export function TabBar({ tabs, currentName, ...shared }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { inSidebar } = shared;
  return (
    <View
      style={
        inSidebar ? [styles.sidebar, { paddingTop: top }] : [styles.bar, { paddingBottom: bottom }]
      }
    >
      {inSidebar && (
        <Text variant="title" style={styles.appName}>
          {t('appName')}
        </Text>
      )}
      <View
        role="tablist"
        aria-label={t('common.mainMenu')}
        style={inSidebar ? styles.sideTabs : styles.tabs}
      >
        {tabs.map(tab => (
          <Tab key={tab.name} tab={tab} isCurrent={tab.name === currentName} {...shared} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  tabLabel: { letterSpacing: -0.3 },
  marker: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  badge: { position: 'absolute', top: space.xs, left: '55%' },
  sidebar: {
    width: widths.sidebar,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  appName: { paddingHorizontal: space.xl, paddingVertical: space.lg, flexShrink: 0 },
  sideTabs: { padding: space.sm, gap: space.xs },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corners.md,
  },
  currentSideTab: { backgroundColor: colors.accentTint },
});
