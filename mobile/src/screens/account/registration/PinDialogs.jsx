import { useTranslation } from 'react-i18next';
import { businessFields, coordinates } from '#domain/schemas/business.js';
import { useFindPincodeCentre } from '../../../api/businesses';
import { ConfirmDialog } from '../../../components/Dialog';
import { NumberField, TextField } from '../../../components/Fields';
import { Row } from '../../../components/Layout';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const pincodeOnly = businessFields.pick({ pincode: true });

/** `onChoose` gets `{ lat, lng }`. Its children are a function of the form. */
export function CoordinatesDialog({ initial, onChoose, children, ...dialog }) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    coordinates,
    { lat: initial.lat, lng: initial.lng },
    { mode: 'onSubmit' },
  );
  return (
    <ConfirmDialog
      holdsInput
      title={t('account.location.type')}
      text={t('account.location.typeText')}
      confirmLabel={t('account.location.use')}
      onConfirm={form.submitTo(onChoose)}
      {...dialog}
    >
      <Row top>
        <NumberField grow form={form} name="lat" label={t('account.fields.lat')} />
        <NumberField grow form={form} name="lng" label={t('account.fields.lng')} />
      </Row>
      {children?.(form)}
    </ConfirmDialog>
  );
}

/** Takes the pin from another pincode, so that the address keeps its own. */
export function NeighbourDialog({ onChoose, onClose }) {
  const { t } = useTranslation();
  const find = useFindPincodeCentre();
  const form = useSchemaForm(pincodeOnly, { pincode: '' }, { mode: 'onSubmit' });
  return (
    <ConfirmDialog
      holdsInput
      title={t('account.location.neighbour')}
      text={t('account.location.neighbourText')}
      confirmLabel={t('account.location.use')}
      write={find}
      onConfirm={form.submitTo(async values => onChoose(await find.mutateAsync(values)))}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="pincode"
        label={t('account.location.neighbourLabel')}
        inputMode="numeric"
      />
    </ConfirmDialog>
  );
}
