import { useTranslation } from 'react-i18next';
import { offerFields } from '#domain/schemas/offer.js';
import { useOfferMany } from '../../api/offers';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Notice, WriteError } from '../../components/Notice';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { translateSentence } from '../../i18n';
import { BLANK_TERMS, DiscountField, QuantityFields } from './OfferTerms';

export function OfferManyDialog({ products, onOffered, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(offerFields, BLANK_TERMS);
  const offerMany = useOfferMany();
  function finish() {
    onClose();
    onOffered();
  }
  const onConfirm = form.submitTo(async terms => {
    const productIds = products.map(product => product.id);
    const { done, failed } = await offerMany.mutateAsync({ ...terms, productIds });
    if (failed.length > 0) return;
    toast.success(t('stock.many.done', { count: done }));
    finish();
  });

  const { done, failed = [] } = offerMany.data ?? {};
  if (failed.length > 0) {
    return (
      <Dialog
        title={t('stock.many.done', { count: done })}
        onClose={finish}
        footer={<Button label={t('common.done')} onPress={finish} />}
      >
        <Notice tone="amber" title={t('stock.many.failed', { count: failed.length })} />
        {failed.map(({ id, message }) => (
          <Fact key={id} label={products.find(product => product.id === id).name}>
            {translateSentence(message)}
          </Fact>
        ))}
      </Dialog>
    );
  }
  const footer = (
    <>
      <WriteError write={offerMany} onRetry={onConfirm} />
      <Button
        writes
        label={t('stock.many.confirm')}
        busy={offerMany.isPending}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Dialog
      holdsInput
      title={t('stock.catalogue.offerSelected', { count: products.length })}
      {...{ footer, onClose }}
    >
      <Text>{t('stock.many.text')}</Text>
      <DiscountField
        form={form}
        mrpPaise={products[0].mrpPaise}
        priceLabel={t('stock.many.example', { name: products[0].name })}
      />
      <QuantityFields form={form} stockLabel={t('stock.many.stock')} />
    </Dialog>
  );
}
