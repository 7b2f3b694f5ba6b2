import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBrands, useCategories } from '../api/filters';
import { colors, space } from '../theme';
import { Tappable } from './Card';
import { Chip } from './Chips';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { ListControls, PagedList } from './PagedList';
import { SearchBox } from './SearchBox';
import { Loaded } from './States';
import { Text } from './Text';

/** One choice in a dialog's list. */
export function Option({ label, note, chosen, indented, onPress }) {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, indented && styles.indented]}
    >
      <Text grow variant={chosen ? 'strong' : 'body'} tone={chosen ? 'accent' : undefined}>
        {label}
      </Text>
      {note === undefined ? null : <Text variant="caption">{note}</Text>}
      {chosen && <Icon name="check" color={colors.accent} />}
    </Tappable>
  );
}

/** `onChoose` gets a category's id. A filter may be any category or none; otherwise `leavesOnly`. */
export function CategoryPicker({ title, value, leavesOnly, exceptId, onChoose, onClose }) {
  const { t } = useTranslation();
  function choose(id) {
    onChoose(id);
    onClose();
  }
  const optionFor = ({ id, name, parentId, children }) =>
    leavesOnly && children.length > 0 ? (
      <Text key={id} variant="heading" style={styles.parent}>
        {name}
      </Text>
    ) : (
      <Option
        key={id}
        label={name}
        chosen={id === value}
        indented={Boolean(parentId)}
        onPress={() => choose(id)}
      />
    );
  return (
    <Dialog title={title ?? t('filters.category')} onClose={onClose}>
      <Loaded query={useCategories()}>
        {({ all }) => (
          <Stack gap="none">
            {!leavesOnly && (
              <Option
                label={t('filters.allCategories')}
                chosen={!value}
                onPress={() => choose(undefined)}
              />
            )}
            {all.length === 0 && <Text tone="neutral">{t('filters.noCategories')}</Text>}
            {all
              .filter(({ id, children }) => id !== exceptId || children.length > 0)
              .map(optionFor)}
          </Stack>
        )}
      </Loaded>
    </Dialog>
  );
}

/** A chip that opens `picker`, which gets `{ value, onChoose, onClose }` and any other props. */
export function FilterChip({ picker: Picker, label, value, onChange, ...pickerProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const onClose = () => setIsOpen(false);
  function onChoose(chosen) {
    onChange(chosen);
    onClose();
  }
  return (
    <>
      <Chip opens label={label} chosen={Boolean(value)} onPress={() => setIsOpen(true)} />
      {isOpen && <Picker {...{ value, onChoose, onClose }} {...pickerProps} />}
    </>
  );
}

/** A chip that filters by category. `value` is its id. */
export function CategoryFilter(props) {
  const { t } = useTranslation();
  const name = useCategories().data?.byId[props.value]?.name;
  return <FilterChip picker={CategoryPicker} label={name ?? t('filters.category')} {...props} />;
}

function BrandOption({ item, chosenId, onChoose }) {
  return (
    <Option
      label={item.name}
      note={item.productCount}
      chosen={item.id === chosenId}
      onPress={() => onChoose(item)}
    />
  );
}

function BrandPicker({ value, status, onChoose, onClose }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  return (
    <Dialog list title={t('filters.brand')} onClose={onClose}>
      <ListControls>
        <SearchBox label={t('filters.searchBrands')} onSearch={setQ} />
        <Option
          label={t('filters.allBrands')}
          chosen={!value}
          onPress={() => onChoose(undefined)}
        />
      </ListControls>
      <PagedList
        filtered
        query={useBrands({ q, status })}
        row={BrandOption}
        rowProps={{ chosenId: value?.id, onChoose }}
      />
    </Dialog>
  );
}

/** A chip that filters by brand. `value` is `{ id, name }`; an admin may ask for a `status`. */
export function BrandFilter(props) {
  const { t } = useTranslation();
  const label = props.value?.name ?? t('filters.brand');
  return <FilterChip picker={BrandPicker} label={label} {...props} />;
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  indented: { paddingLeft: space.xl },
  parent: { paddingTop: space.md, paddingBottom: space.xs },
});
