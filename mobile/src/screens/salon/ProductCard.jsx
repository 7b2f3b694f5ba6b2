import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Price, ProductPicture } from '../../components/Product';
import { Text } from '../../components/Text';
import { colors, corners, space } from '../../theme';

export function ProductCard({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('ProductOffers', { id: item.id })} style={styles.card}>
      <ProductPicture image={item.image} brandName={item.brandName} style={styles.picture} />
      <Stack gap="none" style={styles.about}>
        <Text variant="label" tone="neutral" lines={1}>
          {item.brandName}
        </Text>
        <Text variant="strong" lines={2}>
          {item.name}
        </Text>
        <Text variant="caption" lines={1}>
          {item.unit}
        </Text>
      </Stack>
      <Stack gap="none" style={styles.terms}>
        <Price paise={item.lowestPricePaise} mrpPaise={item.mrpPaise} />
        <Row gap="xs">
          <Icon name="storefront-outline" size={14} />
          <Text variant="caption">{t('shop.offers', { count: item.offerCount })}</Text>
        </Row>
      </Stack>
      {item.bestDiscountPct > 0 && (
        <View style={styles.badge}>
          <Text variant="label" style={styles.badgeText}>
            {t('common.off', { pct: item.bestDiscountPct })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 5 / 4, borderRadius: 0 },
  about: { flexGrow: 1, paddingHorizontal: space.md },
  terms: { paddingHorizontal: space.md, paddingBottom: space.md },
  badge: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corners.pill,
    backgroundColor: colors.green,
  },
  badgeText: { color: colors.onStrong },
});
