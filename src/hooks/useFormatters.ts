import { useTranslation } from 'react-i18next';

import { type Formatters, getFormatters } from '../i18n/formatters';
import { useServiceContext } from './useServiceContext';

export function useFormatters(): Formatters {
  const { i18n, platform } = useServiceContext();
  // Subscribes the component to language changes.
  useTranslation();
  return getFormatters(i18n, platform.clock);
}
