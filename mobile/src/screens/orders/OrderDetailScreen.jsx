import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/connection';
import { useDownload } from '../../api/files';
import { useListedOrder, useOrder, useOrderRole } from '../../api/orders';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Hairline } from '../../components/Layout';
import { detailScreen } from '../../components/ListBesideDetail';
import { Notice, WriteError } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { hasData, MissingData, StaleNotice } from '../../components/States';
import { Text } from '../../components/Text';
import { ReorderButton } from '../salon/ReorderButton';
import { ActionDialog } from './ActionDialog';
import { hasFooter, leadsToReorder, OrderFooter } from './OrderFooter';
import { OrderHeading } from './OrderCard';
import { OrderLines, OrderTotal } from './OrderLines';
import { OrderNotices } from './OrderNotices';
import { OrderParty } from './OrderParty';
import { OrderTimeline } from './OrderTimeline';
import { useOrderActions } from './useOrderActions';

const PARTIES_SHOWN_TO = {
  salon: ['wholesaler'],
  wholesaler: ['salon'],
  admin: ['salon', 'wholesaler'],
};

function SlipButton({ order }) {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <>
      <Button
        look="secondary"
        icon="file-pdf-box"
        label={t('orders.slip')}
        writes
        busy={download.isPending}
        onPress={() => download.mutate({ path: `/orders/${order.id}/slip.pdf` })}
      />
      <WriteError write={download} />
    </>
  );
}

function WholeOrder({ order, role }) {
  const { t } = useTranslation();
  return (
    <>
      {order.note ? (
        <Section title={t('orders.note')}>
          <Text selectable>{order.note}</Text>
        </Section>
      ) : null}
      <OrderLines order={order}>
        {role !== 'admin' && <SlipButton order={order} />}
        {role === 'salon' && !leadsToReorder(order, role) && <ReorderButton order={order} />}
      </OrderLines>
      {PARTIES_SHOWN_TO[role]?.map(side => (
        <OrderParty key={side} order={order} side={side} />
      ))}
      <OrderTimeline order={order} />
    </>
  );
}

export function OrderDetail({ id }) {
  const { t } = useTranslation();
  const role = useOrderRole();
  const isOnline = useIsOnline();
  const query = useOrder(id);
  const listed = useListedOrder(id);
  // Offline, a list may know of a later change than the saved detail does.
  const isWhole = hasData(query) && (isOnline || !(listed?.version > query.data.version));
  const order = isWhole ? query.data : query.error?.status !== 404 && listed;
  const actions = useOrderActions(id, order, role);

  return (
    <Screen
      refresh
      title={order ? t('orders.title', { number: order.number }) : t('orders.untitled')}
      footer={
        order && hasFooter(order, role, actions) && <OrderFooter {...{ order, role, actions }} />
      }
    >
      {isWhole && <StaleNotice query={query} />}
      {order?.lines ? <OrderNotices order={order} role={role} /> : null}
      {order ? (
        <Section>
          <OrderHeading order={order} />
          <Hairline />
          <OrderTotal {...order} />
        </Section>
      ) : null}
      {order?.lines ? (
        <WholeOrder order={order} role={role} />
      ) : order && !isOnline ? (
        <Notice icon="wifi-off" text={t('orders.linesNotSaved')} />
      ) : (
        <MissingData query={query} />
      )}
      {actions.asking && <ActionDialog {...{ order, role, actions }} />}
    </Screen>
  );
}

export const OrderDetailScreen = detailScreen(OrderDetail);
