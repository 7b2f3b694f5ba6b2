import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SOLD_ORDER_STATUSES } from '#domain/orders.js';
import { Section } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatMoment } from '../../i18n/dates';
import { colors, corners, space } from '../../theme';

const USUAL_COURSE = ['placed', ...SOLD_ORDER_STATUSES];

/** What has happened, and below it, hollow, what is still to come. */
export function OrderTimeline({ order }) {
  const { t } = useTranslation();
  const reached = USUAL_COURSE.indexOf(order.status);
  const ahead = reached < 0 ? [] : USUAL_COURSE.slice(reached + 1).map(status => ({ status }));
  const [placed, ...later] = order.history;
  const edited = order.editedAt ? [{ status: 'edited', at: order.editedAt, role: 'salon' }] : [];
  const steps = [placed, ...edited, ...later, ...ahead];

  return (
    <Section title={t('orders.timeline')}>
      <View role="list">
        {steps.map(({ status, at, role }, index) => {
          const next = steps[index + 1];
          const isEnd = ['rejected', 'cancelled'].includes(status);
          return (
            <Row key={status} role="listitem" gap="md" style={styles.step}>
              <View style={styles.rail}>
                <View style={[styles.dot, at && styles.reached, isEnd && styles.ended]} />
                {next ? <View style={[styles.thread, next.at && styles.travelled]} /> : null}
              </View>
              <Stack gap="none" grow style={next && styles.spaced}>
                <Text variant={at ? 'strong' : 'body'} tone={at ? undefined : 'neutral'}>
                  {t([`orders.${at ? 'past' : 'ahead'}.${status}`, `status.${status}`])}
                </Text>
                {at ? (
                  <Text variant="caption">
                    {formatMoment(at)} · {t(`orders.by.${role}`)}
                  </Text>
                ) : null}
              </Stack>
            </Row>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  spaced: { paddingBottom: space.md },
  rail: { alignItems: 'center', paddingTop: space.xs, gap: space.xs },
  dot: {
    width: 13,
    height: 13,
    borderRadius: corners.pill,
    borderWidth: 2,
    borderColor: colors.line,
  },
  reached: { backgroundColor: colors.accent, borderColor: colors.accent },
  ended: { backgroundColor: colors.rose, borderColor: colors.rose },
  thread: { flex: 1, width: 2, backgroundColor: colors.line },
  travelled: { backgroundColor: colors.accent },
});
