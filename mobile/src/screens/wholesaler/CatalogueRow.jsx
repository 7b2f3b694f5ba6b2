import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRupees } from '#domain/money.js';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { ProductSummary } from '../../components/Product';
import { Text } from '../../components/Text';
import { colors, space } from '../../theme';

/** Opens the Offer Editor or, while there is a `selection`, ticks the product. */
export function CatalogueRow({ item, selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canTick = selection && !item.offerId;
  const isTicked = Boolean(canTick && selection.has(item));
  const behaviour = selection
    ? canTick && {
        role: 'checkbox',
        'aria-checked': isTicked,
        onPress: () => selection.toggle(item),
      }
    : { onPress: () => navigation.navigate('OfferEditor', { productId: item.id }) };
  return (
    <Card chosen={isTicked} style={styles.card} {...behaviour}>
      <Row>
        {/* Shades of one range often differ only in their last words. */}
        <ProductSummary product={item} lines={3}>
          <Row wrap between style={styles.foot}>
            <Text variant="heading">{t('common.mrp', { price: formatRupees(item.mrpPaise) })}</Text>
            {item.offerId ? <Pill tone="green" label={t('stock.catalogue.offered')} /> : null}
            {!item.offerId && !selection && (
              <Text variant="label" tone="accent">
                {t('stock.catalogue.add')}
              </Text>
            )}
          </Row>
        </ProductSummary>
        {canTick ? (
          <Icon
            name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isTicked ? colors.accentStrong : colors.quiet}
          />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  foot: { paddingTop: space.xs, rowGap: 2 },
});
