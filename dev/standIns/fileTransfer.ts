import axios, { type AxiosAdapter } from 'axios';

import type { FileTransfer, TransferRequest } from '../../src/platform/FileTransfer';
import { getBaseName } from './Disk';
import type { StandInContext } from './StandInContext';

export function createFileTransfer(
  { disk, runCall }: StandInContext,
  httpAdapter: AxiosAdapter,
): FileTransfer {
  const client = axios.create({ adapter: httpAdapter, validateStatus: () => true });

  async function putBody(
    { url, headers, signal, onProgress }: TransferRequest,
    body: ArrayBuffer | FormData,
  ): Promise<{ status: number; body: string }> {
    const response = await client.put<string>(url, body, {
      headers,
      signal,
      responseType: 'text',
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { status: response.status, body: response.data };
  }

  return {
    uploadFile: (request) =>
      runCall(() => putBody(request, disk.readFile(request.path).slice().buffer)),
    uploadMultipart: (request) =>
      runCall(() => {
        const form = new FormData();
        const file = new File([disk.readFile(request.path).slice()], getBaseName(request.path));
        form.append('file', file);
        return putBody(request, form);
      }),
    downloadFile: ({ url, headers, path, signal, onProgress }) =>
      runCall(async () => {
        const { status, data } = await client.get<ArrayBuffer>(url, {
          headers,
          signal,
          responseType: 'arraybuffer',
          onDownloadProgress: ({ loaded }) => onProgress(loaded),
        });
        if (status >= 200 && status < 300) {
          await disk.writeFile(path, new Uint8Array(data));
        }
        return { status };
      }),
  };
}
