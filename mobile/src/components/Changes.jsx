import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { corners, space, tones } from '../theme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

function Side({ heading, tone, value }) {
  const { t } = useTranslation();
  const isElement = typeof value === 'object' && value !== null;
  return (
    <Stack gap="none" grow style={[styles.side, { backgroundColor: tones[tone].tint }]}>
      <Text variant="caption" tone={tone}>
        {heading}
      </Text>
      {isElement ? value : <Text selectable>{String(value ?? '') || t('common.none')}</Text>}
    </Stack>
  );
}

/** Two versions, field by field. A row is `{ label, before, after, note }`; a value is text or an element. */
export function Changes({ rows, beforeLabel, afterLabel }) {
  const { t } = useTranslation();
  return rows.map(({ label, before, after, note }) => (
    <Stack key={label} gap="xs">
      <Row between>
        <Text variant="label">{label}</Text>
        {note}
      </Row>
      <Row style={styles.sides}>
        <Side heading={beforeLabel ?? t('common.before')} tone="neutral" value={before} />
        <Side heading={afterLabel ?? t('common.after')} tone="amber" value={after} />
      </Row>
    </Stack>
  ));
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  side: { borderRadius: corners.sm, padding: space.sm },
});
