import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_STOCK } from '#domain/offers.js';
import { wholeNumber } from '#domain/schemas/fields.js';
import { useAdjustStock, useUnansweredAdjustment } from '../../api/offers';
import { Button } from '../../components/Button';
import { ChipChoice } from '../../components/Chips';
import { Dialog } from '../../components/Dialog';
import { NumberField } from '../../components/Fields';
import { Row } from '../../components/Layout';
import { Notice, WriteError } from '../../components/Notice';
import { ProductSummary } from '../../components/Product';
import { toast } from '../../components/Toasts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { InStock, signed } from './Stock';

// The size of the change. Its sign is chosen apart, since a phone's number pad may have no minus.
const amount = z.object({ delta: wholeNumber(1, MAX_STOCK) });

export function AdjustStockDialog({ offer, onClose }) {
  const { t } = useTranslation();
  const [unanswered, forget] = useUnansweredAdjustment(offer.id);
  const [sign, setSign] = useState(1);
  const [isRetrying, setIsRetrying] = useState(false);
  const form = useSchemaForm(amount, { delta: null }, { mode: 'onSubmit' });
  const typed = useWatch({ control: form.control });
  const adjust = useAdjustStock(offer.id);

  function onSuccess({ stock }) {
    toast.success(t('stock.adjust.done', { stock }));
    onClose();
  }
  const submit = form.submitTo(({ delta }) => adjust.mutateAsync(sign * delta).then(onSuccess));
  function retry() {
    setIsRetrying(true);
    adjust.mutate(unanswered.delta, { onSuccess, onSettled: () => setIsRetrying(false) });
  }
  function giveUp() {
    forget();
    onClose();
  }

  // Both states are one Dialog, since iOS cannot present a modal while it dismisses another.
  const frame = { title: t('stock.adjust.title'), holdsInput: true, onClose };
  const summary = (
    <ProductSummary product={offer}>
      <InStock offer={offer} />
    </ProductSummary>
  );
  // A new amount would go under a new key, so the open one is settled first.
  if (unanswered && (isRetrying || !adjust.isPending)) {
    const footer = (
      <Row wrap>
        <Button grow look="secondary" label={t('stock.adjust.forget')} onPress={giveUp} />
        <Button grow writes label={t('common.retry')} busy={isRetrying} onPress={retry} />
      </Row>
    );
    return (
      <Dialog {...frame} footer={footer}>
        {summary}
        <Notice
          tone="rose"
          title={t('stock.adjust.unansweredTitle', { delta: signed(unanswered.delta) })}
          text={t('stock.adjust.unansweredText')}
        />
      </Dialog>
    );
  }
  const after = amount.safeParse(typed).success ? offer.stock + sign * typed.delta : -1;
  const label = t(sign > 0 ? 'stock.adjust.confirmAdd' : 'stock.adjust.confirmRemove');
  const footer = (
    <>
      <WriteError write={adjust} />
      <Button writes label={label} busy={adjust.isPending} onPress={submit} />
    </>
  );
  return (
    <Dialog {...frame} footer={footer}>
      {summary}
      <ChipChoice
        label={t('stock.adjust.direction')}
        options={[
          { value: 1, icon: 'plus', label: t('stock.adjust.add') },
          { value: -1, icon: 'minus', label: t('stock.adjust.remove') },
        ]}
        value={sign}
        onChange={setSign}
      />
      <NumberField
        autoFocus
        form={form}
        name="delta"
        inputMode="numeric"
        label={t('stock.adjust.quantity')}
        hint={after >= 0 ? t('stock.adjust.after', { stock: after }) : ' '}
        onSubmitEditing={() => adjust.isPending || submit()}
      />
    </Dialog>
  );
}
