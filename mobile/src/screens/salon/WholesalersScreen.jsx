import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWholesalers } from '../../api/shopping';
import { Card, LinkRow } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useCart } from '../../storage/carts';

export const nobodyDelivers = t => ({
  icon: 'map-marker-off-outline',
  title: t('shop.nobodyDelivers'),
  text: t('shop.nobodyDeliversText'),
});

function WholesalerRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCart(item.id).lines.length;
  const facts = [
    t('shop.away', { km: item.distanceKm }),
    count > 0 && t('shop.wholesalers.inCart', { count }),
  ];
  return (
    <Card>
      <LinkRow
        icon="storefront-outline"
        title={item.name}
        text={facts.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('Shelf', { id: item.id })}
      />
    </Card>
  );
}

export function WholesalersScreen() {
  const { t } = useTranslation();
  return (
    <Screen list title={t('shop.wholesalers.title')} subtitle={t('shop.wholesalers.subtitle')}>
      <PagedList query={useWholesalers()} row={WholesalerRow} empty={nobodyDelivers(t)} />
    </Screen>
  );
}
