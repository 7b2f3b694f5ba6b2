import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount, formatRupees } from '#domain/money.js';
import { lineTotalPaise } from '#domain/orders.js';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Hairline, Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { ProductSummary } from '../../components/Product';
import { Text } from '../../components/Text';

/** Only a wholesaler who has yet to decide is told a line's `stock`. */
export const isShort = line => line.stock < line.qty;

export function OrderTotal({ lineCount, totalPaise, mrpTotalPaise }) {
  const { t } = useTranslation();
  return (
    <Row wrap between>
      <Stack gap="none">
        <Text variant="caption">{t('orders.products', { count: lineCount })}</Text>
        {mrpTotalPaise > totalPaise && (
          <Text variant="label" tone="green">
            {t('orders.saving', { amount: formatRupees(mrpTotalPaise - totalPaise) })}
          </Text>
        )}
      </Stack>
      <Text variant="title">{formatRupees(totalPaise)}</Text>
    </Row>
  );
}

function LineStock({ line }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isShort(line)) {
    return (
      <Text variant="label" tone="green">
        {t('shop.inStock', { stock: formatCount(line.stock) })}
      </Text>
    );
  }
  return (
    <Row wrap between gap="none">
      <Pill tone="rose" label={t(line.stock > 0 ? 'orders.onlyInStock' : 'orders.noStock', line)} />
      <Button
        look="quiet"
        label={t('orders.updateStock')}
        onPress={() => navigation.navigate('OfferEditor', { productId: line.productId })}
      />
    </Row>
  );
}

export function OrderLines({ order, children }) {
  const { t } = useTranslation();
  return (
    <Section title={t('orders.lines')}>
      {order.lines.map((line, index) => (
        <Fragment key={line.offerId}>
          {index > 0 && <Hairline />}
          <ProductSummary product={line} lines={0}>
            <Row wrap between gap="xs">
              <Text>
                <Text variant="heading">{line.qty}</Text> × {formatRupees(line.unitPricePaise)}
              </Text>
              <Text variant="strong">{formatRupees(lineTotalPaise(line))}</Text>
            </Row>
            {line.stock !== undefined && <LineStock line={line} />}
          </ProductSummary>
        </Fragment>
      ))}
      {children}
    </Section>
  );
}
