import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useBrowse, useBrowseSummary } from '../../api/shopping';
import { Chip, ChipRow } from '../../components/Chips';
import { Stack } from '../../components/Layout';
import { ListControls, PagedList } from '../../components/PagedList';
import { BrandFilter } from '../../components/Pickers';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useInSteps } from '../../hooks/useInSteps';
import { useIsWide } from '../../hooks/useIsWide';
import { widths } from '../../theme';
import { CategoryRail } from './CategoryRail';
import { ProductCard } from './ProductCard';
import { SortChip } from './SortChip';
import { nobodyDelivers } from './WholesalersScreen';

const CARD_WIDTH = 200;

function useColumns() {
  const room = useWindowDimensions().width - (useIsWide() ? widths.sidebar : 0);
  return Math.max(2, Math.floor(room / CARD_WIDTH));
}

// Memoised, so that a search redraws only the products.
const Filters = memo(function Filters({
  stockedIds,
  categoryId,
  setCategoryId,
  sort,
  setSort,
  brand,
  setBrand,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="none">
      <CategoryRail stockedIds={stockedIds} value={categoryId} onChange={setCategoryId} />
      <ChipRow>
        <SortChip value={sort} onChange={setSort} />
        <BrandFilter value={brand} onChange={setBrand} />
        <Chip
          icon="truck-outline"
          label={t('shop.wholesalers.title')}
          onPress={() => navigation.navigate('Wholesalers')}
        />
      </ChipRow>
    </Stack>
  );
});

// It holds the query, so that arriving results do not redraw the screen around them.
function Products({ wanted, ...list }) {
  const columns = useColumns();
  const query = useInSteps(useBrowse(wanted), 2 * columns);
  return <PagedList {...{ query, columns }} row={ProductCard} {...list} />;
}

export function BrowseScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [categoryId, setCategoryId] = useState();
  const [brand, setBrand] = useState();
  const [sort, setSort] = useState();
  const summary = useBrowseSummary().data;
  const count = summary?.wholesalerCount;
  const nothingOnOffer = {
    icon: 'storefront-outline',
    title: t('shop.browse.empty'),
    text: t('shop.browse.emptyText'),
  };

  const filters = (
    <Filters
      stockedIds={summary?.categoryIds}
      {...{ categoryId, setCategoryId, sort, setSort, brand, setBrand }}
    />
  );
  return (
    <Screen
      list
      wide
      title={t(useIsWide() ? 'tabs.Browse' : 'appName')}
      subtitle={count ? t('shop.browse.wholesalers', { count }) : undefined}
    >
      <ListControls>
        <SearchBox label={t('shop.browse.search')} onSearch={setQ} />
      </ListControls>
      <Products
        wanted={{ q, categoryId, brandId: brand?.id, sort }}
        header={count === 0 ? undefined : filters}
        filtered={count !== 0 && Boolean(q || categoryId || brand)}
        empty={count === 0 ? nobodyDelivers(t) : nothingOnOffer}
      />
    </Screen>
  );
}
