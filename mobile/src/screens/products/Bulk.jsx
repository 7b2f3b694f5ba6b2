import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BULK_ITEMS } from '#domain/products.js';
import { useBulkProductAction, useSelectAll } from '../../api/products';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { translateSentence } from '../../i18n';

/** Ticks everything that `filters` finds, loaded or not, or clears what is ticked. */
export function SelectAllBar({ selection, filters, hint }) {
  const { t } = useTranslation();
  const selectAll = useSelectAll();
  const count = selection.items.length;
  function onSuccess({ items, nextCursor }) {
    selection.set(items);
    if (nextCursor) toast.info(t('products.selection.capped', { count: MAX_BULK_ITEMS }));
  }
  const onError = error => toast.error(error.message);
  return (
    <Row gap="xs">
      <Text grow variant={count ? 'strong' : 'caption'}>
        {count ? t('products.selection.count', { count }) : hint}
      </Text>
      {count > 0 && (
        <Button look="quiet" label={t('products.selection.clear')} onPress={selection.clear} />
      )}
      <Button
        look="quiet"
        writes
        label={t('products.selection.all')}
        busy={selectAll.isPending}
        onPress={() => selectAll.mutate(filters, { onSuccess, onError })}
      />
    </Row>
  );
}

function FailuresDialog({ outcome: { action, done, failed }, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('products.bulk.failed', { count: failed.length })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {done > 0 && <Text>{t(`products.bulk.${action}`, { count: done })}</Text>}
      {failed.map(({ id, name, message }) => (
        <Stack key={id} gap="none">
          {name ? <Text variant="strong">{name}</Text> : null}
          <Text tone="rose">{translateSentence(message)}</Text>
        </Stack>
      ))}
    </Dialog>
  );
}

/** `run({ products, action, reason })` acts on many. Render `report`, which lists any left out. */
export function useBulkAction(selection) {
  const { t } = useTranslation();
  const write = useBulkProductAction();
  const [outcome, setOutcome] = useState(null);
  async function run(request) {
    const { done, failed } = await write.mutateAsync(request);
    selection.clear();
    if (failed.length > 0) setOutcome({ action: request.action, done, failed });
    else toast.success(t(`products.bulk.${request.action}`, { count: done }));
  }
  const report = outcome && <FailuresDialog outcome={outcome} onClose={() => setOutcome(null)} />;
  return { write, run, report };
}
