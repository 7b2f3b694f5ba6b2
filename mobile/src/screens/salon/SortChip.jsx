import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BROWSE_SORTS } from '#domain/offers.js';
import { Chip } from '../../components/Chips';
import { Dialog } from '../../components/Dialog';
import { Stack } from '../../components/Layout';
import { Option } from '../../components/Pickers';

/** `value` is one of BROWSE_SORTS, or undefined until the salon chooses. */
export function SortChip({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  function choose(sort) {
    onChange(sort);
    setIsOpen(false);
  }
  return (
    <>
      <Chip
        opens
        icon="swap-vertical"
        label={t(`shop.sort.${value ?? 'label'}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('shop.sort.label')} onClose={() => setIsOpen(false)}>
          <Stack gap="none">
            {BROWSE_SORTS.map(sort => (
              <Option
                key={sort}
                label={t(`shop.sort.${sort}`)}
                chosen={sort === (value ?? 'name')}
                onPress={() => choose(sort)}
              />
            ))}
          </Stack>
        </Dialog>
      )}
    </>
  );
}
