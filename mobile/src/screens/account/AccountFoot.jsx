import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/account';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { SignOutButton } from './SignOutButton';

/** The ways out, for those who have no Profile tab. */
export function AccountFoot() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, deletionRequest } = useMe().data;
  return (
    <Stack gap="xs" style={styles.foot}>
      <Text variant="caption" center>
        {t('account.signedInAs', { email: user.email })}
      </Text>
      <Row wrap style={styles.links}>
        <SignOutButton look="quiet" icon={undefined} />
        <Button
          look="quiet"
          label={t(
            deletionRequest ? 'account.deletionRequested' : 'admin.profile.links.DeleteData',
          )}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: space.md },
  links: { justifyContent: 'center' },
});
