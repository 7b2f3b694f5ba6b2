import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_LINE_QTY } from '#domain/orders.js';
import { colors, corners, TOUCH, type } from '../theme';
import { IconButton } from './Button';
import { Row } from './Layout';

/**
 * A quantity of the product `name`. The buttons step between zero and `min` in one tap, and stop
 * at `max`. A typed number is passed on as it is, for the caller to explain; a blank one becomes
 * zero only on leaving the field.
 */
export function Stepper({ name, value, onChange, min = 1, max = MAX_LINE_QTY, disabled }) {
  const { t } = useTranslation();
  const [isBlank, setIsBlank] = useState(false);
  function onChangeText(text) {
    if (!/^\d*$/.test(text)) return;
    setIsBlank(!Number(text));
    if (Number(text)) onChange(Number(text));
  }
  function step(to) {
    setIsBlank(false);
    onChange(to);
  }
  return (
    <Row gap="none" style={[styles.stepper, value > 0 && styles.inUse]}>
      <IconButton
        icon="minus"
        color={colors.accentStrong}
        label={t('common.fewer', { name })}
        disabled={disabled || value === 0}
        onPress={() => step(value > min ? Math.min(value - 1, max) : 0)}
      />
      <TextInput
        aria-label={t('common.quantity', { name })}
        value={isBlank ? '' : String(value)}
        onChangeText={onChangeText}
        onBlur={() => isBlank && step(0)}
        readOnly={disabled}
        inputMode="numeric"
        maxLength={5}
        selectTextOnFocus
        style={styles.count}
      />
      <IconButton
        icon="plus"
        color={colors.accentStrong}
        label={t('common.more', { name })}
        disabled={disabled || value >= max}
        onPress={() => step(Math.max(value + 1, min))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  inUse: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  count: { ...type.heading, width: 52, minHeight: TOUCH, padding: 0, textAlign: 'center' },
});
