import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { distanceKm, isFarFromPincode } from '#domain/distance.js';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { findPosition } from '../../../device/location';
import { formatPin } from './BusinessFacts';
import { BusinessField } from './BusinessStep';
import { CoordinatesDialog, NeighbourDialog } from './PinDialogs';
import { tidied } from './useBusinessForm';

const NO_PIN = { lat: null, lng: null };

const isSamePlace = (a, b) => a.lat === b.lat && a.lng === b.lng;

export function FarPinWarning({ pin, centre }) {
  const { t } = useTranslation();
  if (pin.lat === null || !centre.data || !isFarFromPincode(pin, centre.data)) return null;
  const km = Math.round(distanceKm(pin, centre.data));
  return <Notice tone="amber" text={t('account.location.far', { km })} />;
}

function Placement({ values, centre, onClear, onNeighbour }) {
  const { t } = useTranslation();
  if (centre.data && (values.lat === null || isSamePlace(values, centre.data))) {
    const pincode = tidied('pincode', values.pincode);
    return (
      <Notice icon="map-marker-radius-outline" text={t('account.location.atCentre', { pincode })} />
    );
  }
  if (values.lat !== null) {
    return (
      <Notice
        tone="green"
        icon="map-marker-check-outline"
        title={t('account.location.pinned')}
        text={formatPin(values)}
      >
        <Button look="secondary" label={t('account.location.clear')} onPress={onClear} />
      </Notice>
    );
  }
  if (centre.error?.status !== 404) return null;
  return (
    <Notice tone="amber" text={t('account.location.unknown')}>
      <Button look="secondary" label={t('account.location.neighbour')} onPress={onNeighbour} />
    </Notice>
  );
}

export function LocationStep({ form, values, saved, centre }) {
  const { t } = useTranslation();
  const [gps, setGps] = useState({});
  const [dialog, setDialog] = useState(null);
  const onClose = () => setDialog(null);

  function setPin({ lat, lng }) {
    form.setValue('lat', lat);
    form.setValue('lng', lng);
    if (form.getFieldState('pincode').invalid) form.trigger('pincode');
    setGps({});
    onClose();
  }

  async function locate() {
    setGps({ isBusy: true });
    const { pin, failure } = await findPosition();
    if (pin) setPin(pin);
    else setGps({ failure });
  }

  // The saved pin belongs to the saved pincode, and must not follow a move to another.
  function keepPinWithPincode(text) {
    const isSavedPincode = tidied('pincode', text) === saved.pincode;
    if (saved.lat === null) return;
    if (!isSavedPincode && isSamePlace(values, saved)) setPin(NO_PIN);
    if (isSavedPincode && values.lat === null) setPin(saved);
  }

  return (
    <>
      <Section title={t('account.location.address')}>
        <BusinessField
          form={form}
          name="address"
          hint={t('account.location.addressHint')}
          multiline
          autoComplete="street-address"
        />
        <BusinessField
          form={form}
          name="pincode"
          inputMode="numeric"
          autoComplete="postal-code"
          onTyped={keepPinWithPincode}
        />
      </Section>
      <Section title={t('account.fields.location')}>
        <Text tone="neutral">{t('account.location.why', { context: values.type })}</Text>
        {gps.failure && (
          <Notice tone="amber" icon="crosshairs-off" text={t(`account.location.${gps.failure}`)} />
        )}
        <Placement
          {...{ values, centre }}
          onClear={() => setPin(NO_PIN)}
          onNeighbour={() => setDialog('neighbour')}
        />
        <FarPinWarning pin={values} centre={centre} />
        <Row wrap>
          <Button
            grow
            look="secondary"
            icon="crosshairs-gps"
            busy={gps.isBusy}
            label={t(gps.failure ? 'account.location.again' : 'account.location.gps')}
            onPress={locate}
          />
          <Button
            grow
            look="quiet"
            label={t('account.location.type')}
            onPress={() => setDialog('coordinates')}
          />
        </Row>
      </Section>
      {dialog === 'neighbour' && <NeighbourDialog onChoose={setPin} onClose={onClose} />}
      {dialog === 'coordinates' && (
        <CoordinatesDialog initial={values} onChoose={setPin} onClose={onClose} />
      )}
    </>
  );
}
