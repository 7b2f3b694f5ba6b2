import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReorder } from '../../api/carts';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ProductSummary } from '../../components/Product';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';

/** Fills the cart with an order's products at today's prices. Other props go to the button. */
export function ReorderButton({ order, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reorder = useReorder();
  const notes = reorder.data?.notes ?? [];
  const addedAny = notes.filter(({ reason }) => reason !== 'raised').length < order.lines.length;

  function openCart() {
    reorder.reset();
    navigation.navigate('Cart', { wholesalerId: order.wholesalerId });
  }
  function onSuccess(filled) {
    if (filled.notes.length > 0) return;
    toast.success(t('shop.reorder.done'));
    openCart();
  }
  const onError = error => toast.error(error.message);
  return (
    <>
      <Button
        writes
        grow
        look="secondary"
        icon="cart-plus"
        label={t('shop.reorder.button')}
        accessibilityLabel={t('shop.reorder.button')}
        busy={reorder.isPending}
        onPress={() => reorder.mutate(order, { onSuccess, onError })}
        {...button}
      />
      {notes.length > 0 && (
        <Dialog
          title={t(addedAny ? 'shop.reorder.title' : 'shop.reorder.noneTitle')}
          onClose={reorder.reset}
          footer={addedAny && <Button label={t('shop.viewCart')} onPress={openCart} />}
        >
          {addedAny && <Text>{t('shop.reorder.text')}</Text>}
          {notes.map(({ line, reason, minQty }) => (
            <ProductSummary key={line.offerId} product={line}>
              <Text variant="label" tone={reason === 'raised' ? 'amber' : 'rose'}>
                {t(`shop.reorder.${reason}`, { minQty })}
              </Text>
            </ProductSummary>
          ))}
        </Dialog>
      )}
    </>
  );
}
