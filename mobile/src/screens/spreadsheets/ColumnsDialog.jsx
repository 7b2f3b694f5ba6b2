import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_FIELDS } from '#domain/imports.js';
import { ChipChoice } from '../../components/Chips';
import { ConfirmDialog, Dialog } from '../../components/Dialog';
import { Field, SelectField } from '../../components/Fields';
import { Stack } from '../../components/Layout';
import { Option } from '../../components/Pickers';

export const shownFields = kind => IMPORT_FIELDS[kind].filter(field => field !== 'productId');

function HeaderPicker({ field, headers, value, onChoose, onClose }) {
  const { t } = useTranslation();
  const title = t('spreadsheets.columns.which', { field: t(`spreadsheets.fields.${field}`) });
  return (
    <Dialog title={title} onClose={onClose}>
      <Stack gap="none" role="radiogroup" aria-label={title}>
        <Option
          label={t('spreadsheets.columns.none')}
          chosen={!value}
          onPress={() => onChoose(null)}
        />
        {headers.map(({ label, example }) => (
          <Option
            key={label}
            label={label}
            note={example.length > 20 ? `${example.slice(0, 20)}…` : example}
            chosen={label === value}
            onPress={() => onChoose(label)}
          />
        ))}
      </Stack>
    </Dialog>
  );
}

export function ColumnsDialog({
  preview: { kind, columns, headers, sheet, sheets },
  revise,
  onClose,
}) {
  const { t } = useTranslation();
  const [changes, setChanges] = useState({});
  const [openField, setOpenField] = useState(null);
  const chosen = { ...columns, ...changes };

  function choose(header) {
    // A column holds one field, so whichever had it gives it up.
    const holders = Object.keys(chosen).filter(field => header && chosen[field] === header);
    const freed = Object.fromEntries(holders.map(field => [field, null]));
    setChanges({ ...changes, ...freed, [openField]: header });
    setOpenField(null);
  }

  if (openField) {
    return (
      <HeaderPicker
        field={openField}
        headers={headers}
        value={chosen[openField]}
        onChoose={choose}
        onClose={() => setOpenField(null)}
      />
    );
  }
  return (
    <ConfirmDialog
      holdsInput
      title={t('spreadsheets.columns.change')}
      confirmLabel={t('common.save')}
      write={revise}
      onConfirm={() => revise.mutate({ columns: changes }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {sheets.length > 1 && (
        <Field label={t('spreadsheets.columns.sheet')}>
          <ChipChoice
            wrap
            label={t('spreadsheets.columns.sheet')}
            options={sheets.map(name => ({ value: name, label: name }))}
            value={sheet}
            onChange={name => revise.mutate({ sheet: name }, { onSuccess: () => setChanges({}) })}
          />
        </Field>
      )}
      {shownFields(kind).map(field => {
        const example = headers.find(({ label }) => label === chosen[field])?.example;
        return (
          <SelectField
            key={field}
            label={t(`spreadsheets.fields.${field}`)}
            value={chosen[field] ?? undefined}
            placeholder={t('spreadsheets.columns.none')}
            hint={example ? t('spreadsheets.columns.example', { example }) : undefined}
            onPress={() => setOpenField(field)}
          />
        );
      })}
    </ConfirmDialog>
  );
}
