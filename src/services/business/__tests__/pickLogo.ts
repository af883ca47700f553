import type { TestPhone } from '../../../../dev/testing/testPhone';
import { renderImage, runInSkiaScope } from '../../imaging/skiaSteps';
import { chooseLogo } from '../businessDetails';

export function createPng({ context }: TestPhone, size = { width: 60, height: 20 }) {
  return context.platform.imageProcessor.runSkiaTask(
    (skia) =>
      runInSkiaScope(skia, (scope) =>
        renderImage(scope, size, (canvas) => canvas.clear(skia.Color('teal'))).encodeToBytes(),
      ),
    null,
  );
}

/** Chooses `bytes` in the document picker. */
export function pickLogo({ device, context }: TestPhone, bytes: Uint8Array) {
  const file = { name: 'logo.png', mimeType: 'image/png', bytes };
  jest.spyOn(device.systemUi, 'pickImage').mockResolvedValueOnce(file);
  return chooseLogo(context);
}
