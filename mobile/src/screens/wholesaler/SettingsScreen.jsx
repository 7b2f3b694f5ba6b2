import { useTranslation } from 'react-i18next';
import { DELIVERY_RADIUS_KM } from '#domain/distance.js';
import { businessFields } from '#domain/schemas/business.js';
import { useMe } from '../../api/account';
import { useSetRadius } from '../../api/settings';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { NumberField } from '../../components/Fields';
import { leaveSaved, LeaveWarning } from '../../components/LeaveWarning';
import { WriteError } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const schema = businessFields.pick({ deliveryRadiusKm: true });

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { business } = useMe().data;
  const setRadius = useSetRadius(business);
  const values = { deliveryRadiusKm: business.deliveryRadiusKm };
  const form = useSchemaForm(schema, values, { values, resetOptions: { keepDirtyValues: true } });
  const save = form.submitTo(async wanted => {
    await setRadius.mutateAsync(wanted);
    toast.success(t('admin.settings.saved', { km: wanted.deliveryRadiusKm }));
    leaveSaved(navigation);
  });
  return (
    <Screen
      title={t('admin.settings.title')}
      footer={
        <>
          <WriteError write={setRadius} onRetry={save} />
          <Button writes label={t('common.save')} busy={setRadius.isPending} onPress={save} />
        </>
      }
    >
      <Section title={t('admin.settings.delivery')}>
        <Text>{t('admin.settings.text')}</Text>
        <NumberField
          form={form}
          name="deliveryRadiusKm"
          label={t('admin.settings.radius')}
          hint={t('admin.settings.hint', DELIVERY_RADIUS_KM)}
          onSubmitEditing={save}
        />
      </Section>
      <LeaveWarning unsaved={form.formState.isDirty} />
    </Screen>
  );
}
