import { useTranslation } from 'react-i18next';
import { availableLines, canPlace, faultOf, isUnconfirmed } from '#domain/carts.js';
import { orderTotals } from '#domain/orders.js';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Notice, WriteError } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TotalBar } from './CartBar';
import { CartChanges } from './CartChanges';

/** Whatever holds back the order is said here, since its line may be far off screen. */
export function CartFooter({ cart, placing, onPlace }) {
  const { t } = useTranslation();
  const faulty = cart.lines.find(faultOf);
  const isReady = canPlace(cart);
  return (
    <>
      <CartChanges cart={cart} />
      {faulty && (
        <Stack gap="none">
          <Text variant="caption" lines={1}>
            {faulty.name}
          </Text>
          <Text variant="label" tone="rose">
            {t(`shop.line.${faultOf(faulty)}`, { minQty: faulty.minQty })}
          </Text>
        </Stack>
      )}
      {isReady && <WriteError write={placing} onRetry={onPlace} />}
      {isUnconfirmed(cart) && !placing.isPending && !(isReady && placing.error) && (
        <Notice
          tone="amber"
          title={t('shop.cart.unconfirmed')}
          text={t('shop.cart.unconfirmedText')}
        />
      )}
      <TotalBar
        totalPaise={orderTotals(availableLines(cart)).totalPaise}
        caption={t('shop.products', { count: cart.lines.length })}
      >
        <Button
          writes
          label={t('shop.cart.place')}
          disabled={!isReady}
          busy={placing.isPending}
          onPress={onPlace}
        />
      </TotalBar>
    </>
  );
}
