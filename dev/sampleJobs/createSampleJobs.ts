import { createFolder } from '../../src/services/library/editFolders';
import { setPhotoNote } from '../../src/services/library/editPhotos';
import { createServiceContext, type ServiceContext } from '../../src/services/ServiceContext';
import type { Device } from '../standIns/createDevice';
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
  for (const [index, { scene, tag, daysAgo, note }] of photos.entries()) {
    const ageMs = daysAgo * DAY_MS + (photos.length - index) * SHOT_INTERVAL_MS;
    device.state.setState({ cameraScene: scene, clockOffsetMs: -ageMs });
    const photo = await captureTestPhoto(device, context, { folderId, tag });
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
