import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Switch, TextInput } from 'react-native-paper';
import { parseRupees } from '#domain/money.js';
import { translateSentence } from '../i18n';
import { colors, corners, space, TOUCH, type } from '../theme';
import { Tappable } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A bold label above any control, with its error or its hint below. */
export function Field({ label, error, hint, grow, children }) {
  return (
    <Stack gap="xs" grow={grow}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="caption" tone="rose" role="alert">
          {translateSentence(error)}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

/** A labelled input that is not tied to a form. Other props go to the input. */
export function Input({ label, error, hint, grow, prefix, suffix, style, ...props }) {
  return (
    <Field {...{ label, error, hint, grow }}>
      <View>
        <TextInput
          mode="outlined"
          dense
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          placeholderTextColor={colors.quiet}
          outlineStyle={styles.outline}
          style={[styles.input, props.multiline ? styles.tall : styles.short, style]}
          contentStyle={[
            styles.typed,
            props.multiline && styles.tallContent,
            prefix && styles.afterPrefix,
          ]}
          {...props}
        />
        {/* Paper's own affixes vanish while the field is empty. */}
        <Row between aria-hidden style={styles.affixes}>
          <Text tone="neutral">{prefix}</Text>
          <Text tone="neutral">{suffix}</Text>
        </Row>
      </View>
    </Field>
  );
}

/** The field `name` of a `useSchemaForm`. */
export function TextField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Input
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const readNumber = text => (/^-?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN);

/** Holds a number: null when blank, and NaN, which the schema refuses, when it is not one. */
export function NumberField({ form, name, read = readNumber, write = String, ...props }) {
  const { field } = useController({ control: form.control, name });
  const [typed, setTyped] = useState('');
  const valueOf = text => (text.trim() ? read(text.trim()) : null);
  const value = field.value ?? null;
  // What was typed, such as "12.", stands until something else changes the value.
  const shown = Object.is(valueOf(typed), value) ? typed : value === null ? '' : write(value);
  function onChangeText(text) {
    setTyped(text);
    field.onChange(valueOf(text));
  }
  return (
    <TextField inputMode="decimal" {...{ form, name, onChangeText }} value={shown} {...props} />
  );
}

const writeRupees = paise => (paise / 100).toFixed(paise % 100 === 0 ? 0 : 2);

/** Shows rupees and holds paise. */
export function MoneyField(props) {
  return <NumberField prefix="₹" read={parseRupees} write={writeRupees} {...props} />;
}

const TRACK = { false: colors.line, true: colors.accent };

export function SwitchField({ form, name, label, hint, disabled }) {
  const { field } = useController({ control: form.control, name });
  return (
    <Row style={styles.switchRow}>
      <Stack gap="none" grow>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
      <Switch
        aria-label={label}
        value={Boolean(field.value)}
        onValueChange={field.onChange}
        trackColor={TRACK}
        disabled={disabled}
      />
    </Row>
  );
}

/** Looks like an input, and opens a picker. */
export function SelectField({ label, value, placeholder, onPress, ...field }) {
  return (
    <Field label={label} {...field}>
      <Tappable
        label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.select, field.error && styles.wrong]}
      >
        <Text grow tone={value ? undefined : 'neutral'}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Tappable>
    </Field>
  );
}

/** `label` is read out; children, if any, are shown beside the box. */
export function Checkbox({ label, checked, onPress, disabled, children }) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      {...{ label, onPress, disabled }}
      style={styles.checkbox}
    >
      <View style={styles.box}>
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={checked ? colors.accentStrong : colors.quiet}
        />
      </View>
      {children}
    </Tappable>
  );
}

const INPUT_HEIGHT = 48;

const styles = StyleSheet.create({
  input: { backgroundColor: colors.well, fontSize: type.body.fontSize },
  short: { height: INPUT_HEIGHT },
  tall: { minHeight: 96 },
  typed: { fontFamily: type.body.fontFamily, minWidth: 0 },
  tallContent: { paddingTop: space.md, paddingBottom: space.md },
  // In a browser, Paper's own paddingHorizontal would beat a paddingLeft.
  afterPrefix: { paddingHorizontal: space.xxl + space.xs },
  affixes: { position: 'absolute', inset: 0, paddingHorizontal: space.lg, pointerEvents: 'none' },
  outline: { borderRadius: corners.md },
  switchRow: { minHeight: TOUCH },
  select: {
    minHeight: INPUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  wrong: { borderColor: colors.rose },
  checkbox: { flexDirection: 'row', alignItems: 'center' },
  box: { width: TOUCH, alignItems: 'center' },
});
