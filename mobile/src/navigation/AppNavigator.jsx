import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useMe } from '../api/account';
import { useAccountId } from '../auth/session';
import { MissingData } from '../components/States';
import { IS_BROWSER } from '../device/page';
import { useIsWide } from '../hooks/useIsWide';
import { colors, space } from '../theme';
import { audienceOf, routesFor, tabAbove } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };

const pathsOf = routes => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const screensOf = (Navigator, routes) =>
  routes.map(({ name, component }) => (
    <Navigator.Screen key={name} name={name} component={component} />
  ));

function RoleTabs({ tabs }) {
  const isWide = useIsWide();
  const tabBar = ({ state, navigation }) =>
    isWide ? null : (
      <TabBar {...{ tabs, navigation }} currentName={state.routes[state.index].name} />
    );
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={tabBar}>
      {screensOf(Tabs, tabs)}
    </Tabs.Navigator>
  );
}

/** The sidebar is outside the stack, so that it stays beside pushed screens. */
function Frame({ tabs, state, navigation, children }) {
  const hasSidebar = useIsWide() && tabs.length > 0;
  // A screen that was opened by its address came from no tab.
  const currentName =
    getFocusedRouteNameFromRoute(state.routes[0]) ?? tabAbove(state.routes[1]?.name, tabs)?.name;
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.frame}>
      {hasSidebar && <TabBar inSidebar {...{ tabs, navigation, currentName }} />}
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </SafeAreaView>
  );
}

function Navigator({ audience }) {
  const { t } = useTranslation();
  const { tabs, pushed, home } = useMemo(() => routesFor(audience), [audience]);
  const linking = useMemo(
    () => ({
      // Signing in leaves the address alone, so that it leads on to the screen that was asked for.
      enabled: IS_BROWSER && audience !== 'signedOut',
      prefixes: [],
      config: {
        path: 'app',
        initialRouteName: home,
        screens: {
          ...(tabs.length > 0 && { Tabs: { screens: pathsOf(tabs) } }),
          ...pathsOf(pushed),
        },
      },
    }),
    [audience, tabs, pushed, home],
  );
  const formatter = options =>
    [...new Set([options?.title, t('appName')])].filter(Boolean).join(' · ');

  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={{ formatter }}>
      <Stack.Navigator
        initialRouteName={home}
        screenOptions={NO_HEADER}
        layout={props => <Frame tabs={tabs} {...props} />}
      >
        {tabs.length > 0 && (
          <Stack.Screen name="Tabs">{() => <RoleTabs tabs={tabs} />}</Stack.Screen>
        )}
        {screensOf(Stack, pushed)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Each audience has its own screens, so an approval or a suspension swaps them all at once. */
export function AppNavigator() {
  const accountId = useAccountId();
  const me = useMe();
  if (accountId && !me.data) {
    return (
      <SafeAreaView role="main" style={styles.opening}>
        <MissingData query={me} />
      </SafeAreaView>
    );
  }
  const audience = accountId ? audienceOf(me.data) : 'signedOut';
  return <Navigator key={audience} audience={audience} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  fill: { flex: 1, minWidth: 0 },
  opening: { flex: 1, padding: space.lg, backgroundColor: colors.ground },
});
