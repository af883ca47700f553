import { millisecondsInDay } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import type { Formatters } from '../../i18n/formatters';

export function describeExpiry(
  t: TFunction,
  { formatDay, formatTime }: Formatters,
  expiresAt: number | null,
  now: number,
): string {
  if (expiresAt === null) {
    return t('team.links.neverExpires');
  }
  const remainingDays = (expiresAt - now) / millisecondsInDay;
  return remainingDays < 1
    ? t('team.links.expiresAt', { day: formatDay(expiresAt), time: formatTime(expiresAt) })
    : t('team.links.expiresInDays', { count: Math.round(remainingDays) });
}
