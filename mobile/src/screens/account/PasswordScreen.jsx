import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH, newPassword } from '#domain/schemas/account.js';
import { useMe, useRequestCode, useSetPassword } from '../../api/account';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { WriteError } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { CodeForm, PasswordField } from './SignInFields';

export function PasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, hasPassword } = useMe().data.user;
  const setPassword = useSetPassword();
  const request = useRequestCode();
  const [awaitsCode, setAwaitsCode] = useState(false);
  const form = useSchemaForm(newPassword, { password: '' }, { mode: 'onSubmit' });

  const submit = form.submitTo(async values => {
    setAwaitsCode(false);
    try {
      await setPassword.mutateAsync(values);
    } catch (error) {
      if (error.code !== 'forbidden') throw error;
      await request.mutateAsync({ email });
      return setAwaitsCode(true);
    }
    toast.success(t('account.password.saved'));
    navigation.goBack();
  });

  const footer = (
    <>
      {!awaitsCode && (
        <WriteError
          write={setPassword.error?.code === 'forbidden' ? request : setPassword}
          onRetry={submit}
        />
      )}
      <Button
        writes
        busy={form.formState.isSubmitting}
        label={t('account.password.save')}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen
      title={t(hasPassword ? 'account.password.change' : 'account.password.add')}
      footer={footer}
    >
      <Section>
        <Text>{t('account.password.about')}</Text>
        <PasswordField
          form={form}
          label={t('account.password.label')}
          hint={t('account.password.hint', { length: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
      </Section>
      {awaitsCode && (
        <Dialog
          holdsInput
          title={t('account.password.confirmTitle')}
          onClose={() => setAwaitsCode(false)}
        >
          <CodeForm
            {...{ email, request }}
            submitLabel={t('account.password.confirm')}
            onSignedIn={submit}
          />
        </Dialog>
      )}
    </Screen>
  );
}
