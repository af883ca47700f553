import { buildFolder, buildPhoto } from '../../../../dev/testing/builders';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { insertFolder, selectFolders } from '../../../database/folderQueries';
import { insertPhotos } from '../../../database/photoQueries';
import { syncJobs } from '../../../database/schema';
import { createServiceContext } from '../../ServiceContext';
import { resolvePath } from '../photoPaths';
import { getPhotos } from '../readLibrary';

/** A library whose rows and files are written directly, so that the job queue starts empty. */
export async function createTestLibrary({
  userId = 'sam',
  folders = [{ id: 'job' }],
  photos = [],
} = {}) {
  // Offline, because the account has no server and the screens would send it requests.
  const device = createTestDevice({ connectionType: 'offline' });
  const context = await createServiceContext(device.platform);
  const { database, platform } = context;
  if (userId !== null) {
    const user = { id: userId, email: `${userId}@example.com`, displayName: userId, createdAt: 0 };
    context.sessionStore.setState({
      account: { serverUrl: 'http://127.0.0.1', user },
      sessionToken: 'token',
    });
  }

  const photoRows = photos.map((photo) =>
    buildPhoto({ folderId: 'job', uploaderId: userId, ...photo }),
  );
  await database.runTransaction(async (transaction) => {
    for (const folder of folders) {
      await insertFolder(transaction, buildFolder({ name: folder.id, ownerId: userId, ...folder }));
    }
    await insertPhotos(transaction, photoRows);
  });
  const paths = photoRows
    .flatMap((photo) => [photo.localPath, photo.thumbnailPath])
    .filter(Boolean);
  for (const path of paths) {
    await platform.files.writeFile(resolvePath(platform.files, path), new Uint8Array([1]));
  }

  const listJobs = () => database.reader.select().from(syncJobs).orderBy(syncJobs.sequence);
  return {
    context,
    listJobs,
    /** Each job as `<kind> <record id>`, in queue order. */
    describeJobs: async () =>
      (await listJobs()).map((job) => `${job.kind} ${job.photoId ?? job.folderId}`),
    listFolders: () => selectFolders(database.reader),
    findPhoto: async (photoId) => (await getPhotos(context, [photoId]))[0],
    listFiles: (directory) => platform.files.listDirectory(resolvePath(platform.files, directory)),
  };
}
