import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { DeviceState } from '../../dev/standIns/deviceState';
import type { Point } from '../../src/domain/geometry';
import { closeCamera, listOriginalPaths, openCamera, takePhotos } from './camera';
import { createJob, getPhotoTiles } from './folders';
import type { Phone } from './Phone';

export const JOB_NAME = 'Kitchen Refit';
export const PHOTO_FILE_URL = '**/photos/*/file*';

type Shot = [tag: 'Before' | 'After' | 'None', scene: DeviceState['cameraScene']];

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** The viewer's current photo, or both photos in Compare. */
export function getShownPhoto(page: Page): Locator {
  return page.getByRole('img', { name: /^(Before|After|Untagged) photo,/ });
}

export function getMarkupCanvas(page: Page): Locator {
  return page.getByRole('img', { name: /^Photo with/ });
}

/** Starts on the folder list and ends in the new folder. */
export async function createJobWithPhotos(phone: Phone, ...shots: Shot[]): Promise<void> {
  await createJob(phone.page, JOB_NAME);
  await openCamera(phone.page);
  for (const [tag, cameraScene] of shots) {
    await phone.setState({ cameraScene });
    await getRadio(phone.page, tag).click();
    await takePhotos(phone, 1);
  }
  await closeCamera(phone.page);
  await expect(getPhotoTiles(phone.page)).toHaveCount(shots.length);
}

/** `index` counts from the open folder's newest photo. */
export async function openPhoto(page: Page, index = 0): Promise<void> {
  await getPhotoTiles(page).nth(index).click();
  await expect(getShownPhoto(page)).toBeVisible();
}

export async function closeViewer(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await expect(page.getByText('Mark up')).toHaveCount(0);
}

export async function deleteShownPhoto(page: Page, scopeName: string): Promise<void> {
  await getButton(page, 'Delete').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: new RegExp(`^${scopeName}`) }).click();
  await sheet.getByRole('button').last().click();
  await expect(sheet).toBeHidden();
}

/** Resolves to the account's address. */
export async function signInNewUser(phone: Phone): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  await phone.signIn(email, 'Dana Moss');
  return email;
}

/** Ends in the viewer, on a photo that was just deleted from the device. */
export async function createCloudOnlyPhoto(phone: Phone): Promise<void> {
  await signInNewUser(phone);
  await createJobWithPhotos(phone, ['After', 'pipes-after']);
  await openPhoto(phone.page);
  await expect(phone.page.getByText('Synced')).toBeVisible();
  await deleteShownPhoto(phone.page, 'This device only');
  await expect.poll(() => listOriginalPaths(phone)).toEqual([]);
}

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

/** Starts in the viewer and ends in Compare. */
export async function pairWithCandidate(page: Page, index = 0): Promise<void> {
  await getButton(page, 'Compare').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: / photo,/ })
    .nth(index)
    .click();
  await expect(page.getByRole('slider')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}
