import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withRevision } from '#domain/changes.js';
import { useBusinessToReview } from '../../api/businesses';
import { Button } from '../../components/Button';
import { Fact, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { detailScreen } from '../../components/ListBesideDetail';
import { Notice } from '../../components/Notice';
import { Pill, StatusPill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { hasData, MissingData } from '../../components/States';
import { Text } from '../../components/Text';
import { formatAgo, formatMoment } from '../../i18n/dates';
import {
  BusinessChanges,
  BusinessFacts,
  differingFields,
} from '../account/registration/BusinessFacts';
import { Decision } from './registrations/Decision';
import { DocumentViewer } from './registrations/DocumentViewer';
import { LocationCorrection } from './registrations/LocationCorrection';

/** Why a business is in the queue, or how it left it. */
export function SubmissionPill({
  business: { waitingSince, regStatus, pendingRevision, rejections },
}) {
  const { t } = useTranslation();
  if (!waitingSince) return <StatusPill status={regStatus} />;
  if (pendingRevision) return <Pill tone="amber" label={t('account.review.change')} />;
  if (rejections?.length) return <Pill tone="teal" label={t('account.review.resubmitted')} />;
  return <Pill tone="blue" label={t('account.review.new')} />;
}

function WhatChanged({ business }) {
  const { t } = useTranslation();
  const before = business.pendingRevision ? business : business.rejectedValues;
  if (!business.waitingSince || !before) return null;
  const after = withRevision(business);
  return (
    <Section title={t(business.pendingRevision ? 'account.review.asked' : 'account.review.since')}>
      {differingFields(before, after).length === 0 && <Text>{t('account.review.unchanged')}</Text>}
      <BusinessChanges {...{ before, after }} />
    </Section>
  );
}

function Review({ business, open }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The record reloads by itself, so what the admin has actually seen is kept apart.
  const [seenVersion, setSeenVersion] = useState(business.version);
  const proposed = withRevision(business);
  const { waitingSince, flags, rejections } = business;
  const [wasWaiting] = useState(Boolean(waitingSince));
  const subtitle = [
    t(`roles.${business.type}`),
    waitingSince && t('account.review.submitted', { ago: formatAgo(waitingSince) }),
  ];
  const footer = (wasWaiting || Boolean(waitingSince)) && (
    <Decision
      {...{ business, seenVersion, open }}
      onSeen={() => setSeenVersion(business.version)}
    />
  );
  return (
    <Screen title={proposed.name} subtitle={subtitle.filter(Boolean).join(' · ')} footer={footer}>
      {flags.map(flag => (
        <Notice
          key={flag}
          tone="amber"
          icon="flag-outline"
          text={t(`account.review.flags.${flag}`)}
        />
      ))}
      {rejections?.length > 0 && (
        <Section title={t('account.review.rejections')}>
          {rejections.map(({ reason, at }) => (
            <Fact key={at} label={formatMoment(at)}>
              {reason}
            </Fact>
          ))}
        </Section>
      )}
      <WhatChanged business={business} />
      <Section title={t('account.review.details')} action={<SubmissionPill business={business} />}>
        <BusinessFacts
          business={proposed}
          fields={['name', 'taxId', 'contactName', 'phone', 'address', 'pincode', 'location']}
        />
        <Row wrap>
          <LocationCorrection {...{ business, seenVersion }} onCorrected={setSeenVersion} />
          <Button
            look="quiet"
            label={t('account.review.owner')}
            onPress={() => navigation.navigate('UserDetail', { id: business.ownerId })}
          />
        </Row>
      </Section>
      {proposed.documents?.map((key, index) => (
        <DocumentViewer key={key} documentKey={key} number={index + 1} />
      ))}
    </Screen>
  );
}

export function RegistrationReview({ id, open }) {
  const { t } = useTranslation();
  const query = useBusinessToReview(id);
  const isDeleted = query.data?.deleted;
  if (hasData(query) && !isDeleted) return <Review business={query.data} open={open} />;
  return (
    <Screen title={t('account.review.title')}>
      {isDeleted ? <Notice text={t('account.review.deleted')} /> : <MissingData query={query} />}
    </Screen>
  );
}

export const RegistrationReviewScreen = detailScreen(RegistrationReview);
