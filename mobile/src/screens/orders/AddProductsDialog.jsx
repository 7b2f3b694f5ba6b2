import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShelf } from '../../api/shopping';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListControls, PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { EditableLine } from './EditableLine';

function ShelfRow({ item, draft }) {
  return (
    <Card>
      <EditableLine line={draft.lineFor(item)} onChange={draft.setQty} />
    </Card>
  );
}

export function AddProductsDialog({ order, draft, onClose }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const shelf = useShelf(order.wholesalerId, { q });
  return (
    <Dialog
      list
      title={t('orders.edit.add')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ListControls>
        <SearchBox label={t('orders.edit.search')} onSearch={setQ} />
      </ListControls>
      <PagedList
        query={shelf}
        row={ShelfRow}
        rowProps={{ draft }}
        filtered={Boolean(q)}
        empty={{ title: t('orders.edit.emptyShelf') }}
      />
    </Dialog>
  );
}
