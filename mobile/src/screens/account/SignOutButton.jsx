import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut, useMe } from '../../api/account';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';

/** Its props go to the button. It works offline too. */
export function SignOutButton(props) {
  const { t } = useTranslation();
  const role = useMe().data?.user.role;
  const [isAsking, setIsAsking] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  function leave() {
    setIsAsking(false);
    setIsLeaving(true);
    signOut();
  }
  return (
    <>
      <Button
        look="secondary"
        icon="logout"
        label={t('admin.signOut.button')}
        busy={isLeaving}
        onPress={() => setIsAsking(true)}
        {...props}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('admin.signOut.title')}
          text={t('admin.signOut.text', { context: role })}
          confirmLabel={t('admin.signOut.button')}
          onConfirm={leave}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
