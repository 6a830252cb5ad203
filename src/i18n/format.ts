import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { t } from '.';

type Moment = string | number;

const formatter = (options: Intl.DateTimeFormatOptions) => {
  // Building a formatter is slow, so it waits for its first use.
  let format: Intl.DateTimeFormat | undefined;
  return (moment: Moment) =>
    (format ??= new Intl.DateTimeFormat(undefined, options)).format(
      new Date(moment),
    );
};

const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export const formatTime = formatter(TIME);
export const formatDate = formatter({
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});
export const formatDateTime = formatter({
  day: 'numeric',
  month: 'short',
  ...TIME,
});

export function formatAge(moment: Moment, now: number) {
  const then = new Date(moment).getTime();
  if (then > now + 60_000) {
    return formatDateTime(then);
  }
  return now - then < 60_000
    ? t('common.justNow')
    : formatDistanceStrict(then, now, {
        addSuffix: true,
        roundingMethod: 'floor',
      });
}

export const formatCountdown = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
