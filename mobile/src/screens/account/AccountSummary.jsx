import { useTranslation } from 'react-i18next';
import { Fact, Section } from '../../components/Card';
import { Hairline, Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';

/** Who an account is, for its owner or an admin. Children are further pills. */
export function AccountSummary({ user, business, children }) {
  const { t } = useTranslation();
  return (
    <Section>
      <Stack gap="xs">
        <Text variant="section">{business?.name ?? user.email}</Text>
        {business && (
          <Text tone="neutral" selectable>
            {user.email}
          </Text>
        )}
      </Stack>
      <Row wrap>
        <Pill tone="accent" label={t([`roles.${user.role}`, 'admin.users.noBusiness'])} />
        {children}
      </Row>
      {business && (
        <>
          <Hairline />
          <Fact label={t('admin.profile.contact')}>
            {`${business.contactName} · ${business.phone}`}
          </Fact>
          <Fact label={t('admin.profile.taxId')}>{business.taxId}</Fact>
          <Fact label={t('admin.profile.address')}>
            {`${business.address}, ${business.pincode}`}
          </Fact>
        </>
      )}
    </Section>
  );
}
