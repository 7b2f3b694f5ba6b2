import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { isPdfKey } from '#domain/files.js';
import { useDocumentLink, useOpenDocument } from '../../../api/files';
import { Tappable } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { toast } from '../../../components/Toasts';
import { colors, corners } from '../../../theme';
import { IconTile } from '../RoleIcon';

const SIDE = 56;

/** The picture at `uri`, or `icon` while there is none. */
export function Thumb({ uri, icon }) {
  if (!uri) return <IconTile icon={icon} tone="neutral" size={SIDE} />;
  return <Image aria-hidden source={{ uri }} style={styles.picture} />;
}

/** Opens its document when tapped. */
export function DocumentThumb({ documentKey, number }) {
  const { t } = useTranslation();
  const isPdf = isPdfKey(documentKey);
  const link = useDocumentLink(documentKey, { enabled: !isPdf }).data;
  const open = useOpenDocument();
  return (
    <Tappable
      label={t('account.documents.open', { number })}
      onPress={() => open.mutate(documentKey, { onError: error => toast.error(error.message) })}
    >
      <Thumb
        uri={!isPdf && link && `${link}&size=thumb`}
        icon={isPdf ? 'file-pdf-box' : 'image-outline'}
      />
    </Tappable>
  );
}

export function DocumentThumbs({ keys }) {
  return (
    <Row wrap>
      {keys.map((key, index) => (
        <DocumentThumb key={key} documentKey={key} number={index + 1} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: SIDE,
    height: SIDE,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
});
