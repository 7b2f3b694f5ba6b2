import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EXPORT_ROLES, IMPORT_KIND_OF_ROLE } from '#domain/imports.js';
import { useMe } from '../../api/account';
import { useDownload } from '../../api/files';
import { useUploadSpreadsheet } from '../../api/imports';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Layout';
import { WriteError } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { pickFile } from '../../device/pickers';
import { colors, corners, space } from '../../theme';
import { OrderExport } from './OrderExport';

function ImportSection({ kind, onPreview }) {
  const { t } = useTranslation();
  const [sent, setSent] = useState(0);
  const upload = useUploadSpreadsheet(setSent);

  async function chooseFile() {
    const files = await pickFile({ kind: 'spreadsheet' }).catch(() =>
      toast.error(t('errors.picker')),
    );
    if (!files?.[0]) return;
    setSent(0);
    upload.mutate(files[0], { onSuccess: onPreview });
  }

  const name = upload.variables?.name ?? t('spreadsheets.upload.unnamed');
  const stage = sent < 1 ? 'sending' : 'reading';
  return (
    <Section title={t(`spreadsheets.${kind}.importTitle`)}>
      <Text>{t(`spreadsheets.${kind}.importText`)}</Text>
      <Stack gap="sm" style={styles.well}>
        <Icon name="file-table-outline" size={36} color={colors.accent} />
        <Button
          writes
          icon="upload"
          label={t('spreadsheets.upload.choose')}
          busy={upload.isPending}
          onPress={chooseFile}
        />
        <Text variant="caption" center>
          {t('spreadsheets.upload.limits')}
        </Text>
      </Stack>
      {upload.isPending && (
        <Progress label={t(`spreadsheets.upload.${stage}`, { name })} share={sent} />
      )}
      <WriteError
        write={{ ...upload, mutate: file => upload.mutate(file, { onSuccess: onPreview }) }}
      />
      <Text variant="caption">
        {t(`spreadsheets.${kind}.columnsHint`)} {t('spreadsheets.upload.previewFirst')}
      </Text>
    </Section>
  );
}

function ExportSection({ kind }) {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <Section title={t(`spreadsheets.${kind}.exportTitle`)}>
      <Text>{t(`spreadsheets.${kind}.exportText`)}</Text>
      <WriteError write={download} />
      <Button
        writes
        look="secondary"
        icon="download"
        label={t(`spreadsheets.${kind}.download`)}
        busy={download.isPending}
        onPress={() => download.mutate({ path: `/exports/${kind}.xlsx` })}
      />
    </Section>
  );
}

export function SpreadsheetsScreen({ navigation }) {
  const { t } = useTranslation();
  const role = useMe().data?.user.role;
  const kind = IMPORT_KIND_OF_ROLE[role];
  const openPreview = ({ id }) => navigation.navigate('ImportPreview', { id });
  return (
    <Screen title={t('spreadsheets.title')}>
      {kind ? <ImportSection kind={kind} onPreview={openPreview} /> : null}
      {kind ? <ExportSection kind={kind} /> : null}
      {EXPORT_ROLES.orders.includes(role) && <OrderExport />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    padding: space.lg,
    borderRadius: corners.md,
    backgroundColor: colors.accentTint,
  },
});
