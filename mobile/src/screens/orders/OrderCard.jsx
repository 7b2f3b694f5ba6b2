import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { isWaitingTooLong } from '#domain/orders.js';
import { useOrderRole } from '../../api/orders';
import { Card, CardFoot } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Pill, StatusPill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatAgo } from '../../i18n/dates';
import { useNow } from './useNow';

/** Who the order is with, for this reader. */
export function OrderHeading({ order, lines }) {
  const { t } = useTranslation();
  const role = useOrderRole();
  const now = useNow();
  const flags = [
    order.problemAt && ['rose', 'problem'],
    order.editRequest && ['blue', 'editAsked'],
    order.editedAt && order.status === 'placed' && !order.editRequest && ['blue', 'edited'],
    isWaitingTooLong(order, now) && ['amber', 'late'],
  ].filter(Boolean);
  return (
    <>
      <Stack gap="none">
        <Row top between wrap={!lines}>
          <Text variant="heading" lines={lines}>
            {role === 'salon' ? order.wholesalerName : order.salonName}
          </Text>
          <StatusPill status={order.status} />
        </Row>
        {role === 'admin' && (
          <Text lines={lines}>{t('orders.from', { name: order.wholesalerName })}</Text>
        )}
        <Text variant="caption">
          {order.number} · {t('orders.placedAgo', { ago: formatAgo(order.createdAt) })}
        </Text>
      </Stack>
      {flags.length > 0 && (
        <Row wrap gap="xs">
          {flags.map(([tone, flag]) => (
            <Pill key={flag} tone={tone} label={t(`orders.flags.${flag}`)} />
          ))}
        </Row>
      )}
    </>
  );
}

/** `item` is an order or its summary. */
export function OrderCard({ item, onPress, chosen }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => onPress(item)} chosen={chosen}>
      <OrderHeading order={item} lines={2} />
      <CardFoot>
        <Text variant="caption">{t('orders.products', { count: item.lineCount })}</Text>
        <Text variant="heading">{formatRupees(item.totalPaise)}</Text>
      </CardFoot>
    </Card>
  );
}
