import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { corners, space, tones } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const ICON_OF_TONE = {
  rose: 'alert-circle-outline',
  amber: 'alert-outline',
  green: 'check-circle-outline',
};

/** A tinted message within a screen. Its children, such as a button, go below the text. */
export function Notice({ tone = 'blue', icon, title, text, children }) {
  return (
    <Row
      top
      role={tone === 'rose' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon
        name={icon ?? ICON_OF_TONE[tone] ?? 'information-outline'}
        size={20}
        color={tones[tone].text}
      />
      <Stack gap="xs" grow>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {text ? <Text>{text}</Text> : null}
        {children ? <Row wrap>{children}</Row> : null}
      </Stack>
    </Row>
  );
}

/**
 * Why a `useWrite` failed, with Retry where that may help. A form passes its submit handler as
 * `onRetry`; field errors are then left to its fields.
 */
export function WriteError({ write, onRetry }) {
  const { t } = useTranslation();
  const { error } = write;
  if (!error || (onRetry && error.fields)) return null;
  const text =
    error.code === 'version_conflict' ? `${error.message} ${t('errors.reloaded')}` : error.message;
  return (
    <Notice tone="rose" text={text}>
      {error.isRetryable && (
        <Button
          look="secondary"
          writes
          label={t('common.retry')}
          onPress={onRetry ?? (() => write.mutate(write.variables))}
        />
      )}
    </Notice>
  );
}

/** Catches a write's failure that a `WriteError` already shows. */
export const shownElsewhere = () => {};

const styles = StyleSheet.create({ notice: { borderRadius: corners.md, padding: space.md } });
