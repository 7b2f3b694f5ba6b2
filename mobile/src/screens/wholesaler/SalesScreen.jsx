import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatRupees } from '#domain/money.js';
import { SALES_PERIODS } from '#domain/sales.js';
import { useSales } from '../../api/sales';
import { Section, Tappable } from '../../components/Card';
import { ChipChoice } from '../../components/Chips';
import { Hairline, Row, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { goToTab } from '../../navigation/goToTab';
import { colors, corners, space } from '../../theme';
import { formatDate, SalesChart } from './SalesChart';

const FIGURE_COLUMNS = [
  ['orderCount', 'unitCount'],
  ['average', 'salonCount'],
];

function Totals({ sales: { days, totalPaise, orderCount, unitCount, salonCount } }) {
  const { t } = useTranslation();
  const figures = {
    orderCount: formatCount(orderCount),
    average: formatRupees(Math.round(totalPaise / orderCount)),
    unitCount: formatCount(unitCount),
    salonCount: formatCount(salonCount),
  };
  const [from, to] = [days[0], days[days.length - 1]].map(day => formatDate(day.date));
  return (
    <Section>
      <View>
        <Text variant="caption">{t('stock.sales.range', { from, to })}</Text>
        <Text variant="hero">{formatRupees(totalPaise)}</Text>
      </View>
      <Hairline />
      <Row wrap>
        {FIGURE_COLUMNS.map(names => (
          <Stack key={names[0]} gap="sm" style={styles.column}>
            {names.map(name => (
              <View key={name}>
                <Text variant="caption">{t(`stock.sales.${name}`)}</Text>
                <Text variant="heading">{figures[name]}</Text>
              </View>
            ))}
          </Stack>
        ))}
      </Row>
    </Section>
  );
}

/** `rows` come largest first, and each has a bar for its sales against the first. */
function Ranking({ title, rows, detailOf, onOpen }) {
  const Frame = onOpen ? Tappable : View;
  return (
    <Section title={title}>
      {rows.map(row => (
        <Frame key={row.id} onPress={onOpen && (() => onOpen(row))} style={styles.ranked}>
          <Text variant="strong" lines={2}>
            {row.name}
          </Text>
          <Row>
            <Text variant="caption" grow>
              {detailOf(row)}
            </Text>
            <Text variant="heading">{formatRupees(row.totalPaise)}</Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.share, { flex: row.totalPaise / (rows[0].totalPaise || 1) }]} />
          </View>
        </Frame>
      ))}
    </Section>
  );
}

function Report({ sales }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (sales.orderCount === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('stock.sales.empty', { count: sales.days.length })}
        text={t('stock.sales.emptyText')}
        action={{
          label: t('stock.sales.openOrders'),
          onPress: () => goToTab(navigation, 'Orders'),
        }}
      />
    );
  }
  return (
    <Stack>
      <Totals sales={sales} />
      <Section title={t('stock.sales.byDay')}>
        <SalesChart key={sales.days.length} days={sales.days} />
      </Section>
      <Ranking
        title={t('stock.sales.topProducts')}
        rows={sales.topProducts}
        detailOf={({ brandName, unit, qty }) =>
          [brandName, unit, t('stock.sales.units', { count: qty })].filter(Boolean).join(' · ')
        }
        onOpen={({ id }) => navigation.navigate('OfferEditor', { productId: id })}
      />
      <Ranking
        title={t('stock.sales.topSalons')}
        rows={sales.topSalons}
        detailOf={salon => t('stock.sales.orders', { count: salon.orderCount })}
      />
      <Text variant="caption" center>
        {t('stock.sales.basis')}
      </Text>
    </Stack>
  );
}

export function SalesScreen() {
  const { t } = useTranslation();
  const [days, setDays] = useState(SALES_PERIODS[0]);
  const options = SALES_PERIODS.map(count => ({
    value: count,
    label: t('stock.sales.days', { count }),
  }));
  return (
    <Screen refresh title={t('tabs.Sales')}>
      <ChipChoice
        wrap
        label={t('stock.sales.period')}
        options={options}
        value={days}
        onChange={setDays}
      />
      <Loaded query={useSales(days)}>{sales => <Report sales={sales} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  ranked: { gap: 2 },
  track: {
    flexDirection: 'row',
    height: space.xs,
    borderRadius: corners.pill,
    backgroundColor: colors.well,
  },
  share: { borderRadius: corners.pill, backgroundColor: colors.accent },
});
