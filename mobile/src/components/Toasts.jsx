import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, raised, space, widths } from '../theme';
import { Text } from './Text';

const SHOWN_MS = 3500;

let show = () => {};

export const toast = {
  success: text => show({ text, edge: colors.green }),
  info: text => show({ text, edge: colors.blue }),
  error: text => show({ text, edge: colors.rose }),
};

export function Toasts() {
  const [current, setCurrent] = useState(null);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    show = setCurrent;
    if (!current) return undefined;
    AccessibilityInfo.announceForAccessibility(current.text);
    const timer = setTimeout(() => setCurrent(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View role="status" style={[styles.area, { top: top + space.sm }]}>
      {current && (
        <View style={[styles.toast, { borderLeftColor: current.edge }]}>
          <Text variant="strong">{current.text}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...raised,
    width: '100%',
    maxWidth: widths.dialog,
    padding: space.md,
    borderRadius: corners.md,
    borderLeftWidth: 4,
    backgroundColor: colors.card,
  },
});
