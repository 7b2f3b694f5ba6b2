import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRupees } from '#domain/money.js';
import { useProductOffers } from '../../api/shopping';
import { Button } from '../../components/Button';
import { Card, Section, Tappable } from '../../components/Card';
import { Gallery } from '../../components/Gallery';
import { Icon } from '../../components/Icon';
import { Hairline, Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { hasData } from '../../components/States';
import { Text } from '../../components/Text';
import { useCarts } from '../../storage/carts';
import { space } from '../../theme';
import { BuyRow, OfferTerms } from './BuyRow';
import { CartBar } from './CartBar';

// The offers are what the salon came for, so a long description waits behind a tap.
const PREVIEW_LENGTH = 90;

function Description({ text }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const letters = [...text];
  const isLong = letters.length > PREVIEW_LENGTH * 1.5;
  const preview = letters.slice(0, PREVIEW_LENGTH).join('').replace(/\s+/g, ' ').trimEnd();
  return (
    <Stack gap="none">
      <Text>{isLong && !isOpen ? `${preview}…` : text}</Text>
      {isLong && (
        <Button
          look="quiet"
          label={t(isOpen ? 'shop.product.readLess' : 'shop.product.readMore')}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.readMore}
        />
      )}
    </Stack>
  );
}

function ProductHead({ product }) {
  const { t } = useTranslation();
  const mrp = t('common.mrp', { price: formatRupees(product.mrpPaise) });
  return (
    <>
      <Section>
        {product.images.length > 0 && <Gallery images={product.images} />}
        <Stack gap="none">
          <Text variant="label" tone="accent">
            {product.brandName}
          </Text>
          <Text variant="section">{product.name}</Text>
          <Text tone="neutral">{[product.unit, mrp].filter(Boolean).join(' · ')}</Text>
        </Stack>
        {product.description ? <Description text={product.description} /> : null}
      </Section>
      <Text variant="heading" role="heading" aria-level={2}>
        {t('shop.product.wholesalers')}
      </Text>
    </>
  );
}

function OfferRow({ item, product, navigation }) {
  const { t } = useTranslation();
  const name = item.wholesalerName;
  const offer = { ...product, image: product.images[0] ?? null, ...item };
  const starter = { label: t('shop.add'), spoken: t('shop.addNamed', { name }), qty: item.minQty };
  return (
    <Card>
      <Tappable onPress={() => navigation.navigate('Shelf', { id: item.wholesalerId })}>
        <Row>
          <Stack gap="xs" grow>
            <Text variant="strong">{name}</Text>
            <Row wrap>
              <Text variant="caption">{t('shop.away', { km: item.distanceKm })}</Text>
              {item.cheapest && <Pill tone="green" label={t('shop.product.cheapest')} />}
              {item.nearest && <Pill tone="blue" label={t('shop.product.nearest')} />}
            </Row>
          </Stack>
          <Icon name="chevron-right" />
        </Row>
      </Tappable>
      <Hairline />
      <BuyRow {...{ offer, name, starter }}>
        <OfferTerms offer={offer} />
      </BuyRow>
    </Card>
  );
}

export function ProductOffersScreen({ route, navigation }) {
  const { t } = useTranslation();
  const offers = useProductOffers(route.params.id);
  const product = hasData(offers) && offers.product;
  const carts = useCarts().filter(({ lines }) =>
    lines.some(line => line.productId === route.params.id),
  );
  return (
    <Screen
      list
      title={t('shop.product.title')}
      footer={carts.length > 0 ? <CartBar carts={carts} /> : null}
    >
      <PagedList
        query={offers}
        header={product && <ProductHead product={product} />}
        row={OfferRow}
        rowProps={{ product, navigation }}
        empty={{
          icon: 'storefront-outline',
          title: t('shop.product.empty'),
          text: t('shop.product.emptyText'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  readMore: { alignSelf: 'flex-start', marginLeft: -space.sm, marginBottom: -space.md },
});
