import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionRequests } from '../../api/deletions';
import { ChipChoice } from '../../components/Chips';
import { ListBesideDetail } from '../../components/ListBesideDetail';
import { ListControls, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { formatAgo } from '../../i18n/dates';
import { UserCard } from './UserCard';
import { UserDetail } from './UserDetailScreen';

function RequestRow({ item, openId, open }) {
  const { t } = useTranslation();
  const ago = formatAgo(item.completedAt ?? item.requestedAt);
  return (
    <UserCard
      user={item.user}
      note={t(`admin.deletions.${item.status}.when`, { ago })}
      chosen={item.userId === openId}
      onPress={() => open(item.userId)}
    />
  );
}

function RequestList(rowProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const options = ['open', 'done'].map(value => ({
    value,
    label: t(`admin.deletions.${value}.label`),
  }));
  return (
    <Screen list title={t('admin.deletions.title')}>
      <ListControls>
        <ChipChoice
          label={t('admin.deletions.title')}
          options={options}
          value={status}
          onChange={setStatus}
        />
      </ListControls>
      <PagedList
        query={useDeletionRequests(status)}
        row={RequestRow}
        rowProps={rowProps}
        empty={{
          icon: 'delete-outline',
          title: t(`admin.deletions.${status}.empty`),
          text: t('admin.deletions.emptyText'),
        }}
      />
    </Screen>
  );
}

export function DeletionsScreen() {
  const { t } = useTranslation();
  return (
    <ListBesideDetail
      list={RequestList}
      detail={UserDetail}
      detailRoute="UserDetail"
      placeholder={{ icon: 'delete-outline', title: t('admin.deletions.choose') }}
    />
  );
}
