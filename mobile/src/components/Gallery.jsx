import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, corners } from '../theme';
import { Tappable } from './Card';
import { Row, Stack } from './Layout';
import { ProductPicture } from './Product';

/** One picture large, above thumbnails of all of them. With none, the brand's initials. */
export function Gallery({ images = [], brandName }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState();
  const shown = images.includes(chosen) ? chosen : images[0];
  return (
    <Stack gap="sm">
      <ProductPicture
        size="full"
        image={shown}
        brandName={brandName}
        style={shown ? styles.large : styles.blank}
      />
      {images.length > 1 && (
        <Row gap="xs" wrap role="radiogroup" aria-label={t('products.fields.images')}>
          {images.map((image, index) => (
            <Tappable
              key={image}
              role="radio"
              label={t('products.images.numbered', { number: index + 1 })}
              aria-checked={image === shown}
              onPress={() => setChosen(image)}
              style={[styles.thumb, image === shown && styles.chosen]}
            >
              <ProductPicture image={image} side={42} />
            </Tappable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  large: { height: 240, borderRadius: corners.md },
  blank: { height: 96, borderRadius: corners.md },
  thumb: { padding: 1, borderWidth: 2, borderColor: colors.clear, borderRadius: corners.md },
  chosen: { borderColor: colors.accent },
});
