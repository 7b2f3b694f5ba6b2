import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Card';
import { Hairline, Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { BusinessFacts } from './registration/BusinessFacts';

const FACTS = ['contactName', 'phone', 'address', 'pincode', 'taxId'];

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
          <BusinessFacts business={business} fields={FACTS} />
        </>
      )}
    </Section>
  );
}
