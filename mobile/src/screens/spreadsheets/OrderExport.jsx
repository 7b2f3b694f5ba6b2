import { endOfMonth, format, isValid, parse, startOfMonth, subMonths } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { exportRange } from '#domain/schemas/import.js';
import { useDownload } from '../../api/files';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { ChipChoice } from '../../components/Chips';
import { TextField } from '../../components/Fields';
import { Row } from '../../components/Layout';
import { WriteError } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatDay } from '../../i18n/dates';

const TYPED_DAY = 'dd-MM-yyyy';
const MONTHS_BEFORE_APRIL = 3;

const PERIODS = {
  thisMonth: today => [startOfMonth(today), today],
  lastMonth: today => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  financialYear: today => [
    new Date(subMonths(today, MONTHS_BEFORE_APRIL).getFullYear(), MONTHS_BEFORE_APRIL),
    today,
  ],
};

function typedDays(period) {
  const [from, to] = PERIODS[period](new Date()).map(day => format(day, TYPED_DAY));
  return { from, to };
}

function readDay(text) {
  const typed = text.trim().replace(/\D+/g, '-');
  return parse(typed, /-\d\d$/.test(typed) ? 'd-M-yy' : 'd-M-yyyy', new Date());
}

function rangeSchema(message) {
  const day = z
    .string()
    .transform(readDay)
    .refine(date => isValid(date) && date.getFullYear() >= 2000, message)
    .transform(date => format(date, 'yyyy-MM-dd'));
  return z.object({ from: day, to: day }).pipe(exportRange);
}

export function OrderExport() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('thisMonth');
  const form = useSchemaForm(rangeSchema(t('spreadsheets.orders.badDay')), typedDays('thisMonth'));
  const download = useDownload();
  const submit = form.submitTo(query =>
    download.mutateAsync({ path: '/exports/orders.xlsx', query }),
  );

  function choose(chosen) {
    setPeriod(chosen);
    if (PERIODS[chosen]) form.reset(typedDays(chosen));
  }

  const [from, to] = PERIODS[period]?.(new Date()).map(formatDay) ?? [];
  return (
    <Section title={t('spreadsheets.orders.title')}>
      <Text>{t('spreadsheets.orders.text')}</Text>
      <ChipChoice
        wrap
        label={t('spreadsheets.orders.period')}
        options={[...Object.keys(PERIODS), 'custom'].map(value => ({
          value,
          label: t(`spreadsheets.orders.${value}`),
        }))}
        value={period}
        onChange={choose}
      />
      {PERIODS[period] ? (
        <Text variant="caption">{t('spreadsheets.orders.span', { from, to })}</Text>
      ) : (
        <Row top>
          {['from', 'to'].map(name => (
            <TextField
              key={name}
              grow
              {...{ form, name }}
              label={t(`spreadsheets.orders.${name}`)}
              hint={t('spreadsheets.orders.dayHint')}
              keyboardType="numbers-and-punctuation"
            />
          ))}
        </Row>
      )}
      <WriteError write={download} onRetry={submit} />
      <Button
        writes
        look="secondary"
        icon="download"
        label={t('spreadsheets.orders.download')}
        busy={download.isPending}
        onPress={submit}
      />
    </Section>
  );
}
