import ExifReader from 'exifreader';

import { captureTestPhoto } from '../../../../dev/testing/captureTestPhoto';
import { createSolidJpeg, decodePixels, hasColorAt } from '../../../../dev/testing/jpegPixels';
import { createTestPhone } from '../../../../dev/testing/testPhone';
import { updatePhotos } from '../../../database/photoQueries';
import { getComparisonLayout } from '../../../domain/photos/comparison';
import { MARKUP_COLORS } from '../../../domain/photos/markup';
import { LIGHT_COLORS } from '../../../theme/colors';
import { setPhotoMarkup } from '../../library/editPhotos';
import { resolvePath } from '../../library/photoPaths';
import { prepareComparison } from '../prepareComparison';
import { preparePhotos } from '../preparePhotos';

const PORTRAIT = { width: 600, height: 800 };
const LANDSCAPE = { width: 800, height: 600 };
/** Crosses the centre of a portrait photo. */
const MARKUP = [{ color: 'yellow', path: 'M 100 500 L 650 500' }];
const CONTROLS = { signal: new AbortController().signal, onProgress: () => undefined };

let device, context, files, skia;

beforeEach(async () => {
  ({ device, context } = await createTestPhone());
  files = device.platform.files;
  skia = await device.platform.imageProcessor.runSkiaTask((api) => api, null);
});

function captureColor(color = 'gray', size = PORTRAIT, options = {}) {
  device.state.setState({ cameraScene: createSolidJpeg(skia, size, color) });
  return captureTestPhoto(device, context, { watermarked: false, ...options });
}

async function prepareMarkedPhoto(options = {}) {
  const photo = await captureColor('gray', PORTRAIT, options);
  await setPhotoMarkup(context, photo.id, MARKUP);
  const [path] = await preparePhotos(context, [photo.id], CONTROLS);
  return { photo, sentBytes: await files.readFile(path) };
}

const listCacheFiles = () => device.listFiles().filter((path) => path.startsWith('Caches/'));

describe('preparePhotos', () => {
  it('draws markup on a full-size copy and leaves the original as it is', async () => {
    const { photo, sentBytes } = await prepareMarkedPhoto();

    const pixels = decodePixels(skia, sentBytes);
    expect([pixels.width, pixels.height]).toEqual([600, 800]);
    expect(hasColorAt(pixels, { x: 0.5, y: 0.5 }, MARKUP_COLORS.yellow)).toBe(true);
    expect(await files.computeSha256(resolvePath(files, photo.localPath))).toBe(photo.sha256);
  });

  it.each([true, false])(
    'gives a marked copy GPS only if watermarked (%s)',
    async (watermarked) => {
      const { sentBytes } = await prepareMarkedPhoto({ watermarked });

      const { exif, gps } = ExifReader.load(Buffer.from(sentBytes), { expanded: true });
      expect(exif.DateTimeOriginal).toBeDefined();
      expect(gps !== undefined).toBe(watermarked);
    },
  );

  it('numbers the second of two photos with one name', async () => {
    const photoIds = [(await captureColor()).id, (await captureColor()).id];
    await context.database.runTransaction((transaction) =>
      updatePhotos(transaction, photoIds, { fileName: 'JOB.jpg' }),
    );

    const paths = await preparePhotos(context, photoIds, CONTROLS);

    expect(paths.map((path) => path.split('/').at(-1))).toEqual(['JOB.jpg', 'JOB (2).jpg']);
  });

  it('reports a disk that fills up, and leaves no file', async () => {
    const photoIds = [(await captureColor()).id, (await captureColor()).id];
    const onProgress = ({ completedCount }) =>
      device.state.setState({ isDiskFull: completedCount === 1 });

    const result = preparePhotos(context, photoIds, { ...CONTROLS, onProgress });

    await expect(result).rejects.toMatchObject({ code: 'export_storage_full' });
    expect(listCacheFiles()).toEqual([]);
  });

  it('leaves no file when it is cancelled', async () => {
    const photoIds = [(await captureColor()).id, (await captureColor()).id];
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(preparePhotos(context, photoIds, controls)).rejects.toMatchObject({
      name: 'AbortError',
    });
    expect(listCacheFiles()).toEqual([]);
  });

  it('reports an original that is missing from the disk', async () => {
    const photo = await captureColor();
    await files.deletePath(resolvePath(files, photo.localPath));

    await expect(preparePhotos(context, [photo.id], CONTROLS)).rejects.toMatchObject({
      code: 'file_missing',
    });
  });

  it('refuses more than 100 photos', async () => {
    const photoIds = Array.from({ length: 101 }, (_, index) => String(index));

    await expect(preparePhotos(context, photoIds, CONTROLS)).rejects.toMatchObject({
      code: 'send_too_large',
    });
  });
});

describe('prepareComparison', () => {
  async function renderComparison(pair, arrangement) {
    const [path] = await prepareComparison(context, pair, arrangement, CONTROLS);
    return decodePixels(skia, await files.readFile(path));
  }

  it.each([
    ['portrait', 'sideBySide', PORTRAIT, PORTRAIT],
    ['landscape', 'stacked', LANDSCAPE, LANDSCAPE],
    ['mixed', 'sideBySide', PORTRAIT, LANDSCAPE],
  ])('draws and labels both %s photos, %s', async (_, arrangement, beforeSize, afterSize) => {
    const photoColors = { before: '#FF0000', after: '#0000FF' };
    const before = await captureColor(photoColors.before, beforeSize);
    const after = await captureColor(photoColors.after, afterSize);

    const pixels = await renderComparison({ before, after }, arrangement);

    const layout = getComparisonLayout({ before, after }, arrangement);
    const longEdge = Math.max(layout.width, layout.height);
    const hasColor = (x, y, color) =>
      hasColorAt(pixels, { x: x / layout.width, y: y / layout.height }, color);
    for (const side of ['before', 'after']) {
      const { x, y, width, height } = layout[side];
      expect(hasColor(x + width - 20, y + height - 20, photoColors[side])).toBe(true);
      expect(hasColor(x + longEdge * 0.03, y + longEdge * 0.04, LIGHT_COLORS[side])).toBe(true);
    }
  });

  it('draws markup on the photo that has it', async () => {
    const pair = {
      before: await captureColor(),
      after: { ...(await captureColor()), markup: MARKUP },
    };

    const pixels = await renderComparison(pair, 'sideBySide');

    expect(hasColorAt(pixels, { x: 0.25, y: 0.5 }, MARKUP_COLORS.yellow)).toBe(false);
    expect(hasColorAt(pixels, { x: 0.75, y: 0.5 }, MARKUP_COLORS.yellow)).toBe(true);
  });
});
