import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BULK_ITEMS } from '#domain/products.js';
import { useCatalogue, useFindUnoffered } from '../../api/catalogue';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { WriteError } from '../../components/Notice';
import { ListControls, PagedList } from '../../components/PagedList';
import { BrandFilter, CategoryFilter } from '../../components/Pickers';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { useInSteps } from '../../hooks/useInSteps';
import { useIsWide } from '../../hooks/useIsWide';
import { useSelection } from '../../hooks/useSelection';
import { CatalogueRow } from './CatalogueRow';
import { OfferManyDialog } from './OfferManyDialog';

function SelectionBar({ selection, filters, onOffer }) {
  const { t } = useTranslation();
  const find = useFindUnoffered();
  const count = selection.items.length;
  function selectAll(products) {
    if (products.length === 0) toast.info(t('stock.catalogue.allOffered'));
    const all = [...selection.items, ...products.filter(product => !selection.has(product))];
    selection.set(all.slice(0, MAX_BULK_ITEMS));
  }
  const findAll = () => find.mutate(filters, { onSuccess: selectAll });
  return (
    <>
      <WriteError write={find} onRetry={findAll} />
      {count === 0 && <Text variant="caption">{t('stock.catalogue.selectHint')}</Text>}
      {count >= MAX_BULK_ITEMS && (
        <Text variant="caption">{t('stock.catalogue.limit', { max: MAX_BULK_ITEMS })}</Text>
      )}
      <Row wrap>
        <Button
          writes
          look="secondary"
          label={t('stock.catalogue.selectAll')}
          busy={find.isPending}
          onPress={findAll}
        />
        <Button
          grow
          writes
          label={t('stock.catalogue.offerSelected', { count })}
          disabled={count === 0 || count > MAX_BULK_ITEMS}
          onPress={onOffer}
        />
      </Row>
    </>
  );
}

// It holds the query, so that arriving results do not redraw the screen around them.
function Products({ filters, selection }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useInSteps(useCatalogue(filters), 4)}
      row={CatalogueRow}
      rowProps={useMemo(() => ({ selection }), [selection])}
      columns={useIsWide() ? 2 : 1}
      filtered={Object.values(filters).some(Boolean)}
      empty={{
        icon: 'package-variant',
        title: t('stock.catalogue.empty'),
        text: t('stock.catalogue.emptyText'),
      }}
    />
  );
}

export function CatalogueScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [categoryId, setCategoryId] = useState();
  const [brand, setBrand] = useState();
  const [isSelecting, setIsSelecting] = useState(false);
  const [isOffering, setIsOffering] = useState(false);
  const selection = useSelection();
  const filters = { q, categoryId, brandId: brand?.id };
  function stopSelecting() {
    setIsSelecting(false);
    selection.clear();
  }

  return (
    <Screen
      list
      wide
      title={t('tabs.Catalogue')}
      actions={
        <Button
          look="quiet"
          label={t(isSelecting ? 'common.cancel' : 'stock.catalogue.select')}
          onPress={isSelecting ? stopSelecting : () => setIsSelecting(true)}
        />
      }
      footer={
        isSelecting && (
          <SelectionBar {...{ selection, filters }} onOffer={() => setIsOffering(true)} />
        )
      }
    >
      <ListControls>
        <SearchBox label={t('stock.catalogue.search')} onSearch={setQ} />
        <ChipRow>
          <CategoryFilter value={categoryId} onChange={setCategoryId} />
          <BrandFilter value={brand} onChange={setBrand} />
        </ChipRow>
      </ListControls>
      <Products filters={filters} selection={isSelecting ? selection : undefined} />
      {isOffering && (
        <OfferManyDialog
          products={selection.items}
          onOffered={stopSelecting}
          onClose={() => setIsOffering(false)}
        />
      )}
    </Screen>
  );
}
