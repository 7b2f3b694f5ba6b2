import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnansweredAdjustment } from '../../api/offers';
import { Button, IconButton } from '../../components/Button';
import { Card, Tappable } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Hairline, Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Price, ProductSummary } from '../../components/Product';
import { Text } from '../../components/Text';
import { colors, space } from '../../theme';
import { mrpChangeOf, offReasonOf } from './OfferNotices';
import { InStock } from './Stock';

function StockFlag({ offer }) {
  const { t } = useTranslation();
  if (offer.stock === 0) return <Pill tone="rose" label={t('stock.inventory.soldOut')} />;
  return offer.lowStock && <Pill tone="amber" label={t('stock.inventory.low')} />;
}

export function InventoryRow({ item: offer, onAdjust }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [unanswered] = useUnansweredAdjustment(offer.id);
  const { name } = offer;
  return (
    <Card style={styles.card}>
      <Tappable
        onPress={() => navigation.navigate('OfferEditor', { productId: offer.productId })}
        style={styles.body}
      >
        <ProductSummary product={offer} lines={3}>
          <Row>
            <Row grow wrap style={styles.close}>
              <Price paise={offer.unitPricePaise} mrpPaise={offer.mrpPaise} />
              {offer.discountPct > 0 && (
                <Text variant="label" tone="green">
                  {t('common.off', { pct: offer.discountPct })}
                </Text>
              )}
              {!offer.active && <Pill label={t('stock.fields.off')} />}
            </Row>
            <Icon name="chevron-right" />
          </Row>
        </ProductSummary>
        {offer.inactiveReason ? (
          <Text variant="label" tone="amber">
            {offReasonOf(offer)}
          </Text>
        ) : null}
        {offer.mrpChange ? (
          <Text variant="label" tone="blue">
            {mrpChangeOf(offer)}
          </Text>
        ) : null}
      </Tappable>
      <Hairline />
      <Row gap="xs">
        <Stack gap="none" grow>
          <Row wrap style={styles.close}>
            <InStock offer={offer} variant="strong" />
            <StockFlag offer={offer} />
            {unanswered && <Pill tone="rose" label={t('stock.adjust.unanswered')} />}
          </Row>
          {offer.minQty > 1 && (
            <Text variant="caption">{t('stock.inventory.minimum', { minQty: offer.minQty })}</Text>
          )}
        </Stack>
        <IconButton
          icon="history"
          color={colors.quiet}
          label={t('stock.history.openFor', { name })}
          onPress={() => navigation.navigate('StockHistory', { id: offer.id })}
        />
        <Button
          writes
          look="secondary"
          label={t('stock.adjust.open')}
          accessibilityLabel={t('stock.adjust.openFor', { name })}
          onPress={() => onAdjust(offer)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: space.sm },
  body: { flexGrow: 1, gap: space.xs },
  close: { rowGap: 2 },
});
