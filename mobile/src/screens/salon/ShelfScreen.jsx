import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShelf } from '../../api/shopping';
import { Card, Tappable } from '../../components/Card';
import { ChipRow } from '../../components/Chips';
import { ListControls, PagedList } from '../../components/PagedList';
import { BrandFilter, CategoryFilter } from '../../components/Pickers';
import { ProductSummary } from '../../components/Product';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useCart } from '../../storage/carts';
import { BuyRow, OfferTerms } from './BuyRow';
import { CartBar } from './CartBar';
import { SortChip } from './SortChip';

function ShelfRow({ item, navigation }) {
  return (
    <Card>
      {/* Never cut short, since shades may differ only in the last word. */}
      <Tappable onPress={() => navigation.navigate('ProductOffers', { id: item.productId })}>
        <ProductSummary product={item} lines={0} />
      </Tappable>
      <BuyRow offer={item}>
        <OfferTerms offer={item} />
      </BuyRow>
    </Card>
  );
}

function Shelf({ id, navigation }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [categoryId, setCategoryId] = useState();
  const [brand, setBrand] = useState();
  const [sort, setSort] = useState();
  const shelf = useShelf(id, { q, categoryId, brandId: brand?.id, sort });
  const cart = useCart(id);
  const { wholesaler } = shelf;
  const empty = wholesaler
    ? { title: t('shop.shelf.empty'), text: t('shop.shelf.emptyText') }
    : { icon: 'map-marker-off-outline', title: t('shop.shelf.outOfRange') };
  return (
    <Screen
      list
      title={wholesaler?.name ?? cart.wholesalerName ?? t('shop.shelf.title')}
      subtitle={wholesaler && t('shop.away', { km: wholesaler.distanceKm })}
      footer={cart.lines.length > 0 ? <CartBar carts={[cart]} /> : null}
    >
      <ListControls>
        <SearchBox label={t('shop.shelf.search')} onSearch={setQ} />
        <ChipRow>
          <SortChip value={sort} onChange={setSort} />
          <CategoryFilter value={categoryId} onChange={setCategoryId} />
          <BrandFilter value={brand} onChange={setBrand} />
        </ChipRow>
      </ListControls>
      <PagedList
        query={shelf}
        row={ShelfRow}
        rowProps={{ navigation }}
        filtered={Boolean(q || categoryId || brand)}
        empty={empty}
      />
    </Screen>
  );
}

export function ShelfScreen({ route, navigation }) {
  return <Shelf key={route.params.id} id={route.params.id} navigation={navigation} />;
}
