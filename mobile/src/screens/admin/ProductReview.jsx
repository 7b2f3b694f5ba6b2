import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { productActionsFor } from '#domain/products.js';
import { adminReason } from '#domain/schemas/fields.js';
import { fetchSelection, useProduct, useProductAction } from '../../api/products';
import { Button } from '../../components/Button';
import { ReasonDialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { Notice, shownElsewhere, WriteError } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { hasData, Loaded } from '../../components/States';
import { toast } from '../../components/Toasts';
import { ProductUnderReview } from './ProductUnderReview';
import { useProductQueueFilters } from './useProductQueueFilters';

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

const placeInQueue = ({ waitingSince, id }) => `${waitingSince} ${id}`;

/** The one after it in the queue, or the first that was passed over. */
async function nextWaiting(decided, filters) {
  const { items } = await fetchSelection(filters).catch(() => ({ items: [] }));
  return items.find(item => placeInQueue(item) > placeInQueue(decided)) ?? items[0];
}

/** The screen follows the server, so an edit made while an admin reads needs pointing out. */
function useChangedSinceOpened({ data, isFetchedAfterMount }) {
  const [opened, setOpened] = useState();
  if (isFetchedAfterMount && data && !opened) setOpened(data.version);
  return data?.version > opened;
}

function useIsOpen() {
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);
  return isOpen;
}

export function ProductReview({ id, open }) {
  const { t } = useTranslation();
  const query = useProduct(id);
  const hasChanged = useChangedSinceOpened(query);
  const isOpen = useIsOpen();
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
    const next = await nextWaiting(request.product, filters);
    if (isOpen.current) open(next?.id);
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
      {hasChanged && isWaiting && !act.error && (
        <Notice tone="amber" text={t('products.review.changed')} />
      )}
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
            <ProductUnderReview product={product} />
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
