import ExifReader from 'exifreader';

import { captureTestPhoto } from '../../../../dev/testing/captureTestPhoto';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import {
  decodePixels,
  findDifferentPixels,
  getColor,
  hasWatermarkText,
} from '../../../../dev/testing/jpegPixels';
import { createPaint, encodeJpeg, renderImage, runInSkiaScope } from '../../imaging/skiaSteps';
import { createServiceContext } from '../../ServiceContext';

let device;
let context;
let skia;

beforeEach(async () => {
  device = createTestDevice({
    coordinates: { lat: 51.76241, lng: -0.31789 },
    utcOffsetMinutes: -420,
  });
  context = await createServiceContext(device.platform);
  skia = await device.platform.imageProcessor.runSkiaTask((api) => api, null);
  jest.spyOn(device.platform.clock, 'getTime').mockReturnValue(Date.parse('2026-03-11T06:30:00Z'));
});

async function captureJpegs(overrides = {}) {
  const { localPath, thumbnailPath } = await captureTestPhoto(device, context, overrides);
  return {
    photoBytes: device.readFile(`Documents/${localPath}`),
    thumbnailBytes: device.readFile(`Documents/${thumbnailPath}`),
    sceneBytes: device.state.getState().cameraScene,
  };
}

/** Upright, it is 600 x 450 and white, with a red top left quarter and a blue top right one. */
function buildOrientedJpeg(orientation) {
  // The stored quarters that each orientation shows at the top left and right, in reading order.
  const quarters = [
    [0, 1],
    [1, 0],
    [3, 2],
    [2, 3],
    [0, 2],
    [2, 0],
    [3, 1],
    [1, 3],
  ][orientation - 1];
  const [width, height] = orientation <= 4 ? [600, 450] : [450, 600];
  const jpegBytes = runInSkiaScope(skia, (scope) => {
    const image = renderImage(scope, { width, height }, (canvas) => {
      canvas.drawColor(skia.Color('white'));
      canvas.scale(width / 2, height / 2);
      quarters.forEach((quarter, index) => {
        const paint = createPaint(scope, ['red', 'blue'][index]);
        canvas.drawRect(skia.XYWHRect(quarter % 2, Math.floor(quarter / 2), 1, 1), paint);
      });
    });
    return encodeJpeg(image, 95);
  });
  const app1Hex = `ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`;
  return Uint8Array.from([0xff, 0xd8, ...Buffer.from(app1Hex, 'hex'), ...jpegBytes.subarray(2)]);
}

function describeImage(jpegBytes) {
  const pixels = decodePixels(skia, jpegBytes);
  const readChannels = (x) =>
    getColor(pixels, { x, y: 10 }).map((value) => Math.round(value / 255));
  const { width, height } = pixels;
  return { width, height, topLeft: readChannels(10), topRight: readChannels(width - 10) };
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('with EXIF orientation %i', (orientation) => {
  beforeEach(() => device.state.setState({ cameraScene: buildOrientedJpeg(orientation) }));

  it('saves an upright photo and an upright 400 px thumbnail', async () => {
    const { photoBytes, thumbnailBytes } = await captureJpegs();

    const corners = { topLeft: [1, 0, 0], topRight: [0, 0, 1] };
    expect(describeImage(photoBytes)).toEqual({ width: 600, height: 450, ...corners });
    expect(describeImage(thumbnailBytes)).toEqual({ width: 400, height: 300, ...corners });
  });

  it('draws the watermark at the bottom left only', async () => {
    const { photoBytes, sceneBytes } = await captureJpegs();

    const points = findDifferentPixels(
      decodePixels(skia, photoBytes),
      decodePixels(skia, sceneBytes),
    );
    expect(points.length).toBeGreaterThan(1000);
    expect(points.filter(({ x, y }) => x > 200 || y < 380)).toEqual([]);
  });
});

it('burns the local time and the signed coordinates into the pixels', async () => {
  const jpegs = await captureJpegs();

  expect(hasWatermarkText(skia, jpegs, ['2026-03-10 23:30', '51.76241, -0.31789'])).toBe(true);
  expect(hasWatermarkText(skia, jpegs, ['2026-03-11 23:30', '51.76241, -0.31789'])).toBe(false);
  expect(hasWatermarkText(skia, jpegs, ['2026-03-10 23:30', '51.76241,  0.31789'])).toBe(false);
});

it('draws nothing when the watermark is off', async () => {
  const { photoBytes, sceneBytes } = await captureJpegs({ watermarked: false });

  expect(
    findDifferentPixels(decodePixels(skia, photoBytes), decodePixels(skia, sceneBytes)),
  ).toEqual([]);
});

describe('EXIF', () => {
  async function captureExif(overrides = {}) {
    const { photoBytes } = await captureJpegs(overrides);
    return ExifReader.load(Buffer.from(photoBytes), { expanded: true });
  }

  it('holds the capture time, its offset and an upright orientation', async () => {
    expect((await captureExif()).exif).toMatchObject({
      DateTimeOriginal: { description: '2026:03:10 23:30:00' },
      OffsetTimeOriginal: { description: '-07:00' },
      Orientation: { value: 1 },
    });
  });

  it('holds the fields that the Exif standard requires', async () => {
    expect((await captureExif()).exif).toMatchObject({
      XResolution: { value: [72, 1] },
      YResolution: { value: [72, 1] },
      ResolutionUnit: { description: 'inches' },
      YCbCrPositioning: { description: 'centered' },
      ComponentsConfiguration: { description: 'YCbCr' },
      FlashpixVersion: { description: '0100' },
      ColorSpace: { description: 'sRGB' },
      PixelXDimension: { value: 300 },
      PixelYDimension: { value: 400 },
    });
  });

  it('holds the position that the watermark shows', async () => {
    expect((await captureExif()).gps).toEqual({
      Latitude: expect.closeTo(51.76241, 6),
      Longitude: expect.closeTo(-0.31789, 6),
    });
  });

  it("holds no position with the watermark off, even if the camera's file had one", async () => {
    device.state.setState({ cameraScene: (await captureJpegs()).photoBytes });

    expect((await captureExif({ watermarked: false })).gps).toBeUndefined();
  });
});
