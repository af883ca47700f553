import type { TFunction } from 'i18next';

export interface NumberFormatters {
  formatCount: (count: number) => string;
  /** Decimal units, as the phone's own storage settings use. */
  formatBytes: (bytes: number) => string;
  formatDistance: (distanceM: number) => string;
}

export function createNumberFormatters(locale: string, t: TFunction): NumberFormatters {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  function formatMeasure(value: number, unit: 'kB' | 'MB' | 'GB' | 'm' | 'km'): string {
    const roundedValue = value < 100 ? value : Math.round(value);
    return t(`common.units.${unit}`, { value: numberFormat.format(roundedValue) });
  }

  return {
    formatCount: (count) => numberFormat.format(count),
    formatBytes(bytes) {
      const kilobytes = Math.ceil(bytes / 1e3);
      if (kilobytes < 1000) {
        return formatMeasure(kilobytes, 'kB');
      }
      const megabytes = bytes / 1e6;
      return Math.round(megabytes) < 1000
        ? formatMeasure(megabytes, 'MB')
        : formatMeasure(bytes / 1e9, 'GB');
    },
    formatDistance(distanceM) {
      const meters = Math.round(distanceM);
      return meters < 1000 ? formatMeasure(meters, 'm') : formatMeasure(meters / 1000, 'km');
    },
  };
}
