import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { warnBeforeClosing } from '../device/page';
import { ConfirmDialog } from './Dialog';

/**
 * Asks before its screen is left, while there are `unsaved` changes. To leave after a save, call
 * `navigation.dispatch({ ...action, saved: true })`, or `leaveSaved(navigation)` to go back.
 */
export function LeaveWarning({ unsaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    action.saved ? navigation.dispatch(action) : setHeld(action),
  );
  useEffect(() => (unsaved ? warnBeforeClosing() : undefined), [unsaved]);

  if (!held) return null;
  return (
    <ConfirmDialog
      danger
      title={t('leave.title')}
      text={t('leave.text')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.stay')}
      onConfirm={() => {
        setHeld(null);
        navigation.dispatch(held);
      }}
      onClose={() => setHeld(null)}
    />
  );
}

export const leaveSaved = navigation => navigation.dispatch({ type: 'GO_BACK', saved: true });
