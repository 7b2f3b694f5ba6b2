import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRupees } from '#domain/money.js';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hairline, Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { space } from '../../theme';

const TONE_OF_ACTION = { create: 'green', update: 'blue', unchanged: 'neutral', error: 'rose' };

const ALWAYS_SHOWN = {
  products: ['mrpPaise', 'categoryId'],
  offers: ['discountPct', 'unitPricePaise', 'stock'],
};

function describe(field, value, { t, categories }) {
  if (value === null || value === undefined || value === '') return t('common.none');
  if (field.endsWith('Paise')) return formatRupees(value);
  if (field === 'discountPct') return `${value}%`;
  if (field === 'categoryId') return categories?.[value]?.name ?? '…';
  if (field === 'active') return t(`spreadsheets.preview.${value ? 'yes' : 'no'}`);
  return String(value).length > 60 ? `${value.slice(0, 60)}…` : String(value);
}

function Values({ row: { values, before }, kind, categories }) {
  const { t } = useTranslation();
  const extra = values.minQty > 1 ? ['minQty'] : [];
  const fields = new Set([...ALWAYS_SHOWN[kind], ...extra, ...Object.keys(before ?? {})]);
  return (
    <Row wrap top style={styles.values}>
      {[...fields].map(field => {
        const say = value => describe(field, value, { t, categories });
        const isChanged = before && field in before;
        const after = say(values[field]);
        return (
          <Stack key={field} gap="none" style={styles.value}>
            <Text variant="caption">{t(`spreadsheets.fields.${field}`)}</Text>
            <Text variant="strong" tone={isChanged ? 'blue' : undefined}>
              {isChanged
                ? t('spreadsheets.preview.change', { before: say(before[field]), after })
                : after}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

export function PreviewRow({ item: row, kind, categories, onPick }) {
  const { t } = useTranslation();
  const { line, action, values, message } = row;
  const isFaulty = action === 'error';
  const details = [values.brandName, values.unit, values.name && values.sku];
  const pickLabel = t(`spreadsheets.preview.${row.isPicked ? 'pickAnother' : 'pick'}`);
  return (
    <Card>
      <Row top>
        <Stack gap="none" grow>
          <Text variant="strong" lines={2}>
            {values.name ?? values.sku ?? t('spreadsheets.preview.unnamed')}
          </Text>
          <Text variant="caption">
            {[t('spreadsheets.preview.line', { line }), ...details].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Pill tone={TONE_OF_ACTION[action]} label={t(`spreadsheets.actions.${action}`)} />
      </Row>
      {!isFaulty && <Hairline />}
      {!isFaulty && <Values {...{ row, kind, categories }} />}
      {message ? (
        <Text variant={isFaulty ? 'body' : 'caption'} tone={isFaulty ? 'rose' : 'amber'}>
          {message}
        </Text>
      ) : null}
      {row.canPick && (
        <Button
          writes
          look="secondary"
          icon="magnify"
          label={pickLabel}
          accessibilityLabel={t('spreadsheets.preview.pickFor', { action: pickLabel, line })}
          onPress={() => onPick(row)}
          style={styles.pick}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  values: { columnGap: space.xxl },
  value: { flexShrink: 1 },
  pick: { alignSelf: 'flex-start' },
});
