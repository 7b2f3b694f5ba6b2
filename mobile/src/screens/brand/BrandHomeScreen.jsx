import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PRODUCT_ACTIONS, PRODUCT_STATUS_FILTERS, PRODUCT_STATUSES } from '#domain/products.js';
import { useProductCounts, useProducts } from '../../api/products';
import { Button, IconButton } from '../../components/Button';
import { Card, LinkRow } from '../../components/Card';
import { ChipChoice, ChipRow } from '../../components/Chips';
import { shownElsewhere, WriteError } from '../../components/Notice';
import { ListControls, PagedList } from '../../components/PagedList';
import { Pill, StatusPill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';
import { useSelection } from '../../hooks/useSelection';
import { SelectAllBar, useBulkAction } from '../products/Bulk';
import { ProductRow } from '../products/ProductRow';

function BrandProductRow({ item, selection, open }) {
  const { t } = useTranslation();
  const isLive = item.status === 'approved';
  return (
    <ProductRow
      withoutBrand
      product={item}
      selection={selection}
      onPress={() => open(item.id)}
      note={isLive && t('products.offeredBy', { count: item.offerCount })}
      marks={
        <>
          <StatusPill status={item.status} />
          {item.pendingRevision && <Pill tone="amber" label={t('products.revisionWaiting')} />}
          {isLive && item.rejectedRevision && (
            <Pill tone="rose" label={t('products.revisionRejected')} />
          )}
        </>
      }
    >
      {item.rejectionReason ? (
        <Text tone="rose" lines={3}>
          {item.rejectionReason}
        </Text>
      ) : null}
    </ProductRow>
  );
}

function StatusTabs({ counts, value, onChange }) {
  const { t } = useTranslation();
  const options = PRODUCT_STATUS_FILTERS.filter(
    status => PRODUCT_STATUSES.includes(status) || counts?.[status] > 0 || status === value,
  ).map(status => ({
    value: status,
    label: t([`status.${status}`, 'products.revisionRejected']),
    count: counts?.[status],
  }));
  return (
    <ChipRow>
      <ChipChoice
        label={t('products.home.status')}
        options={[{ value: undefined, label: t('common.all') }, ...options]}
        {...{ value, onChange }}
      />
    </ChipRow>
  );
}

/** Their tabs are the last, which a phone has to scroll to. */
function Rejections({ statuses, counts, onShow }) {
  const { t } = useTranslation();
  return (
    <Card>
      {statuses.map(status => (
        <LinkRow
          key={status}
          icon="alert-circle-outline"
          title={t(`products.home.toCorrect.${status}`, { count: counts[status] })}
          onPress={() => onShow(status)}
        />
      ))}
    </Card>
  );
}

export function BrandHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [status, setStatus] = useState();
  const products = useProducts({ q, status });
  const counts = useProductCounts().data;
  const toCorrect = ['rejected', 'revision_rejected'].filter(key => counts?.[key] > 0);
  const selection = useSelection();
  const bulk = useBulkAction(selection);
  const count = selection.items.length;
  const open = id => navigation.navigate('ProductEditor', { id });
  const openSpreadsheets = () => navigation.navigate('Spreadsheets');

  function submitTicked() {
    // A draft may have been edited since it was ticked.
    const latest = new Map(products.items.map(item => [item.id, item]));
    const ticked = selection.items.map(item => latest.get(item.id) ?? item);
    bulk.run({ action: 'submit', products: ticked }).catch(shownElsewhere);
  }

  const footer =
    count > 0 ? (
      <>
        <WriteError write={bulk.write} onRetry={submitTicked} />
        <Button
          writes
          label={t('products.home.submitMany', { count })}
          busy={bulk.write.isPending}
          onPress={submitTicked}
        />
      </>
    ) : (
      <Button icon="plus" label={t('products.home.add')} onPress={() => open('new')} />
    );
  const empty = status
    ? { title: t(`products.home.none.${status}`), text: t(`products.home.noneText.${status}`) }
    : {
        icon: 'package-variant',
        title: t('products.home.empty'),
        text: t('products.home.emptyText'),
        action: { look: 'secondary', label: t('products.home.import'), onPress: openSpreadsheets },
      };
  const canSelect = PRODUCT_ACTIONS.submit.when({ status });

  return (
    <Screen
      list
      title={t('tabs.BrandHome')}
      footer={footer}
      actions={
        <IconButton
          icon="file-table-outline"
          label={t('products.home.spreadsheets')}
          onPress={openSpreadsheets}
        />
      }
    >
      <ListControls>
        <SearchBox label={t('products.home.search')} onSearch={setQ} />
        <StatusTabs
          counts={counts}
          value={status}
          onChange={chosen => {
            setStatus(chosen);
            selection.clear();
          }}
        />
        {canSelect && (products.items.length > 0 || count > 0) && (
          <SelectAllBar
            selection={selection}
            filters={{ q, status }}
            hint={t('products.home.tickHint')}
          />
        )}
      </ListControls>
      <PagedList
        query={products}
        row={BrandProductRow}
        rowProps={{ selection: canSelect ? selection : undefined, open }}
        header={
          !status &&
          !q &&
          toCorrect.length > 0 && (
            <Rejections statuses={toCorrect} counts={counts} onShow={setStatus} />
          )
        }
        filtered={q}
        empty={empty}
      />
      {bulk.report}
    </Screen>
  );
}
