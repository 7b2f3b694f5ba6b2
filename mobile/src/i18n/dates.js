import { differenceInSeconds, format, formatDistanceToNowStrict, isThisYear } from 'date-fns';
import { t } from 'i18next';

/** "6 Jan", with the year when it is not this one. */
export const formatDay = time => format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');

/** "6 Jan, 4:05 pm" */
export const formatMoment = time => `${formatDay(time)}, ${format(time, 'h:mm aaa')}`;

/** "3 hours ago" */
export const formatAgo = time =>
  differenceInSeconds(Date.now(), time) < 60
    ? t('common.justNow')
    : t('common.ago', { time: formatDistanceToNowStrict(time, { roundingMethod: 'floor' }) });
