import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenOrdersOf, useUser } from '../../api/users';
import { Button } from '../../components/Button';
import { LinkRow, Section } from '../../components/Card';
import { detailScreen } from '../../components/ListBesideDetail';
import { Notice } from '../../components/Notice';
import { StatusPill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { formatDay } from '../../i18n/dates';
import { AccountSummary } from '../account/AccountSummary';
import { OrderCard } from '../orders/OrderCard';
import { UserActions } from './UserActions';
import { standingOf } from './UserCard';

function OpenOrders({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = useOpenOrdersOf(user);
  const open = ({ id }) => navigation.navigate('OrderDetail', { id });
  return (
    <>
      <Text variant="heading" role="heading" aria-level={2}>
        {t('admin.users.openOrders', { count: user.openOrderCount })}
      </Text>
      <Loaded query={orders}>
        {() => orders.items.map(order => <OrderCard key={order.id} item={order} onPress={open} />)}
      </Loaded>
      {orders.hasNextPage && (
        <Button
          look="quiet"
          label={t('admin.users.moreOrders')}
          busy={orders.isFetchingNextPage}
          onPress={orders.fetchNextPage}
        />
      )}
    </>
  );
}

function Standing({ user }) {
  const { t } = useTranslation();
  const { deleted, deletionRequest, openOrderCount: count } = user;
  if (deleted) {
    return deletionRequest ? (
      <Notice tone="amber" text={t('admin.deletions.unfinished')} />
    ) : (
      <Notice tone="green" text={t('admin.deletions.erased')} />
    );
  }
  return (
    <>
      {deletionRequest && (
        <Notice
          tone="amber"
          title={t('admin.deletions.asked', { day: formatDay(deletionRequest.requestedAt) })}
          text={t('admin.deletions.blocked', { count })}
        />
      )}
      {user.status === 'suspended' && (
        <Notice tone="rose" title={t('admin.users.suspendedFor')} text={user.suspensionReason} />
      )}
      <AccountSummary user={user} business={user.business}>
        <StatusPill status={standingOf(user)} />
      </AccountSummary>
    </>
  );
}

function Links({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section>
      {user.business && !user.deleted && (
        <LinkRow
          icon="file-document-outline"
          title={t('admin.users.registration')}
          onPress={() => navigation.navigate('RegistrationReview', { id: user.businessId })}
        />
      )}
      <LinkRow
        icon="history"
        title={t('admin.users.activity')}
        text={t('admin.users.joined', { day: formatDay(user.createdAt) })}
        onPress={() => navigation.navigate('Activity', { user: user.id })}
      />
    </Section>
  );
}

export function UserDetail({ id }) {
  const { t } = useTranslation();
  const query = useUser(id);
  const { data } = query;
  const canAct = data && data.role !== 'admin' && (!data.deleted || data.deletionRequest);
  return (
    <Screen
      refresh
      title={t('admin.users.one')}
      footer={canAct ? <UserActions user={data} /> : null}
    >
      <Loaded query={query}>
        {user => (
          <>
            <Standing user={user} />
            {user.openOrderCount > 0 && <OpenOrders user={user} />}
            <Links user={user} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export const UserDetailScreen = detailScreen(UserDetail);
