import { useTranslation } from 'react-i18next';
import { codeRequest, login } from '#domain/schemas/account.js';
import { useRequestCode, useSignIn } from '../../api/account';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { TextField } from '../../components/Fields';
import { WriteError } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const signIn = useSignIn();
  const hasCode = requestCode.isSuccess;
  const form = useSchemaForm(hasCode ? login : codeRequest, { email: '' });
  const write = hasCode ? signIn : requestCode;
  const submit = form.submitTo(write.mutateAsync);
  return (
    <Screen title={t('appName')}>
      <Section title={t('account.signIn.submit')}>
        <TextField form={form} name="email" label={t('account.signIn.email')} inputMode="email" />
        {hasCode && (
          <TextField form={form} name="code" label={t('account.signIn.code')} inputMode="numeric" />
        )}
        <WriteError write={write} onRetry={submit} />
        <Button
          writes
          busy={write.isPending}
          label={t(hasCode ? 'account.signIn.submit' : 'account.signIn.sendCode')}
          onPress={submit}
        />
      </Section>
    </Screen>
  );
}
