import type { Page } from '@playwright/test';

import type { Phone } from './Phone';

const MAX_ATTEMPT_COUNT = 6;
export const NARROW_VIEWPORT = { width: 320, height: 568 };

/** Saves the current screen as screenshots/NAME-dark.png and screenshots/NAME-light.png. */
export async function saveScreenshots(phone: Phone, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.setState({ colorScheme });
    await saveStableScreenshot(phone.page, `screenshots/${name}-${colorScheme}.png`);
  }
}

/** Saves the current screen on the smallest phone as screenshots/NAME-320.png. */
export async function saveNarrowScreenshot({ page }: Phone, name: string): Promise<void> {
  const viewport = page.viewportSize() ?? NARROW_VIEWPORT;
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveStableScreenshot(page, `screenshots/${name}-320.png`);
  await page.setViewportSize(viewport);
}

/** Repeats until two captures are equal. A screen with a spinner keeps its last capture. */
export async function saveStableScreenshot(page: Page, path: string): Promise<void> {
  let previousImage = await page.screenshot({ animations: 'disabled' });
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const image = await page.screenshot({ animations: 'disabled', path });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}
