import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { availableLines, isUnconfirmed, moveLines } from '#domain/carts.js';
import { formatRupees } from '#domain/money.js';
import { orderTotals } from '#domain/orders.js';
import { useQuotes } from '../../api/shopping';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hairline, Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { changeCart, readCart, useCart } from '../../storage/carts';

const FIRST_DIFFERENCES = 3;

const lackOf = stock => (stock === null ? 'notOffered' : stock === 0 ? 'soldOut' : 'short');

/** Each line of the cart that this wholesaler lacks, or would raise to a minimum. */
const differencesOf = (t, quote, cart) =>
  cart.lines.flatMap(({ productId, name, qty }) => {
    const isSame = other => other.productId === productId;
    const [lack, line] = [quote.lacks.find(isSame), quote.lines.find(isSame)];
    if (lack) return { productId, name, text: t(`shop.compare.${lackOf(lack.stock)}`, lack) };
    if (!(line?.qty > qty)) return [];
    return { productId, name, text: t('shop.compare.raised', { qty: line.qty }) };
  });

function Differences({ differences }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const shown = isOpen ? differences : differences.slice(0, FIRST_DIFFERENCES);
  return (
    <>
      {shown.map(({ productId, name, text }) => (
        <Text key={productId} variant="caption">
          {`${name}: `}
          <Text variant="label" tone="amber">
            {text}
          </Text>
        </Text>
      ))}
      {shown.length < differences.length && (
        <Button
          look="quiet"
          label={t('shop.compare.showAll', { count: differences.length })}
          onPress={() => setIsOpen(true)}
        />
      )}
    </>
  );
}

function Saving({ quote: { savingPaise, lines, lacks } }) {
  const { t } = useTranslation();
  const [key, tone] =
    savingPaise > 0 ? ['cheaper', 'green'] : savingPaise < 0 ? ['dearer', 'rose'] : ['same'];
  const words = [
    t(`shop.compare.${key}`, { amount: formatRupees(Math.abs(savingPaise)) }),
    lacks.length > 0 && t('shop.compare.forSome', { count: lines.length }),
  ];
  return (
    <Text variant="label" tone={tone}>
      {words.filter(Boolean).join(' ')}
    </Text>
  );
}

function QuoteRow({ item, cart, onMove }) {
  const { t } = useTranslation();
  const count = item.lines.length;
  const hasAll = item.lacks.length === 0;
  const action = t(hasAll ? 'shop.compare.move' : 'shop.compare.moveSome', { count });
  return (
    <Card>
      <Row wrap top between>
        <Stack gap="none" style={styles.fitted}>
          <Text variant="strong">{item.name}</Text>
          <Text variant="caption">{t('shop.away', { km: item.distanceKm })}</Text>
        </Stack>
        <Pill
          tone={hasAll ? 'green' : 'amber'}
          label={t(`shop.compare.${hasAll ? 'hasAll' : 'hasSome'}`, {
            count,
            all: cart.lines.length,
          })}
        />
      </Row>
      <Differences key={item.id} differences={differencesOf(t, item, cart)} />
      <Hairline />
      <Row wrap between>
        <Stack gap="none" style={styles.fitted}>
          <Text variant="heading">{formatRupees(item.totalPaise)}</Text>
          <Saving quote={item} />
        </Stack>
        <Button
          look="secondary"
          label={action}
          accessibilityLabel={t('shop.compare.moveTo', { action, name: item.name })}
          onPress={() => onMove(item)}
        />
      </Row>
    </Card>
  );
}

function PresentCart({ cart }) {
  const { t } = useTranslation();
  return (
    <Card chosen>
      <Stack gap="none">
        <Text variant="label" tone="accent">
          {t('shop.compare.now')}
        </Text>
        <Text variant="strong">{cart.wholesalerName}</Text>
        <Row wrap between>
          <Text variant="caption">{t('shop.products', { count: cart.lines.length })}</Text>
          <Text variant="section">
            {formatRupees(orderTotals(availableLines(cart)).totalPaise)}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}

export function CompareScreen({ route, navigation }) {
  const { t } = useTranslation();
  const cart = useCart(route.params.wholesalerId);
  const quotes = useQuotes(cart);

  function onMove(quote) {
    const { from, to } = moveLines(readCart(cart.wholesalerId), readCart(quote.id), quote);
    changeCart(quote.id, () => to);
    changeCart(cart.wholesalerId, () => from);
    const count = from.lines.length;
    const names = { name: quote.name, from: cart.wholesalerName, count };
    toast.success(t(count > 0 ? 'shop.compare.movedSome' : 'shop.compare.moved', names));
    navigation.popTo('Cart', { wholesalerId: quote.id });
  }

  function content() {
    // Ordering these elsewhere too would buy them twice.
    if (isUnconfirmed(cart)) {
      return (
        <EmptyState
          icon="alert-outline"
          title={t('shop.cart.unconfirmed')}
          text={t('shop.compare.unconfirmed')}
        />
      );
    }
    if (cart.lines.length === 0)
      return <EmptyState icon="cart-outline" title={t('shop.cart.empty')} />;
    return (
      <PagedList
        query={quotes}
        header={<PresentCart cart={cart} />}
        row={QuoteRow}
        rowProps={{ cart, onMove }}
        empty={{
          icon: 'scale-balance',
          title: t('shop.compare.empty'),
          text: t('shop.compare.emptyText'),
        }}
      />
    );
  }
  return (
    <Screen list title={t('shop.compare.title')}>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({ fitted: { flexShrink: 1 } });
