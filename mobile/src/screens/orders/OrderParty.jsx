import { useTranslation } from 'react-i18next';
import { shownDistanceKm } from '#domain/distance.js';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { openUrl } from '../../device/page';
import { formatPhone } from '../../i18n/phone';

const isLocated = party => typeof party.lat === 'number';

/** The `side`, salon or wholesaler, as it was at placement. A deleted one has only a name. */
export function OrderParty({ order, side }) {
  const { t } = useTranslation();
  const { name, contactName, phone, address, pincode, taxId } = order[side];
  const { salon, wholesaler } = order;
  const distance = [salon, wholesaler].every(isLocated) && (
    <Pill label={t('shop.away', { km: shownDistanceKm(salon, wholesaler) })} />
  );
  const call = () => openUrl(`tel:${phone}`).catch(() => toast.error(t('orders.cannotCall')));
  const details = [
    [contactName, formatPhone(phone)].filter(Boolean).join(' · '),
    [address, pincode].filter(Boolean).join(', '),
  ];

  return (
    <Section title={t(`orders.party.${side}`)} action={distance}>
      <Stack gap="xs">
        <Text variant="strong">{name}</Text>
        {details.filter(Boolean).map(detail => (
          <Text key={detail} selectable>
            {detail}
          </Text>
        ))}
        {taxId ? (
          <Text variant="caption" selectable>
            {t('orders.taxId', { taxId })}
          </Text>
        ) : null}
      </Stack>
      {phone ? (
        <Button
          look="secondary"
          icon="phone-outline"
          label={t(`orders.call.${side}`)}
          onPress={call}
        />
      ) : null}
    </Section>
  );
}
