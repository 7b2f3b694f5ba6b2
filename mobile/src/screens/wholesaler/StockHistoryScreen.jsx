import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCount } from '#domain/money.js';
import { useOffer, useStockHistory } from '../../api/offers';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { ProductSummary } from '../../components/Product';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatMoment } from '../../i18n/dates';
import { space } from '../../theme';
import { InStock, signed } from './Stock';

function Movement({ item: { cause, delta, stock, orderId, orderNumber, at } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOrder = () => navigation.navigate('OrderDetail', { id: orderId });
  return (
    <Card onPress={orderId ? openOrder : undefined}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong" tone={orderId ? 'accent' : undefined}>
            {t(`stock.history.causes.${cause}`, { orderNumber })}
          </Text>
          <Text variant="caption">{formatMoment(at)}</Text>
        </Stack>
        <Stack gap="none" style={styles.figures}>
          <Text variant="heading" tone={delta > 0 ? 'green' : 'rose'}>
            {signed(delta)}
          </Text>
          <Text variant="caption">{t('stock.history.left', { stock: formatCount(stock) })}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function StockHistoryScreen({ route: { params } }) {
  const { t } = useTranslation();
  const offer = useOffer(params.id).data;
  const header = offer && (
    <Stack style={styles.product}>
      <ProductSummary product={offer} lines={3}>
        <InStock offer={offer} />
      </ProductSummary>
    </Stack>
  );
  return (
    <Screen list title={t('stock.history.title')}>
      <PagedList
        query={useStockHistory(params.id)}
        row={Movement}
        header={header}
        empty={{
          icon: 'history',
          title: t('stock.history.empty'),
          text: t('stock.history.emptyText'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  product: { paddingVertical: space.sm },
  figures: { alignItems: 'flex-end' },
});
