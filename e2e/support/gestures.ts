import type { Locator } from '@playwright/test';

import type { Point } from '../../src/domain/geometry';

/** Each path is one finger's, in fractions of the element's size, and all have one length. */
export async function dragFingers(target: Locator, ...paths: Point[][]): Promise<void> {
  // Waits until no transition moves the element.
  await target.hover({ trial: true });
  const box = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
  const session = await target.page().context().newCDPSession(target.page());
  for (const index of paths[0].keys()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map((path, id) => ({
        id,
        x: box.x + path[index].x * box.width,
        y: box.y + path[index].y * box.height,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function buildLine([startX, startY]: number[], [endX, endY]: number[]): Point[] {
  const stepCount = 10;
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: startX + ((endX - startX) * index) / stepCount,
    y: startY + ((endY - startY) * index) / stepCount,
  }));
}
