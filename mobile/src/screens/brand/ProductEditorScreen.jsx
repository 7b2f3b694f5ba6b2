import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { changedFields, withRevision } from '#domain/changes.js';
import { PRODUCT_ACTIONS, PRODUCT_FIELDS } from '#domain/products.js';
import { useProduct, useProductAction, useSaveProduct } from '../../api/products';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { leaveSaved, LeaveWarning } from '../../components/LeaveWarning';
import { Notice, WriteError } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { hasData, MissingData } from '../../components/States';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { useUploads } from '../../hooks/useUploads';
import { ProductActions } from './ProductActions';
import { ProductFields } from './ProductFields';
import { ProductImages } from './ProductImages';
import { ConflictDialog, LiveBesideRevision, StandingNotice } from './ProductNotices';
import { latestValues, useProductForm } from './useProductForm';

const duplicateOf = ({ id }) => StackActions.replace('ProductEditor', { id: 'new', from: id });

function savedMessage({ status, pendingRevision }) {
  if (pendingRevision) return 'products.editor.revised';
  return status === 'pending' ? 'products.editor.submitted' : 'products.editor.saved';
}

/** Says near the buttons what is wrong in a part of the form that may be scrolled away. */
function Holdups({ errors, uploads }) {
  const { t } = useTranslation();
  const fields = PRODUCT_FIELDS.filter(field => errors[field]).map(field =>
    t(`products.fields.${field}`),
  );
  const failed = uploads.some(upload => upload.error);
  const text = [
    fields.length > 0 && t('products.editor.check', { fields: fields.join(', ') }),
    uploads.length > 0 && t(failed ? 'products.images.failed' : 'products.images.waiting'),
  ].find(Boolean);
  return text ? (
    <Text variant="label" tone={fields.length > 0 || failed ? 'rose' : 'neutral'} center>
      {text}
    </Text>
  ) : null;
}

function Editor({ product, template }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [save, act] = [useSaveProduct(), useProductAction()];
  const editor = useProductForm({ product, template, isSaving: save.isPending || act.isPending });
  const { form, values, conflict } = editor;
  const setImages = images => form.setValue('images', images, { shouldValidate: true });
  const uploader = useUploads({ purpose: 'image', keys: values.images, onChange: setImages });
  const isLive = product?.status === 'approved';
  const canSubmit = !product || PRODUCT_ACTIONS.submit.when(product);

  async function send(request) {
    const saved = await save.mutateAsync(request);
    editor.startOver(saved);
    toast.success(t(savedMessage(saved)));
    leaveSaved(navigation);
  }
  const saveAs = submit => editor.saveWith(send, { submit });
  const saveButton = (submit, label, props) => (
    <Button
      grow
      writes
      label={t(`products.editor.${label}`)}
      busy={save.isPending && save.variables.submit === submit}
      disabled={uploader.uploads.length > 0 || (save.isPending && save.variables.submit !== submit)}
      onPress={saveAs(submit)}
      {...props}
    />
  );
  const hasNothingToSend = !canSubmit && !changedFields(withRevision(product), values);
  const saveLabel = product?.status === 'rejected' ? 'save' : 'saveDraft';
  const footer = (
    <>
      <WriteError write={save} onRetry={saveAs(save.variables?.submit)} />
      <Holdups errors={form.formState.errors} uploads={uploader.uploads} />
      <Row wrap>
        {canSubmit && saveButton(false, saveLabel, { look: 'secondary' })}
        {saveButton(
          true,
          canSubmit ? 'submit' : 'submitChanges',
          hasNothingToSend && { disabled: true },
        )}
      </Row>
    </>
  );
  function closeConflict() {
    save.reset();
    editor.dismissConflict();
  }

  return (
    <Screen
      title={t(product ? 'products.editor.title' : 'products.editor.newTitle')}
      subtitle={
        isLive
          ? t('products.offeredBy', { count: product.offerCount })
          : product && t(`status.${product.status}`)
      }
      footer={footer}
      actions={
        product && (
          <Button
            look="quiet"
            label={t('products.editor.duplicate')}
            onPress={() => navigation.dispatch(duplicateOf(product))}
          />
        )
      }
    >
      {editor.isRestored && (
        <Notice text={t('products.editor.restored')}>
          <Button
            look="secondary"
            label={t('products.editor.startOver')}
            onPress={() => editor.startOver(product)}
          />
        </Notice>
      )}
      {product && <StandingNotice product={product} />}
      {template && <Notice text={t('products.editor.copied', { name: template.name })} />}
      {isLive && <LiveBesideRevision live={product} revision={latestValues(product)} />}
      <ProductFields form={form} offerCount={product?.offerCount}>
        <ProductImages
          images={values.images}
          error={form.formState.errors.images?.message}
          uploader={uploader}
          onChange={setImages}
        />
      </ProductFields>
      {product && <ProductActions {...{ product, act, editor }} />}
      {conflict && (
        <ConflictDialog
          conflict={conflict}
          onClose={closeConflict}
          onUseSaved={() => {
            closeConflict();
            editor.startOver(product);
          }}
        />
      )}
      <LeaveWarning unsaved={editor.isUnsaved || uploader.uploads.length > 0} />
    </Screen>
  );
}

/** Takes `id`, or the id 'new' and optionally the id of a product to copy `from`. */
export function ProductEditorScreen({ route }) {
  const { t } = useTranslation();
  const { id, from } = route.params;
  const sourceId = id === 'new' ? from : id;
  const source = useProduct(sourceId);
  if (sourceId && !hasData(source)) {
    return (
      <Screen title={t('products.editor.title')}>
        <MissingData query={source} />
      </Screen>
    );
  }
  if (id !== 'new') return <Editor key={id} product={source.data} />;
  return <Editor key={from} template={from && { ...latestValues(source.data), sku: '' }} />;
}
