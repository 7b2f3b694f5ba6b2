import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { canActOnOrder, MAX_ORDER_LINES, orderTotals } from '#domain/orders.js';
import { note } from '#domain/schemas/order.js';
import { sentLines, useOrder, useOrderAction } from '../../api/orders';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { TextField } from '../../components/Fields';
import { Hairline } from '../../components/Layout';
import { leaveSaved, LeaveWarning } from '../../components/LeaveWarning';
import { Notice, WriteError } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { hasData, MissingData } from '../../components/States';
import { toast } from '../../components/Toasts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AddProductsDialog } from './AddProductsDialog';
import { EditableLine } from './EditableLine';
import { OrderTotal } from './OrderLines';
import { EditRequestNotice } from './OrderNotices';
import { useOrderDraft } from './useOrderDraft';

const noteForm = z.object({ note });

function obstacleTo(order, lines) {
  if (!canActOnOrder(order, 'edit', 'salon')) return 'closed';
  if (lines.length === 0) return 'empty';
  if (lines.length > MAX_ORDER_LINES) return 'tooMany';
  return lines.some(line => line.fault) ? 'faulty' : null;
}

function OrderEditor({ order, navigation }) {
  const { t } = useTranslation();
  const draft = useOrderDraft(order);
  const write = useOrderAction(order.id);
  const form = useSchemaForm(noteForm, { note: order.note ?? '' });
  const [isAdding, setIsAdding] = useState(false);
  const wanted = draft.lines.filter(line => line.qty > 0);
  const obstacle = obstacleTo(order, wanted);
  const { isDirty } = form.formState;

  const save = form.submitTo(async values => {
    await write.mutateAsync({
      action: 'edit',
      version: order.version,
      lines: sentLines(wanted),
      ...values,
    });
    toast.success(t('orders.actions.edit.done'));
    leaveSaved(navigation);
  });

  const footer = (
    <>
      {obstacle ? (
        <Notice
          tone="amber"
          text={t(`orders.edit.${obstacle}`, { status: order.status, max: MAX_ORDER_LINES })}
        />
      ) : (
        <WriteError write={write} onRetry={save} />
      )}
      <OrderTotal lineCount={wanted.length} {...orderTotals(wanted)} />
      <Button
        writes
        label={t('orders.edit.save')}
        disabled={Boolean(obstacle) || !(isDirty || draft.isChanged)}
        busy={write.isPending}
        onPress={save}
      />
    </>
  );

  return (
    <Screen
      title={t('orders.actions.edit.label')}
      subtitle={`${order.number} · ${order.wholesalerName}`}
      footer={footer}
    >
      {order.editRequest ? <EditRequestNotice order={order} role="salon" /> : null}
      <Section title={t('orders.lines')}>
        {draft.lines.map(line => (
          <Fragment key={line.offerId}>
            <EditableLine line={line} onChange={draft.setQty} />
            <Hairline />
          </Fragment>
        ))}
        <Button
          look="secondary"
          icon="plus"
          label={t('orders.edit.add')}
          onPress={() => setIsAdding(true)}
        />
      </Section>
      <Section>
        <TextField form={form} name="note" label={t('orders.note')} multiline />
      </Section>
      {isAdding && (
        <AddProductsDialog order={order} draft={draft} onClose={() => setIsAdding(false)} />
      )}
      <LeaveWarning
        unsaved={(isDirty || (draft.isTouched && draft.isChanged)) && obstacle !== 'closed'}
      />
    </Screen>
  );
}

export function OrderEditScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useOrder(route.params.id);
  if (hasData(query)) return <OrderEditor order={query.data} navigation={navigation} />;
  return (
    <Screen title={t('orders.actions.edit.label')}>
      <MissingData query={query} />
    </Screen>
  );
}
