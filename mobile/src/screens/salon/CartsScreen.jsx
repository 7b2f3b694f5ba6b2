import { useTranslation } from 'react-i18next';
import { availableLines, changedLines, faultOf, isUnconfirmed } from '#domain/carts.js';
import { formatRupees } from '#domain/money.js';
import { orderTotals } from '#domain/orders.js';
import { useLiveTerms } from '../../api/carts';
import { Card, CardFoot } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { ProductPicture } from '../../components/Product';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useCarts } from '../../storage/carts';
import { browseAction } from './browseAction';

const PICTURES = 3;

function CartStatus({ cart }) {
  const { t } = useTranslation();
  if (isUnconfirmed(cart)) return <Pill tone="rose" label={t('shop.carts.unconfirmed')} />;
  if (cart.lines.some(faultOf)) return <Pill tone="rose" label={t('shop.carts.faulty')} />;
  if (changedLines(cart).length > 0) return <Pill tone="amber" label={t('shop.carts.changed')} />;
  return <Pill label={t('shop.products', { count: cart.lines.length })} />;
}

function CartCard({ cart, onPress }) {
  const { t } = useTranslation();
  const { totalPaise, mrpTotalPaise } = orderTotals(availableLines(cart));
  return (
    <Card onPress={onPress}>
      <Row wrap between>
        <Text variant="heading">{cart.wholesalerName}</Text>
        <CartStatus cart={cart} />
      </Row>
      <Row>
        {cart.lines.slice(0, PICTURES).map(({ offerId, image, brandName }) => (
          <ProductPicture key={offerId} side={44} {...{ image, brandName }} />
        ))}
        <Text variant="caption" lines={2} grow>
          {cart.lines.map(line => line.name).join(', ')}
        </Text>
      </Row>
      <CardFoot>
        <Text variant="heading">{formatRupees(totalPaise)}</Text>
        {mrpTotalPaise > totalPaise && (
          <Text variant="label" tone="green">
            {t('shop.cart.saves', { amount: formatRupees(mrpTotalPaise - totalPaise) })}
          </Text>
        )}
      </CardFoot>
    </Card>
  );
}

export function CartsScreen({ navigation }) {
  const { t } = useTranslation();
  const carts = useCarts();
  useLiveTerms(carts);
  return (
    <Screen refresh title={t('tabs.Carts')}>
      {carts.length === 0 && (
        <EmptyState
          icon="cart-outline"
          title={t('shop.carts.empty')}
          text={t('shop.carts.emptyText')}
          action={browseAction(t, navigation)}
        />
      )}
      {carts.map(cart => (
        <CartCard
          key={cart.wholesalerId}
          cart={cart}
          onPress={() => navigation.navigate('Cart', { wholesalerId: cart.wholesalerId })}
        />
      ))}
    </Screen>
  );
}
