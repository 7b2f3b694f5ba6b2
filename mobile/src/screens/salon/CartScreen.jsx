import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { availableLines, canPlace, isUnconfirmed, isWorthKeeping, newCart } from '#domain/carts.js';
import { formatRupees } from '#domain/money.js';
import { orderTotals } from '#domain/orders.js';
import { note } from '#domain/schemas/order.js';
import { useLiveTerms, usePlaceOrder } from '../../api/carts';
import { Button, IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chips';
import { ConfirmDialog, Dialog } from '../../components/Dialog';
import { Input } from '../../components/Fields';
import { Hairline, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toasts';
import { changeCart, useCart } from '../../storage/carts';
import { CartFooter } from './CartFooter';
import { CartLine } from './CartLine';
import { browseAction } from './browseAction';

function Amount({ label, paise, ...look }) {
  return (
    <Row between>
      <Text {...look}>{label}</Text>
      <Text {...look}>{formatRupees(paise)}</Text>
    </Row>
  );
}

function CartLinks({ wholesalerId, navigation }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        icon="plus"
        label={t('shop.cart.addMore')}
        onPress={() => navigation.navigate('Shelf', { id: wholesalerId }, { pop: true })}
      />
      <Chip
        icon="scale-balance"
        label={t('shop.cart.compare')}
        onPress={() => navigation.navigate('Compare', { wholesalerId })}
      />
    </ChipRow>
  );
}

function CartDetails({ cart }) {
  const { t } = useTranslation();
  const { wholesalerId } = cart;
  const { totalPaise, mrpTotalPaise } = orderTotals(availableLines(cart));
  return (
    <>
      <Section>
        <Input
          multiline
          label={t('shop.cart.note')}
          hint={t('shop.cart.noteHint')}
          maxLength={note.maxLength}
          value={cart.note}
          onChangeText={text => changeCart(wholesalerId, now => ({ ...now, note: text }))}
        />
      </Section>
      <Section title={t('shop.cart.summary')}>
        <Amount label={t('shop.cart.mrpTotal')} paise={mrpTotalPaise} />
        <Amount label={t('shop.cart.saving')} paise={mrpTotalPaise - totalPaise} tone="green" />
        <Hairline />
        <Amount label={t('shop.cart.total')} paise={totalPaise} variant="heading" />
        <Text variant="caption">{t('shop.cart.payment', { name: cart.wholesalerName })}</Text>
      </Section>
    </>
  );
}

function DiscardButton({ cart }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const label = t('shop.cart.discard');
  return (
    <>
      <IconButton icon="trash-can-outline" label={label} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          danger
          title={t('shop.cart.discardTitle')}
          text={t(isUnconfirmed(cart) ? 'shop.cart.discardUnconfirmed' : 'shop.cart.discardText')}
          confirmLabel={label}
          onConfirm={() => changeCart(cart.wholesalerId, () => newCart(cart.wholesalerId))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function Cart({ wholesalerId, navigation }) {
  const { t } = useTranslation();
  const cart = useCart(wholesalerId);
  const recheck = useLiveTerms([cart]);
  const placing = usePlaceOrder(wholesalerId);
  const isKept = isWorthKeeping(cart);

  // Once the lines or the notice explain a refusal, its own message would only linger.
  const isExplained = placing.isError && !canPlace(cart);
  const { reset } = placing;
  useEffect(() => {
    if (isExplained) reset();
  }, [isExplained, reset]);

  const showOrder = ({ id }) => navigation.replace('OrderDetail', { id });
  // The salon may have left this screen by the time that a slow answer comes.
  function onPlaced({ order, isEarlier }) {
    toast.success(
      t(isEarlier ? 'shop.cart.placedEarlier' : 'shop.cart.placed', { number: order.number }),
    );
    if (!isEarlier && navigation.isFocused()) showOrder(order);
  }
  function onFailed(error) {
    if (navigation.isFocused()) recheck();
    else toast.error(t('shop.cart.failed', { name: cart.wholesalerName, why: error.message }));
  }
  const place = () => placing.mutateAsync().then(onPlaced, onFailed);
  const earlier = placing.data?.isEarlier && placing.data.order;

  return (
    <Screen
      refresh
      title={t('shop.cart.title')}
      subtitle={cart.wholesalerName}
      actions={isKept && <DiscardButton cart={cart} />}
      footer={isKept ? <CartFooter cart={cart} placing={placing} onPlace={place} /> : null}
    >
      {cart.lines.length > 0 && <CartLinks {...{ wholesalerId, navigation }} />}
      {cart.lines.map(line => (
        <CartLine key={line.offerId} {...{ wholesalerId, line }} />
      ))}
      {cart.lines.length > 0 ? (
        <CartDetails cart={cart} />
      ) : (
        <EmptyState
          icon="cart-outline"
          title={t('shop.cart.empty')}
          action={browseAction(t, navigation)}
        />
      )}
      {earlier ? (
        <Dialog
          title={t('shop.cart.earlier')}
          onClose={reset}
          footer={<Button label={t('shop.cart.viewOrder')} onPress={() => showOrder(earlier)} />}
        >
          <Text>{t('shop.cart.earlierText', { number: earlier.number })}</Text>
        </Dialog>
      ) : null}
    </Screen>
  );
}

export function CartScreen({ route, navigation }) {
  const { wholesalerId } = route.params;
  return <Cart key={wholesalerId} {...{ wholesalerId, navigation }} />;
}
