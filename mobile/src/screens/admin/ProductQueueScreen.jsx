import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProducts } from '../../api/products';
import { Button } from '../../components/Button';
import { ChipChoice, ChipRow } from '../../components/Chips';
import { ConfirmDialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { ListBesideDetail } from '../../components/ListBesideDetail';
import { Notice, shownElsewhere } from '../../components/Notice';
import { ListControls, PagedList } from '../../components/PagedList';
import { BrandFilter } from '../../components/Pickers';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useSelection } from '../../hooks/useSelection';
import { formatAgo } from '../../i18n/dates';
import { SelectAllBar, useBulkAction } from '../products/Bulk';
import { MrpChangePill } from '../products/ProductChanges';
import { ProductRow } from '../products/ProductRow';
import { ProductReasonDialog, ProductReview } from './ProductReview';
import { ProductKindPill } from './ProductUnderReview';
import { useProductQueueFilters } from './useProductQueueFilters';

function QueueRow({ item, selection, openId, open }) {
  const { t } = useTranslation();
  return (
    <ProductRow
      product={item}
      selection={selection}
      chosen={item.id === openId}
      onPress={() => open(item.id)}
      note={
        item.waitingSince
          ? formatAgo(item.waitingSince)
          : t('products.offeredBy', { count: item.offerCount })
      }
      marks={
        <>
          <ProductKindPill product={item} />
          <MrpChangePill fromPaise={item.mrpPaise} toPaise={item.pendingRevision?.mrpPaise} />
          {item.status === 'pending' && item.images.length === 0 && (
            <Pill label={t('products.review.noImages')} />
          )}
        </>
      }
    />
  );
}

function BulkDecision({ products, bulk }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(null);
  const count = products.length;
  const repriced = products.filter(product => product.pendingRevision?.mrpPaise).length;
  const dialog = { write: bulk.write, onClose: () => setAsked(null) };
  const decide = reason => bulk.run({ products, action: asked, reason });
  const button = (action, look) => (
    <Button
      grow
      writes
      look={look}
      label={t(`products.queue.${action}`, { count })}
      onPress={() => setAsked(action)}
    />
  );
  return (
    <Row wrap>
      {button('reject', 'danger')}
      {button('approve')}
      {asked === 'approve' && (
        <ConfirmDialog
          {...dialog}
          title={t('products.queue.approveTitle', { count })}
          text={t('products.queue.approveText')}
          confirmLabel={t('products.review.approve')}
          onConfirm={() => decide().catch(shownElsewhere)}
        >
          {repriced > 0 && (
            <Notice tone="amber" text={t('products.queue.repriced', { count: repriced })} />
          )}
        </ConfirmDialog>
      )}
      {asked === 'reject' && (
        <ProductReasonDialog
          {...dialog}
          action="reject"
          title={t('products.queue.rejectTitle', { count })}
          onSubmit={decide}
        />
      )}
    </Row>
  );
}

function Queue({ openId, open }) {
  const { t } = useTranslation();
  const { filters, brand, setFilters } = useProductQueueFilters();
  const products = useProducts(filters);
  const selection = useSelection();
  const bulk = useBulkAction(selection);
  const isQueue = filters.status === 'pending';
  const hasTicked = selection.items.length > 0;
  // A decision must never reach products that the list no longer shows.
  function refilter(changes) {
    selection.clear();
    setFilters(changes);
  }
  const views = ['pending', 'approved'].map(value => ({
    value,
    label: t(`products.queue.views.${value}`),
  }));

  return (
    <Screen
      list
      title={t('products.queue.title')}
      footer={hasTicked && <BulkDecision products={selection.items} bulk={bulk} />}
    >
      <ListControls>
        <SearchBox
          label={t('products.queue.search')}
          initial={filters.q}
          onSearch={q => q !== filters.q && refilter({ q })}
        />
        <ChipRow>
          <ChipChoice
            label={t('products.home.status')}
            options={views}
            value={filters.status}
            onChange={status => refilter({ status })}
          />
          <BrandFilter
            value={brand}
            status={filters.status}
            onChange={chosen => refilter({ brandId: chosen?.id, brandName: chosen?.name })}
          />
        </ChipRow>
        {isQueue && (products.items.length > 0 || hasTicked) && (
          <SelectAllBar {...{ selection, filters }} hint={t('products.queue.oldestFirst')} />
        )}
      </ListControls>
      <PagedList
        query={products}
        row={QueueRow}
        rowProps={{ selection: isQueue ? selection : undefined, openId, open }}
        filtered={filters.q}
        empty={{
          icon: 'check-all',
          title: t(`products.queue.none.${filters.status}`, { context: brand && 'brand' }),
          action: brand && {
            look: 'secondary',
            label: t('products.queue.allBrands'),
            onPress: () => refilter({ brandId: undefined, brandName: undefined }),
          },
        }}
      />
      {bulk.report}
    </Screen>
  );
}

export function ProductQueueScreen() {
  const { t } = useTranslation();
  return (
    <ListBesideDetail
      list={Queue}
      detail={ProductReview}
      detailRoute="ProductReview"
      placeholder={{ icon: 'package-variant', title: t('products.queue.choose') }}
    />
  );
}
