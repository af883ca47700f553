import { createFolder } from '../../src/services/library/editFolders';
import { setPhotoMarkup, setPhotoNote } from '../../src/services/library/editPhotos';
import { createServiceContext, type ServiceContext } from '../../src/services/ServiceContext';
import type { Device } from '../standIns/createDevice';
import type { SceneName } from '../standIns/deviceState';
import { captureTestPhoto } from '../testing/captureTestPhoto';
import { SAMPLE_JOBS, type SampleFolder } from './sampleJobs';

const DAY_MS = 24 * 60 * 60_000;
const SHOT_INTERVAL_MS = 2 * 60_000;

async function createSampleFolder(
  device: Device,
  context: ServiceContext,
  parentId: string | null,
  { name, site, photos, subfolders = [] }: SampleFolder,
): Promise<void> {
  const folderId = await createFolder(context, { parentId, name, site });
  if (site !== undefined) {
    device.state.setState({ coordinates: { lat: site.lat, lng: site.lng } });
  }
  const photoIdsByScene = new Map<SceneName, string>();
  for (const [index, { scene, tag, daysAgo, note, pairedScene, markup }] of photos.entries()) {
    const ageMs = daysAgo * DAY_MS + (photos.length - index) * SHOT_INTERVAL_MS;
    device.state.setState({ cameraScene: scene, clockOffsetMs: -ageMs });
    const pairedPhotoId = (pairedScene && photoIdsByScene.get(pairedScene)) ?? null;
    const photo = await captureTestPhoto(device, context, { folderId, tag, pairedPhotoId });
    photoIdsByScene.set(scene, photo.id);
    if (markup !== undefined) {
      await setPhotoMarkup(context, photo.id, markup);
    }
    if (note !== undefined) {
      await setPhotoNote(context, photo.id, note);
    }
  }
  for (const subfolder of subfolders) {
    await createSampleFolder(device, context, folderId, subfolder);
  }
}

/** Fills a fresh install through the real services. Call it before the app starts. */
export async function createSampleJobs(device: Device): Promise<void> {
  const initialState = device.state.getState();
  const context = await createServiceContext(device.platform);
  try {
    for (const job of SAMPLE_JOBS) {
      await createSampleFolder(device, context, null, job);
    }
  } finally {
    device.state.setState(initialState);
  }
}
