import { useTranslation } from 'react-i18next';
import { useActivity } from '../../api/users';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chips';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { ListControls, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatMoment } from '../../i18n/dates';
import { ActionFilter, UserFilter } from './ActivityFilters';

const ROUTE_OF_TARGET = {
  user: 'UserDetail',
  business: 'RegistrationReview',
  product: 'ProductReview',
  order: 'OrderDetail',
};

const sentenceOf = (t, { action, actorId, actorName, targetName, destinationName, detail }) =>
  t([`admin.actions.${action}.sentence`, 'admin.activity.unknown'], {
    context: detail.revision ? 'revision' : undefined,
    replace: {
      ...detail,
      action,
      actor: actorId === 'system' ? t('appName') : actorName,
      target: targetName ?? t('admin.activity.gone'),
      destination: destinationName,
    },
  });

function EntryRow({ item, navigation }) {
  const { t } = useTranslation();
  const route =
    item.targetName && item.action !== 'product.delete' && ROUTE_OF_TARGET[item.targetType];
  const { reason } = item.detail;
  return (
    <Card onPress={route ? () => navigation.navigate(route, { id: item.targetId }) : undefined}>
      <Row>
        <Stack gap="xs" grow>
          <Text>{sentenceOf(t, item)}</Text>
          {reason ? <Text tone="neutral">{t('admin.activity.reason', { reason })}</Text> : null}
          <Text variant="caption">{formatMoment(item.at)}</Text>
        </Stack>
        {route ? <Icon name="chevron-right" /> : null}
      </Row>
    </Card>
  );
}

export function ActivityScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { user, action } = route.params ?? {};
  return (
    <Screen list title={t('admin.activity.title')}>
      <ListControls>
        <ChipRow>
          <UserFilter value={user} onChange={id => navigation.setParams({ user: id })} />
          <ActionFilter value={action} onChange={name => navigation.setParams({ action: name })} />
        </ChipRow>
      </ListControls>
      <PagedList
        query={useActivity({ actorId: user, action })}
        row={EntryRow}
        rowProps={{ navigation }}
        empty={{
          icon: 'history',
          title: t('admin.activity.empty'),
          text: t('admin.activity.emptyText'),
        }}
      />
    </Screen>
  );
}
