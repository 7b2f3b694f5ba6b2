import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRupees, unitPricePaise } from '#domain/money.js';
import { MAX_DISCOUNT_PCT } from '#domain/offers.js';
import { offerFields } from '#domain/schemas/offer.js';
import { NumberField } from '../../components/Fields';
import { Stack } from '../../components/Layout';
import { Price } from '../../components/Product';
import { Text } from '../../components/Text';
import { colors, corners, space } from '../../theme';

export const BLANK_TERMS = { discountPct: null, stock: null, minQty: 1, active: true };

/** The discount, above the price that it gives as it is typed. */
export function DiscountField({ form, mrpPaise, priceLabel }) {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name: 'discountPct' });
  const isValid = offerFields.shape.discountPct.safeParse(typed).success;
  const paise = isValid ? unitPricePaise(mrpPaise, typed) : mrpPaise;
  const saving = paise < mrpPaise ? 'stock.editor.saving' : 'stock.editor.noSaving';
  return (
    <>
      <NumberField
        form={form}
        name="discountPct"
        label={t('stock.fields.discountPct')}
        hint={t('stock.fields.discountHint', { max: MAX_DISCOUNT_PCT })}
        suffix="%"
      />
      <Stack gap="none" aria-live="polite" style={styles.price}>
        <Text variant="label" lines={2}>
          {priceLabel ?? t('stock.editor.salonsPay')}
        </Text>
        {isValid ? (
          <Price variant="hero" {...{ paise, mrpPaise }} />
        ) : (
          <Text variant="hero" tone="neutral" aria-hidden>
            ₹ –
          </Text>
        )}
        <Text variant="caption">
          {isValid
            ? t(saving, { amount: formatRupees(mrpPaise - paise) })
            : t('stock.editor.noPrice')}
        </Text>
      </Stack>
    </>
  );
}

export function QuantityFields({ form, stockLabel }) {
  const { t } = useTranslation();
  const stock = useWatch({ control: form.control, name: 'stock' });
  return (
    <>
      <NumberField
        form={form}
        name="stock"
        inputMode="numeric"
        label={stockLabel ?? t('stock.fields.stock')}
        hint={t(stock === 0 ? 'stock.fields.noStockHint' : 'stock.fields.stockHint')}
      />
      <NumberField form={form} name="minQty" inputMode="numeric" label={t('stock.fields.minQty')} />
    </>
  );
}

const styles = StyleSheet.create({
  price: { padding: space.md, borderRadius: corners.md, backgroundColor: colors.accentTint },
});
