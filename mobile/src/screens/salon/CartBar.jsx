import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { availableLines } from '#domain/carts.js';
import { formatRupees } from '#domain/money.js';
import { orderTotals } from '#domain/orders.js';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { goToTab } from '../../navigation/goToTab';

/** A total over its caption, beside the next action, for the foot of a screen. */
export function TotalBar({ totalPaise, caption, children }) {
  return (
    <Row wrap between>
      <Stack gap="none" grow>
        <Text variant="section">{formatRupees(totalPaise)}</Text>
        <Text variant="caption" lines={1}>
          {caption}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

/** Leads to the one cart of `carts`, or to them all. */
export function CartBar({ carts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = carts.flatMap(availableLines);
  const only = carts.length === 1 && carts[0];
  const open = () =>
    only
      ? navigation.navigate('Cart', { wholesalerId: only.wholesalerId }, { pop: true })
      : goToTab(navigation, 'Carts');
  return (
    <TotalBar
      totalPaise={orderTotals(lines).totalPaise}
      caption={[t('shop.products', { count: lines.length }), only.wholesalerName]
        .filter(Boolean)
        .join(' · ')}
    >
      <Button label={t(only ? 'shop.viewCart' : 'shop.viewCarts')} onPress={open} />
    </TotalBar>
  );
}
