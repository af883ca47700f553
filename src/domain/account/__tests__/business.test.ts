import { parseBusinessField } from '../business';
import { applyBusinessEdit, assignBusinessOwner, EMPTY_BUSINESS_RECORD } from '../businessRecord';

const SAM = { id: 'sam', email: 'sam@example.com', displayName: 'Sam', createdAt: 0 };

describe('parseBusinessField', () => {
  it.each([
    ['name', '  Reyes\nKitchens ', 'Reyes Kitchens'],
    ['phone', '\u202A+44 117\u00A0496 0123\u202C', '+44 117 496 0123'],
    ['email', ' Sam@Example.com ', 'sam@example.com'],
    ['email', '  ', ''],
  ] as const)('cleans the %s %j', (field, input, expected) => {
    expect(parseBusinessField(field, input)).toBe(expected);
  });

  it.each([
    ['name', 'a'.repeat(81), 'text_too_long'],
    ['phone', '1'.repeat(41), 'text_too_long'],
    ['email', 'sam@example', 'email_invalid'],
  ] as const)('refuses an invalid %s', (field, input, code) => {
    expect(() => parseBusinessField(field, input)).toThrow(expect.objectContaining({ code }));
  });
});

describe('applyBusinessEdit', () => {
  it('marks only the changed fields as unsent', () => {
    const record = applyBusinessEdit(EMPTY_BUSINESS_RECORD, { name: '', phone: '0117' });

    expect(record.unsentFields).toEqual(['phone']);
  });
});

describe('assignBusinessOwner', () => {
  const syncedRecord = {
    ...assignBusinessOwner(applyBusinessEdit(EMPTY_BUSINESS_RECORD, { name: 'Reyes' }), SAM),
    unsentFields: [],
  };

  it('resends the details to a new account with the same address', () => {
    expect(assignBusinessOwner(syncedRecord, { ...SAM, id: 'new' }).unsentFields).toEqual(['name']);
  });

  it('clears the details for another person', () => {
    const dana = { ...SAM, id: 'dana', email: 'dana@example.com' };

    expect(assignBusinessOwner(syncedRecord, dana).details).toEqual(EMPTY_BUSINESS_RECORD.details);
  });
});
