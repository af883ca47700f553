import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { createI18n } from '../../../i18n/createI18n';
import { getFormatters } from '../../../i18n/formatters';
import { describeExpiry } from '../describeExpiry';

const NOW = Date.parse('2026-03-10T09:00:00Z');

function getExpiryText(expiresAt: number | null) {
  const { locale, clock } = createTestDevice({ utcOffsetMinutes: 0 }).platform;
  const i18n = createI18n(locale);
  return describeExpiry(i18n.t, getFormatters(i18n, clock), expiresAt, NOW);
}

it('describes a link without an expiry', () => {
  expect(getExpiryText(null)).toBe('Never expires');
});

it.each(['2026-03-17T08:59:00Z', '2026-03-17T09:01:00Z'])(
  "gives a new link 7 days when the server's clock differs (expiresAt=%s)",
  (expiresAt) => {
    expect(getExpiryText(Date.parse(expiresAt))).toBe('Expires in 7 days');
  },
);

it('gives the time on the last day', () => {
  expect(getExpiryText(Date.parse('2026-03-11T08:30:00Z'))).toContain('08:30');
});
