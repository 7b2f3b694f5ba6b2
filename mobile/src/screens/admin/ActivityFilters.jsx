import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser, useUsers } from '../../api/users';
import { Dialog } from '../../components/Dialog';
import { Stack } from '../../components/Layout';
import { ListControls, PagedList } from '../../components/PagedList';
import { FilterChip, Option } from '../../components/Pickers';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';
import { nameOfUser } from './UserCard';

function UserOption({ item, value, onChoose }) {
  const { t } = useTranslation();
  return (
    <Option
      label={nameOfUser(item)}
      note={item.role ? t(`roles.${item.role}`) : undefined}
      chosen={item.id === value}
      onPress={() => onChoose(item.id)}
    />
  );
}

function UserPicker({ value, onChoose, onClose }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  return (
    <Dialog list title={t('admin.users.one')} onClose={onClose}>
      <ListControls>
        <SearchBox label={t('admin.users.search')} onSearch={setQ} />
        <Option label={t('admin.activity.everyone')} chosen={!value} onPress={() => onChoose()} />
      </ListControls>
      <PagedList filtered query={useUsers({ q })} row={UserOption} rowProps={{ value, onChoose }} />
    </Dialog>
  );
}

function ActionPicker({ value, onChoose, onClose }) {
  const { t } = useTranslation();
  const groups = Object.entries(t('admin.actions', { returnObjects: true }));
  return (
    <Dialog title={t('admin.activity.action')} onClose={onClose}>
      <Option label={t('admin.activity.allActions')} chosen={!value} onPress={() => onChoose()} />
      {groups.map(([type, actions]) => (
        <Stack key={type} gap="none">
          <Text variant="heading">{t(`admin.activity.groups.${type}`)}</Text>
          {Object.entries(actions).map(([verb, { label }]) => (
            <Option
              key={verb}
              indented
              label={label}
              chosen={value === `${type}.${verb}`}
              onPress={() => onChoose(`${type}.${verb}`)}
            />
          ))}
        </Stack>
      ))}
    </Dialog>
  );
}

export function UserFilter(props) {
  const { t } = useTranslation();
  const { data: user } = useUser(props.value, { enabled: Boolean(props.value) });
  const label = user ? nameOfUser(user) : t('admin.users.one');
  return <FilterChip picker={UserPicker} label={label} {...props} />;
}

export function ActionFilter(props) {
  const { t } = useTranslation();
  const label = t([`admin.actions.${props.value}.label`, 'admin.activity.action']);
  return <FilterChip picker={ActionPicker} label={label} {...props} />;
}
