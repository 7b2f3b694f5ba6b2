import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space, tones } from '../theme';
import { Text } from './Text';

const TONE_OF_STATUS = {
  pending: 'amber',
  placed: 'amber',
  accepted: 'blue',
  dispatched: 'teal',
  approved: 'green',
  active: 'green',
  delivered: 'green',
  received: 'green',
  rejected: 'rose',
  suspended: 'rose',
};

export function Pill({ tone = 'neutral', label, style }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }, style]}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** The status of an order, a product, a business or a user. */
export function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill tone={TONE_OF_STATUS[status]} label={t(`status.${status}`)} />;
}

/** Nothing for zero. */
export function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="label" style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: corners.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    maxWidth: '100%',
  },
  badge: {
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: corners.pill,
    backgroundColor: colors.accentStrong,
  },
  count: { color: colors.onStrong, textAlign: 'center' },
});
