import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { adminReason } from '#domain/schemas/fields.js';
import { ConfirmDialog, ReasonDialog } from '../../components/Dialog';
import { Row, Stack } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { isShort } from './OrderLines';

function EditRequestDialog({ order, send, ...dialog }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState({});
  const qtyOf = line => Math.min(line.qty, chosen[line.offerId] ?? line.stock);
  const short = order.lines.filter(isShort);
  const lines = order.lines
    .filter(line => qtyOf(line) < line.qty)
    .map(line => ({ offerId: line.offerId, qty: qtyOf(line) }));

  return (
    <ReasonDialog
      {...dialog}
      label={t('orders.message')}
      initial={short.length > 0 ? t('orders.shortMessage') : ''}
      onSubmit={reason => send('request-edit', { reason, lines })}
    >
      {[...short, ...order.lines.filter(line => !isShort(line))].map(line => (
        <Stack key={line.offerId} gap="xs">
          <Text variant="strong">{[line.name, line.unit].filter(Boolean).join(', ')}</Text>
          <Row>
            <Text variant="caption" tone={isShort(line) ? 'rose' : undefined} grow>
              {t('orders.orderedAndStock', line)}
            </Text>
            <Stepper
              name={line.name}
              value={qtyOf(line)}
              max={line.qty}
              onChange={qty => setChosen({ ...chosen, [line.offerId]: qty })}
            />
          </Row>
        </Stack>
      ))}
    </ReasonDialog>
  );
}

/** The question that comes before `actions.asking`. */
export function ActionDialog({ order, role, actions }) {
  const { t } = useTranslation();
  const { asking: action, ask, send, tap, write } = actions;
  const word = (key, options) => t(`orders.actions.${action}.${key}`, options);
  const dialog = {
    title: word('title'),
    text: word('text', {
      context: role === 'admin' ? `admin_${order.status}` : undefined,
      salon: order.salonName,
      wholesaler: order.wholesalerName,
      products: t('orders.products', { count: order.lineCount }),
      total: formatRupees(order.totalPaise),
    }),
    confirmLabel: word('confirm', { defaultValue: word('label') }),
    cancelLabel: action === 'cancel' ? t('orders.keep') : undefined,
    danger: ['cancel', 'reject'].includes(action),
    write,
    onClose: () => ask(null),
  };
  const onSubmit = reason => send(action, { reason });

  if (action === 'request-edit') return <EditRequestDialog {...dialog} {...{ order, send }} />;
  if (action === 'cancel' && role === 'admin') {
    return <ReasonDialog {...dialog} rule={adminReason} onSubmit={onSubmit} />;
  }
  if (['reject', 'report-problem'].includes(action)) {
    const suggestions = word('reasons', { returnObjects: true });
    return <ReasonDialog {...dialog} {...{ suggestions, onSubmit }} label={word('field')} />;
  }
  return <ConfirmDialog {...dialog} onConfirm={() => tap(action)} />;
}
