import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withRevision } from '#domain/changes.js';
import { formatRupees } from '#domain/money.js';
import { productActionsFor } from '#domain/products.js';
import { adminReason } from '#domain/schemas/fields.js';
import { useCategories } from '../../api/filters';
import { fetchSelection, useProduct, useProductAction } from '../../api/products';
import { Button } from '../../components/Button';
import { Fact, Section } from '../../components/Card';
import { ReasonDialog } from '../../components/Dialog';
import { Gallery } from '../../components/Gallery';
import { Row, Stack } from '../../components/Layout';
import { Notice, WriteError } from '../../components/Notice';
import { Pill, StatusPill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { hasData, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { shownElsewhere } from '../products/Bulk';
import { differingFields, ProductChanges } from '../products/ProductChanges';
import { useProductQueueFilters } from './useProductQueueFilters';

export function ProductKindPill({ product }) {
  const { t } = useTranslation();
  if (product.pendingRevision) return <Pill tone="amber" label={t('products.review.revision')} />;
  if (product.status !== 'pending') return <StatusPill status={product.status} />;
  const kind = product.approvedAt ? 'resubmitted' : 'new';
  return <Pill tone="blue" label={t(`products.review.${kind}`)} />;
}

/** `action` is reject or take-down. */
export function ProductReasonDialog({ action, ...dialog }) {
  const { t } = useTranslation();
  return (
    <ReasonDialog
      danger
      rule={adminReason}
      text={t(`products.review.reasonText.${action}`)}
      confirmLabel={t(`products.review.${action}`)}
      suggestions={t(`products.review.suggestions.${action}`, { returnObjects: true })}
      {...dialog}
    />
  );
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

const placeInQueue = ({ waitingSince, id }) => `${waitingSince} ${id}`;

/** The one after it in the queue, or the first that was passed over. */
async function nextWaiting(decided, filters) {
  const { items } = await fetchSelection(filters).catch(() => ({ items: [] }));
  return items.find(item => placeInQueue(item) > placeInQueue(decided)) ?? items[0];
}

export function ProductReview({ id, open }) {
  const { t } = useTranslation();
  const query = useProduct(id);
  const act = useProductAction();
  const { filters } = useProductQueueFilters();
  // The version is noted with the question, so that a change made behind the dialog is a conflict.
  const [asked, setAsked] = useState(null);
  const [isMovingOn, setIsMovingOn] = useState(false);
  const product = hasData(query) ? query.data : undefined;
  const actions = product && !isMovingOn ? productActionsFor(product, 'admin') : [];

  async function decide(request) {
    await act.mutateAsync(request).catch(error => {
      if (error.status === 409) setAsked(null);
      throw error;
    });
    setAsked(null);
    toast.success(t(`products.review.done.${request.action}`, { name: request.product.name }));
    if (request.action === 'take-down' || filters.status !== 'pending') return;
    setIsMovingOn(true);
    open((await nextWaiting(request.product, filters))?.id);
    setIsMovingOn(false);
  }
  const approve = () => decide({ product, action: 'approve' }).catch(shownElsewhere);
  const button = (action, props) =>
    actions.includes(action) && (
      <Button
        grow
        writes
        look="danger"
        label={t(`products.review.${action}`)}
        onPress={() => {
          act.reset();
          setAsked({ product, action });
        }}
        {...props}
      />
    );
  const isWaiting = actions.includes('approve');
  const footer = (actions.length > 0 || act.error) && (
    <>
      {!asked && <WriteError write={act} onRetry={approve} />}
      <Row wrap>
        {button(isWaiting ? 'reject' : 'take-down')}
        {button('approve', { look: 'primary', busy: act.isPending, onPress: approve })}
      </Row>
    </>
  );

  return (
    <Screen
      refresh
      title={t('products.review.title')}
      subtitle={product?.brandName}
      footer={footer}
    >
      <Loaded query={query}>
        {() => (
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
            {isWaiting && button('take-down', { grow: false })}
          </>
        )}
      </Loaded>
      {asked && (
        <ProductReasonDialog
          action={asked.action}
          title={t(`products.review.reasonTitle.${asked.action}`, {
            context: asked.product.pendingRevision && 'revision',
          })}
          write={act}
          onSubmit={reason => decide({ ...asked, reason })}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
