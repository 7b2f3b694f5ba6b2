import { useTranslation } from 'react-i18next';
import { DELIVERY_RADIUS_KM } from '#domain/distance.js';
import { businessFields } from '#domain/schemas/business.js';
import { useMe } from '../../api/account';
import { useEditBusiness } from '../../api/businesses';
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
  const edit = useEditBusiness();
  const values = { deliveryRadiusKm: business.deliveryRadiusKm };
  const form = useSchemaForm(schema, values, { values, resetOptions: { keepDirtyValues: true } });
  const save = form.submitTo(async wanted => {
    await edit.mutateAsync({ id: business.id, version: business.version, ...wanted });
    toast.success(t('admin.settings.saved', { km: wanted.deliveryRadiusKm }));
    leaveSaved(navigation);
  });
  return (
    <Screen
      title={t('admin.settings.title')}
      footer={
        <>
          <WriteError write={edit} onRetry={save} />
          <Button writes label={t('common.save')} busy={edit.isPending} onPress={save} />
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
