import { useTranslation } from 'react-i18next';
import { withRevision } from '#domain/changes.js';
import { formatRupees } from '#domain/money.js';
import { useCategories } from '../../api/filters';
import { Fact, Section } from '../../components/Card';
import { Gallery } from '../../components/Gallery';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Pill, StatusPill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { differingFields, ProductChanges } from '../products/ProductChanges';

export function ProductKindPill({ product }) {
  const { t } = useTranslation();
  if (product.pendingRevision) return <Pill tone="amber" label={t('products.review.revision')} />;
  if (product.status !== 'pending') return <StatusPill status={product.status} />;
  if (product.approvedAt) return <Pill tone="teal" label={t('products.review.resubmitted')} />;
  return <Pill tone="blue" label={t('products.review.new')} />;
}

function WhatChanged({ product }) {
  const { t } = useTranslation();
  const { pendingRevision, lastApproved, offerCount } = product;
  const before = pendingRevision ? product : product.status === 'pending' && lastApproved;
  const after = withRevision(product);
  if (!before || differingFields(before, after).length === 0) return null;
  return (
    <Section title={t('products.review.changes')}>
      <ProductChanges
        {...{ before, after }}
        beforeLabel={t(pendingRevision ? 'products.liveNow' : 'products.review.lastApproved')}
        afterLabel={t('products.review.proposed')}
      />
      {pendingRevision?.mrpPaise && offerCount > 0 ? (
        <Text variant="caption">{t('products.review.reprices', { count: offerCount })}</Text>
      ) : null}
    </Section>
  );
}

function ProductDetails({ product }) {
  const { t } = useTranslation();
  const shown = withRevision(product);
  const facts = {
    mrpPaise: shown.mrpPaise && formatRupees(shown.mrpPaise),
    unit: shown.unit,
    sku: shown.sku,
    categoryId: useCategories().data?.byId[shown.categoryId]?.path,
  };
  const fact = field => (
    <Stack grow>
      <Fact label={t(`products.fields.${field}`)}>{facts[field] || t('common.none')}</Fact>
    </Stack>
  );
  return (
    <Section title={product.pendingRevision && t('products.review.onceApproved')}>
      <Stack gap="xs">
        <Text variant="section" selectable>
          {shown.name}
        </Text>
        <Row wrap>
          <ProductKindPill product={product} />
          {product.status === 'approved' && (
            <Text variant="caption">{t('products.offeredBy', { count: product.offerCount })}</Text>
          )}
        </Row>
      </Stack>
      <Gallery images={shown.images} brandName={shown.brandName} />
      <Row top>
        {fact('mrpPaise')}
        {fact('unit')}
      </Row>
      <Row top>
        {fact('sku')}
        {fact('categoryId')}
      </Row>
      <Fact label={t('products.fields.description')}>{shown.description || t('common.none')}</Fact>
    </Section>
  );
}

export function ProductUnderReview({ product }) {
  const { t } = useTranslation();
  return (
    <>
      {product.rejectionReason ? (
        <Notice
          tone="amber"
          title={t(`products.review.rejected.${product.status}`)}
          text={product.rejectionReason}
        />
      ) : null}
      <WhatChanged product={product} />
      <ProductDetails product={product} />
    </>
  );
}
