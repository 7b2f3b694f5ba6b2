import { useTranslation } from 'react-i18next';
import { formatCount } from '#domain/money.js';
import { Text } from '../../components/Text';

export const signed = delta => `${delta > 0 ? '+' : '−'}${formatCount(Math.abs(delta))}`;

export function InStock({ offer, variant = 'heading' }) {
  const { t } = useTranslation();
  return <Text variant={variant}>{t('shop.inStock', { stock: formatCount(offer.stock) })}</Text>;
}
