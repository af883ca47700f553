import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export async function openTab(page: Page, name: 'Jobs' | 'Sync' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function pressSheetButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
