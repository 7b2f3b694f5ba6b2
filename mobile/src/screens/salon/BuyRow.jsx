import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasRoomFor, qtyIn, withOffer } from '#domain/carts.js';
import { formatCount } from '#domain/money.js';
import { MAX_ORDER_LINES } from '#domain/orders.js';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Price } from '../../components/Product';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { changeCart, useCart } from '../../storage/carts';
import { LineMessage } from './LineMessage';

/** An offer's price, with its stock and any minimum beneath. */
export function OfferTerms({ offer }) {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Price paise={offer.unitPricePaise} mrpPaise={offer.mrpPaise} />
      <Row wrap style={styles.terms}>
        {offer.discountPct > 0 && (
          <Text variant="label" tone="green">
            {t('common.off', { pct: offer.discountPct })}
          </Text>
        )}
        {offer.stock > 0 && (
          <Text variant="caption">{t('shop.inStock', { stock: formatCount(offer.stock) })}</Text>
        )}
        {offer.minQty > 1 && (
          <Text variant="label">{t('shop.minimum', { minQty: offer.minQty })}</Text>
        )}
      </Row>
    </Stack>
  );
}

/**
 * Its children, beside a stepper for how many of the offer are in its wholesaler's cart. With
 * `starter`, `{ label, spoken, qty }`, a button stands there until some are.
 */
export function BuyRow({ offer, name = offer.name, starter, children }) {
  const { t } = useTranslation();
  const cart = useCart(offer.wholesalerId);
  const qty = qtyIn(cart, offer.id);
  const isFull = !hasRoomFor(cart, offer.id);
  const buy = wanted => changeCart(offer.wholesalerId, now => withOffer(now, offer, wanted));

  function control() {
    if (qty === 0 && offer.stock === 0) return <Pill tone="rose" label={t('shop.soldOut')} />;
    if (qty === 0 && starter) {
      return (
        <Button
          look="secondary"
          icon="cart-plus"
          label={starter.label}
          accessibilityLabel={starter.spoken}
          disabled={isFull}
          onPress={() => buy(starter.qty)}
        />
      );
    }
    return (
      <Stepper
        key={offer.id}
        name={name}
        value={qty}
        min={offer.minQty}
        disabled={isFull}
        onChange={buy}
      />
    );
  }
  return (
    <>
      <Row wrap between>
        <Stack gap="none" style={styles.beside}>
          {children}
        </Stack>
        {control()}
      </Row>
      {qty > 0 && <LineMessage line={{ ...offer, qty }} />}
      {isFull && (
        <Text variant="label" tone="amber">
          {t('shop.line.cartFull', { maxLines: MAX_ORDER_LINES })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1, minWidth: 100 }, terms: { rowGap: 0 } });
