import { Images } from 'react-native-nitro-image';
import { createWorkletRuntime } from 'react-native-worklets';

import { createImageProcessor } from '../imageProcessor';

jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(() => ({})),
  runOnRuntimeAsync: jest.fn(),
}));

const RESIZE_REQUEST = {
  sourcePath: '/a.jpg',
  targetPath: '/b.jpg',
  width: 3,
  height: 4,
  quality: 80,
};

function mockImages() {
  const resizedImage = { saveToFileAsync: jest.fn(), dispose: jest.fn() };
  const sourceImage = { resizeAsync: async () => resizedImage, dispose: jest.fn() };
  Images.loadFromFileAsync.mockResolvedValue(sourceImage);
  return { sourceImage, resizedImage };
}

it('runs every Skia task on one runtime', async () => {
  const { runSkiaTask } = createImageProcessor();

  await Promise.all([runSkiaTask(jest.fn(), 1), runSkiaTask(jest.fn(), 2)]);

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});

it('disposes the source image only after the resized image is saved', async () => {
  const { sourceImage, resizedImage } = mockImages();

  await createImageProcessor().resizeJpeg(RESIZE_REQUEST);

  const [saveOrder] = resizedImage.saveToFileAsync.mock.invocationCallOrder;
  const [disposeOrder] = sourceImage.dispose.mock.invocationCallOrder;
  expect(disposeOrder).toBeGreaterThan(saveOrder);
});

it('disposes both images when the save fails', async () => {
  const { sourceImage, resizedImage } = mockImages();
  resizedImage.saveToFileAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(createImageProcessor().resizeJpeg(RESIZE_REQUEST)).rejects.toThrow('No space left');

  expect(sourceImage.dispose).toHaveBeenCalled();
  expect(resizedImage.dispose).toHaveBeenCalled();
});

it('reduces a large image by at most half in each step', async () => {
  const widths: number[] = [];
  function createImage(width: number, height: number) {
    widths.push(width);
    return {
      width,
      height,
      resizeAsync: createImage,
      saveToFileAsync: jest.fn(),
      dispose: jest.fn(),
    };
  }
  Images.loadFromFileAsync.mockResolvedValue(createImage(3024, 4032));

  await createImageProcessor().resizeJpeg({ ...RESIZE_REQUEST, width: 600, height: 800 });

  expect(widths).toEqual([3024, 1512, 756, 600]);
});
