import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { reason as anyReason } from '#domain/schemas/fields.js';
import { useIsOnScreen } from '../hooks/useIsOnScreen';
import { useIsWide } from '../hooks/useIsWide';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { colors, corners, space, widths } from '../theme';
import { Button, IconButton } from './Button';
import { Chip } from './Chips';
import { TextField } from './Fields';
import { Row, Stack } from './Layout';
import { WriteError } from './Notice';
import { Text } from './Text';

/** iOS may refuse a modal that opens just as another closes, so there it waits a moment. */
function useCanPresent() {
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setCanPresent(true));
    return () => clearTimeout(timer);
  }, []);
  return canPresent;
}

/**
 * Open for as long as it is rendered: a sheet at the foot of a phone, a box on a wide window.
 * A `list` brings its own scrolling. With `holdsInput`, a stray tap outside does not close it.
 */
export function Dialog({ title, onClose, footer, list, holdsInput, children }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const canPresent = useCanPresent();
  // A browser's Back can leave the screen beneath it.
  const isOnScreen = useIsOnScreen();
  return (
    <Modal
      visible={canPresent && isOnScreen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, { paddingTop: top + space.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={holdsInput}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            isWide && styles.box,
            list && styles.tall,
            { paddingBottom: bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="section" role="heading" aria-level={2} lines={3} grow>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {list ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, footer && styles.aboveFooter]}
            >
              {children}
            </ScrollView>
          )}
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** `write`, a `useWrite`, gives the button its spinner and the dialog its error. */
export function ConfirmDialog({
  text,
  confirmLabel,
  cancelLabel,
  danger,
  write,
  onConfirm,
  children,
  ...dialog
}) {
  const { t } = useTranslation();
  function onClose() {
    write?.reset();
    dialog.onClose();
  }
  const footer = (
    <>
      {write && <WriteError write={write} onRetry={onConfirm} />}
      <Row wrap>
        <Button grow look="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        <Button
          grow
          look={danger ? 'destroy' : 'primary'}
          label={confirmLabel}
          writes={Boolean(write)}
          busy={write?.isPending}
          onPress={onConfirm}
        />
      </Row>
    </>
  );
  return (
    <Dialog {...dialog} {...{ onClose, footer }}>
      {text ? <Text>{text}</Text> : null}
      {children}
    </Dialog>
  );
}

/** Asks for a reason that passes `rule`, with `suggestions` a tap away. `onSubmit` returns a promise. */
export function ReasonDialog({
  rule = anyReason,
  label,
  initial = '',
  suggestions = [],
  onSubmit,
  children,
  ...dialog
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ reason: rule }), { reason: initial }, { mode: 'onSubmit' });
  return (
    <ConfirmDialog
      holdsInput
      onConfirm={form.submitTo(({ reason }) => onSubmit(reason))}
      {...dialog}
    >
      {children}
      {suggestions.length > 0 && (
        <Row wrap style={styles.suggestions}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => form.setValue('reason', suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <TextField form={form} name="reason" label={label ?? t('common.reason')} multiline />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: widths.dialog,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: corners.lg,
    borderTopRightRadius: corners.lg,
  },
  box: { borderRadius: corners.lg, marginBottom: space.xl },
  tall: { height: 600 },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.sm },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
  aboveFooter: { paddingBottom: space.xs },
  footer: { padding: space.lg, paddingTop: space.md },
  suggestions: { rowGap: 0 },
});
