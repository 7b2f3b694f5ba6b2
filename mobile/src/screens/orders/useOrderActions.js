import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canActOnOrder } from '#domain/orders.js';
import { useOrderAction } from '../../api/orders';
import { toast } from '../../components/Toasts';

/**
 * An order's buttons and dialogs share this. `ask(action)` opens its dialog, `send(action, body)`
 * does it to the version on screen, and `failure` is the error that is still worth showing.
 */
export function useOrderActions(id, order, role) {
  const { t } = useTranslation();
  const write = useOrderAction(id);
  const [asked, setAsked] = useState(null);

  // A question lapses when the order moves on, and one about accepting when the salon edits it.
  const isAsking =
    asked &&
    order?.lines &&
    canActOnOrder(order, asked.action, role) &&
    (asked.action !== 'accept' || asked.editedAt === order.editedAt);
  // The answer was lost, yet the order has changed: a retry could only conflict.
  const isOvertaken = write.error?.isRetryable && order?.version > write.variables.version;

  function ask(action) {
    write.reset();
    setAsked(action && { action, editedAt: order.editedAt });
  }

  async function send(action, body) {
    await write.mutateAsync({ action, version: order.version, ...body });
    setAsked(null);
    toast.success(t(`orders.actions.${action}.done`));
  }

  return {
    write,
    asking: isAsking ? asked.action : null,
    failure: isOvertaken ? null : write.error,
    ask,
    send,
    /** `send` for a plain button, whose failure is shown from `write`. */
    tap: (action, body) => send(action, body).catch(() => {}),
  };
}
