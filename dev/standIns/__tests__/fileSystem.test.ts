import { unzipSync } from 'fflate';

import { createTestDevice } from '../../testing/createTestDevice';

const BYTES = new Uint8Array([1, 2, 3, 4]);

it('rejects a write into a missing directory', async () => {
  const { files } = createTestDevice().platform;

  await expect(files.writeFile(`${files.cacheDirectory}/a/b.bin`, BYTES)).rejects.toThrow('ENOENT');
});

it.each(['copyFile', 'moveFile'])('%s rejects an existing target', async (method) => {
  const { files } = createTestDevice().platform;
  const sourcePath = `${files.cacheDirectory}/a.bin`;
  const targetPath = `${files.cacheDirectory}/b.bin`;
  await files.writeFile(sourcePath, BYTES);
  await files.writeFile(targetPath, BYTES);

  await expect(files[method](sourcePath, targetPath)).rejects.toThrow('EEXIST');
});

it('leaves a partial file when the disk is full', async () => {
  const device = createTestDevice({ isDiskFull: true });
  const { files } = device.platform;

  await expect(files.writeFile(`${files.cacheDirectory}/a.bin`, BYTES)).rejects.toThrow('ENOSPC');

  expect(device.readFile('Caches/a.bin')).toEqual(new Uint8Array([1, 2]));
});

it('joins the chunks of a file writer', async () => {
  const { files } = createTestDevice().platform;
  const path = `${files.cacheDirectory}/abc.txt`;
  const writer = files.createFileWriter(path);

  writer.writeBytes(Buffer.from('a'));
  writer.writeBytes(Buffer.from('bc'));
  await writer.close();

  expect(await files.computeSha256(path)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('archives files and empty directories', async () => {
  const { files, zipArchiver } = createTestDevice().platform;
  const sourceDirectory = `${files.cacheDirectory}/staging`;
  const targetPath = `${files.cacheDirectory}/export.zip`;
  await files.createDirectory(`${sourceDirectory}/Baño`);
  await files.writeFile(`${sourceDirectory}/a.jpg`, BYTES);

  const { signal } = new AbortController();
  await zipArchiver.zipDirectory({ sourceDirectory, targetPath, signal, onProgress: jest.fn() });

  expect(unzipSync(await files.readFile(targetPath))).toEqual({
    'Baño/': new Uint8Array(),
    'a.jpg': BYTES,
  });
});
