import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatRupees } from '#domain/money.js';
import { IconButton } from '../../components/Button';
import { Hairline, Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatDay } from '../../i18n/dates';
import { colors, space } from '../../theme';

const HEIGHT = 140;
const SMALLEST_BAR = 3;

/** Read as a local date, so that the device's time zone cannot move it. */
export const formatDate = date => formatDay(parseISO(date));

/** A bar a day. Ninety are too thin for a thumb, so two buttons step through them as well. */
export function SalesChart({ days }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(days.length - 1);
  const chosen = days[index];
  const best = days.reduce((a, b) => (b.totalPaise > a.totalPaise ? b : a));
  const amount = formatRupees(best.totalPaise);
  const barOf = ({ totalPaise }) =>
    totalPaise > 0 && { height: Math.max(SMALLEST_BAR, (HEIGHT * totalPaise) / best.totalPaise) };
  return (
    <Stack gap="xs">
      <Text variant="caption">{t('stock.sales.best', { amount })}</Text>
      <View
        role="img"
        accessible
        aria-label={t('stock.sales.chart', { day: formatDate(best.date), amount })}
        style={styles.plot}
      >
        {days.map((day, place) => (
          <Pressable
            key={day.date}
            aria-hidden
            tabIndex={-1}
            onPress={() => setIndex(place)}
            style={[styles.slot, day === chosen && styles.chosenSlot]}
          >
            <View style={[styles.bar, barOf(day), day === chosen && styles.chosenBar]} />
          </Pressable>
        ))}
      </View>
      <Row between>
        {[days[0], days[days.length >> 1], days[days.length - 1]].map(({ date }) => (
          <Text key={date} variant="caption">
            {formatDate(date)}
          </Text>
        ))}
      </Row>
      <Hairline />
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('stock.sales.earlier')}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Stack gap="none" grow aria-live="polite">
          <Text variant="heading" center>
            {formatRupees(chosen.totalPaise)}
          </Text>
          <Text variant="caption" center>
            {`${formatDate(chosen.date)} · ${t('stock.sales.orders', { count: chosen.orderCount })}`}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('stock.sales.later')}
          disabled={index === days.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: {
    flexDirection: 'row',
    height: HEIGHT + 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  chosenSlot: { backgroundColor: colors.accentTint },
  bar: {
    width: '70%',
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: colors.accent,
  },
  chosenBar: { backgroundColor: colors.accentStrong },
});
