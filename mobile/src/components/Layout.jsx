import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';

/** Children side by side, centred on each other. `gap` is a key of the theme's `space`. */
export function Row({ gap = 'sm', wrap, top, between, grow, style, ...props }) {
  const variants = [
    wrap && styles.wrap,
    top && styles.top,
    between && styles.between,
    grow && styles.grow,
  ];
  return <View style={[styles.row, gaps[gap], ...variants, style]} {...props} />;
}

/** Children one above another. */
export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...props} />;
}

export function Hairline() {
  return <View style={styles.hairline} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries({ none: 0, ...space }).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  between: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
  hairline: { height: 1, backgroundColor: colors.line },
});
