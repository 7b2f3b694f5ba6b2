import { useNavigation, useRoute } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../api/connection';
import { useRefresh } from '../api/hooks';
import { IS_BROWSER } from '../device/page';
import { colors, space, tones, widths } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** True for the detail that sits beside its list. */
export const DetailPaneContext = createContext(false);

// The web page's stylesheet finds screens by this.
const SCREEN_MARK = { screen: '' };

/** The props of a pull-to-refresh that fetches again all that is on screen. */
export function usePullToRefresh() {
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  }
  return { refreshing: refreshing && isOnline, onRefresh };
}

function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="wifi-off" size={18} color={tones.amber.text} />
      <Text variant="label" tone="amber" style={styles.whole}>
        {t('states.offline')}
      </Text>
      <Text variant="caption" tone="amber" grow>
        {t('states.offlineBanner')}
      </Text>
    </Row>
  );
}

function Header({ title, subtitle, actions, isTab, isPane, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = !isTab && !isPane && navigation.getState().routes[0].key !== route.key;
  useEffect(() => {
    if (!isPane) navigation.setOptions({ title });
  }, [navigation, title, isPane]);

  return (
    <Row gap="xs" style={[style, styles.header, isPushed && styles.headerWithBack]}>
      {isPushed && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Stack gap="none" grow>
        <Text
          variant={isTab && !isPane ? 'title' : 'section'}
          lines={isPane ? 1 : 2}
          role="heading"
          aria-level={isPane ? 2 : 1}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" lines={isPane ? 1 : 2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Row>
  );
}

/**
 * The frame of every screen: header, offline banner, content, and a `footer` pinned to the foot.
 * The content scrolls, unless it is a `list` that scrolls itself. `refresh` adds pull-to-refresh,
 * and a button in a browser. `wide` lets the content fill a wide window.
 */
export function Screen({ list, refresh = list, wide, actions, footer, children, ...header }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isPane = useContext(DetailPaneContext);
  const pull = usePullToRefresh();
  const column = [styles.column, !wide && styles.reading];
  const refreshButton = IS_BROWSER && refresh && !isPane && (
    <IconButton
      icon="refresh"
      label={t('common.refresh')}
      writes
      busy={pull.refreshing}
      onPress={pull.onRefresh}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} dataSet={SCREEN_MARK}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <Header
          {...header}
          {...{ isTab, isPane }}
          style={column}
          actions={
            <>
              {actions}
              {refreshButton}
            </>
          }
        />
      </View>
      {!isPane && <OfflineBanner />}
      {list ? (
        <View style={[column, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={IS_BROWSER ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          refreshControl={refresh && !IS_BROWSER ? <RefreshControl {...pull} /> : undefined}
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </ScrollView>
      )}
      <View style={[footer && styles.foot, !isTab && { paddingBottom: insets.bottom }]}>
        {footer ? (
          <Stack gap="sm" style={[column, styles.footer]}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  top: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.line },
  header: {
    minHeight: 58,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  headerWithBack: { paddingLeft: space.xs },
  banner: {
    backgroundColor: tones.amber.tint,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  whole: { flexShrink: 0 },
  column: { width: '100%', alignSelf: 'center' },
  reading: { maxWidth: widths.reading },
  content: { padding: space.lg, gap: space.md },
  foot: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
