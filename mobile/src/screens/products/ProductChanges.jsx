import { useTranslation } from 'react-i18next';
import { changedFields, pick } from '#domain/changes.js';
import { formatRupees } from '#domain/money.js';
import { changedStretch, mrpChangePct, PRODUCT_FIELDS } from '#domain/products.js';
import { useCategories } from '../../api/filters';
import { Changes } from '../../components/Changes';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { ProductPicture } from '../../components/Product';
import { Text } from '../../components/Text';

const CONTEXT_LENGTH = 80;

/** The names of the fields in which two versions of a product differ. */
export const differingFields = (before, after) =>
  Object.keys(changedFields(before, pick(after, PRODUCT_FIELDS)) ?? {});

export function MrpChangePill({ fromPaise, toPaise }) {
  const { t } = useTranslation();
  if (!fromPaise || !toPaise || fromPaise === toPaise) return null;
  const pct = Math.abs(mrpChangePct(fromPaise, toPaise)) || '<0.1';
  return toPaise > fromPaise ? (
    <Pill tone="rose" label={t('products.mrpUp', { pct })} />
  ) : (
    <Pill tone="teal" label={t('products.mrpDown', { pct })} />
  );
}

const thumbnails = images => (
  <Row wrap gap="xs">
    {images.map(image => (
      <ProductPicture key={image} image={image} side={52} />
    ))}
  </Row>
);

/** The changed words in bold, and only enough around them to place them in a long description. */
function marked(text, other) {
  const [head, changed, tail] = changedStretch(text, other);
  return (
    <Text selectable>
      {head.length > CONTEXT_LENGTH ? `…${head.slice(-CONTEXT_LENGTH)}` : head}
      <Text variant="strong">{changed}</Text>
      {tail.length > CONTEXT_LENGTH ? `${tail.slice(0, CONTEXT_LENGTH)}…` : tail}
    </Text>
  );
}

/** Two versions of a product side by side, in just the fields where they differ. */
export function ProductChanges({ before, after, ...labels }) {
  const { t } = useTranslation();
  const categories = useCategories().data?.byId;
  const show = {
    categoryId: id => categories?.[id]?.path ?? t('products.formerCategory'),
    mrpPaise: formatRupees,
    images: images => images.length > 0 && thumbnails(images),
  };
  const shown = (field, one, other) =>
    (one[field] && (show[field] ?? marked)(one[field], other[field])) || '';
  const rows = differingFields(before, after).map(field => ({
    label: t(`products.fields.${field}`),
    before: shown(field, before, after),
    after: shown(field, after, before),
    note: field === 'mrpPaise' && (
      <MrpChangePill fromPaise={before.mrpPaise} toPaise={after.mrpPaise} />
    ),
  }));
  return <Changes rows={rows} {...labels} />;
}
