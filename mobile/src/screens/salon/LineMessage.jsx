import { useTranslation } from 'react-i18next';
import { faultOf } from '#domain/carts.js';
import { Text } from '../../components/Text';

/** What stops this line from being ordered, or else a warning that its stock is short. */
export function LineMessage({ line }) {
  const { t } = useTranslation();
  const fault = faultOf(line);
  if (!fault && line.qty <= line.stock) return null;
  const warning = line.stock > 0 ? 'short' : 'soldOut';
  return (
    <Text variant="label" tone={fault ? 'rose' : 'amber'} role={fault ? 'alert' : 'status'}>
      {t(`shop.line.${fault ?? warning}`, { minQty: line.minQty, stock: line.stock })}
    </Text>
  );
}
