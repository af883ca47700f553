import { memoize, range } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';

import { checkPdf, listPdfImages, readPdfInfo } from '../../../../dev/testing/readPdf';
import type { ResizeRequest } from '../../../platform/ImageProcessor';
import type { Platform } from '../../../platform/Platform';
import { createExportFixture } from './exportFixture';

const SCENE_SIZE = { width: 1200, height: 1600 };

/** Every photo of these tests has the same bytes, so each size needs to be computed only once. */
function cacheResizes({ files, imageProcessor }: Platform) {
  const { resizeJpeg } = imageProcessor;
  const getResizedBytes = memoize(
    async (request: ResizeRequest) => {
      await resizeJpeg(request);
      return files.readFile(request.targetPath);
    },
    { getCacheKey: ({ width }) => width },
  );
  imageProcessor.resizeJpeg = async (request) =>
    files.writeFile(request.targetPath, await getResizedBytes(request));
}

/** Samples, at each read of an image, how many bytes have been read and not yet written. */
function sampleBufferedBytes({ files }: Platform) {
  const { readFile, createFileWriter } = files;
  const samples: number[] = [];
  let bufferedBytes = 0;
  files.createFileWriter = (outputPath) => {
    const writer = createFileWriter(outputPath);
    files.readFile = async (path) => {
      // A real read ends in a later turn of the event loop, and the stand-in's does not.
      const bytes = await setImmediate(readFile(path));
      samples.push(bufferedBytes);
      bufferedBytes += bytes.length;
      return bytes;
    };
    return {
      ...writer,
      writeBytes(bytes) {
        bufferedBytes -= bytes.length;
        writer.writeBytes(bytes);
      },
    };
  };
  return samples;
}

describe('500 photos at 4 a page', () => {
  let file: Uint8Array;
  let bufferedByteSamples: number[];

  beforeAll(async () => {
    const { device, addPhotos, runExport } = await createExportFixture();
    await addPhotos(range(500).map(() => ({})));
    cacheResizes(device.platform);
    bufferedByteSamples = sampleBufferedBytes(device.platform);
    ({ file } = await runExport({ photosPerPage: 4 }));
  });

  it('make a valid file of 126 pages', () => {
    expect(checkPdf(file)).toContain('No syntax or stream encoding errors');
    expect(readPdfInfo(file)).toMatch(/Pages: +126\n/);
  });

  it('are written while less than 3% of the file is in memory', () => {
    expect(bufferedByteSamples.length).toBeGreaterThan(500);
    expect(Math.max(...bufferedByteSamples)).toBeLessThan(0.03 * file.length);
  });
});

it('refuses 501 photos', async () => {
  const { addPhotos, runExport } = await createExportFixture();
  await addPhotos(range(501).map(() => ({})));

  await expect(runExport()).rejects.toMatchObject({
    code: 'report_too_large',
    values: { photoCount: 501, maxCount: 500 },
  });
});

it('keeps 150 detailed photos at 4 a page within 18 MB', async () => {
  const fixture = await createExportFixture({}, { cameraScene: 'fence-before' });
  await fixture.addPhotos(range(150).map(() => SCENE_SIZE));
  cacheResizes(fixture.device.platform);

  const { bytes } = await fixture.runExport({ photosPerPage: 4 });

  expect(bytes).toBeLessThanOrEqual(18e6);
});

it('downscales a photo for its layout and keeps the aspect ratio', async () => {
  const { addPhotos, runExport } = await createExportFixture({}, { cameraScene: 'room-after' });
  await addPhotos([SCENE_SIZE]);

  const { file } = await runExport({ photosPerPage: 4 });

  expect(listPdfImages(file, 2)).toEqual([{ width: 750, height: 1000 }]);
});
