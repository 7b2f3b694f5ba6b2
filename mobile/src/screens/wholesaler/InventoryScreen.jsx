import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useConfirmDiscounts,
  useOfferCounts,
  useOffers,
  useTurnOffersBackOn,
} from '../../api/offers';
import { Button, IconButton } from '../../components/Button';
import { ChipChoice, ChipRow } from '../../components/Chips';
import { Notice, WriteError } from '../../components/Notice';
import { ListControls, PagedList } from '../../components/PagedList';
import { BrandFilter } from '../../components/Pickers';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { toast } from '../../components/Toasts';
import { useIsWide } from '../../hooks/useIsWide';
import { AdjustStockDialog } from './AdjustStockDialog';
import { catalogueAction } from './catalogueAction';
import { InventoryRow } from './InventoryRow';

const VIEWS = {
  all: {},
  lowStock: { lowStock: true },
  inactive: { active: false },
  repriced: { repriced: true },
};
const ALWAYS_SHOWN = ['all', 'lowStock'];

/** Offers one `write` on `count` offers at once, in the words under the key `texts`. */
function BulkAction({ texts, count, write }) {
  const { t } = useTranslation();
  const onSuccess = ({ done }) => toast.success(t(`${texts}.done`, { count: done }));
  const send = () => write.mutate(undefined, { onSuccess });
  return (
    <>
      <Notice title={t(`${texts}.title`, { count })} text={t(`${texts}.text`)}>
        <Button writes label={t(`${texts}.action`)} busy={write.isPending} onPress={send} />
      </Notice>
      <WriteError write={write} onRetry={send} />
    </>
  );
}

export function InventoryScreen({ navigation }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [view, setView] = useState('all');
  const [brand, setBrand] = useState();
  const [adjusting, setAdjusting] = useState();
  const [rowProps] = useState({ onAdjust: setAdjusting });
  const offers = useOffers({ q, brandId: brand?.id, ...VIEWS[view] });
  const counts = useOfferCounts().data ?? {};
  const turnOn = useTurnOffersBackOn();
  const confirm = useConfirmDiscounts();
  const bulk =
    view === 'repriced'
      ? { texts: 'stock.keepDiscounts', count: counts.repriced, write: confirm }
      : { texts: 'stock.turnOn', count: counts.canTurnBackOn, write: turnOn };
  const options = Object.keys(VIEWS)
    .filter(value => ALWAYS_SHOWN.includes(value) || value === view || counts[value] > 0)
    .map(value => ({ value, label: t(`stock.inventory.filters.${value}`), count: counts[value] }));
  const allClear = { icon: 'check-circle-outline', title: t(`stock.inventory.none.${view}`) };
  const noOffers = {
    icon: 'package-variant-closed',
    title: t('stock.inventory.empty'),
    text: t('stock.inventory.emptyText'),
    action: catalogueAction(t, navigation),
  };

  return (
    <Screen
      list
      wide
      title={t('tabs.Inventory')}
      actions={
        <IconButton
          icon="file-table-outline"
          label={t('stock.inventory.spreadsheets')}
          onPress={() => navigation.navigate('Spreadsheets')}
        />
      }
    >
      <ListControls>
        <SearchBox label={t('stock.inventory.search')} onSearch={setQ} />
        <ChipRow>
          <ChipChoice
            label={t('stock.inventory.show')}
            options={options}
            value={view}
            onChange={setView}
          />
          <BrandFilter value={brand} onChange={setBrand} />
        </ChipRow>
      </ListControls>
      <PagedList
        query={offers}
        row={InventoryRow}
        rowProps={rowProps}
        columns={useIsWide() ? 2 : 1}
        header={bulk.count > 0 && <BulkAction {...bulk} />}
        filtered={q || brand}
        empty={view === 'all' ? noOffers : allClear}
      />
      {adjusting && (
        <AdjustStockDialog
          offer={offers.items.find(offer => offer.id === adjusting.id) ?? adjusting}
          onClose={() => setAdjusting(undefined)}
        />
      )}
    </Screen>
  );
}
