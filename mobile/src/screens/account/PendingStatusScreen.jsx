import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/account';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { StatusPill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatMoment } from '../../i18n/dates';
import { AccountFoot } from './AccountFoot';
import { BusinessFacts } from './registration/BusinessFacts';
import { DocumentThumbs } from './registration/DocumentThumb';
import { StepRail } from './registration/StepRail';

// A suspended user has no socket to tell of a reinstatement.
const SUSPENDED_POLL_MS = 15_000;
const STAGES = ['submitted', 'review', 'trading'];
const LOOKS = {
  pending: { icon: 'clock-outline', tone: 'amber' },
  rejected: { icon: 'file-edit-outline', tone: 'rose' },
  suspended: { icon: 'account-lock-outline', tone: 'rose' },
};

const whileSuspended = query => query.state.data?.user.status === 'suspended' && SUSPENDED_POLL_MS;

export function PendingStatusScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, business, regStatus } = useMe({ refetchInterval: whileSuspended }).data;
  const isSuspended = user.status === 'suspended';
  const status = isSuspended ? 'suspended' : regStatus;
  // Another audience's screens are about to take this one's place.
  if (!LOOKS[status]) return null;

  const reason = isSuspended ? user.suspensionReason : business.rejectionReason;
  const edit = () => navigation.navigate('Application');
  return (
    <Screen
      refresh
      title={t(isSuspended ? 'account.status.account' : 'account.status.application')}
      footer={status === 'rejected' && <Button label={t('account.status.fix')} onPress={edit} />}
    >
      <Section>
        <Stack gap="sm" style={styles.standing}>
          <IconTile {...LOOKS[status]} size={64} />
          <StatusPill status={status} />
          <Text variant="title" center role="heading" aria-level={2}>
            {t(`account.status.${status}.title`)}
          </Text>
          <Text tone="neutral" center>
            {t(`account.status.${status}.text`)}
          </Text>
        </Stack>
        {reason ? <Notice tone="rose" title={t('common.reason')} text={reason} /> : null}
        {status === 'pending' && (
          <>
            <StepRail
              labels={STAGES.map(stage => t(`account.status.stages.${stage}`))}
              current={1}
            />
            <Text variant="caption" center>
              {t('account.status.submittedAt', { at: formatMoment(business.waitingSince) })}
            </Text>
          </>
        )}
      </Section>
      {!isSuspended && (
        <Section
          title={t('account.status.sent')}
          action={
            status === 'pending' && <Button look="quiet" label={t('common.edit')} onPress={edit} />
          }
        >
          <BusinessFacts
            business={business}
            fields={[
              'name',
              'type',
              'taxId',
              'contactName',
              'phone',
              'address',
              'pincode',
              'location',
            ]}
          />
          <DocumentThumbs keys={business.documents} />
        </Section>
      )}
      <AccountFoot />
    </Screen>
  );
}

const styles = StyleSheet.create({ standing: { alignItems: 'center' } });
