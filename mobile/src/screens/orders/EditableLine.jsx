import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { lineTotalPaise, MAX_LINE_QTY } from '#domain/orders.js';
import { Row, Stack } from '../../components/Layout';
import { ProductSummary } from '../../components/Product';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';

/** `[tone, key]` for each thing that the salon should know about a line. */
const remarksOn = ({ qty, fault, placed, offer, unitPricePaise }) =>
  qty === 0
    ? []
    : [
        fault && ['rose', placed && fault === 'unavailable' ? 'noMore' : fault],
        placed && unitPricePaise !== placed.unitPricePaise && ['amber', 'repriced'],
        qty > offer?.stock && ['amber', 'overStock'],
      ].filter(Boolean);

export function EditableLine({ line, onChange }) {
  const { t } = useTranslation();
  const { qty, minQty, placed, offer } = line;
  const price = formatRupees(line.unitPricePaise);
  const facts = {
    minQty,
    price,
    max: MAX_LINE_QTY,
    stock: offer?.stock,
    placedQty: placed?.qty,
    placedPrice: placed && formatRupees(placed.unitPricePaise),
  };
  return (
    <Stack gap="sm">
      <ProductSummary product={line} lines={0} />
      <Row wrap between>
        <Stack gap="none">
          {qty > 0 && <Text variant="heading">{formatRupees(lineTotalPaise(line))}</Text>}
          <Text variant={qty > 0 ? 'caption' : 'strong'}>
            {placed && qty === 0 ? t('orders.edit.leftOut') : t('orders.edit.each', { price })}
          </Text>
        </Stack>
        <Stepper name={line.name} value={qty} min={minQty} onChange={to => onChange(line, to)} />
      </Row>
      {remarksOn(line).map(([tone, key]) => (
        <Text key={key} variant="label" tone={tone} role={tone === 'rose' ? 'alert' : 'status'}>
          {t(`orders.edit.${key}`, facts)}
        </Text>
      ))}
    </Stack>
  );
}
