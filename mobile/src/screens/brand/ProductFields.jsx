import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../api/filters';
import { Section } from '../../components/Card';
import { MoneyField, SelectField, TextField } from '../../components/Fields';
import { Row } from '../../components/Layout';
import { CategoryPicker } from '../../components/Pickers';

function CategoryField({ form, name, label }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={useCategories().data?.byId[field.value]?.path}
        placeholder={t('products.editor.chooseCategory')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CategoryPicker
          leavesOnly
          value={field.value}
          onChoose={id => form.setValue(name, id, { shouldValidate: true })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ProductFields({ form, offerCount, children }) {
  const { t } = useTranslation();
  const fieldFor = name => ({ form, name, label: t(`products.fields.${name}`) });
  return (
    <>
      <Section title={t('products.editor.details')}>
        <TextField
          {...fieldFor('name')}
          autoCapitalize="words"
          hint={t('products.editor.nameHint')}
        />
        <CategoryField {...fieldFor('categoryId')} />
        <Row top gap="md">
          <TextField grow {...fieldFor('unit')} hint={t('products.editor.unitHint')} />
          <TextField grow {...fieldFor('sku')} autoCapitalize="characters" autoCorrect={false} />
        </Row>
        <MoneyField
          {...fieldFor('mrpPaise')}
          hint={t('products.editor.mrpHint', { count: offerCount ?? 0 })}
        />
      </Section>
      {children}
      <Section>
        <TextField {...fieldFor('description')} multiline numberOfLines={6} />
      </Section>
    </>
  );
}
