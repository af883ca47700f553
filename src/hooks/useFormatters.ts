import { useTranslation } from 'react-i18next';

import { type Formatters, getFormatters } from '../i18n/formatters';
import { useIsInForeground } from './useIsInForeground';
import { useServiceContext } from './useServiceContext';

export function useFormatters(): Formatters {
  const { i18n, platform } = useServiceContext();
  // Subscribes the component to language changes.
  useTranslation();
  // "Today" can have become "Yesterday" by the time that the app returns to the foreground.
  useIsInForeground();
  return getFormatters(i18n, platform.clock);
}
