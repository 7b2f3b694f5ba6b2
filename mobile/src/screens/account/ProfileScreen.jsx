import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { LinkRow, Section } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { AccountSummary } from './AccountSummary';
import { SignOutButton } from './SignOutButton';

function RevisionPill({ business }) {
  const { t } = useTranslation();
  if (business?.pendingRevision) return <Pill tone="amber" label={t('admin.profile.waiting')} />;
  if (business?.rejectedRevision) return <Pill tone="rose" label={t('admin.profile.rejected')} />;
  return null;
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, business, deletionRequest } = useMe().data;
  const link = (route, icon, text) => (
    <LinkRow
      icon={icon}
      title={t(`admin.profile.links.${route}`)}
      text={text}
      onPress={() => navigation.navigate(route)}
    />
  );
  return (
    <Screen refresh title={t('tabs.Profile')}>
      <AccountSummary {...{ user, business }}>
        <RevisionPill business={business} />
      </AccountSummary>
      <Section>
        {business && link('EditBusiness', 'store-edit-outline')}
        {user.role === 'wholesaler' &&
          link(
            'Settings',
            'map-marker-radius-outline',
            t('common.km', { km: business.deliveryRadiusKm }),
          )}
        {business && link('Spreadsheets', 'file-table-outline')}
        {link(
          'Password',
          'lock-outline',
          t(user.hasPassword ? 'admin.profile.hasPassword' : 'admin.profile.noPassword'),
        )}
        {business &&
          link('DeleteData', 'delete-outline', deletionRequest && t('admin.deleteData.requested'))}
      </Section>
      <SignOutButton />
    </Screen>
  );
}
