import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Fact } from '../../../components/Card';
import { Changes } from '../../../components/Changes';
import { Row } from '../../../components/Layout';
import { formatPhone } from '../../../i18n/phone';
import { DocumentThumbs } from './DocumentThumb';

const COMPARED = [
  'type',
  'name',
  'contactName',
  'phone',
  'taxId',
  'address',
  'pincode',
  'location',
  'documents',
];
const LONG = ['name', 'type', 'taxId', 'address'];

export const formatPin = ({ lat, lng }) => `${lat}, ${lng}`;

const WRITERS = {
  type: ({ type }) => t(`roles.${type}`),
  phone: ({ phone }) => formatPhone(phone),
  location: business =>
    business.lat === null ? t('account.location.centre') : formatPin(business),
};

const textOf = (business, field) => WRITERS[field]?.(business) ?? String(business[field] ?? '');

export function BusinessFacts({ business, fields }) {
  return (
    <Row wrap top gap="md">
      {fields.map(field => (
        <View key={field} style={[styles.half, LONG.includes(field) && styles.long]}>
          <Fact label={t(`account.fields.${field}`)}>{textOf(business, field)}</Fact>
        </View>
      ))}
    </Row>
  );
}

export const differingFields = (before, after) =>
  COMPARED.filter(field => textOf(before, field) !== textOf(after, field));

export function BusinessChanges({ before, after }) {
  const show = (business, field) =>
    field === 'documents' ? <DocumentThumbs keys={business.documents} /> : textOf(business, field);
  const rows = differingFields(before, after).map(field => ({
    label: t(`account.fields.${field}`),
    before: show(before, field),
    after: show(after, field),
  }));
  return <Changes rows={rows} />;
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '45%', minWidth: 140 },
  // On a phone, this leaves no room for another beside it.
  long: { minWidth: 240 },
});
