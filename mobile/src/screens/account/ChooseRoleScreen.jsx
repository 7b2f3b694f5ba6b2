import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { AccountFoot } from './AccountFoot';
import { useDraft } from './registration/useApplication';
import { RoleIcon } from './RoleIcon';

const COMMONEST_FIRST = ['salon', 'wholesaler', 'brand'];

export function ChooseRoleScreen({ navigation }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft();
  function choose(type) {
    setDraft({ ...draft, changes: { ...draft?.changes, type } });
    navigation.navigate('Registration');
  }
  const { name, type: chosen } = draft?.changes ?? {};
  return (
    <Screen title={t('account.role.title')}>
      <Stack gap="xs">
        <Text variant="title">{t('account.role.question')}</Text>
        <Text tone="neutral">{t('account.role.needs')}</Text>
      </Stack>
      {name ? (
        <Notice icon="content-save-outline" text={t('account.role.unfinished', { name })}>
          <Button
            label={t('account.role.resume')}
            onPress={() => navigation.navigate('Registration')}
          />
        </Notice>
      ) : null}
      {COMMONEST_FIRST.map(role => (
        <Card
          key={role}

          chosen={role === chosen}
          onPress={() => choose(role)}
          style={styles.role}
        >
          <Row gap="md">
            <RoleIcon role={role} size={52} />
            <Stack gap="none" grow>
              <Text variant="section">{t(`roles.${role}`)}</Text>
              <Text tone="neutral">{t(`account.role.${role}`)}</Text>
            </Stack>
            <Icon name="chevron-right" />
          </Row>
        </Card>
      ))}
      <AccountFoot />
    </Screen>
  );
}

const styles = StyleSheet.create({ role: { paddingVertical: space.lg } });
