import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BUSINESS_TYPES } from '#domain/businesses.js';
import { withRevision } from '#domain/changes.js';
import { useQueueCounts, useRegistrationQueue } from '../../api/businesses';
import { Card, CardFoot } from '../../components/Card';
import { ChipChoice, ChipRow } from '../../components/Chips';
import { Row, Stack } from '../../components/Layout';
import { ListBesideDetail } from '../../components/ListBesideDetail';
import { ListControls, PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';
import { formatAgo } from '../../i18n/dates';
import { RoleIcon } from '../account/RoleIcon';
import { RegistrationReview, SubmissionPill } from './RegistrationReviewScreen';

function ApplicationCard({ item, openId, open }) {
  const { t } = useTranslation();
  const { name, type, pincode, flags } = withRevision(item);
  return (
    <Card chosen={item.id === openId} onPress={() => open(item.id)}>
      <Row top gap="md">
        <RoleIcon role={type} size={40} />
        <Stack gap="none" grow>
          <Text variant="heading" lines={2}>
            {name}
          </Text>
          <Text variant="caption">{`${t(`roles.${type}`)} · ${pincode}`}</Text>
        </Stack>
        <SubmissionPill business={item} />
      </Row>
      <CardFoot>
        <Text variant="caption">
          {t('account.review.submitted', { ago: formatAgo(item.waitingSince) })}
        </Text>
        {flags.length > 0 && (
          <Pill tone="amber" label={t('account.review.flagCount', { count: flags.length })} />
        )}
      </CardFoot>
    </Card>
  );
}

function Queue({ openId, open }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [type, setType] = useState();
  const count = useQueueCounts().data?.registrations;
  const rowProps = useMemo(() => ({ openId, open }), [openId, open]);
  const options = [
    { label: t('common.all') },
    ...BUSINESS_TYPES.map(value => ({ value, label: t(`roles.${value}`) })),
  ];
  return (
    <Screen
      list
      title={t('account.home.registrations.title')}
      subtitle={count ? t('account.review.waiting', { count }) : undefined}
    >
      <ListControls>
        <SearchBox label={t('account.review.search')} onSearch={setQ} />
        <ChipRow>
          <ChipChoice
            label={t('account.fields.type')}
            options={options}
            value={type}
            onChange={setType}
          />
        </ChipRow>
      </ListControls>
      <PagedList
        query={useRegistrationQueue({ q, type })}
        row={ApplicationCard}
        rowProps={rowProps}
        filtered={Boolean(q || type)}
        empty={{
          icon: 'check-all',
          title: t('account.review.empty'),
          text: t('account.review.emptyText'),
        }}
      />
    </Screen>
  );
}

export function RegistrationsScreen() {
  const { t } = useTranslation();
  return (
    <ListBesideDetail
      list={Queue}
      detail={RegistrationReview}
      detailRoute="RegistrationReview"
      placeholder={{
        icon: 'file-search-outline',
        title: t('account.review.choose'),
        text: t('account.review.chooseText'),
      }}
    />
  );
}
