import { t } from 'i18next';
import { formatRupees } from '#domain/money.js';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatDay } from '../../i18n/dates';

export const offReasonOf = ({ inactiveReason, productVisible }) =>
  [t(`stock.off.${inactiveReason}`), productVisible && t('stock.off.back')]
    .filter(Boolean)
    .join(' ');

export const mrpChangeOf = ({ mrpChange, mrpPaise }) =>
  t('stock.mrp.changed', { from: formatRupees(mrpChange.fromPaise), to: formatRupees(mrpPaise) });

/** What has happened to the offer's product. */
export function ProductNotices({ offer }) {
  return (
    <>
      {offer.inactiveReason ? (
        <Notice tone="amber" title={t('stock.off.title')} text={offReasonOf(offer)} />
      ) : null}
      {offer.mrpChange ? (
        <Notice
          title={mrpChangeOf(offer)}
          text={t('stock.mrp.text', { day: formatDay(offer.mrpChange.at) })}
        />
      ) : null}
    </>
  );
}

const shown = value =>
  typeof value === 'boolean'
    ? t(value ? 'stock.fields.on' : 'stock.fields.off')
    : (value ?? t('stock.editor.unset'));

export function ClashNotice({ clash: { field, was, now, mine }, settle }) {
  const text = field === 'stock' ? 'stock.editor.stockClashText' : 'stock.editor.clashText';
  return (
    <Notice
      tone="amber"
      title={t('stock.editor.clash', { field: t(`stock.fields.${field}`) })}
      text={t(text, { was: shown(was), now: shown(now) })}
    >
      <Button
        look="secondary"
        label={t('stock.editor.useCurrent', { value: shown(now) })}
        onPress={() => settle(field, now)}
      />
      <Button
        look="secondary"
        label={t('stock.editor.keepMine')}
        onPress={() => settle(field, mine)}
      />
    </Notice>
  );
}
