import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { suggestedLines, suggestedQty } from '#domain/order-edits.js';
import { orderTotals } from '#domain/orders.js';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatMoment } from '../../i18n/dates';
import { isShort } from './OrderLines';

export function EditRequestNotice({ order, role }) {
  const { t } = useTranslation();
  const changed = order.lines.filter(line => suggestedQty(order, line) < line.qty);
  const suggestion = suggestedLines(order);
  return (
    <Notice
      icon="pencil-outline"
      title={t('orders.editAsked', { context: role })}
      text={order.editRequest.reason}
    >
      {changed.length > 0 ? (
        <Stack gap="xs" grow>
          {changed.map(line => {
            const to = suggestedQty(order, line);
            return (
              <Text key={line.offerId}>
                {[line.name, line.unit].filter(Boolean).join(', ')}:{' '}
                <Text variant="strong">
                  {t(to > 0 ? 'orders.reduce' : 'orders.leaveOut', { from: line.qty, to })}
                </Text>
              </Text>
            );
          })}
          {suggestion ? (
            <Text variant="strong">
              {t('orders.newTotal', { total: formatRupees(orderTotals(suggestion).totalPaise) })}
            </Text>
          ) : null}
        </Stack>
      ) : null}
    </Notice>
  );
}

/** What the reader should know before looking at the lines. */
export function OrderNotices({ order, role }) {
  const { t } = useTranslation();
  const shortCount = order.lines.filter(isShort).length;
  return (
    <>
      {order.reason ? (
        <Notice
          tone="rose"
          title={t(`orders.closedBy.${order.history.at(-1).role}`)}
          text={order.reason}
        />
      ) : null}
      {order.problems.map(({ reason, at }) => (
        <Notice
          key={at}
          tone="rose"
          title={t('orders.problemAt', { at: formatMoment(at) })}
          text={reason}
        />
      ))}
      {order.editRequest ? <EditRequestNotice order={order} role={role} /> : null}
      {shortCount > 0 && !order.editRequest && (
        <Notice
          tone="amber"
          title={t('orders.short', { count: shortCount })}
          text={t('orders.shortHint')}
        />
      )}
    </>
  );
}
