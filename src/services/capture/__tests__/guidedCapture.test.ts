import { captureTestPhoto, pressShutter } from '../../../../dev/testing/captureTestPhoto';
import { addFolder, createTestPhone, launchApp } from '../../../../dev/testing/testPhone';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { findPhotoPair, listGuidePhotos } from '../../library/pairPhotos';

async function createPhoneWithBeforePhoto() {
  const phone = await createTestPhone();
  const { device, context } = phone;
  const folderId = await addFolder(phone);
  const before = await captureTestPhoto(device, context, { folderId, tag: 'before' });
  const takeGuidedShot = () =>
    pressShutter(device, context, { folderId, tag: 'after', pairedPhotoId: before.id });
  return { phone, before, takeGuidedShot };
}

it('takes the Before photo out of the guide before the shot is processed', async () => {
  const { phone, before, takeGuidedShot } = await createPhoneWithBeforePhoto();
  await phone.context.captureStore.mutex.acquire();

  await takeGuidedShot();

  expect(await listGuidePhotos(phone.context, before.folderId)).toEqual([]);
});

it('pairs a shot that was still queued when the app was killed', async () => {
  const { phone, before, takeGuidedShot } = await createPhoneWithBeforePhoto();
  await phone.context.captureStore.mutex.acquire();
  const afterId = await takeGuidedShot();

  await launchApp(phone);

  await waitUntil(async () =>
    expect(await findPhotoPair(phone.context, before.id)).toMatchObject({ after: { id: afterId } }),
  );
});

it('keeps the Before photo in the guide when the camera fails', async () => {
  const { phone, before, takeGuidedShot } = await createPhoneWithBeforePhoto();
  jest.spyOn(phone.device, 'capturePhoto').mockRejectedValue(new Error('Session interrupted'));

  await expect(takeGuidedShot()).rejects.toMatchObject({ code: 'capture_failed' });

  expect(await listGuidePhotos(phone.context, before.folderId)).toMatchObject([{ id: before.id }]);
});
