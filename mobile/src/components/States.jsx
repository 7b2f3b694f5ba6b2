import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/connection';
import { colors, corners, space } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { Text } from './Text';

/** `action` is the props of the button that takes the next step. */
export function EmptyState({ icon = 'inbox-outline', title, text, action }) {
  return (
    <Stack gap="sm" style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={34} color={colors.accent} />
      </View>
      <Text variant="section" center>
        {title}
      </Text>
      {text ? (
        <Text tone="neutral" center style={styles.text}>
          {text}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </Stack>
  );
}

function Skeleton() {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')}>
      {[0, 1, 2, 3].map(card => (
        <Card key={card}>
          {['55%', '85%', '35%'].map(width => (
            <View key={width} style={[styles.bone, { width }]} />
          ))}
        </Card>
      ))}
    </Stack>
  );
}

/** What stands in for a query's data: loading, offline with no saved copy, or failed. */
export function MissingData({ query }) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState icon="wifi-off" title={t('states.notSaved')} text={t('states.notSavedText')} />
    );
  }
  if (!query.error) return <Skeleton />;
  if (query.error.status === 404) {
    return <EmptyState icon="magnify" title={t('states.gone')} text={t('states.goneText')} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('states.failed')}
      text={query.error.message}
      action={{ label: t('common.retry'), busy: query.isFetching, onPress: query.refetch }}
    />
  );
}

export function StaleNotice({ query, onRetry = query.refetch }) {
  const { t } = useTranslation();
  if (!useIsOnline() || !query.error) return null;
  return (
    <Notice tone="amber" text={t('states.stale')}>
      <Button
        look="secondary"
        label={t('common.retry')}
        busy={query.isFetching}
        onPress={onRetry}
      />
    </Notice>
  );
}

/** A saved copy stands in for a failed fetch, but not for a record that has gone. */
export const hasData = query => query.data !== undefined && query.error?.status !== 404;

/** Calls `children` with the query's data once there is some. */
export function Loaded({ query, children }) {
  if (!hasData(query)) return <MissingData query={query} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.xxl * 1.5, paddingHorizontal: space.lg },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    borderRadius: corners.pill,
    backgroundColor: colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 360 },
  action: { marginTop: space.md },
  bone: { height: 14, borderRadius: corners.sm, backgroundColor: colors.well },
});
