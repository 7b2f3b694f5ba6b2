import { Text as NativeText, StyleSheet } from 'react-native';
import { tones, type } from '../theme';

/** `variant` is a key of the theme's `type`, `tone` one of its `tones`, and `lines` cuts it short. */
export function Text({ variant = 'body', tone, lines, grow, center, style, ...props }) {
  return (
    <NativeText
      numberOfLines={lines}
      style={[
        variants[variant],
        tone && inks[tone],
        styles.shrink,
        grow && styles.grow,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(type);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([name, { text }]) => [name, { color: text }])),
);
const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  grow: { flex: 1 },
  center: { textAlign: 'center' },
});
