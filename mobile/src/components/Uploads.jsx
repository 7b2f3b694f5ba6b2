import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { colors, corners } from '../theme';
import { Button, IconButton } from './Button';
import { IconTile } from './IconTile';
import { Row, Stack } from './Layout';
import { Progress } from './Progress';
import { Text } from './Text';

export const THUMB_SIDE = 52;

/** The picture at `uri`, or `icon` while there is none. */
export function Thumb({ uri, icon }) {
  if (!uri) return <IconTile icon={icon} tone="neutral" size={THUMB_SIDE} />;
  return <Image aria-hidden source={{ uri }} style={styles.picture} />;
}

function Upload({ upload, uploader }) {
  const { t } = useTranslation();
  const { file, error, progress } = upload;
  const name = file.name ?? t('uploads.unnamed');
  return (
    <Stack gap="sm">
      <Row>
        <Thumb uri={file.previewUri} icon={error ? 'file-alert-outline' : 'file-upload-outline'} />
        <Stack gap="none" grow>
          {error ? (
            <Text variant="label" lines={2}>
              {name}
            </Text>
          ) : (
            <Progress label={t('uploads.sending', { name })} share={progress} />
          )}
        </Stack>
        <IconButton
          icon="close"
          label={t('uploads.discard', { name })}
          onPress={() => uploader.discard(upload)}
        />
      </Row>
      {error && (
        <Text variant="caption" tone="rose" role="alert">
          {error.message}
        </Text>
      )}
      {error?.isRetryable && (
        <Button
          writes
          look="secondary"
          label={t('common.retry')}
          onPress={() => uploader.retry(upload)}
        />
      )}
    </Stack>
  );
}

/** The files of a `useUploads` that are under way or have failed. */
export function Uploads({ uploader }) {
  return uploader.uploads.map(upload => <Upload key={upload.id} {...{ upload, uploader }} />);
}

const styles = StyleSheet.create({
  picture: {
    width: THUMB_SIDE,
    height: THUMB_SIDE,
    borderRadius: corners.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
});
