import { useTranslation } from 'react-i18next';
import { DELETED_BUSINESS_NAME } from '#domain/businesses.js';
import { Card, CardFoot } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { StatusPill } from '../../components/Pill';
import { Text } from '../../components/Text';

export const nameOfUser = ({ business, email }) => business?.name ?? email ?? DELETED_BUSINESS_NAME;

/** A suspension, or else an application that is not yet approved, says more than "Active". */
export function standingOf({ status, business }) {
  const isApplying = status === 'active' && business && business.regStatus !== 'approved';
  return isApplying ? business.regStatus : status;
}

export function UserCard({ user, note, ...card }) {
  const { t } = useTranslation();
  return (
    <Card {...card}>
      <Row top>
        <Stack gap="none" grow>
          <Text variant="strong" lines={2}>
            {nameOfUser(user)}
          </Text>
          {user.business && user.email ? (
            <Text variant="caption" lines={1}>
              {user.email}
            </Text>
          ) : null}
        </Stack>
        {!user.deleted && <StatusPill status={standingOf(user)} />}
      </Row>
      <CardFoot>
        <Text variant="label">{t([`roles.${user.role}`, 'admin.users.noBusiness'])}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </CardFoot>
    </Card>
  );
}
