import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRupees } from '#domain/money.js';
import { Card, CardFoot, Tappable } from '../../components/Card';
import { Checkbox } from '../../components/Fields';
import { Row } from '../../components/Layout';
import { ProductSummary } from '../../components/Product';
import { Text } from '../../components/Text';
import { space } from '../../theme';

/** A brand's or an admin's list card: `marks` under its name, children, then the MRP and a `note`. */
export function ProductRow({
  product,
  selection,
  chosen,
  onPress,
  marks,
  note,
  withoutBrand,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Card chosen={chosen} style={styles.card}>
      {selection && (
        <Checkbox
          label={t('products.selection.tick', { name: product.name })}
          checked={selection.has(product)}
          onPress={() => selection.toggle(product)}
        />
      )}
      <Tappable onPress={onPress} style={[styles.body, selection && styles.besideBox]}>
        <ProductSummary {...{ product, withoutBrand }}>
          <Row wrap gap="xs" style={styles.marks}>
            {marks}
          </Row>
        </ProductSummary>
        {children}
        <CardFoot>
          <Text variant="strong" tone={product.mrpPaise ? undefined : 'neutral'}>
            {product.mrpPaise
              ? t('common.mrp', { price: formatRupees(product.mrpPaise) })
              : t('products.noMrp')}
          </Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </CardFoot>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  body: { flex: 1, minWidth: 0, padding: space.md, gap: space.sm },
  besideBox: { paddingLeft: 0 },
  marks: { paddingTop: space.xs },
});
