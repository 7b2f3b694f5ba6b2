import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chips';
import { ListControls, PagedList } from '../../components/PagedList';
import { BrandFilter, CategoryFilter } from '../../components/Pickers';
import { Price, ProductSummary } from '../../components/Product';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';

function CatalogueRow({ item }) {
  return (
    <Card>
      <ProductSummary product={item}>
        <Price paise={item.mrpPaise} />
      </ProductSummary>
    </Card>
  );
}

export function CatalogueScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [categoryId, setCategoryId] = useState();
  const [brand, setBrand] = useState();
  const products = useCatalogue({ q, categoryId, brandId: brand?.id });
  return (
    <Screen list title={t('tabs.Catalogue')}>
      <ListControls>
        <SearchBox label={t('stock.catalogue.search')} onSearch={setQ} />
        <ChipRow>
          <CategoryFilter value={categoryId} onChange={setCategoryId} />
          <BrandFilter value={brand} onChange={setBrand} />
        </ChipRow>
      </ListControls>
      <PagedList
        query={products}
        row={CatalogueRow}
        filtered={q || categoryId || brand}
        empty={{ title: t('stock.catalogue.empty'), text: t('stock.catalogue.emptyText') }}
      />
    </Screen>
  );
}
