import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { formatRupees } from '#domain/money.js';
import { wordsOf } from '#domain/search.js';
import { imageUrl } from '../api/files';
import { colors, corners, tones } from '../theme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const WELL_TONES = ['accent', 'teal', 'blue', 'amber', 'rose', 'green'];

const toneOf = name =>
  WELL_TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % WELL_TONES.length];

export const initialsOf = name =>
  wordsOf(name)
    .slice(0, 2)
    .map(word => [...word][0].toUpperCase())
    .join('');

/** A thumbnail, or a tinted well with the brand's initials. Without a `side`, `style` sizes it. */
export function ProductPicture({ image, brandName = '', side, size = 'thumb', style }) {
  const tone = toneOf(brandName);
  // Pack shots are nearly always on white.
  const backgroundColor = image ? colors.card : tones[tone].tint;
  return (
    <View aria-hidden style={[styles.well, { width: side, height: side, backgroundColor }, style]}>
      {image ? (
        <Image
          source={{ uri: imageUrl(image, size) }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text variant={side ? 'heading' : 'hero'} tone={tone}>
          {initialsOf(brandName)}
        </Text>
      )}
    </View>
  );
}

/** A product, offer or order line at the head of a row. Children go under its size and SKU. */
export function ProductSummary({ product, lines = 2, withoutBrand, children }) {
  const { brandName, name, unit, sku } = product;
  return (
    <Row top gap="md" style={styles.summary}>
      <ProductPicture
        side={56}
        image={product.image ?? product.images?.[0]}
        brandName={brandName}
      />
      <Stack gap="none" grow>
        <Text variant="strong" lines={lines}>
          {name}
        </Text>
        <Text variant="caption" lines={lines}>
          {[!withoutBrand && brandName, unit, sku].filter(Boolean).join(' · ')}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

/** The price in bold, beside the struck MRP where that is higher. */
export function Price({ paise, mrpPaise, variant = 'heading' }) {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.price}>
      <Text variant={variant} tone="accent">
        {formatRupees(paise)}
      </Text>
      {mrpPaise > paise && (
        <Text
          variant="caption"
          style={styles.struck}
          accessibilityHint={t('common.mrp', { price: '' })}
        >
          {formatRupees(mrpPaise)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  well: {
    borderRadius: corners.sm,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  price: { alignItems: 'baseline', rowGap: 0, columnGap: 6, flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
