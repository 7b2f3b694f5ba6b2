import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BUSINESS_TYPES } from '#domain/businesses.js';
import { useUsers } from '../../api/users';
import { Button } from '../../components/Button';
import { Chip, ChipChoice, ChipRow } from '../../components/Chips';
import { ListBesideDetail } from '../../components/ListBesideDetail';
import { ListControls, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { formatPhone } from '../../i18n/phone';
import { UserCard } from './UserCard';
import { UserDetail } from './UserDetailScreen';

function UserRow({ item, openId, open }) {
  return (
    <UserCard
      user={item}
      note={formatPhone(item.business?.phone)}
      chosen={item.id === openId}
      onPress={() => open(item.id)}
    />
  );
}

function UserList(rowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [q, setQ] = useState('');
  const [role, setRole] = useState();
  const [status, setStatus] = useState();
  const roles = [
    { value: undefined, label: t('common.all') },
    ...BUSINESS_TYPES.map(value => ({ value, label: t(`roles.${value}`) })),
  ];
  return (
    <Screen
      list
      title={t('tabs.Users')}
      actions={
        <Button
          look="quiet"
          icon="history"
          label={t('admin.activity.title')}
          onPress={() => navigation.navigate('Activity')}
        />
      }
    >
      <ListControls>
        <SearchBox label={t('admin.users.search')} onSearch={setQ} />
        <ChipRow>
          <ChipChoice
            label={t('admin.users.role')}
            options={roles}
            value={role}
            onChange={setRole}
          />
          <Chip
            role="checkbox"
            label={t('status.suspended')}
            chosen={Boolean(status)}
            onPress={() => setStatus(status ? undefined : 'suspended')}
          />
        </ChipRow>
      </ListControls>
      <PagedList filtered query={useUsers({ q, role, status })} row={UserRow} rowProps={rowProps} />
    </Screen>
  );
}

export function UsersScreen() {
  const { t } = useTranslation();
  return (
    <ListBesideDetail
      list={UserList}
      detail={UserDetail}
      detailRoute="UserDetail"
      placeholder={{ icon: 'account-outline', title: t('admin.users.choose') }}
    />
  );
}
