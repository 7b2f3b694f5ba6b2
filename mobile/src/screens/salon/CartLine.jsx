import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { withQty } from '#domain/carts.js';
import { formatRupees } from '#domain/money.js';
import { lineTotalPaise } from '#domain/orders.js';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { ProductSummary } from '../../components/Product';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { changeCart } from '../../storage/carts';
import { colors } from '../../theme';
import { LineMessage } from './LineMessage';

// Memoised, so that a tap or a typed letter does not redraw all fifty lines.
export const CartLine = memo(function CartLine({ wholesalerId, line }) {
  const { t } = useTranslation();
  const setQty = qty => changeCart(wholesalerId, cart => withQty(cart, line.offerId, qty));
  return (
    <Card>
      <Row top gap="none">
        <Stack grow>
          <ProductSummary product={line} lines={0} />
        </Stack>
        <IconButton
          icon="close"
          color={colors.quiet}
          label={t('shop.cart.remove', { name: line.name })}
          onPress={() => setQty(0)}
        />
      </Row>
      {!line.unavailable && (
        <Row wrap between>
          <Stack gap="none">
            <Text variant="heading">{formatRupees(lineTotalPaise(line))}</Text>
            <Text variant="caption">
              {t('shop.cart.each', { price: formatRupees(line.unitPricePaise) })}
            </Text>
          </Stack>
          <Stepper name={line.name} value={line.qty} min={line.minQty} onChange={setQty} />
        </Row>
      )}
      <LineMessage line={line} />
    </Card>
  );
});
