import { Pressable, StyleSheet, View } from 'react-native';
import { colors, corners, space, TOUCH } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Hairline, Row, Stack } from './Layout';
import { Text } from './Text';

/** Anything tappable that is not a button. Keep other controls beside it, never inside it. */
export function Tappable({ label, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.tappable, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

/** A card in a list. `chosen` outlines the one whose detail is open. */
export function Card({ onPress, chosen, style, ...props }) {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame onPress={onPress} style={[styles.card, chosen && styles.chosen, style]} {...props} />
  );
}

/** The last line of a list card: its content and a chevron, under a hairline. */
export function CardFoot({ children }) {
  return (
    <>
      <Hairline />
      <Row>
        <Row grow wrap between>
          {children}
        </Row>
        <Icon name="chevron-right" />
      </Row>
    </>
  );
}

/** A titled card on a form or a detail screen. */
export function Section({ title, action, style, children }) {
  return (
    <Stack style={[styles.section, style]}>
      {title ? (
        <Row between wrap style={styles.sectionHead}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {action}
        </Row>
      ) : null}
      {children}
    </Stack>
  );
}

/** A caption above its value. */
export function Fact({ label, children }) {
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <Text selectable>{children}</Text>
    </View>
  );
}

/** A row that leads to another screen. */
export function LinkRow({ icon, title, text, onPress, children }) {
  return (
    <Tappable onPress={onPress}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          {text ? <Text variant="caption">{text}</Text> : null}
        </Stack>
        {children}
        <Icon name="chevron-right" />
      </Row>
    </Tappable>
  );
}

const surface = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line };

const styles = StyleSheet.create({
  tappable: { minHeight: TOUCH },
  pressed: { opacity: 0.65 },
  card: { ...surface, borderRadius: corners.md, padding: space.md, gap: space.sm },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  section: { ...surface, borderRadius: corners.lg, padding: space.lg },
  sectionHead: { rowGap: 0 },
});
