import { crc32 } from 'node:zlib';

import { createTestPhone, restartServices } from '../../../../dev/testing/testPhone';
import { chooseLogo, getBusinessDetails, removeLogo, saveBusinessText } from '../businessDetails';
import { createPng, pickLogo } from './pickLogo';

/** Rewrites the dimensions and the checksum of the IHDR chunk. */
function setPngSize(pngBytes: Uint8Array, edgeLength: number) {
  const bytes = Buffer.from(pngBytes);
  bytes.writeUInt32BE(edgeLength, 16);
  bytes.writeUInt32BE(edgeLength, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

it('keeps the details over a restart, without an account', async () => {
  const phone = await createTestPhone();
  const text = { name: 'Reyes Kitchens', phone: '0117 496 0123', email: 'sam@example.com' };
  await saveBusinessText(phone.context, text);

  await restartServices(phone);

  expect(await getBusinessDetails(phone.context)).toEqual({ ...text, logo: null });
});

it('stores a downscaled logo', async () => {
  const phone = await createTestPhone();

  await pickLogo(phone, await createPng(phone, { width: 2048, height: 512 }));

  const png = Buffer.from(phone.device.readFile(phone.device.listFiles()[0]));
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([512, 128]);
});

it('keeps only the file of the latest logo', async () => {
  const phone = await createTestPhone();
  await pickLogo(phone, await createPng(phone));

  await pickLogo(phone, await createPng(phone));

  const { logo } = await getBusinessDetails(phone.context);
  expect(phone.device.listFiles()).toEqual([`Documents/${logo?.path}`]);
});

it('deletes the file of a removed logo', async () => {
  const phone = await createTestPhone();
  await pickLogo(phone, await createPng(phone));

  await removeLogo(phone.context);

  expect(phone.device.listFiles()).toEqual([]);
});

it('keeps the logo when the picker is cancelled', async () => {
  const phone = await createTestPhone();
  await pickLogo(phone, await createPng(phone));

  await chooseLogo(phone.context);

  expect((await getBusinessDetails(phone.context)).logo).toMatchObject({ width: 60, height: 20 });
});

it.each([
  ['an empty file', 'logo_unreadable', () => new Uint8Array()],
  ['a file that is no image', 'logo_unreadable', () => Buffer.from('%PDF-1.4')],
  [
    'a PNG without its pixel data',
    'logo_unreadable',
    (png: Uint8Array) => png.slice(0, Buffer.from(png).indexOf('IDAT') + 6),
  ],
  ['a file above 10 MB', 'logo_too_large', () => new Uint8Array(10_000_001)],
  [
    'a small file of 400 megapixels',
    'logo_too_large',
    (png: Uint8Array) => setPngSize(png, 20_000),
  ],
])('refuses %s with %s and keeps the previous logo', async (_description, code, getBytes) => {
  const phone = await createTestPhone();
  const png = await createPng(phone);
  await pickLogo(phone, png);
  const expectedFiles = phone.device.listFiles();

  await expect(pickLogo(phone, getBytes(png))).rejects.toMatchObject({ code });
  expect(phone.device.listFiles()).toEqual(expectedFiles);
});
