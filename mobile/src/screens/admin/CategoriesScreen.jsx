import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountedCategories, useEditCategory } from '../../api/categories';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hairline, Row, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { space } from '../../theme';
import { CATEGORY_DIALOGS, productsIn } from './CategoryDialogs';

function CategoryRow({ category, siblings, show, reorder, isReordering }) {
  const { t } = useTranslation();
  const { id, name, parentId } = category;
  const place = siblings.indexOf(category);
  const arrow = (icon, key, neighbour) => (
    <IconButton
      writes
      icon={icon}
      label={t(key, { name })}
      disabled={!neighbour}
      onPress={() => isReordering || reorder({ id, sortOrder: neighbour.sortOrder })}
    />
  );
  return (
    <Row gap="none" style={parentId && styles.child}>
      <Stack gap="none" grow>
        <Text variant={parentId ? 'body' : 'heading'}>{name}</Text>
        <Text variant="caption">
          {t('admin.categories.count', { count: productsIn(category) })}
        </Text>
      </Stack>
      {arrow('arrow-up', 'admin.categories.up', siblings[place - 1])}
      {arrow('arrow-down', 'admin.categories.down', siblings[place + 1])}
      <IconButton
        writes
        icon="dots-vertical"
        label={t('admin.categories.change', { name })}
        onPress={() => show('menu', id)}
      />
    </Row>
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation();
  const categories = useCountedCategories();
  const edit = useEditCategory();
  // The id, and not the category, so that an open dialog follows its count.
  const [open, setOpen] = useState(null);
  const show = (name, id) => setOpen({ name, id });
  const rowProps = {
    show,
    reorder: move => edit.mutate(move, { onError: error => toast.error(error.message) }),
    isReordering: edit.isPending,
  };
  const category = categories.data?.byId[open?.id];
  const OpenDialog = open && (category || !open.id) && CATEGORY_DIALOGS[open.name];

  return (
    <Screen
      refresh
      title={t('tabs.Categories')}
      footer={
        <Button writes icon="plus" label={t('admin.categories.add')} onPress={() => show('add')} />
      }
    >
      <Loaded query={categories}>
        {({ roots }) =>
          roots.length === 0 ? (
            <EmptyState
              icon="shape-outline"
              title={t('admin.categories.empty')}
              text={t('admin.categories.emptyText')}
            />
          ) : (
            roots.map(root => (
              <Card key={root.id} style={styles.card}>
                <CategoryRow category={root} siblings={roots} {...rowProps} />
                {root.children.length > 0 && <Hairline />}
                {root.children.map(child => (
                  <CategoryRow
                    key={child.id}
                    category={child}
                    siblings={root.children}
                    {...rowProps}
                  />
                ))}
              </Card>
            ))
          )
        }
      </Loaded>
      {OpenDialog && <OpenDialog {...{ category, show }} onClose={() => setOpen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: space.xs },
  child: { paddingLeft: space.lg },
});
