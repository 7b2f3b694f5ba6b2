import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { code } from '#domain/schemas/account.js';
import { useSignIn } from '../../api/account';
import { Button } from '../../components/Button';
import { Checkbox, TextField } from '../../components/Fields';
import { Stack } from '../../components/Layout';
import { Notice, WriteError } from '../../components/Notice';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { fonts, type } from '../../theme';

const RESEND_AFTER_MS = 30_000;
const codeOnly = z.object({ code });

// A whole sentence may be pasted from the mail.
const digitsOf = text => /\d{6,10}/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, 10);

function ResendButton({ request, onPress }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const waitMs = request.isSuccess ? RESEND_AFTER_MS - Math.max(0, now - request.submittedAt) : 0;
  const seconds = Math.ceil(waitMs / 1000);
  return (
    <Button
      look="quiet"
      writes
      disabled={seconds > 0}
      busy={request.isPending}
      label={t(seconds > 0 ? 'account.signIn.resendIn' : 'account.signIn.resend', { seconds })}
      onPress={onPress}
    />
  );
}

/** Signs in by the code that `request`, a `useRequestCode`, has had sent to `email`. */
export function CodeForm({ email, request, submitLabel, onSignedIn }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useSchemaForm(codeOnly, { code: '' }, { mode: 'onSubmit' });
  const submit = form.submitTo(async values => {
    await signIn.mutateAsync({ email, ...values });
    await onSignedIn?.();
  });
  function resend() {
    signIn.reset();
    form.reset();
    request.mutate({ email }, { onSuccess: () => toast.success(t('account.signIn.resent')) });
  }
  const { delivery, digits = 6 } = request.data ?? {};
  return (
    <>
      {delivery === 'terminal' ? (
        <Notice icon="console" text={t('account.signIn.inTerminal', { email })} />
      ) : (
        <Text>{t('account.signIn.mailed', { email, digits })}</Text>
      )}
      <TextField
        form={form}
        name="code"
        label={t('account.signIn.code')}
        hint={t('account.signIn.codeHint')}
        onChangeText={text => form.setValue('code', digitsOf(text))}
        onSubmitEditing={submit}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        contentStyle={styles.code}
      />
      <WriteError write={signIn} onRetry={submit} />
      <WriteError write={request} />
      <Button writes busy={form.formState.isSubmitting} label={submitLabel} onPress={submit} />
      <ResendButton request={request} onPress={resend} />
    </>
  );
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <Stack gap="none">
      <TextField
        name="password"
        secureTextEntry={!isShown}
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
      <Checkbox checked={isShown} onPress={() => setIsShown(!isShown)}>
        <Text>{t('account.signIn.showPassword')}</Text>
      </Checkbox>
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: {
    ...fonts.semiBold,
    fontSize: type.title.fontSize,
    letterSpacing: 4,
    textAlign: 'center',
    minWidth: 0,
  },
});
