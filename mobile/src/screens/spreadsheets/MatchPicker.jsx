import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { wordsOf } from '#domain/search.js';
import { useCatalogue } from '../../api/catalogue';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListControls, PagedList } from '../../components/PagedList';
import { ProductSummary } from '../../components/Product';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';

function ProductOption({ item, choose }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => choose(item.id)}>
      <ProductSummary product={item}>
        <Text variant="caption">{t('common.mrp', { price: formatRupees(item.mrpPaise) })}</Text>
      </ProductSummary>
    </Card>
  );
}

/** Lets a wholesaler say which product a row of their file means. */
export function MatchPicker({ row, revise, onClose }) {
  const { t } = useTranslation();
  const { line, values, candidates = [] } = row;
  // The whole name has already failed to match, so the search starts from its first word.
  const [initial = ''] = wordsOf(values.name ?? '');
  const [q, setQ] = useState(initial);
  const products = useCatalogue({ q });

  function choose(productId) {
    revise.mutate({ match: { line, productId } });
    onClose();
  }

  const likely = candidates.length > 0 && q === initial && (
    <>
      <Text variant="label">{t('spreadsheets.match.likely')}</Text>
      {candidates.map(item => (
        <ProductOption key={item.id} {...{ item, choose }} />
      ))}
      <Text variant="label">{t('spreadsheets.match.catalogue')}</Text>
    </>
  );
  const forget = row.isPicked && (
    <Button look="secondary" label={t('spreadsheets.match.forget')} onPress={() => choose(null)} />
  );
  return (
    <Dialog list title={t('spreadsheets.match.title')} onClose={onClose} footer={forget}>
      <ListControls>
        <Text variant="caption">{t('spreadsheets.match.text', { line, name: row.says })}</Text>
        <SearchBox label={t('spreadsheets.match.search')} initial={initial} onSearch={setQ} />
      </ListControls>
      <PagedList
        filtered
        query={products}
        header={likely}
        row={ProductOption}
        rowProps={{ choose }}
      />
    </Dialog>
  );
}
