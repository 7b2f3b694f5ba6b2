import { useTranslation } from 'react-i18next';
import { BUSINESS_TYPES } from '#domain/businesses.js';
import { hasGstinCheckCharacter } from '#domain/gstin.js';
import { Section } from '../../../components/Card';
import { ChipChoice } from '../../../components/Chips';
import { Field, TextField } from '../../../components/Fields';
import { Notice } from '../../../components/Notice';
import { tidied } from './useBusinessForm';

export function TaxIdWarning({ taxId }) {
  const { t } = useTranslation();
  const whole = tidied('taxId', taxId);
  if (!whole || hasGstinCheckCharacter(whole)) return null;
  return <Notice tone="amber" text={t('account.form.taxIdWarning')} />;
}

/** A field with its label. Once it has shown an error, each keystroke checks it again. */
export function BusinessField({ form, name, onTyped, ...props }) {
  const { t } = useTranslation();
  function onChangeText(text) {
    form.setValue(name, text, { shouldValidate: form.getFieldState(name).invalid });
    onTyped?.(text);
  }
  return (
    <TextField
      {...{ form, name, onChangeText }}
      label={t(`account.fields.${name}`)}
      autoCorrect={false}
      {...props}
    />
  );
}

export function BusinessStep({ form, values, choosesType }) {
  const { t } = useTranslation();
  const thenTo = next => ({
    form,
    enterKeyHint: 'next',
    onSubmitEditing: () => form.setFocus(next),
  });
  return (
    <Section title={t('account.form.about')}>
      {choosesType && (
        <Field label={t('account.fields.type')} error={form.formState.errors.type?.message}>
          <ChipChoice
            wrap
            label={t('account.fields.type')}
            options={BUSINESS_TYPES.map(value => ({ value, label: t(`roles.${value}`) }))}
            value={values.type}
            onChange={type => form.setValue('type', type, { shouldValidate: true })}
          />
        </Field>
      )}
      <BusinessField
        name="name"
        hint={t('account.form.nameHint')}
        autoCapitalize="words"
        {...thenTo('contactName')}
      />
      <BusinessField
        name="contactName"
        autoCapitalize="words"
        autoComplete="name"
        {...thenTo('phone')}
      />
      <BusinessField name="phone" inputMode="tel" autoComplete="tel" {...thenTo('taxId')} />
      <BusinessField
        form={form}
        name="taxId"
        hint={t('account.form.taxIdHint')}
        autoCapitalize="characters"
      />
      <TaxIdWarning taxId={values.taxId} />
    </Section>
  );
}
