import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { suggestedLines } from '#domain/order-edits.js';
import { orderActionsFor } from '#domain/orders.js';
import { useIsOnline } from '../../api/connection';
import { sentLines } from '../../api/orders';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice, WriteError } from '../../components/Notice';
import { ReorderButton } from '../salon/ReorderButton';
import { isShort } from './OrderLines';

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
// An order that is short of stock cannot be accepted, so the way forward is an edit.
const LOOKS_WHEN_SHORT = { ...LOOKS, 'request-edit': 'primary', accept: 'secondary' };
const LONGEST_REFUSAL = 120;

/** With nothing else for a salon to do, Reorder is the main action. */
export const leadsToReorder = (order, role) =>
  role === 'salon' && Boolean(order.lines) && orderActionsFor(order, role).length === 0;

export const hasFooter = (order, role, { failure }) =>
  Boolean(failure) || orderActionsFor(order, role).length > 0 || leadsToReorder(order, role);

function ActionFailure({ order, actions: { failure, write } }) {
  const { t } = useTranslation();
  if (!failure) return null;
  if (failure.code !== 'insufficient_stock') return <WriteError write={write} />;
  const count = order.lines?.filter(isShort).length;
  if (!count) return null;
  // Forty short lines would fill the screen, and the list above marks each of them.
  const isLong = failure.message.length > LONGEST_REFUSAL;
  return (
    <Notice
      tone="rose"
      title={t('orders.notAccepted')}
      text={isLong ? t('orders.short', { count }) : failure.message}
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
  const looks = order.lines?.some(isShort) && !order.editRequest ? LOOKS_WHEN_SHORT : LOOKS;
  const isSending = action => write.isPending && write.variables.action === action;

  function start(action) {
    if (action === 'edit') navigation.navigate('OrderEdit', { id: order.id });
    // One tap, unless the order may differ from the one that was read or mailed.
    else if (action === 'accept' && !order.editedAt) tap(action);
    else ask(action);
  }

  return (
    <>
      {!asking && <ActionFailure order={order} actions={actions} />}
      <Row wrap>
        {Object.keys(LOOKS)
          .filter(action => allowed.includes(action))
          .map(action => (
            <Button
              key={action}
              grow
              look={looks[action]}
              label={t(`orders.actions.${action}.label`)}
              disabled={!isOnline || !order.lines || (write.isPending && !isSending(action))}
              busy={action === 'accept' && isSending(action)}
              onPress={() => start(action)}
            />
          ))}
        {leadsToReorder(order, role) && <ReorderButton look="primary" order={order} />}
      </Row>
      {suggestion ? (
        <Button
          writes
          label={t('orders.takeSuggestion')}
          busy={isSending('edit')}
          onPress={() => tap('edit', { lines: sentLines(suggestion) })}
        />
      ) : null}
    </>
  );
}
