import { millisecondsInDay } from 'date-fns/constants';
import { memoize, upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { type CaptureTime, getWallClockDate } from '../domain/capture/captureTime';
import type { Clock } from '../platform/Clock';

const DAYS_PER_WEEK = 7;

const DATE_STYLES = {
  time: { hour: '2-digit', minute: '2-digit' },
  weekday: { weekday: 'long' },
  shortDay: { day: 'numeric', month: 'short' },
  shortDate: { day: 'numeric', month: 'short', year: 'numeric' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** A photo is shown in the offset where it was taken, epoch milliseconds in the phone's zone. */
type Time = CaptureTime | number;

export interface DateFormatters {
  /** 09:41 */
  formatTime: (time: Time) => string;
  /** 8 Jan 2027 */
  formatDate: (time: Time) => string;
  /** 8 Jan 2027, 09:41 */
  formatDateTime: (time: Time) => string;
  /** 8 Jan, with the year unless it is the current one. */
  formatDay: (time: Time) => string;
  /** Today, Yesterday, Tuesday, 18 Dec */
  formatRelativeDay: (time: Time) => string;
  /** Today, Yesterday, Monday 4 January, 18 December 2025 */
  formatDayHeading: (time: Time) => string;
}

export function createDateFormatters(locale: string, t: TFunction, clock: Clock): DateFormatters {
  // On Hermes, constructing an Intl object takes milliseconds.
  const getFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  function toWallClockDate(time: Time): Date {
    return getWallClockDate(
      typeof time === 'number'
        ? { takenAt: time, utcOffsetMinutes: clock.getUtcOffsetMinutes(time) }
        : time,
    );
  }

  function formatInStyle(time: Time, style: DateStyle): string {
    // Spanish weekdays are lowercase, and here they stand beside "Hoy" and "Ayer".
    return upperFirst(getFormat(style).format(toWallClockDate(time)));
  }

  function getAgeInDays(time: Time): number {
    const getDayIndex = (value: Time): number =>
      Math.floor(toWallClockDate(value).getTime() / millisecondsInDay);
    return getDayIndex(clock.getTime()) - getDayIndex(time);
  }

  function isInCurrentYear(time: Time): boolean {
    const currentYear = toWallClockDate(clock.getTime()).getUTCFullYear();
    return toWallClockDate(time).getUTCFullYear() === currentYear;
  }

  function findDayName(time: Time): string | undefined {
    return [t('common.today'), t('common.yesterday')][getAgeInDays(time)];
  }

  function formatDay(time: Time): string {
    return formatInStyle(time, isInCurrentYear(time) ? 'shortDay' : 'shortDate');
  }

  return {
    formatTime: (time) => formatInStyle(time, 'time'),
    formatDate: (time) => formatInStyle(time, 'shortDate'),
    formatDateTime: (time) => `${formatInStyle(time, 'shortDate')}, ${formatInStyle(time, 'time')}`,
    formatDay,
    formatRelativeDay(time) {
      const ageInDays = getAgeInDays(time);
      const isInLastWeek = ageInDays >= 0 && ageInDays < DAYS_PER_WEEK;
      return findDayName(time) ?? (isInLastWeek ? formatInStyle(time, 'weekday') : formatDay(time));
    },
    formatDayHeading: (time) =>
      findDayName(time) ?? formatInStyle(time, isInCurrentYear(time) ? 'longDay' : 'longDate'),
  };
}
