import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CACHE_KEY } from '../auth/session';
import { textStorage } from '../storage/store';
import { colors } from '../theme';
import { EmptyState } from './States';

function Crashed({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('states.crashed')}
        text={t('states.crashedText')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

/** Retrying drops the saved lists, in case one of them is the cause. */
export function CrashBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={() => textStorage.removeItem(CACHE_KEY)}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
});
