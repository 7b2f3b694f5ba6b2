import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TAB_COUNT, OPEN_ORDER_STATUSES, ORDER_TABS } from '#domain/orders.js';
import { useOrderCounts, useOrderRole, useOrders, useSaveOpenOrders } from '../../api/orders';
import { ChipChoice, ChipRow } from '../../components/Chips';
import { ListBesideDetail } from '../../components/ListBesideDetail';
import { ListControls, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { goToTab } from '../../navigation/goToTab';
import { OrderCard } from './OrderCard';
import { OrderDetail } from './OrderDetailScreen';

const FILTERS = {
  ...Object.fromEntries(Object.entries(ORDER_TABS).map(([tab, status]) => [tab, { status }])),
  all: {},
  open: { status: OPEN_ORDER_STATUSES },
  toConfirm: { status: ['delivered'] },
  attention: { attention: true },
  problems: { problem: true },
};

const TABS_OF_ROLE = {
  salon: ['all', 'open', 'toConfirm', 'closed'],
  wholesaler: Object.keys(ORDER_TABS),
  admin: ['attention', 'all', 'problems', 'open', 'closed'],
};

const shownCount = count => (count >= MAX_TAB_COUNT ? `${MAX_TAB_COUNT - 1}+` : count);

function OrderRow({ item, openId, open }) {
  return <OrderCard item={item} chosen={item.id === openId} onPress={() => open(item.id)} />;
}

function OrderList({ openId, open }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useOrderRole();
  const tabs = TABS_OF_ROLE[role] ?? [];
  const counts = useOrderCounts({ enabled: role !== 'salon' }).data;
  const [q, setQ] = useState('');
  const asked = useRoute().params?.tab;
  const usual = counts?.attention === 0 ? 'all' : tabs[0];
  const tab = tabs.includes(asked) ? asked : usual;
  // Whoever reads a number out does not know which tab it is in.
  const orders = useOrders(q ? { q } : FILTERS[tab], q ? {} : { placeholderData: undefined });
  useSaveOpenOrders(orders.items);

  const rowProps = useMemo(() => ({ openId, open }), [openId, open]);
  const options = tabs.map(value => ({
    value,
    label: t(`orders.tabs.${value}`),
    count: role === 'salon' ? undefined : shownCount(counts?.[value]),
  }));
  const empty = {
    icon: 'clipboard-text-outline',
    title: t(`orders.empty.${tab}`),
    text: t(`orders.emptyHint.${role}`),
    action: role === 'salon' && {
      label: t('orders.browse'),
      onPress: () => goToTab(navigation, 'Browse'),
    },
  };

  return (
    <Screen list title={t('tabs.Orders')}>
      <ListControls>
        <SearchBox label={t('orders.search')} onSearch={setQ} />
        {q ? null : (
          <ChipRow>
            <ChipChoice
              label={t('orders.show')}
              options={options}
              value={tab}
              onChange={chosen => navigation.setParams({ tab: chosen })}
            />
          </ChipRow>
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
