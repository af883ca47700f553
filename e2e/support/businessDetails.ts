import { expect, type Page } from '@playwright/test';

export async function openBusinessDetails(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Business details/ }).click();
  await expect(page.getByRole('heading', { name: 'Business details' })).toBeVisible();
}

export async function fillBusinessDetails(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Business name' }).fill('Reyes Kitchens');
  await page.getByRole('textbox', { name: 'Phone' }).fill('0117 496 0123');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('sam@example.com');
}

export async function pickLogo(
  page: Page,
  filePath = 'server/src/jobroll/pages/static/logo.png',
): Promise<void> {
  await page.getByRole('button', { name: /^(Add|Change) logo$/ }).click();
  await page.getByLabel('Image file').setInputFiles(filePath);
}
