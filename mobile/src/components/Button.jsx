import { StyleSheet, View } from 'react-native';
import {
  ActivityIndicator,
  Button as PaperButton,
  IconButton as PaperIconButton,
} from 'react-native-paper';
import { useIsOnline } from '../api/connection';
import { colors, corners, fonts, space, TOUCH } from '../theme';

const LOOKS = {
  primary: { mode: 'contained' },
  secondary: { mode: 'outlined', buttonColor: colors.card },
  quiet: { mode: 'text' },
  danger: { mode: 'outlined', buttonColor: colors.card, textColor: colors.rose },
  destroy: { mode: 'contained', buttonColor: colors.rose },
};

// Paper's own spinner is a nameless progress bar to a screen reader.
const spinner = ({ size, color }) => (
  <View aria-hidden>
    <ActivityIndicator {...{ size, color }} />
  </View>
);

function useIsDisabled({ disabled, writes }) {
  const isOnline = useIsOnline();
  return Boolean(disabled || (writes && !isOnline));
}

/** With `writes`, it is disabled while offline. `busy` shows a spinner and ignores further taps. */
export function Button({
  look = 'primary',
  label,
  icon,
  onPress,
  writes,
  busy,
  disabled,
  grow,
  style,
  ...props
}) {
  const isDisabled = useIsDisabled({ disabled, writes });
  return (
    <PaperButton
      {...LOOKS[look]}
      compact
      icon={busy ? spinner : icon}
      disabled={isDisabled}
      onPress={() => busy || onPress()}
      style={[styles.button, grow && styles.grow, style]}
      contentStyle={[styles.content, look !== 'quiet' && styles.padded]}
      labelStyle={styles.label}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

/** `label` is what a screen reader says. */
export function IconButton({
  label,
  icon,
  onPress,
  writes,
  busy,
  disabled,
  color = colors.ink,
  style,
  ...props
}) {
  const isDisabled = useIsDisabled({ disabled, writes });
  return (
    <PaperIconButton
      accessibilityLabel={label}
      icon={busy ? spinner : icon}
      iconColor={color}
      size={22}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.icon, isDisabled && styles.faded, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: corners.pill, minWidth: TOUCH, maxWidth: '100%' },
  faded: { opacity: 0.45 },
  grow: { flexGrow: 1 },
  content: { minHeight: TOUCH },
  padded: { paddingHorizontal: space.md },
  label: { ...fonts.semiBold, fontSize: 15 },
  icon: { width: TOUCH, height: TOUCH, margin: 0, borderRadius: corners.pill },
});
