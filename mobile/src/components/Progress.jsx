import { StyleSheet, View } from 'react-native';
import { Stack } from './Layout';
import { Text } from './Text';
import { colors, corners } from '../theme';

const SLIVER_PCT = 4;

/** `share` runs from 0 to 1. */
export function Progress({ label, share }) {
  const pct = Math.round(share * 100);
  return (
    <Stack gap="xs">
      <Text variant="label" lines={1}>
        {label}
      </Text>
      <View role="progressbar" aria-label={label} aria-valuenow={pct} style={styles.track}>
        <View style={[styles.done, { width: `${Math.max(pct, SLIVER_PCT)}%` }]} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corners.pill, backgroundColor: colors.line },
  done: { height: 8, borderRadius: corners.pill, backgroundColor: colors.accent },
});
