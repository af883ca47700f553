import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceState } from '../../dev/standIns/deviceState';
import { getButton, getRadio } from './controls';
import { createJob, getPhotoTiles, JOB_NAME } from './folders';
import type { Phone } from './Phone';

type TagLabel = 'Before' | 'After' | 'None';
/** A shot without a scene uses the device's current one. */
type Shot = TagLabel | [tag: TagLabel, scene: DeviceState['cameraScene']];

export function getShutter(page: Page): Locator {
  return getButton(page, 'Take photo');
}

/** The camera's header, which names the active folder. */
export function getActiveFolderButton(page: Page): Locator {
  return page.getByRole('button', { name: /Change folder$/ });
}

export async function openCamera(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Open camera' }).click();
  await expect(getActiveFolderButton(page)).toBeVisible();
}

export async function closeCamera(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close camera' }).click();
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);
}

export async function listOriginalPaths(phone: Phone): Promise<string[]> {
  return (await phone.listFiles()).filter((path) => path.startsWith('Documents/photos/'));
}

/** Starts in the open camera, and resolves when the photos are saved. */
export async function takePhotos(phone: Phone, photoCount: number): Promise<void> {
  const expectedCount = (await listOriginalPaths(phone)).length + photoCount;
  for (let index = 0; index < photoCount; index += 1) {
    await getShutter(phone.page).click();
  }
  await expect.poll(() => listOriginalPaths(phone)).toHaveLength(expectedCount);
  await expect(phone.page.getByRole('progressbar', { name: /^Saving/ })).toHaveCount(0);
}

/** Ends on the screen where it starts. */
export async function addPhotos(phone: Phone, photoCount: number): Promise<void> {
  await openCamera(phone.page);
  await takePhotos(phone, photoCount);
  await closeCamera(phone.page);
}

/** Starts on the folder list and ends in the new folder. */
export async function createJobWithPhotos(phone: Phone, ...shots: Shot[]): Promise<void> {
  await createJob(phone.page, JOB_NAME);
  await openCamera(phone.page);
  for (const shot of shots) {
    const [tag, cameraScene] = Array.isArray(shot) ? shot : [shot];
    if (cameraScene !== undefined) {
      await phone.setState({ cameraScene });
    }
    await getRadio(phone.page, tag).click();
    await takePhotos(phone, 1);
  }
  await closeCamera(phone.page);
  await expect(getPhotoTiles(phone.page)).toHaveCount(shots.length);
}
