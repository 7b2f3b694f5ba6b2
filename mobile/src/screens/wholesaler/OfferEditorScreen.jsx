import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { pick } from '#domain/changes.js';
import { formatRupees } from '#domain/money.js';
import { useCatalogueProduct } from '../../api/catalogue';
import { useOfferOfProduct, useSaveOffer } from '../../api/offers';
import { Button, IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { SwitchField } from '../../components/Fields';
import { Gallery } from '../../components/Gallery';
import { leaveSaved, LeaveWarning } from '../../components/LeaveWarning';
import { WriteError } from '../../components/Notice';
import { ProductSummary } from '../../components/Product';
import { Screen } from '../../components/Screen';
import { hasData, MissingData, StaleNotice } from '../../components/States';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { ClashNotice, ProductNotices } from './OfferNotices';
import { DiscountField, QuantityFields } from './OfferTerms';
import { useOfferForm } from './useOfferForm';

function AboutProduct({ product: { images, description } }) {
  const { t } = useTranslation();
  if (images.length === 0 && !description) return null;
  return (
    <Section title={t('stock.editor.about')}>
      {images.length > 0 && <Gallery images={images} />}
      {description ? <Text selectable>{description}</Text> : null}
    </Section>
  );
}

function OfferForm({ offerQuery, product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offer = offerQuery.data;
  const summary = offer ?? product;
  const { form, edited, clashes, settle } = useOfferForm(offer);
  const save = useSaveOffer();
  const submit = form.submitTo(async terms => {
    // Stock goes only if it was edited. The discount always does, which confirms an MRP change.
    await save.mutateAsync(
      offer
        ? { ...pick(offer, ['id', 'version']), ...pick(terms, ['discountPct', ...edited]) }
        : { ...terms, productId: product.id },
    );
    toast.success(t('stock.editor.saved'));
    leaveSaved(navigation);
  });

  const footer = (
    <>
      {clashes.length > 0 ? (
        <ClashNotice
          clash={clashes[0]}
          settle={(field, value) => {
            save.reset();
            settle(field, value);
          }}
        />
      ) : (
        <WriteError write={save} onRetry={submit} />
      )}
      <Button
        writes
        label={t('stock.editor.save')}
        busy={save.isPending}
        disabled={clashes.length > 0}
        onPress={submit}
      />
    </>
  );
  const history = offer && (
    <IconButton
      icon="history"
      label={t('stock.history.title')}
      onPress={() => navigation.navigate('StockHistory', { id: offer.id })}
    />
  );
  return (
    <Screen
      title={t(offer ? 'stock.editor.title' : 'stock.editor.newTitle')}
      actions={history}
      footer={footer}
    >
      <StaleNotice query={offerQuery} />
      {offer && <ProductNotices offer={offer} />}
      <Section>
        <ProductSummary product={summary} lines={0}>
          <Text variant="heading">
            {t('common.mrp', { price: formatRupees(summary.mrpPaise) })}
          </Text>
        </ProductSummary>
        <DiscountField form={form} mrpPaise={summary.mrpPaise} />
      </Section>
      <Section title={t('stock.editor.availability')}>
        <QuantityFields form={form} />
        <SwitchField
          form={form}
          name="active"
          label={t('stock.fields.active')}
          hint={t('stock.fields.activeHint')}
          disabled={offer?.productVisible === false}
        />
      </Section>
      {product && <AboutProduct product={product} />}
      <LeaveWarning unsaved={edited.length > 0} />
    </Screen>
  );
}

/** An offer outlives its product's visibility, so it can be edited without the product. */
export function OfferEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const offerQuery = useOfferOfProduct(params.productId);
  const productQuery = useCatalogueProduct(params.productId);
  const product = hasData(productQuery) ? productQuery.data : undefined;
  if (hasData(offerQuery) && (offerQuery.data || product)) {
    return <OfferForm key={params.productId} {...{ offerQuery, product }} />;
  }
  return (
    <Screen title={t('stock.editor.title')}>
      <MissingData query={hasData(offerQuery) ? productQuery : offerQuery} />
    </Screen>
  );
}
