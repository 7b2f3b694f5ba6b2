import { useTranslation } from 'react-i18next';
import { isPdfKey } from '#domain/files.js';
import { useDocumentLink, useOpenDocument } from '../../../api/files';
import { Tappable } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { toast } from '../../../components/Toasts';
import { Thumb } from '../../../components/Uploads';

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
