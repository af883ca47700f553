import { NitroSQLite, open } from 'react-native-nitro-sqlite';

import { createSqlConnection } from '../sqlConnection';

jest.mock('react-native-nitro-sqlite', () => ({
  open: jest.fn(),
  NitroSQLite: { native: { close: jest.fn() } },
}));

const executeAsync = jest.fn();

function failNextOpen(message) {
  open.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  open.mockReturnValue({ executeAsync });
  executeAsync.mockResolvedValue({ rows: { _array: [] }, metadata: undefined });
});

it('orders values by column index, not by key order', async () => {
  executeAsync.mockResolvedValue({
    rows: { _array: [{ note: null, bytes: 0, id: 'photo-1' }] },
    metadata: {
      bytes: { name: 'bytes', index: 1 },
      note: { name: 'note', index: 2 },
      id: { name: 'id', index: 0 },
    },
  });

  const rows = await createSqlConnection().execute('select id, bytes, note from photos', []);

  expect(rows).toEqual([['photo-1', 0, null]]);
});

it('returns no rows for a statement without columns', async () => {
  expect(await createSqlConnection().execute('begin', [])).toEqual([]);
});

it('opens the database once', async () => {
  const connection = createSqlConnection();

  await Promise.all([connection.execute('begin', []), connection.execute('commit', [])]);

  expect(open).toHaveBeenCalledTimes(1);
});

it('reopens a connection that a previous JavaScript runtime left open', async () => {
  failNextOpen('Database jobroll.sqlite is already open. There is already a connection.');

  await createSqlConnection().execute('select ?', [1]);

  expect(NitroSQLite.native.close).toHaveBeenCalledWith('jobroll.sqlite');
  expect(executeAsync).toHaveBeenCalledWith('select ?', [1]);
});

it('rejects when the database cannot be opened for another reason', async () => {
  failNextOpen('unable to open database file');

  await expect(createSqlConnection().execute('begin', [])).rejects.toThrow('unable to open');
});
