import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCategories } from '../../api/filters';
import { Tappable } from '../../components/Card';
import { ChipChoice, ChipRow } from '../../components/Chips';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { initialsOf } from '../../components/Product';
import { Text } from '../../components/Text';
import { colors, corners, space, tones } from '../../theme';

// Admins name the categories, so a picture is a guess from the name. Others show their initials.
const ICONS = [
  [/\b(colou?r|dye|bleach)/i, 'palette-outline'],
  [/\b(tool|equipment|appliance|electric)/i, 'content-cut'],
  [/\b(men\b|groom|beard|shav)/i, 'mustache'],
  [/\b(wax|thread|removal)/i, 'pot-steam-outline'],
  [/\b(hair|styl)/i, 'hair-dryer-outline'],
  [/\b(skin|fac[ei])/i, 'face-woman-shimmer-outline'],
  [/\b(make|cosmetic|lip)/i, 'lipstick'],
  [/\b(nail|mani|pedi)/i, 'hand-back-right-outline'],
  [/\b(spa\b|massage|body)/i, 'spa-outline'],
  [/\b(fragrance|perfume|hygiene|disposable)/i, 'spray-bottle'],
  [/\b(furniture|chair)/i, 'seat-outline'],
];
const TILE_TONES = ['accent', 'teal', 'rose', 'blue', 'amber', 'green'];

const iconFor = name => ICONS.find(([pattern]) => pattern.test(name))?.[1];

function Tile({ name, icon, tone, chosen, onPress }) {
  const color = chosen ? colors.onStrong : tones[tone].text;
  const backgroundColor = chosen ? colors.accentStrong : tones[tone].tint;
  return (
    <Tappable role="radio" aria-checked={chosen} label={name} onPress={onPress} style={styles.tile}>
      <View style={[styles.disc, { backgroundColor }]}>
        {icon ? (
          <Icon name={icon} size={28} color={color} />
        ) : (
          <Text variant="section" style={{ color }}>
            {initialsOf(name)}
          </Text>
        )}
      </View>
      <Text variant="label" tone={chosen ? 'accent' : undefined} lines={2} center>
        {name}
      </Text>
    </Tappable>
  );
}

/** Round tiles for the categories that hold something on offer, then the chosen one's children. */
export function CategoryRail({ stockedIds = [], value, onChange }) {
  const { t } = useTranslation();
  const isShown = ({ id, children }) =>
    id === value || stockedIds.includes(id) || children.some(isShown);
  const roots = useCategories().data?.roots.filter(isShown) ?? [];
  const open = roots.find(root => [root, ...root.children].some(({ id }) => id === value));
  const children = open?.children.filter(isShown) ?? [];
  if (roots.length === 0) return null;
  return (
    <>
      <ChipRow>
        <Row top gap="none" role="radiogroup" aria-label={t('shop.browse.categories')}>
          <Tile
            name={t('common.all')}
            icon="view-grid-outline"
            tone="accent"
            chosen={!value}
            onPress={() => onChange(undefined)}
          />
          {roots.map((root, index) => (
            <Tile
              key={root.id}
              name={root.name}
              icon={iconFor(root.name)}
              tone={TILE_TONES[(index + 1) % TILE_TONES.length]}
              chosen={root === open}
              onPress={() => onChange(root.id)}
            />
          ))}
        </Row>
      </ChipRow>
      {children.length > 0 && (
        <ChipRow>
          <ChipChoice
            label={open.name}
            options={[
              { value: open.id, label: t('shop.browse.allOf', { name: open.name }) },
              ...children.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            {...{ value, onChange }}
          />
        </ChipRow>
      )}
    </>
  );
}

const DISC = 60;

const styles = StyleSheet.create({
  tile: {
    minWidth: DISC + space.lg,
    maxWidth: DISC * 1.8,
    padding: space.xs,
    gap: space.xs,
    alignItems: 'center',
  },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.line,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
