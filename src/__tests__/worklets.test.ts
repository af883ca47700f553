import { readFileSync } from 'node:fs';

import { copyToWorkletRuntime } from '../../dev/testing/copyToWorkletRuntime';
import { createTestDevice } from '../../dev/testing/createTestDevice';
import { buildMarkupPath, MARKUP_TOOLS } from '../domain/photos/markupPaths';
import { readImageSize, renderLogo } from '../services/business/renderLogo';
import { renderPhoto } from '../services/capture/renderPhoto';
import { renderTextImage } from '../services/export/pdf/renderTextImage';
import { renderPicture } from '../services/send/renderPicture';

const jpegBytes = new Uint8Array(readFileSync('dev/testing/small-scene.jpg'));
const fontBytes = new Uint8Array(readFileSync('assets/fonts/Geist-Regular.ttf'));
const size = { width: 150, height: 200 };
const watermark = { lines: ['No GPS'], fontBytes };

const panel = {
  jpegBytes,
  rect: { x: 0, y: 0, ...size },
  markup: [{ color: 'red', path: 'M 100 100 L 500 500' }],
  label: { text: 'Before', fontBytes, fontSize: 12, textColor: 'black', backgroundColor: 'white' },
};

const textInput = {
  text: 'Кухня 厨房',
  isRightToLeft: false,
  fontBytes,
  fontSize: 24,
  isBold: true,
  lineHeight: 1.3,
  color: 'black',
  maxWidth: 200,
  maxLineCount: 2,
};

it.each([
  ['renderPhoto', renderPhoto, { rawBytes: jpegBytes, watermark }],
  ['renderPicture', renderPicture, { size, panels: [panel] }],
  ['renderTextImage', renderTextImage, textInput],
  ['renderLogo', renderLogo, { bytes: jpegBytes, size }],
  ['readImageSize', readImageSize, jpegBytes],
])('%s gives the same result when rebuilt from its serialized form', async (_name, task, input) => {
  const { runSkiaTask } = createTestDevice().platform.imageProcessor;
  const expected = await runSkiaTask(task, input);

  const actual = await runSkiaTask(copyToWorkletRuntime(task), copyToWorkletRuntime(input));

  expect(actual).not.toBeNull();
  expect(actual).toEqual(expected);
});

it.each(MARKUP_TOOLS)('builds the same %s path when rebuilt from its serialized form', (tool) => {
  const points = [
    { x: 10, y: 20 },
    { x: 300, y: 400 },
  ];

  expect(copyToWorkletRuntime(buildMarkupPath)(tool, points)).toBe(buildMarkupPath(tool, points));
});

it('rejects a worklet that calls a function without the directive', () => {
  const getWidth = () => 1;
  function getArea() {
    'worklet';
    return getWidth() ** 2;
  }

  expect(() => copyToWorkletRuntime(getArea)).toThrow('name=getWidth is not a worklet');
});
