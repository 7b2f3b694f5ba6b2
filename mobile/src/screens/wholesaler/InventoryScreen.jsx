import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfferCounts, useOffers, useTurnOffersBackOn } from '../../api/offers';
import { Button, IconButton } from '../../components/Button';
import { ChipChoice, ChipRow } from '../../components/Chips';
import { Notice, WriteError } from '../../components/Notice';
import { ListControls, PagedList } from '../../components/PagedList';
import { BrandFilter } from '../../components/Pickers';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { toast } from '../../components/Toasts';
import { useIsWide } from '../../hooks/useIsWide';
import { goToTab } from '../../navigation/goToTab';
import { AdjustStockDialog } from './AdjustStockDialog';
import { InventoryRow } from './InventoryRow';

const VIEWS = {
  all: {},
  lowStock: { lowStock: true },
  inactive: { active: false },
  repriced: { repriced: true },
};
const ALWAYS_SHOWN = ['all', 'lowStock'];

function TurnBackOn({ count }) {
  const { t } = useTranslation();
  const turnOn = useTurnOffersBackOn();
  const onSuccess = ({ done }) => toast.success(t('stock.inventory.turnedOn', { count: done }));
  return (
    <>
      <Notice
        title={t('stock.inventory.canTurnOn', { count })}
        text={t('stock.inventory.canTurnOnText')}
      >
        <Button
          writes
          label={t('stock.inventory.turnOn')}
          busy={turnOn.isPending}
          onPress={() => turnOn.mutate(undefined, { onSuccess })}
        />
      </Notice>
      <WriteError write={turnOn} />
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
  const options = Object.keys(VIEWS)
    .filter(value => ALWAYS_SHOWN.includes(value) || value === view || counts[value] > 0)
    .map(value => ({ value, label: t(`stock.inventory.filters.${value}`), count: counts[value] }));
  const nothingLow = {
    icon: 'check-circle-outline',
    title: t('stock.inventory.noLowStock'),
    text: t('stock.inventory.noLowStockText'),
  };
  const noOffers = {
    icon: 'package-variant-closed',
    title: t('stock.inventory.empty'),
    text: t('stock.inventory.emptyText'),
    action: {
      label: t('stock.inventory.openCatalogue'),
      onPress: () => goToTab(navigation, 'Catalogue'),
    },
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
        header={counts.canTurnBackOn > 0 && <TurnBackOn count={counts.canTurnBackOn} />}
        filtered={q || brand || !ALWAYS_SHOWN.includes(view)}
        empty={view === 'lowStock' ? nothingLow : noOffers}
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
