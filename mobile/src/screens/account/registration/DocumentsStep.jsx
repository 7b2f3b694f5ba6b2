import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPdfKey, MAX_DOCUMENTS, PICTURE_SIDE } from '#domain/files.js';
import { useDocumentLink } from '../../../api/files';
import { Button, IconButton } from '../../../components/Button';
import { Section } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Fields';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Uploads } from '../../../components/Uploads';
import { HAS_CAMERA, pickFile, pickPhotos } from '../../../device/pickers';
import { colors } from '../../../theme';
import { DocumentThumb } from './DocumentThumb';

const side = PICTURE_SIDE.document;
const SOURCES = [
  HAS_CAMERA && {
    name: 'camera',
    icon: 'camera-outline',
    pick: () => pickPhotos({ side, camera: true }),
  },
  { name: 'gallery', icon: 'image-outline', pick: limit => pickPhotos({ side, limit }) },
  { name: 'file', icon: 'file-outline', pick: () => pickFile({ kind: 'document' }) },
].filter(Boolean);

function SourceButtons({ room, onPick }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {SOURCES.map(({ name, icon, pick }) => (
        <Button
          key={name}
          grow
          writes
          look="secondary"
          icon={icon}
          label={t(`account.documents.${name}`)}
          onPress={() => onPick(pick(room))}
        />
      ))}
    </Row>
  );
}

function DocumentRow({ documentKey, number, name, onReplace, onRemove }) {
  const { t } = useTranslation();
  // A draft can outlive its uploads.
  const isGone = useDocumentLink(documentKey).error?.status === 404;
  const kind = isPdfKey(documentKey) ? 'pdf' : 'photo';
  return (
    <Row>
      <DocumentThumb {...{ documentKey, number }} />
      <Stack gap="none" grow>
        <Text variant="label" lines={2}>
          {name ?? t('account.documents.numbered', { number })}
        </Text>
        <Text variant="caption" tone={isGone ? 'rose' : 'green'}>
          {t(`account.documents.${isGone ? 'gone' : kind}`)}
        </Text>
      </Stack>
      <Row gap="none">
        <IconButton
          writes
          icon="swap-horizontal"
          label={t('account.documents.replace', { number })}
          onPress={onReplace}
        />
        <IconButton
          icon="trash-can-outline"
          color={colors.rose}
          label={t('account.documents.remove', { number })}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

export function DocumentsStep({ form, values: { documents }, files, setDocuments }) {
  const { t } = useTranslation();
  const [replacing, setReplacing] = useState(null);
  const coming = files.uploads.filter(
    ({ replaces, error }) => !documents.includes(replaces) && (!error || error.isRetryable),
  );
  const room = MAX_DOCUMENTS - documents.length - coming.length;
  return (
    <Section
      title={t('account.fields.documents')}
      action={
        <Text variant="caption">
          {t('account.documents.count', { have: documents.length, max: MAX_DOCUMENTS })}
        </Text>
      }
    >
      <Text tone="neutral">{t('account.documents.which')}</Text>
      {documents.map((key, index) => (
        <DocumentRow
          key={key}
          documentKey={key}
          number={index + 1}
          name={files.names[key]}
          onReplace={() => setReplacing(key)}
          onRemove={() => setDocuments(documents.filter(other => other !== key))}
        />
      ))}
      <Uploads uploader={files} />
      <Field error={form.formState.errors.documents?.message} hint={t('account.documents.limits')}>
        {room > 0 && <SourceButtons room={room} onPick={picking => files.add(picking)} />}
      </Field>
      {replacing && (
        <Dialog title={t('account.documents.replaceWith')} onClose={() => setReplacing(null)}>
          {/* Closed only afterwards, since iOS would take a picker down with the dialog beneath it. */}
          <SourceButtons
            room={1}
            onPick={picking => files.add(picking, replacing).then(() => setReplacing(null))}
          />
        </Dialog>
      )}
    </Section>
  );
}
