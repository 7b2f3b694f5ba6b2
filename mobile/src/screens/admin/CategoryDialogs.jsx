import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newCategory } from '#domain/schemas/category.js';
import {
  useAddCategory,
  useArchiveCategory,
  useEditCategory,
  useMoveProducts,
} from '../../api/categories';
import { useCategories } from '../../api/filters';
import { LinkRow } from '../../components/Card';
import { ConfirmDialog, Dialog } from '../../components/Dialog';
import { SelectField, TextField } from '../../components/Fields';
import { Notice } from '../../components/Notice';
import { CategoryPicker } from '../../components/Pickers';
import { toast } from '../../components/Toasts';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export const productsIn = ({ productCount, children }) =>
  children.reduce((sum, child) => sum + child.productCount, productCount);

function Menu({ category, show, onClose }) {
  const { t } = useTranslation();
  const choice = (name, icon) => (
    <LinkRow
      icon={icon}
      title={t(`admin.categories.menu.${name}`)}
      onPress={() => show(name, category.id)}
    />
  );
  return (
    <Dialog title={category.path} onClose={onClose}>
      {!category.parentId && choice('add', 'plus')}
      {choice('rename', 'pencil-outline')}
      {productsIn(category) > 0 && choice('move', 'swap-horizontal')}
      {choice('archive', 'archive-outline')}
    </Dialog>
  );
}

function NameDialog({ initial = '', values, write, children, ...dialog }) {
  const { t } = useTranslation();
  const form = useSchemaForm(newCategory, { name: initial }, { mode: 'onSubmit' });
  const save = form.submitTo(async ({ name }) => {
    await write.mutateAsync({ ...values, name });
    dialog.onClose();
  });
  return (
    <ConfirmDialog holdsInput write={write} onConfirm={save} {...dialog}>
      <TextField
        autoFocus
        form={form}
        name="name"
        label={t('admin.categories.name')}
        onSubmitEditing={save}
      />
      {children}
    </ConfirmDialog>
  );
}

function Add({ category: parent, onClose }) {
  const { t } = useTranslation();
  const count = parent?.productCount;
  return (
    <NameDialog
      title={
        parent ? t('admin.categories.addUnder', { name: parent.name }) : t('admin.categories.add')
      }
      confirmLabel={t(count ? 'admin.categories.addAndMove' : 'admin.categories.confirmAdd')}
      values={{ parentId: parent?.id }}
      write={useAddCategory()}
      onClose={onClose}
    >
      {count > 0 && (
        <Notice tone="amber" text={t('admin.categories.takesOver', { count, name: parent.name })} />
      )}
    </NameDialog>
  );
}

function Rename({ category: { id, name }, onClose }) {
  const { t } = useTranslation();
  return (
    <NameDialog
      title={t('admin.categories.rename', { name })}
      confirmLabel={t('common.save')}
      initial={name}
      values={{ id }}
      write={useEditCategory()}
      onClose={onClose}
    />
  );
}

function Move({ category, onClose, onMoved = onClose }) {
  const { t } = useTranslation();
  const move = useMoveProducts(category.id);
  const [toId, setToId] = useState();
  const [isChoosing, setIsChoosing] = useState(false);
  const destination = useCategories().data?.byId[toId];
  function onSuccess({ moved }) {
    toast.success(t('admin.categories.moved', { count: moved, name: destination.name }));
    onMoved();
  }
  if (isChoosing) {
    return (
      <CategoryPicker
        leavesOnly
        title={t('admin.categories.moveTo')}
        value={toId}
        exceptId={category.id}
        onChoose={setToId}
        onClose={() => setIsChoosing(false)}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('admin.categories.menu.move')}
      text={t('admin.categories.moveText', { count: productsIn(category), name: category.name })}
      confirmLabel={t('admin.categories.confirmMove')}
      write={move}
      onConfirm={() => (destination ? move.mutate(toId, { onSuccess }) : setIsChoosing(true))}
      onClose={onClose}
    >
      <SelectField
        label={t('admin.categories.moveTo')}
        value={destination?.path}
        placeholder={t('admin.categories.choose')}
        error={move.error?.fields?.toCategoryId}
        onPress={() => setIsChoosing(true)}
      />
    </ConfirmDialog>
  );
}

function Archive({ category, onClose }) {
  const { t } = useTranslation();
  const archive = useArchiveCategory(category.id);
  const [isMoving, setIsMoving] = useState(false);
  const { name, children } = category;
  const count = productsIn(category);
  const title = t('admin.categories.archive', { name });
  function onSuccess() {
    toast.success(t('admin.categories.archived', { name }));
    onClose();
  }
  function startMoving() {
    archive.reset();
    setIsMoving(true);
  }

  if (isMoving) return <Move {...{ category, onClose }} onMoved={() => setIsMoving(false)} />;
  if (count > 0) {
    return (
      <ConfirmDialog
        {...{ title, onClose }}
        confirmLabel={t('admin.categories.menu.move')}
        onConfirm={startMoving}
      >
        <Notice tone="amber" text={t('admin.categories.inUse', { count, name })} />
      </ConfirmDialog>
    );
  }
  return (
    <ConfirmDialog
      danger
      {...{ title, onClose }}
      text={t('admin.categories.archiveText', { count: children.length })}
      confirmLabel={t('admin.categories.menu.archive')}
      write={archive}
      onConfirm={() => archive.mutate(undefined, { onSuccess })}
    />
  );
}

/** Each gets `{ category, show, onClose }`. For `add`, the category is the parent, if any. */
export const CATEGORY_DIALOGS = {
  menu: Menu,
  add: Add,
  rename: Rename,
  move: Move,
  archive: Archive,
};
