import type { i18n as I18n } from 'i18next';

import type { Clock } from '../platform/Clock';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';

export interface Formatters extends DateFormatters, NumberFormatters {
  locale: string;
}

const formattersByI18n = new WeakMap<I18n, Formatters>();

/** Returns the same object until the language changes. */
export function getFormatters(i18n: I18n, clock: Clock): Formatters {
  const { language: locale, t } = i18n;
  const cachedFormatters = formattersByI18n.get(i18n);
  if (cachedFormatters?.locale === locale) {
    return cachedFormatters;
  }
  const formatters = {
    locale,
    ...createDateFormatters(locale, t, clock),
    ...createNumberFormatters(locale, t),
  };
  formattersByI18n.set(i18n, formatters);
  return formatters;
}
