import { useTranslation } from 'react-i18next';
import { MAX_IMAGES, PICTURE_SIDE } from '#domain/files.js';
import { Button, IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Field } from '../../components/Fields';
import { Row } from '../../components/Layout';
import { ProductPicture } from '../../components/Product';
import { Text } from '../../components/Text';
import { THUMB_SIDE, Uploads } from '../../components/Uploads';
import { HAS_CAMERA, pickPhotos } from '../../device/pickers';
import { colors } from '../../theme';

function StoredImage({ images, index, onChange }) {
  const { t } = useTranslation();
  const image = images[index];
  const number = index + 1;
  const others = images.filter(other => other !== image);
  const moveTo = place => onChange([...others.slice(0, place), image, ...others.slice(place)]);
  return (
    <Row gap="none">
      <Row grow>
        <ProductPicture image={image} side={THUMB_SIDE} />
        <Text variant="label">
          {index === 0 ? t('products.images.cover') : t('products.images.numbered', { number })}
        </Text>
      </Row>
      <IconButton
        icon="arrow-up"
        label={t('products.images.up', { number })}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('products.images.down', { number })}
        disabled={number === images.length}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton
        icon="trash-can-outline"
        color={colors.rose}
        label={t('products.images.remove', { number })}
        onPress={() => onChange(others)}
      />
    </Row>
  );
}

/** `uploader` is the `useUploads` that fills `images`. */
export function ProductImages({ images, error, uploader, onChange }) {
  const { t } = useTranslation();
  const { uploads, add } = uploader;
  const room = MAX_IMAGES - images.length - uploads.length;
  const addButton = (icon, label, options) => (
    <Button
      grow
      writes
      look="secondary"
      {...{ icon, label }}
      onPress={() => add(pickPhotos({ side: PICTURE_SIDE.image, ...options }))}
    />
  );
  const count = t('products.images.count', { count: images.length, max: MAX_IMAGES });
  return (
    <Section title={t('products.fields.images')} action={<Text variant="caption">{count}</Text>}>
      {images.map((image, index) => (
        <StoredImage key={image} {...{ images, index, onChange }} />
      ))}
      <Uploads uploader={uploader} />
      <Field error={error} hint={t('products.images.hint')}>
        {room > 0 && (
          <Row wrap>
            {addButton('image-plus-outline', t('products.images.add'), { limit: room })}
            {HAS_CAMERA &&
              addButton('camera-outline', t('products.images.camera'), { camera: true })}
          </Row>
        )}
      </Field>
    </Section>
  );
}
