import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { importChoices } from '#domain/schemas/import.js';
import { useCategories } from '../../api/filters';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { NumberField, SelectField } from '../../components/Fields';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { CategoryPicker } from '../../components/Pickers';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ColumnsDialog, shownFields } from './ColumnsDialog';

function DefaultCategory({ preview: { categoryId, rows }, revise }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const categories = useCategories().data?.byId;
  if (!categoryId && !rows.some(row => row.values.categoryId === null)) return null;
  return (
    <>
      <SelectField
        label={t('spreadsheets.defaults.category')}
        value={categories?.[categoryId]?.path}
        placeholder={t('spreadsheets.defaults.chooseCategory')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CategoryPicker
          leavesOnly
          value={categoryId}
          onChoose={chosen => revise.mutate({ categoryId: chosen })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function DiscountDialog({ discountPct, revise, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(importChoices, { discountPct });
  return (
    <ConfirmDialog
      holdsInput
      title={t('spreadsheets.defaults.discountTitle')}
      text={t('spreadsheets.defaults.discountText')}
      confirmLabel={t('common.save')}
      write={revise}
      onConfirm={form.submitTo(values => revise.mutateAsync(values).then(onClose))}
      onClose={onClose}
    >
      <NumberField
        form={form}
        name="discountPct"
        label={t('spreadsheets.fields.discountPct')}
        suffix="%"
      />
    </ConfirmDialog>
  );
}

function DefaultDiscount({ preview: { discountPct, rows }, revise }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isNeeded = discountPct !== null || rows.some(row => row.needsDiscount);
  return (
    <>
      {isNeeded && (
        <SelectField
          label={t('spreadsheets.defaults.discount')}
          value={discountPct === null ? undefined : t('common.off', { pct: discountPct })}
          placeholder={t('spreadsheets.defaults.chooseDiscount')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <DiscountDialog {...{ discountPct, revise }} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** How the file was read, and the defaults for what it leaves out. */
export function ReadingCard({ preview, revise }) {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const { kind, columns, headers } = preview;
  const unread = headers
    .map(({ label }) => label)
    .filter(label => !Object.values(columns).includes(label));
  const Default = kind === 'products' ? DefaultCategory : DefaultDiscount;
  const change = (
    <Button
      writes
      look="quiet"
      label={t('spreadsheets.columns.change')}
      onPress={() => setIsChanging(true)}
    />
  );
  return (
    <Section title={t('spreadsheets.columns.title')} action={change}>
      {!columns.name && !columns.sku && (
        <Notice tone="amber" text={t('spreadsheets.columns.noneRead')} />
      )}
      <Stack gap="xs">
        {shownFields(kind)
          .filter(field => columns[field])
          .map(field => (
            <Row key={field} top>
              <Text variant="caption" style={styles.field}>
                {t(`spreadsheets.fields.${field}`)}
              </Text>
              <Text variant="label" grow>
                {columns[field]}
              </Text>
            </Row>
          ))}
      </Stack>
      {unread.length > 0 && (
        <Text variant="caption" lines={2}>
          {t('spreadsheets.columns.unread', { headers: unread.join(', ') })}
        </Text>
      )}
      <Default {...{ preview, revise }} />
      {isChanging && (
        <ColumnsDialog {...{ preview, revise }} onClose={() => setIsChanging(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ field: { width: 104 } });
