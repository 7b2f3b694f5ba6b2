import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useRequestDeletion, useWithdrawDeletion } from '../../api/deletions';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { Notice, WriteError } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { formatDay } from '../../i18n/dates';

function RequestButton({ email }) {
  const { t } = useTranslation();
  const request = useRequestDeletion();
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  return (
    <>
      <Button
        look="destroy"
        writes
        label={t('admin.deleteData.request')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          danger
          title={t('admin.deleteData.confirmTitle')}
          text={t('admin.deleteData.confirmText', { email })}
          confirmLabel={t('admin.deleteData.confirm')}
          write={request}
          onConfirm={() => request.mutate(undefined, { onSuccess: close })}
          onClose={close}
        />
      )}
    </>
  );
}

function WithdrawButton({ id }) {
  const { t } = useTranslation();
  const withdraw = useWithdrawDeletion();
  const onSuccess = () => toast.success(t('admin.deleteData.withdrawn'));
  return (
    <>
      <WriteError write={withdraw} />
      <Button
        writes
        label={t('admin.deleteData.withdraw')}
        busy={withdraw.isPending}
        onPress={() => withdraw.mutate(id, { onSuccess })}
      />
    </>
  );
}

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const { user, deletionRequest: request } = useMe().data;
  return (
    <Screen
      refresh
      title={t('admin.deleteData.title')}
      subtitle={user.email}
      footer={request ? <WithdrawButton id={request.id} /> : <RequestButton email={user.email} />}
    >
      {request && (
        <Notice
          tone="amber"
          title={t('admin.deleteData.requested')}
          text={t('admin.deleteData.requestedText', { day: formatDay(request.requestedAt) })}
        />
      )}
      {['erased', 'kept', 'steps'].map(part => (
        <Section key={part} title={t(`admin.deleteData.${part}`)}>
          <Text>{t(`admin.deleteData.${part}Text`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
