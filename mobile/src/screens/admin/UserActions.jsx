import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { adminReason } from '#domain/schemas/fields.js';
import { useCompleteDeletion } from '../../api/deletions';
import { useReinstateUser, useSuspendUser } from '../../api/users';
import { Button } from '../../components/Button';
import { ConfirmDialog, ReasonDialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { toast } from '../../components/Toasts';
import { nameOfUser } from './UserCard';

function Suspend({ user, name, done, onClose }) {
  const { t } = useTranslation();
  const suspend = useSuspendUser(user.id);
  const count = user.openOrderCount;
  return (
    <ReasonDialog
      danger
      title={t('admin.users.suspendTitle', { name })}
      text={t('admin.users.suspendText', { context: user.role })}
      label={t('admin.users.reason')}
      confirmLabel={t('admin.users.suspend')}
      rule={adminReason}
      write={suspend}
      onSubmit={reason => suspend.mutateAsync(reason).then(() => done('admin.users.suspended'))}
      onClose={onClose}
    >
      {count > 0 && <Notice tone="amber" text={t('admin.users.ordersAffected', { count })} />}
    </ReasonDialog>
  );
}

function Reinstate({ user, name, done, onClose }) {
  const { t } = useTranslation();
  const reinstate = useReinstateUser(user.id);
  const onSuccess = () => done('admin.users.reinstated');
  return (
    <ConfirmDialog
      title={t('admin.users.reinstateTitle', { name })}
      text={t('admin.users.reinstateText', { context: user.role })}
      confirmLabel={t('admin.users.reinstate')}
      write={reinstate}
      onConfirm={() => reinstate.mutate(undefined, { onSuccess })}
      onClose={onClose}
    />
  );
}

function Erase({ user, name, done, onClose }) {
  const { t } = useTranslation();
  const complete = useCompleteDeletion();
  // Held, so that a request withdrawn meanwhile is refused by the server, with its reason.
  const [{ id }] = useState(user.deletionRequest);
  const onSuccess = () => done('admin.deletions.completed');
  return (
    <ConfirmDialog
      danger
      title={t('admin.deletions.completeTitle', { name })}
      text={t('admin.deletions.completeText')}
      confirmLabel={t('admin.deletions.confirm')}
      write={complete}
      onConfirm={() => complete.mutate(id, { onSuccess })}
      onClose={onClose}
    />
  );
}

const DIALOGS = { suspend: Suspend, reinstate: Reinstate, erase: Erase };

export function UserActions({ user }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(null);
  const OpenDialog = DIALOGS[open];
  const name = nameOfUser(user);
  const change = user.status === 'suspended' ? 'reinstate' : 'suspend';
  const onClose = () => setOpen(null);
  function done(message) {
    toast.success(t(message, { name }));
    onClose();
  }
  return (
    <Row wrap>
      {!user.deleted && (
        <Button
          grow
          writes
          look={change === 'suspend' ? 'danger' : 'secondary'}
          label={t(`admin.users.${change}`)}
          onPress={() => setOpen(change)}
        />
      )}
      {user.deletionRequest && (
        <Button
          grow
          writes
          look="destroy"
          label={t('admin.deletions.complete')}
          disabled={user.openOrderCount > 0}
          onPress={() => setOpen('erase')}
        />
      )}
      {OpenDialog && <OpenDialog {...{ user, name, done, onClose }} />}
    </Row>
  );
}
