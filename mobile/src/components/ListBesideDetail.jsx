import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { colors, widths } from '../theme';
import { DetailPaneContext } from './Screen';
import { EmptyState } from './States';

/**
 * On a wide window, a list with the open record's detail beside it; on a phone, the list alone,
 * which pushes `detailRoute` with `{ id }`. `list` gets `{ openId, open }`, and `detail` gets
 * `{ id, open }`, where `open(undefined)` closes it. `placeholder` is the props of an EmptyState.
 */
export function ListBesideDetail({ list: List, detail: Detail, detailRoute, placeholder }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const openId = useRoute().params?.open;
  const open = useCallback(
    id => (isWide ? navigation.setParams({ open: id }) : navigation.navigate(detailRoute, { id })),
    [navigation, isWide, detailRoute],
  );
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.fill}>
        <List openId={isWide ? openId : undefined} open={open} />
      </View>
      {isWide && (
        <View style={[styles.fill, !openId && styles.centred]}>
          <DetailPaneContext value>
            {openId ? (
              <Detail key={openId} id={openId} open={open} />
            ) : (
              <EmptyState {...placeholder} />
            )}
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
}

/** The same `detail` as a screen of its own, for `detailRoute`. */
export function detailScreen(Detail) {
  return function DetailScreen({ route, navigation }) {
    const open = id => (id ? navigation.setParams({ id }) : navigation.goBack());
    return <Detail key={route.params.id} id={route.params.id} open={open} />;
  };
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  fill: { flex: 1, minWidth: 0 },
  listPane: {
    width: '42%',
    maxWidth: widths.listPane,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  centred: { justifyContent: 'center' },
});
