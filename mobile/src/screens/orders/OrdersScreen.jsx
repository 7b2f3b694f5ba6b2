import { useNavigation, useRoute } from '@react-navigation/native';
import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TAB_COUNT, OPEN_ORDER_STATUSES, ORDER_TABS } from '#domain/orders.js';
import { useOfferCounts } from '../../api/offers';
import { useOrderCounts, useOrderRole, useOrders, useSaveOpenOrders } from '../../api/orders';
import { ChipChoice, ChipRow } from '../../components/Chips';
import { ListBesideDetail } from '../../components/ListBesideDetail';
import { ListControls, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useIsWide } from '../../hooks/useIsWide';
import { browseAction } from '../salon/browseAction';
import { catalogueAction } from '../wholesaler/catalogueAction';
import { OrderCard } from './OrderCard';
import { OrderDetail } from './OrderDetailScreen';

const FILTERS = {
  ...Object.fromEntries(Object.entries(ORDER_TABS).map(([tab, status]) => [tab, { status }])),
  all: {},
  open: { status: OPEN_ORDER_STATUSES },
  awaitingSalon: { awaitingSalon: true },
  attention: { attention: true },
  problems: { problem: true },
};

const TABS_OF_ROLE = {
  salon: ['all', 'awaitingSalon', 'open', 'closed'],
  wholesaler: Object.keys(ORDER_TABS),
  admin: ['attention', 'all', 'problems', 'open', 'closed'],
};

const shownCount = count => (count >= MAX_TAB_COUNT ? `${MAX_TAB_COUNT - 1}+` : count);

function useEmptyState(tab, isEmpty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useOrderRole();
  const offers = useOfferCounts({ enabled: role === 'wholesaler' && isEmpty }).data;
  const state = { icon: 'clipboard-text-outline', title: t(`orders.empty.${tab}`) };
  if (offers?.all === 0) {
    return { ...state, text: t('orders.noOffers'), action: catalogueAction(t, navigation) };
  }
  const action = role === 'salon' && browseAction(t, navigation);
  return { ...state, text: t(`orders.emptyHint.${role}`), action };
}

function OrderRow({ item, openId, open }) {
  return <OrderCard item={item} chosen={item.id === openId} onPress={() => open(item.id)} />;
}

function OrderList({ openId, open }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useOrderRole();
  const isWide = useIsWide();
  // A mouse cannot swipe a row of chips along.
  const Chips = isWide ? Fragment : ChipRow;
  const tabs = TABS_OF_ROLE[role] ?? [];
  const counts = useOrderCounts().data;
  const [q, setQ] = useState('');
  const asked = useRoute().params?.tab;
  // Settled once, so that the list does not change tabs under an admin who is reading it.
  const [usual, setUsual] = useState(null);
  if (counts && !usual) setUsual(counts.attention === 0 ? 'all' : tabs[0]);
  const tab = tabs.includes(asked) ? asked : (usual ?? tabs[0]);
  // Whoever reads a number out does not know which tab it is in.
  const orders = useOrders(q ? { q } : FILTERS[tab]);
  useSaveOpenOrders(orders.items);

  const rowProps = useMemo(() => ({ openId, open }), [openId, open]);
  const options = tabs.map(value => ({
    value,
    label: t(`orders.tabs.${value}`),
    count: shownCount(counts?.[value]),
  }));
  const empty = useEmptyState(tab, orders.isSuccess && orders.items.length === 0);

  return (
    <Screen list title={t('tabs.Orders')}>
      <ListControls>
        <SearchBox label={t('orders.search')} onSearch={setQ} />
        {q ? null : (
          <Chips>
            <ChipChoice
              wrap={isWide}
              label={t('orders.show')}
              options={options}
              value={tab}
              onChange={chosen => navigation.setParams({ tab: chosen })}
            />
          </Chips>
        )}
      </ListControls>
      <PagedList
        key={tab}
        query={orders}
        row={OrderRow}
        rowProps={rowProps}
        empty={empty}
        filtered={Boolean(q)}
      />
    </Screen>
  );
}

export function OrdersScreen() {
  const { t } = useTranslation();
  return (
    <ListBesideDetail
      list={OrderList}
      detail={OrderDetail}
      detailRoute="OrderDetail"
      placeholder={{ icon: 'clipboard-text-outline', title: t('orders.choose') }}
    />
  );
}
