import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { qtyToBuy } from '#domain/carts.js';
import { formatRupees } from '#domain/money.js';
import { useOrdersOnTheirWay, useSupply } from '../../api/shopping';
import { Button, IconButton } from '../../components/Button';
import { Card, Tappable } from '../../components/Card';
import { Hairline, Row, Stack } from '../../components/Layout';
import { ListControls, PagedList } from '../../components/PagedList';
import { Pill, StatusPill } from '../../components/Pill';
import { ProductSummary } from '../../components/Product';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';
import { formatDay } from '../../i18n/dates';
import { goToTab } from '../../navigation/goToTab';
import { useCarts } from '../../storage/carts';
import { BuyRow } from './BuyRow';
import { CartBar } from './CartBar';
import { browseAction } from './browseAction';

function Heading({ children }) {
  return (
    <Text variant="heading" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

function OnItsWay({ navigation }) {
  const { t } = useTranslation();
  const orders = useOrdersOnTheirWay();
  if (orders.items.length === 0) return null;
  return (
    <>
      <Row between>
        <Heading>{t('shop.supply.onItsWay')}</Heading>
        <Button
          look="quiet"
          label={t('shop.supply.allOrders')}
          onPress={() => goToTab(navigation, 'Orders')}
        />
      </Row>
      {orders.items.map(order => (
        <Card key={order.id} onPress={() => navigation.navigate('OrderDetail', { id: order.id })}>
          <Row>
            <Stack gap="none" grow>
              <Text variant="strong" lines={1}>
                {order.wholesalerName}
              </Text>
              <Text variant="caption">{`${order.number} · ${formatRupees(order.totalPaise)}`}</Text>
            </Stack>
            <StatusPill status={order.status} />
          </Row>
        </Card>
      ))}
    </>
  );
}

function BuyAgain({ purchase }) {
  const { t } = useTranslation();
  const offer = purchase.bestOffer;
  const starter = {
    label: t('shop.supply.buyAgain'),
    spoken: t('shop.supply.buyAgainNamed', { name: purchase.name }),
    qty: qtyToBuy(offer, purchase.lastQty),
  };
  return (
    <BuyRow {...{ offer, starter }}>
      <Text
        variant="heading"
        tone={offer.unitPricePaise < purchase.lastPricePaise ? 'green' : 'accent'}
      >
        {formatRupees(offer.unitPricePaise)}
      </Text>
      <Text variant="caption">{t('shop.supply.best', { name: offer.wholesalerName })}</Text>
    </BuyRow>
  );
}

function PurchaseRow({ item, navigation }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Tappable onPress={() => navigation.navigate('ProductOffers', { id: item.id })}>
        <ProductSummary product={item} lines={0} />
      </Tappable>
      <Row wrap between>
        <Text variant="caption">
          {t('shop.supply.last', {
            qty: item.lastQty,
            price: formatRupees(item.lastPricePaise),
            name: item.lastWholesalerName,
            day: formatDay(item.lastOrderedAt),
          })}
        </Text>
        {item.onItsWayQty > 0 && (
          <Pill tone="teal" label={t('shop.supply.coming', { count: item.onItsWayQty })} />
        )}
      </Row>
      <Hairline />
      {item.bestOffer ? (
        <BuyAgain purchase={item} />
      ) : (
        <Text variant="label" tone="neutral">
          {t('shop.supply.notOnOffer')}
        </Text>
      )}
    </Card>
  );
}

export function SupplyScreen({ navigation }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const supply = useSupply({ q });
  const carts = useCarts();
  const header = (
    <>
      <OnItsWay navigation={navigation} />
      {supply.items.length > 0 && <Heading>{t('shop.supply.whatYouBuy')}</Heading>}
    </>
  );
  const exportButton = (
    <IconButton
      icon="file-table-outline"
      label={t('shop.supply.export')}
      onPress={() => navigation.navigate('Spreadsheets')}
    />
  );
  return (
    <Screen
      list
      title={t('tabs.Supply')}
      actions={exportButton}
      footer={carts.length > 0 ? <CartBar carts={carts} /> : null}
    >
      <ListControls>
        <SearchBox label={t('shop.supply.search')} onSearch={setQ} />
      </ListControls>
      <PagedList
        query={supply}
        header={q ? undefined : header}
        row={PurchaseRow}
        rowProps={{ navigation }}
        filtered={Boolean(q)}
        empty={{
          icon: 'truck-outline',
          title: t('shop.supply.empty'),
          text: t('shop.supply.emptyText'),
          action: browseAction(t, navigation),
        }}
      />
    </Screen>
  );
}
