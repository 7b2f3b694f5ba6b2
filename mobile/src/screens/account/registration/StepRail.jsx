import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, corners, space } from '../../../theme';

const DOT = 30;

/** Numbered steps on a line. With `onChoose`, each can be tapped. */
export function StepRail({ labels, current, onChoose }) {
  const { t } = useTranslation();
  const Step = onChoose ? Tappable : View;
  const tapping = (label, index) =>
    onChoose && {
      label: t('account.form.stepLabel', { step: index + 1, label }),
      'aria-current': index === current ? 'step' : undefined,
      onPress: () => onChoose(index),
    };
  const line = (isDrawn, isDone) => (
    <View style={[styles.line, isDrawn && (isDone ? styles.done : styles.ahead)]} />
  );
  return (
    <Row top gap="none">
      {labels.map((label, index) => (
        <Step key={label} style={styles.step} {...tapping(label, index)}>
          <Row gap="none">
            {line(index > 0, index <= current)}
            <View
              style={[
                styles.dot,
                styles.ahead,
                index < current && styles.done,
                index === current && styles.current,
              ]}
            >
              {index < current ? (
                <Icon name="check" size={18} color={colors.onStrong} />
              ) : (
                <Text variant="label" style={index === current && styles.onCurrent}>
                  {index + 1}
                </Text>
              )}
            </View>
            {line(index < labels.length - 1, index < current)}
          </Row>
          <Text
            variant={index === current ? 'label' : 'caption'}
            tone={index === current ? 'accent' : undefined}
            center
            lines={1}
            // Four labels share 320 px, and the step's own heading is below.
            maxFontSizeMultiplier={1}
          >
            {label}
          </Text>
        </Step>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, minWidth: 0, gap: space.xs },
  line: { flex: 1, height: 2 },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ahead: { backgroundColor: colors.line },
  done: { backgroundColor: colors.green },
  current: { backgroundColor: colors.accentStrong },
  onCurrent: { color: colors.onStrong },
});
