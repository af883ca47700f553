import { test } from '../support/fixtures';
import { saveStableScreenshot } from '../support/screenshots';

test.use({ viewport: { width: 1440, height: 900 }, deviceScaleFactor: 1 });

test('preview', async ({ page }) => {
  await page.goto('/');
  await page.frameLocator('iframe').getByText('Mill Lane fence').waitFor({ timeout: 120_000 });

  for (const colorScheme of ['dark', 'light']) {
    await page.getByLabel('Appearance').selectOption(colorScheme);
    await saveStableScreenshot(page, `screenshots/preview-${colorScheme}.png`);
  }
});
