import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withRevision } from '#domain/changes.js';
import { adminReason } from '#domain/schemas/fields.js';
import { useDecide } from '../../../api/businesses';
import { Button } from '../../../components/Button';
import { ConfirmDialog, ReasonDialog } from '../../../components/Dialog';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { toast } from '../../../components/Toasts';

/** Approves or rejects `seenVersion`, then opens the next application. */
export function Decision({ business, seenVersion, onSeen, open }) {
  const { t } = useTranslation();
  const decide = useDecide(business);
  const [action, setAction] = useState(null);
  const wording = {
    name: withRevision(business).name,
    context: business.pendingRevision ? 'change' : undefined,
  };

  async function send(reason) {
    try {
      const next = await decide.mutateAsync({ action, version: seenVersion, reason });
      toast.success(t(`account.review.${action}.done`, wording));
      open(next?.id);
    } catch (error) {
      // The dialog shows any other failure. A conflict is told by the reloaded review behind it.
      if (error.status !== 409) return;
      setAction(null);
      decide.reset();
    }
  }

  if (action === null && business.version !== seenVersion && business.waitingSince) {
    return (
      <Notice tone="amber" text={t('account.review.changed')}>
        <Button look="secondary" label={t('account.review.checked')} onPress={onSeen} />
      </Notice>
    );
  }
  if (action === null && !business.waitingSince) {
    return (
      <Notice text={t('account.review.decided')}>
        <Button
          look="secondary"
          label={t('account.review.toQueue')}
          onPress={() => open(undefined)}
        />
      </Notice>
    );
  }

  const dialog = action && {
    title: t(`account.review.${action}.title`, wording),
    text: t(`account.review.${action}.text`, wording),
    confirmLabel: t(`account.review.${action}.button`),
    write: decide,
    onClose: () => setAction(null),
  };
  return (
    <Row>
      <Button
        grow
        writes
        look="danger"
        label={t('account.review.reject.button')}
        onPress={() => setAction('reject')}
      />
      <Button
        grow
        writes
        label={t('account.review.approve.button')}
        onPress={() => setAction('approve')}
      />
      {action === 'approve' && <ConfirmDialog {...dialog} onConfirm={() => send()} />}
      {action === 'reject' && (
        <ReasonDialog
          {...dialog}
          danger
          rule={adminReason}
          suggestions={t('account.review.reasons', { returnObjects: true })}
          onSubmit={send}
        />
      )}
    </Row>
  );
}
