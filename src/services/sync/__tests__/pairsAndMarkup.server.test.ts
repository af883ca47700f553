import axios from 'axios';

import { captureTestPhoto } from '../../../../dev/testing/captureTestPhoto';
import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  getUser,
  listPhotos,
  shareFolder,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { MARKUP_TOOLS } from '../../../domain/photos/markupPaths';
import { convertStrokeToPath } from '../../../domain/photos/markupStroke';
import { movePhotos, setPhotoMarkup } from '../../library/editPhotos';
import { findPhotoPair, pairPhotos, unpairPhotos } from '../../library/pairPhotos';
import { createLink } from '../../sharing/links';

// The stroke runs along the top edge, so the arrowhead has a negative coordinate.
const STROKE = [
  { x: 100, y: 0 },
  { x: 600, y: 5 },
];
const MARKUP = MARKUP_TOOLS.map((tool) => ({
  color: 'red',
  path: convertStrokeToPath(tool, STROKE, { width: 750, height: 1000 }),
}));

let phone, folderId, before, after;

beforeEach(async () => {
  phone = await createSignedInPhone();
  folderId = await addFolder(phone);
  const { device, context } = phone;
  before = await captureTestPhoto(device, context, { folderId, tag: 'before' });
  after = await captureTestPhoto(device, context, {
    folderId,
    tag: 'after',
    pairedPhotoId: before.id,
  });
  await syncPhones(phone);
});

async function createSecondPhone() {
  const secondPhone = await createSignedInPhone(getUser(phone).email);
  await syncPhones(secondPhone);
  return secondPhone;
}

async function createCrewPhone() {
  const crewPhone = await createSignedInPhone();
  await shareFolder(phone, crewPhone, folderId);
  await syncPhones(crewPhone);
  return crewPhone;
}

it('syncs the pair of a guided shot to a second device', async () => {
  const secondPhone = await createSecondPhone();

  expect(await findPhotoPair(secondPhone.context, before.id)).toMatchObject({
    after: { id: after.id },
  });
});

it('syncs a pair that was changed by hand', async () => {
  const secondPhone = await createSecondPhone();
  const retake = await addPhoto(phone, folderId);

  await pairPhotos(phone.context, before.id, retake.id);
  await syncPhones(phone, secondPhone);

  expect(await findPhotoPair(secondPhone.context, before.id)).toMatchObject({
    after: { id: retake.id },
  });
});

it('syncs the end of a pair', async () => {
  const secondPhone = await createSecondPhone();

  await unpairPhotos(secondPhone.context, before.id);
  await syncPhones(secondPhone, phone);

  expect(await findPhotoPair(phone.context, after.id)).toBeNull();
});

it('shows crew no pair when its Before photo is outside the shared folder', async () => {
  const crewPhone = await createCrewPhone();

  await movePhotos(phone.context, [before.id], await addFolder(phone, 'Private'));
  await syncPhones(phone, crewPhone);

  expect(await listPhotos(crewPhone)).toMatchObject([{ id: after.id }]);
  expect(await findPhotoPair(crewPhone.context, after.id)).toBeNull();
});

it('syncs markup to a second device without changing the checksum', async () => {
  const secondPhone = await createSecondPhone();

  await setPhotoMarkup(phone.context, before.id, MARKUP);
  await syncPhones(phone, secondPhone);

  expect((await listPhotos(secondPhone))[0]).toMatchObject({
    markup: MARKUP,
    sha256: before.sha256,
  });
});

it("lets crew mark up the owner's photo", async () => {
  const crewPhone = await createCrewPhone();

  await setPhotoMarkup(crewPhone.context, before.id, MARKUP);
  await syncPhones(crewPhone, phone);

  expect((await listPhotos(phone))[0].markup).toEqual(MARKUP);
});

it("draws the phone's paths in the share page's lightbox", async () => {
  await setPhotoMarkup(phone.context, before.id, MARKUP);
  await syncPhones(phone);

  const link = await createLink(phone.context, folderId, 7);
  const { data: html } = await axios.get(`${link.url}?photo=${before.id}`, { proxy: false });

  for (const { path } of MARKUP) {
    expect(html).toContain(`d="${path}"`);
  }
});
