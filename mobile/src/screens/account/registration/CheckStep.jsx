import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { BusinessFacts } from './BusinessFacts';
import { TaxIdWarning } from './BusinessStep';
import { DocumentThumbs } from './DocumentThumb';
import { FarPinWarning } from './LocationStep';
import { STEPS } from './useApplication';
import { tidied } from './useBusinessForm';

export function CheckStep({ values, centre, files, goTo }) {
  const { t } = useTranslation();
  const business = Object.fromEntries(
    Object.entries(values).map(([field, value]) => [field, tidied(field, value) ?? value]),
  );
  const failed = files.uploads.filter(upload => upload.error).length;
  function headingOf(step) {
    const title = t(`account.form.steps.${STEPS[step].name}`);
    const action = (
      <Button
        look="quiet"
        label={t('common.edit')}
        accessibilityLabel={t('account.form.editStep', { title })}
        onPress={() => goTo(step)}
      />
    );
    return { title, action };
  }
  return (
    <>
      <Section {...headingOf(0)}>
        <BusinessFacts
          business={business}
          fields={['name', 'type', 'taxId', 'contactName', 'phone']}
        />
        <TaxIdWarning taxId={values.taxId} />
      </Section>
      <Section {...headingOf(1)}>
        <BusinessFacts business={business} fields={['address', 'pincode', 'location']} />
        <FarPinWarning pin={values} centre={centre} />
      </Section>
      <Section {...headingOf(2)}>
        <DocumentThumbs keys={values.documents} />
        {failed > 0 && (
          <Notice tone="amber" text={t('account.documents.leftOut', { count: failed })} />
        )}
      </Section>
      <Text variant="caption" center>
        {t('account.form.whatNext')}
      </Text>
    </>
  );
}
