import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { setImmediate } from 'node:timers/promises';

import { selectAllPhotoRows } from '../../src/database/accountQueries';
import { selectFolders } from '../../src/database/folderQueries';
import type { FileTransfer, TransferRequest } from '../../src/platform/FileTransfer';
import type { Platform } from '../../src/platform/Platform';
import type { ServiceContext } from '../../src/services/ServiceContext';
import type { Placement, PlacementLog, RecordKey } from './PlacementLog';

type PlacedRecord =
  { utcOffsetMinutes: number; folderId: string } | { id: string; parentId: string | null };

function getPlacement(record: PlacedRecord): Placement {
  return 'folderId' in record
    ? { recordKey: record.utcOffsetMinutes, parentId: record.folderId }
    : { recordKey: record.id, parentId: record.parentId };
}

/** Reports one phone's choices, moves and uploads to the `PlacementLog`. */
export class PlacementObserver {
  private readonly shotIndexesByPhotoId = new Map<string | undefined, number>();

  constructor(
    private readonly log: PlacementLog,
    private readonly phoneName: string,
  ) {}

  addChoice(recordKey: RecordKey, parentId: string | null): void {
    this.log.addChoice(this.phoneName, { recordKey, parentId });
  }

  async dropCorrectedChoices({ database: { reader } }: ServiceContext): Promise<void> {
    const photos = (await selectAllPhotoRows(reader)).filter(
      ({ deletedAt, syncState }) => deletedAt === null && syncState !== 'local',
    );
    const records = [...photos, ...(await selectFolders(reader))];
    // After a kill, the next step can add a choice during the wait below. That choice must stay.
    const choices = this.log.findCorrectedChoices(this.phoneName, records.map(getPlacement));
    // A job that the engine read before the correction reaches the network within this turn.
    await setImmediate();
    this.log.removeChoices(choices);
  }

  wrapPlatform(platform: Platform): Platform {
    const { fileTransfer, network } = platform;
    return {
      ...platform,
      network: {
        ...network,
        httpAdapter: (config) => this.observeRequest(config, () => network.httpAdapter(config)),
      },
      fileTransfer: {
        ...fileTransfer,
        uploadFile: (request) =>
          this.observeUpload(request, () => fileTransfer.uploadFile(request)),
      },
    };
  }

  private async observeRequest(
    { data, method, url }: InternalAxiosRequestConfig,
    send: () => Promise<AxiosResponse>,
  ): Promise<AxiosResponse> {
    const [, collection, id] = String(url).split('/');
    if (method !== 'put' || (collection !== 'photos' && collection !== 'folders')) {
      return send();
    }
    const body = JSON.parse(data);
    if (collection === 'photos') {
      this.shotIndexesByPhotoId.set(id, body.utcOffsetMinutes);
    }
    if (!body.changedFields.includes(collection === 'photos' ? 'folderId' : 'parentId')) {
      return send();
    }
    const placement = getPlacement({ ...body, id });
    this.log.recordRequest(this.phoneName, placement.recordKey);
    const response = await send();
    const record = JSON.parse(response.data);
    // The server shows nobody a photo without a file.
    const isPublished = response.status === 200 && record.uploadedAt !== null;
    if (isPublished && getPlacement(record).parentId === placement.parentId) {
      this.log.recordReply(placement);
    }
    return response;
  }

  private async observeUpload(
    { signal, url }: TransferRequest,
    send: () => ReturnType<FileTransfer['uploadFile']>,
  ): ReturnType<FileTransfer['uploadFile']> {
    const shotIndex = this.shotIndexesByPhotoId.get(url.split('/').at(-2));
    if (shotIndex !== undefined && !signal.aborted) {
      this.log.recordRequest(this.phoneName, shotIndex);
    }
    const response = await send();
    if (response.status === 200) {
      this.log.recordReply(getPlacement(JSON.parse(response.body)));
    }
    return response;
  }
}
