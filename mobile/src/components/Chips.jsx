import { ScrollView, StyleSheet } from 'react-native';
import { colors, corners, space, TOUCH } from '../theme';
import { Tappable } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** `role` is radio for one of a set, checkbox for a switch, and button for one that `opens` a picker. */
export function Chip({ label, count, chosen = false, icon, opens, role = 'button', onPress }) {
  const color = chosen ? colors.onStrong : colors.ink;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" lines={opens ? 1 : 2} style={{ color }}>
          {count === undefined ? label : `${label} · ${count}`}
        </Text>
        {opens && <Icon name="chevron-down" size={16} color={color} />}
      </Row>
    </Tappable>
  );
}

/** Chips in one line that scrolls sideways to the screen's edges. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.railContent}
    >
      {children}
    </ScrollView>
  );
}

/** One of `options`, each `{ value, label, count }`. Put it in a ChipRow, or let it `wrap`. */
export function ChipChoice({ label, options, value, onChange, wrap }) {
  return (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={styles.choice}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          {...option}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minWidth: TOUCH, maxWidth: 260, paddingVertical: space.xs },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accentStrong, borderColor: colors.accentStrong },
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  railContent: { paddingHorizontal: space.lg, gap: space.sm },
  choice: { rowGap: 0 },
});
