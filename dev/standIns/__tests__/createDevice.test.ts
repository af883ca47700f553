import { createTestDevice } from '../../testing/createTestDevice';

const BYTES = new Uint8Array([1, 2, 3, 4]);

it('keeps committed rows and rolls back the open transaction on a relaunch', async () => {
  const device = createTestDevice();
  const { execute } = device.platform.sqlConnection;
  await execute('CREATE TABLE notes (text)', []);
  await execute('INSERT INTO notes VALUES (?)', ['committed']);
  await execute('BEGIN', []);
  await execute('INSERT INTO notes VALUES (?)', ['uncommitted']);

  const { sqlConnection } = device.relaunchApp();

  expect(await sqlConnection.execute('SELECT text FROM notes', [])).toEqual([['committed']]);
});

it('neither runs nor settles a call from a killed process', async () => {
  const device = createTestDevice();
  const { files } = device.platform;
  const onSettled = jest.fn();

  device.killApp();
  files.writeFile(`${files.documentDirectory}/a.bin`, BYTES).finally(onSettled);
  await new Promise(setImmediate);

  expect(onSettled).not.toHaveBeenCalled();
  expect(device.listFiles()).toEqual([]);
});

it('serves files only under the new storage root after it changes', async () => {
  const device = createTestDevice();
  const previousPath = `${device.platform.files.documentDirectory}/a.bin`;
  await device.platform.files.writeFile(previousPath, BYTES);

  const { files } = device.relaunchApp({ storageRoot: '/data/updated' });

  expect(await files.exists(previousPath)).toBe(false);
  expect(await files.readFile(`${files.documentDirectory}/a.bin`)).toEqual(BYTES);
});

it('rejects a query with duplicate column names', async () => {
  const { sqlConnection } = createTestDevice().platform;

  await expect(sqlConnection.execute('SELECT 1 AS id, 2 AS id', [])).rejects.toThrow('id,id');
});

it('resizes a captured JPEG with Skia', async () => {
  const device = createTestDevice();
  const { files, imageProcessor } = device.platform;
  const sourcePath = await device.capturePhoto();
  const targetPath = `${files.cacheDirectory}/resized.jpg`;

  await imageProcessor.resizeJpeg({ sourcePath, targetPath, width: 30, height: 40, quality: 80 });

  const width = await imageProcessor.runSkiaTask(
    (skia, bytes) => skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes)).width(),
    await files.readFile(targetPath),
  );
  expect(width).toBe(30);
});

it('ends a location watch with an error when access is revoked', async () => {
  const device = createTestDevice();
  const onPosition = jest.fn();
  const onError = jest.fn();
  await device.platform.location.watchPosition(onPosition, onError);

  device.state.setState({ locationAccess: 'blocked' });
  device.state.setState({ locationAccess: 'granted' });

  expect(onPosition).toHaveBeenCalledTimes(1);
  expect(onError).toHaveBeenCalledTimes(1);
});
