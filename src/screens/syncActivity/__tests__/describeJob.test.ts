import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import type { SyncActivityItem } from '../../../database/syncActivityQueries';
import { createI18n } from '../../../i18n/createI18n';
import { getFormatters } from '../../../i18n/formatters';
import { describeJobError } from '../describeJob';
import { buildActivityItem } from './buildActivityItem';

function getErrorText(overrides: Partial<SyncActivityItem>) {
  const { locale, clock } = createTestDevice({ utcOffsetMinutes: 0 }).platform;
  const i18n = createI18n(locale);
  return describeJobError(i18n.t, getFormatters(i18n, clock), buildActivityItem(overrides));
}

it('says that a photo whose upload failed is still on the phone', () => {
  expect(getErrorText({ state: 'failed', lastError: 'needs_connection' })).toBe(
    "The server didn't answer. Still safe on this phone.",
  );
});

it('does not call a missing file safe', () => {
  expect(getErrorText({ state: 'failed', lastError: 'file_missing' })).toBe(
    "The photo's file can't be found on this phone.",
  );
});

it('gives the time of the next attempt', () => {
  const nextAttemptAt = Date.parse('2026-03-10T09:41:00Z');

  expect(getErrorText({ lastError: 'server_error', nextAttemptAt })).toContain('Next try at 09:41');
});

it('hides the previous error while a retry runs', () => {
  expect(getErrorText({ state: 'running', lastError: 'server_error' })).toBeNull();
});
