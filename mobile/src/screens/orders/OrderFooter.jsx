import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { suggestedLines } from '#domain/order-edits.js';
import { OPEN_ORDER_STATUSES, orderActionsFor } from '#domain/orders.js';
import { useIsOnline } from '../../api/connection';
import { sentLines } from '../../api/orders';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice, WriteError } from '../../components/Notice';
import { ReorderButton } from '../salon/ReorderButton';

// In the order shown, with the way forward last, under the thumb.
const LOOKS = {
  reject: 'danger',
  cancel: 'danger',
  'request-edit': 'secondary',
  'report-problem': 'secondary',
  edit: 'secondary',
  accept: 'primary',
  dispatch: 'primary',
  deliver: 'primary',
  receive: 'primary',
};
const SHORT_LINES_NAMED = 2;

const canReorder = ({ status, lines }, role) =>
  role === 'salon' && Boolean(lines) && ![...OPEN_ORDER_STATUSES, 'delivered'].includes(status);

export const hasFooter = (order, role, { failure }) =>
  Boolean(failure) || orderActionsFor(order, role).length > 0 || canReorder(order, role);

/** Forty short lines would fill the screen, and the list above marks each of them. */
export function ActionFailure({ actions: { failure, write } }) {
  const { t } = useTranslation();
  if (!failure) return null;
  if (failure.code !== 'insufficient_stock') return <WriteError write={write} />;
  const count = failure.details.length;
  return (
    <Notice
      tone="rose"
      title={t('orders.notAccepted')}
      text={count > SHORT_LINES_NAMED ? t('orders.short', { count }) : failure.message}
    />
  );
}

export function OrderFooter({ order, role, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { write, ask, tap, asking } = actions;
  const allowed = orderActionsFor(order, role);
  const suggestion = allowed.includes('edit') && order.lines && suggestedLines(order);
  const isSending = action => write.isPending && write.variables.action === action;

  function start(action) {
    if (action === 'edit') navigation.navigate('OrderEdit', { id: order.id });
    // One tap, unless the order may differ from the one that was read or mailed.
    else if (action === 'accept' && !order.editedAt) tap(action);
    else ask(action);
  }

  return (
    <>
      {!asking && <ActionFailure actions={actions} />}
      <Row wrap>
        {Object.keys(LOOKS)
          .filter(action => allowed.includes(action))
          .map(action => (
            <Button
              key={action}
              grow
              look={LOOKS[action]}
              label={t(`orders.actions.${action}.label`)}
              disabled={!isOnline || !order.lines || (write.isPending && !isSending(action))}
              busy={action === 'accept' && isSending(action)}
              onPress={() => start(action)}
            />
          ))}
      </Row>
      {suggestion ? (
        <Button
          writes
          label={t('orders.takeSuggestion')}
          busy={isSending('edit')}
          onPress={() => tap('edit', { lines: sentLines(suggestion) })}
        />
      ) : null}
      {canReorder(order, role) && <ReorderButton order={order} />}
    </>
  );
}
