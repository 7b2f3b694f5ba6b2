import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BUSINESS_TYPES } from '#domain/businesses.js';
import { codeRequest, password } from '#domain/schemas/account.js';
import { useRequestCode, useSignIn } from '../../api/account';
import { useIsOnline } from '../../api/connection';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { TextField } from '../../components/Fields';
import { Row, Stack } from '../../components/Layout';
import { Notice, WriteError } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { colors, space, widths } from '../../theme';
import { Logo } from './Logo';
import { RoleIcon } from './RoleIcon';
import { CodeForm, PasswordField } from './SignInFields';

const withPassword = codeRequest.extend({ password });

function Welcome() {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <Row gap="md">
        <Logo />
        <Text variant="hero" role="heading" aria-level={1}>
          {t('appName')}
        </Text>
      </Row>
      <Text variant="section">{t('account.signIn.tagline')}</Text>
    </Stack>
  );
}

function WhoItIsFor() {
  const { t } = useTranslation();
  return (
    <Stack>
      {BUSINESS_TYPES.map(role => (
        <Row key={role} gap="md">
          <RoleIcon role={role} size={36} />
          <Text tone="neutral" grow>
            {t(`account.signIn.for.${role}`)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

function EmailForm({ initialEmail, request, onAwaitCode }) {
  const { t } = useTranslation();
  const [byPassword, setByPassword] = useState(false);
  const signIn = useSignIn();
  const form = useSchemaForm(
    byPassword ? withPassword : codeRequest,
    { email: initialEmail, password: '' },
    { mode: 'onSubmit' },
  );
  const write = byPassword ? signIn : request;
  const submit = form.submitTo(async values => {
    await write.mutateAsync(values);
    if (!byPassword) onAwaitCode(values.email);
  });
  return (
    <Section title={t('account.signIn.title')}>
      <TextField
        form={form}
        name="email"
        label={t('account.signIn.email')}
        hint={byPassword ? undefined : t('account.signIn.emailHint')}
        placeholder={t('account.signIn.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {byPassword && (
        <PasswordField
          form={form}
          label={t('account.signIn.password')}
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
      )}
      <WriteError write={write} onRetry={submit} />
      <Button
        writes
        busy={write.isPending}
        label={t(byPassword ? 'account.signIn.submit' : 'account.signIn.sendCode')}
        onPress={submit}
      />
      <Row wrap gap="none" style={styles.otherWays}>
        <Button
          look="quiet"
          label={t(byPassword ? 'account.signIn.useCode' : 'account.signIn.usePassword')}
          onPress={() => setByPassword(!byPassword)}
        />
        {/* A small phone may close the app while its owner reads the mail. */}
        {!byPassword && (
          <Button
            look="quiet"
            label={t('account.signIn.haveCode')}
            onPress={form.submitTo(({ email }) => onAwaitCode(email))}
          />
        )}
      </Row>
    </Section>
  );
}

function SignInCard() {
  const { t } = useTranslation();
  const request = useRequestCode();
  const [{ email, awaitsCode }, setStage] = useState({ email: '' });
  function changeEmail() {
    request.reset();
    setStage({ email });
  }
  if (!awaitsCode) {
    return (
      <EmailForm
        initialEmail={email}
        request={request}
        onAwaitCode={address => setStage({ email: address, awaitsCode: true })}
      />
    );
  }
  return (
    <Section
      title={t('account.signIn.codeTitle')}
      action={<Button look="quiet" label={t('account.signIn.changeEmail')} onPress={changeEmail} />}
    >
      <CodeForm {...{ email, request }} submitLabel={t('account.signIn.submit')} />
    </Section>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.sideBySide]}
      >
        <Stack gap="xxl" style={styles.column}>
          <Welcome />
          {isWide && <WhoItIsFor />}
        </Stack>
        <Stack gap="xl" style={styles.column}>
          {!isOnline && <Notice tone="amber" icon="wifi-off" text={t('errors.offline')} />}
          <SignInCard />
          {!isWide && <WhoItIsFor />}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  sideBySide: { flexDirection: 'row', gap: space.xxl * 2 },
  column: { width: '100%', maxWidth: widths.listPane },
  otherWays: { justifyContent: 'space-evenly' },
});
