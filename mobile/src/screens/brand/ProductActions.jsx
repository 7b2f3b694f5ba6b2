import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canDeleteProduct, productActionsFor } from '#domain/products.js';
import { useDeleteProduct } from '../../api/products';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { leaveSaved } from '../../components/LeaveWarning';
import { shownElsewhere } from '../../components/Notice';
import { toast } from '../../components/Toasts';

/** Withdraw, discard the revision, and delete. `act` is the editor's `useProductAction`. */
export function ProductActions({ product, act, editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useDeleteProduct();
  const [asked, setAsked] = useState(null);
  const actions = productActionsFor(product, 'brand').filter(action => action !== 'submit');
  if (canDeleteProduct(product)) actions.push('delete');

  const perform = {
    withdraw: () => act.mutateAsync({ product, action: asked }).then(editor.keepTyping),
    'discard-revision': () => act.mutateAsync({ product, action: asked }).then(editor.startOver),
    delete: () => remove.mutateAsync(product).then(() => leaveSaved(navigation)),
  };
  function finish() {
    toast.success(t(`products.actions.${asked}.done`));
    setAsked(null);
  }

  return (
    <Row wrap>
      {actions.map(action => (
        <Button
          key={action}
          grow
          writes
          look="danger"
          label={t(`products.actions.${action}.label`)}
          onPress={() => setAsked(action)}
        />
      ))}
      {asked && (
        <ConfirmDialog
          danger
          title={t(`products.actions.${asked}.title`)}
          text={t(`products.actions.${asked}.text`, { context: product.status })}
          confirmLabel={t(`products.actions.${asked}.confirm`)}
          write={asked === 'delete' ? remove : act}
          onConfirm={() => perform[asked]().then(finish, shownElsewhere)}
          onClose={() => setAsked(null)}
        />
      )}
    </Row>
  );
}
