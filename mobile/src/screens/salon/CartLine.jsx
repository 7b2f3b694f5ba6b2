import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { withQty } from '#domain/carts.js';
import { formatRupees } from '#domain/money.js';
import { lineTotalPaise } from '#domain/orders.js';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ProductSummary } from '../../components/Product';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { changeCart } from '../../storage/carts';
import { LineMessage } from './LineMessage';

// Memoised, so that a tap or a typed letter does not redraw all fifty lines.
export const CartLine = memo(function CartLine({ wholesalerId, line }) {
  const { t } = useTranslation();
  const setQty = qty => changeCart(wholesalerId, cart => withQty(cart, line.offerId, qty));
  return (
    <Card>
      <ProductSummary product={line} lines={0}>
        {!line.unavailable && (
          <Row wrap between gap="xs">
            <Text tone="neutral">
              {t('shop.cart.each', { price: formatRupees(line.unitPricePaise) })}
            </Text>
            <Text variant="heading">{formatRupees(lineTotalPaise(line))}</Text>
          </Row>
        )}
      </ProductSummary>
      <Row wrap between>
        <Button
          look="quiet"
          label={t('shop.cart.remove')}
          accessibilityLabel={t('shop.cart.removeNamed', { name: line.name })}
          onPress={() => setQty(0)}
        />
        {!line.unavailable && (
          <Stepper name={line.name} value={line.qty} min={line.minQty} onChange={setQty} />
        )}
      </Row>
      <LineMessage line={line} />
    </Card>
  );
});
