import { customAlphabet } from 'nanoid';

import { readAppState } from '../../database/appStateQueries';
import { upsertCapture } from '../../database/captureQueries';
import { findFolder } from '../../database/folderQueries';
import { insertPhotos } from '../../database/photoQueries';
import { insertSyncNotice } from '../../database/syncNoticeQueries';
import { buildUploaderFields, type User } from '../../domain/account/account';
import { buildPhotoFileName, type Capture } from '../../domain/capture/capture';
import type { Photo } from '../../domain/photos/photo';
import { findOrCreateDefaultFolder } from '../library/defaultFolders';
import { recordNewPhotos } from '../library/photoChanges';
import type { ServiceContext } from '../ServiceContext';

const createFileNameSuffix = customAlphabet('0123456789ABCDEFGHJKMNPQRSTVWXYZ', 4);

export type PhotoFiles = Pick<
  Photo,
  'localPath' | 'thumbnailPath' | 'width' | 'height' | 'bytes' | 'sha256'
>;

function buildPhotoFields(
  capture: Capture,
  photoFiles: PhotoFiles,
  user: User | null,
): Omit<Photo, 'folderId' | 'syncState'> {
  const { id, tag, takenAt, utcOffsetMinutes, position, watermarked } = capture;
  return {
    ...photoFiles,
    id,
    fileName: buildPhotoFileName(capture, createFileNameSuffix()),
    cloudPath: null,
    tag,
    note: '',
    pairedPhotoId: capture.pairedPhotoId,
    markup: [],
    takenAt,
    utcOffsetMinutes,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    accuracyM: position?.accuracyM ?? null,
    watermarked,
    ...buildUploaderFields(user),
    uploadedAt: null,
    updatedAt: takenAt,
    deletedAt: null,
  };
}

/** Commits the photo, its sync jobs and the capture's `isProcessed` together. */
export function recordCapturedPhoto(
  context: ServiceContext,
  capture: Capture,
  photoFiles: PhotoFiles,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const user = (await readAppState(transaction, 'account'))?.user ?? null;
    const isSameAccount = capture.userId === null || capture.userId === user?.id;
    const folder =
      capture.folderId === null ? null : await findFolder(transaction, capture.folderId);
    const fields = buildPhotoFields(capture, photoFiles, user);

    if (folder !== null && isSameAccount) {
      await recordNewPhotos(transaction, [{ ...fields, folderId: folder.id, syncState: 'queued' }]);
    } else {
      // The user did not choose this folder or account, so the photo is not uploaded to it.
      const { id: folderId, name } = await findOrCreateDefaultFolder(
        context,
        transaction,
        'recovered',
      );
      await insertPhotos(transaction, [{ ...fields, folderId, syncState: 'local' }]);
      await insertSyncNotice(transaction, { kind: 'photoRecovered', reason: null, name, count: 1 });
    }
    await upsertCapture(transaction, { ...capture, isProcessed: true });
  });
}
